import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { fillClassName: 'bg-primary', tone: 'onPrimary' },
  secondary: { fillClassName: 'bg-surface-raised', tone: 'default' },
  tonal: { fillClassName: 'bg-surface-selected', tone: 'default' },
  accent: { fillClassName: 'bg-surface-raised', tone: 'primary' },
  text: { fillClassName: '', tone: 'primary' },
  destructive: { fillClassName: 'bg-surface-raised', tone: 'error' },
} as const;

const SIZE_CLASS_NAMES = {
  small: 'min-h-[38px] px-3.5',
  regular: 'min-h-11 px-4',
  large: 'min-h-[52px] px-4',
};

export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Replaces the label with a spinner at the same width, and ignores presses. */
  isLoading?: boolean;
}

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof VARIANTS;
  /** `large` is for footers. Every size has a touch target of at least 48 dp. */
  size?: keyof typeof SIZE_CLASS_NAMES;
  isDisabled?: boolean;
  /** Distinguishes buttons that share a label. Defaults to label. */
  'aria-label'?: string;
  /** Layout only, such as `flex-1` or `self-start`. */
  className?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'regular',
  isLoading = false,
  isDisabled = false,
  'aria-label': accessibilityLabel,
  className = '',
}: ButtonProps): ReactElement {
  const { getToneColor } = useTheme();
  const { fillClassName, tone } = VARIANTS[variant];
  const pressedClassName =
    variant === 'primary' ? 'active:opacity-pressed-primary' : 'active:opacity-pressed';

  // Android reparents the children of a collapsable View whenever its opacity changes to or from 1,
  // which throws during a screen transition.
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`min-h-12 min-w-12 justify-center ${pressedClassName} ${className}`}
    >
      <View
        collapsable={false}
        className={`justify-center rounded-button py-1.5 ${SIZE_CLASS_NAMES[size]} ${fillClassName} ${isDisabled ? 'opacity-disabled' : ''}`}
      >
        <View
          collapsable={false}
          className={`flex-row items-center justify-center gap-2 ${isLoading ? 'opacity-0' : ''}`}
        >
          {icon && <Icon name={icon} size={18} tone={tone} />}
          <Text
            variant={size === 'large' ? 'body' : 'label'}
            font="semibold"
            tone={tone}
            className="shrink text-center"
          >
            {label}
          </Text>
        </View>
        {isLoading && (
          <View aria-hidden className="absolute inset-0 items-center justify-center">
            <ActivityIndicator color={getToneColor(tone)} />
          </View>
        )}
      </View>
    </Pressable>
  );
}
