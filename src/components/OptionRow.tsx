import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { useHaptics } from './useHaptics';

export interface OptionContent extends Pick<RowContentProps, 'icon' | 'caption' | 'captionFont'> {
  label: string;
  isDestructive?: boolean;
}

interface OptionRowProps extends OptionContent {
  /** A boolean makes the row a radio; undefined makes it a button. */
  isSelected?: boolean;
  onPress: () => void;
}

/** One choice or one menu action inside a sheet. */
export function OptionRow({
  label,
  icon,
  caption,
  captionFont,
  isDestructive = false,
  isSelected,
  onPress,
}: OptionRowProps): ReactElement {
  const playHaptic = useHaptics();
  const fillClassName = isSelected ? 'border-primary bg-card-fill' : 'border-transparent';

  function handlePress(): void {
    playHaptic('selection');
    onPress();
  }

  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={caption}
      onPress={handlePress}
      className={`min-h-[52px] flex-row items-center gap-3 rounded-button border px-2.5 py-1.5 active:opacity-pressed ${fillClassName}`}
    >
      <RowContent
        icon={icon}
        title={label}
        tone={isDestructive ? 'error' : undefined}
        caption={caption}
        captionFont={captionFont}
      />
      {isSelected && <Icon name="checkmark" tone="primary" />}
    </Pressable>
  );
}
