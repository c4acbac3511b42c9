import { vars } from 'nativewind';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import './global.css';
import {
  PALETTES,
  TONE_COLOR_NAMES,
  ZONE_COLORS,
  type ColorScheme,
  type Palette,
  type Tone,
} from './tokens';

interface Theme {
  scheme: ColorScheme;
  colors: Palette;
  zoneColors: string[];
  getZoneColor: (colorIndex: number) => string;
  getToneColor: (tone: Tone) => string;
}

function createTheme(scheme: ColorScheme): Theme {
  const colors = PALETTES[scheme];
  const zoneColors = ZONE_COLORS.map(({ dark, light }) => (scheme === 'light' ? light : dark));
  return {
    scheme,
    colors,
    zoneColors,
    getZoneColor: (colorIndex) => zoneColors[colorIndex] ?? colors.primary,
    getToneColor: (tone) => colors[TONE_COLOR_NAMES[tone]],
  };
}

const THEMES: Record<ColorScheme, Theme> = {
  dark: createTheme('dark'),
  light: createTheme('light'),
  watch: createTheme('watch'),
};

const ThemeContext = createContext(THEMES.dark);

interface ThemeProviderProps {
  scheme: ColorScheme;
  /** Classes of the transparent view that scopes the CSS variables. */
  className?: string;
  children: ReactNode;
}

/** Scopes a palette to a subtree, so a watch face can render inside a light phone screen. */
export function ThemeProvider({
  scheme,
  className = 'flex-1',
  children,
}: ThemeProviderProps): ReactElement {
  const colorVariables = Object.fromEntries(
    Object.entries(PALETTES[scheme]).map(([name, color]) => [`--color-${name}`, color]),
  );
  return (
    <ThemeContext value={THEMES[scheme]}>
      <View className={className} style={vars(colorVariables)}>
        {children}
      </View>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
