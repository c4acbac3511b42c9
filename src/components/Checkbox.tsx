import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { useHaptics } from './useHaptics';

interface CheckboxProps {
  /** The accessible name. */
  label: string;
  accessibilityHint?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
  className?: string;
  /** Visible content after the box, inside the touch target. */
  children?: ReactNode;
}

export function Checkbox({
  label,
  accessibilityHint,
  isChecked,
  onChange,
  isDisabled = false,
  className = '',
  children,
}: CheckboxProps): ReactElement {
  const playHaptic = useHaptics();
  const boxClassName = isChecked ? 'border-primary bg-primary' : 'border-foreground-subtle';

  function handlePress(): void {
    playHaptic('selection');
    onChange(!isChecked);
  }

  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={accessibilityHint}
      disabled={isDisabled}
      onPress={handlePress}
      className={`min-h-12 min-w-12 flex-row items-center gap-3 active:opacity-pressed ${className}`}
    >
      <View
        collapsable={false}
        className={`h-[22px] w-[22px] items-center justify-center rounded-sm border-[1.5px] ${boxClassName} ${isDisabled ? 'opacity-disabled' : ''}`}
      >
        {isChecked && <Icon name="checkmark" size={16} tone="onPrimary" />}
      </View>
      {children}
    </Pressable>
  );
}
