import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { FONT_FAMILIES, TEXT_STYLES, type Tone } from '../theme/tokens';

/** Beyond this font scale, one long word of display text is wider than a phone. */
export const MAX_DISPLAY_FONT_SCALE = 1.2;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_STYLES;
  /** Overrides the variant's font. `mono` is for degrees, counts, entity IDs and services. */
  font?: keyof typeof FONT_FAMILIES;
  tone?: Tone;
  /** Layout and alignment only: the props above take precedence over color and font classes. */
  className?: string;
}

export function Text({
  variant = 'body',
  font,
  tone = 'default',
  style,
  ...textProps
}: TextProps): ReactElement {
  const { getToneColor } = useTheme();
  const variantStyle = TEXT_STYLES[variant];
  const fontFamily = font ? FONT_FAMILIES[font] : variantStyle.fontFamily;
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'display' ? MAX_DISPLAY_FONT_SCALE : undefined}
      style={[{ ...variantStyle, fontFamily, color: getToneColor(tone) }, style]}
      {...textProps}
    />
  );
}
