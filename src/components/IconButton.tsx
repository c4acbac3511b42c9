import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { Tone } from '../theme/tokens';
import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** `outlined` is for header actions; `plain` is for back, close and use inside rows. */
  variant?: 'outlined' | 'plain';
  tone?: Tone;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  tone,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const borderClassName = variant === 'outlined' ? 'border border-outline' : '';
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="h-12 w-12 items-center justify-center active:opacity-pressed"
    >
      <View
        collapsable={false}
        className={`h-10 w-10 items-center justify-center rounded-md ${borderClassName} ${isDisabled ? 'opacity-disabled' : ''}`}
      >
        <Icon name={icon} size={22} tone={tone} />
      </View>
    </Pressable>
  );
}
