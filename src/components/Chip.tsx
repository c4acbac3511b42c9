import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useHaptics } from './useHaptics';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `radio` for one choice of several, `checkbox` for a filter, `button` for an action. */
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  icon?: IconName;
}

export function Chip({
  label,
  onPress,
  role = 'radio',
  isSelected = false,
  icon,
}: ChipProps): ReactElement {
  const playHaptic = useHaptics();
  const tone = isSelected ? 'default' : 'muted';
  const fillClassName = isSelected ? 'border-primary bg-surface-selected' : 'border-outline-strong';

  function handlePress(): void {
    playHaptic('selection');
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={handlePress}
      className="min-h-12 min-w-12 max-w-64 justify-center active:opacity-pressed"
    >
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 ${fillClassName}`}
      >
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="label" font="medium" tone={tone} numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
