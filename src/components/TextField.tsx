import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { Text } from './Text';
import { useInputStyleProps } from './useInputStyleProps';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'className'> {
  /** Shown in capitals above the field, and used as its accessible name. */
  label: string;
  /** Shown on the reserved message line while there is no errorMessage. */
  hint?: string;
  errorMessage?: string | null;
  font?: 'regular' | 'mono';
  /** A plain IconButton or a small text Button inside the field. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  errorMessage,
  font = 'regular',
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const styleProps = useInputStyleProps(font);
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.outlineStrong;

  return (
    <View className="gap-1.5 pb-1">
      <Text variant="overline" tone="muted">
        {label}
      </Text>
      <View
        className="flex-row items-center rounded-button border bg-card-fill"
        style={{ borderColor: errorMessage ? colors.error : validBorderColor }}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={errorMessage ?? hint}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 px-3.5 py-3 ${inputProps.multiline ? 'max-h-40 min-h-24' : 'min-h-12'}`}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...styleProps}
          {...inputProps}
        />
        {trailing}
      </View>
      <Text
        aria-live="polite"
        variant="caption"
        tone={errorMessage ? 'error' : 'muted'}
        className="min-h-4"
      >
        {errorMessage ?? hint}
      </Text>
    </View>
  );
}
