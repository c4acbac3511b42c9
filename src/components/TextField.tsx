import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { Text } from './Text';
import { useInputStyleProps } from './useInputStyleProps';

/** Android opens no keyboard for a field that takes focus before its Modal window does. */
const AUTO_FOCUS_DELAY_MS = 250;

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'className'> {
  /** Shown in capitals above the field, and used as its accessible name. */
  label: string;
  /** Shown on the reserved message line while there is no errorMessage. */
  hint?: string;
  errorMessage?: string | null;
  font?: 'regular' | 'mono';
  /** A plain IconButton or a small text Button inside the field. */
  trailing?: ReactNode;
  ref?: Ref<TextInput | null>;
}

export function TextField({
  label,
  hint,
  errorMessage,
  font = 'regular',
  trailing,
  autoFocus = false,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const styleProps = useInputStyleProps(font);
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.outlineStrong;
  const inputRef = useRef<TextInput>(null);

  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current);

  useEffect(() => {
    if (!autoFocus) return;
    const timerId = setTimeout(() => inputRef.current?.focus(), AUTO_FOCUS_DELAY_MS);
    return () => clearTimeout(timerId);
  }, [autoFocus]);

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
          ref={inputRef}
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
      <View aria-live="polite" collapsable={false}>
        <Text variant="caption" tone={errorMessage ? 'error' : 'muted'} className="min-h-4">
          {errorMessage ?? hint}
        </Text>
      </View>
    </View>
  );
}
