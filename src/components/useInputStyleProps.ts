import type { TextInputProps } from 'react-native';

import { applyOpacity } from '../theme/applyOpacity';
import { useTheme } from '../theme/ThemeProvider';
import { FONT_FAMILIES, TEXT_STYLES } from '../theme/tokens';

/** Returns the font and color props of a TextInput whose container draws the focus border. */
export function useInputStyleProps(font: 'regular' | 'mono'): TextInputProps {
  const { colors } = useTheme();
  return {
    cursorColor: colors.primary,
    selectionColor: applyOpacity(colors.primary, 0.4),
    selectionHandleColor: colors.primary,
    placeholderTextColor: colors.foregroundSubtle,
    style: {
      color: colors.foreground,
      fontFamily: FONT_FAMILIES[font],
      fontSize: TEXT_STYLES[font === 'mono' ? 'label' : 'body'].fontSize,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  };
}
