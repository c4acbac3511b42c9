import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** `outlined` is for header actions; `plain` is for back, close and use inside rows. */
  variant?: 'outlined' | 'plain';
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
}: IconButtonProps): ReactElement {
  const borderClassName = variant === 'outlined' ? 'border border-outline' : '';
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="h-12 w-12 items-center justify-center active:opacity-pressed"
    >
      <View className={`h-10 w-10 items-center justify-center rounded-md ${borderClassName}`}>
        <Icon name={icon} size={22} />
      </View>
    </Pressable>
  );
}
