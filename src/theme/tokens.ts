// tailwind.config.js loads this module in Node, so it must not import React Native.

export type ColorScheme = 'dark' | 'light' | 'watch';

const DARK_PALETTE = {
  background: '#080a0f',
  surface: '#0c0f18',
  surfaceRaised: '#11162a',
  surfaceSelected: '#213059',
  surfaceModal: '#0c0f18',
  cardFill: 'rgba(124, 146, 196, 0.05)',
  outline: 'rgba(124, 146, 196, 0.16)',
  outlineStrong: 'rgba(124, 146, 196, 0.34)',
  scrim: 'rgba(0, 0, 0, 0.66)',
  foreground: '#e2e8f4',
  foregroundMuted: '#8a98b8',
  foregroundSubtle: '#7583a3',
  primary: '#5b8aff',
  onPrimary: '#080a0f',
  primaryForeground: '#a9c0ff',
  success: '#2dd4a0',
  warning: '#f3d27d',
  error: '#ff9a9a',
};

export type Palette = typeof DARK_PALETTE;

export const PALETTES: Record<ColorScheme, Palette> = {
  dark: DARK_PALETTE,
  light: {
    background: '#f4f6fb',
    surface: '#eaeef7',
    surfaceRaised: '#dde4f2',
    surfaceSelected: '#c0d0f5',
    surfaceModal: '#f4f6fb',
    cardFill: 'rgba(52, 74, 130, 0.06)',
    outline: 'rgba(52, 74, 130, 0.18)',
    outlineStrong: 'rgba(52, 74, 130, 0.32)',
    scrim: 'rgba(23, 29, 46, 0.48)',
    foreground: '#171d2e',
    foregroundMuted: '#4d5a78',
    foregroundSubtle: '#586582',
    primary: '#5b8aff',
    onPrimary: '#080a0f',
    primaryForeground: '#0035b8',
    success: '#0b6e50',
    warning: '#755c0e',
    error: '#a42136',
  },
  watch: {
    ...DARK_PALETTE,
    background: '#000000',
    surface: '#05060a',
    surfaceRaised: '#0b0e1a',
    surfaceSelected: '#1d294c',
  },
};

/** Indexed by Device.colorIndex. The watch uses the dark values. */
export const ZONE_COLORS = [
  { dark: '#ff8f66', light: '#d4582a' },
  { dark: '#f5c542', light: '#a87a00' },
  { dark: '#3ecf9a', light: '#12936b' },
  { dark: '#5c8aff', light: '#2f5fe0' },
  { dark: '#c38bff', light: '#8a4fd6' },
  { dark: '#ff6fae', light: '#cc3a7e' },
  { dark: '#5ad1e6', light: '#1188a3' },
  { dark: '#a3d65c', light: '#5a8a14' },
];

/** The palette entries that text and icons may use. */
export const TONE_COLOR_NAMES = {
  default: 'foreground',
  muted: 'foregroundMuted',
  subtle: 'foregroundSubtle',
  primary: 'primaryForeground',
  onPrimary: 'onPrimary',
  success: 'success',
  warning: 'warning',
  error: 'error',
} satisfies Record<string, keyof Palette>;

export type Tone = keyof typeof TONE_COLOR_NAMES;

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: 'JetBrainsMono_400Regular',
} as const;

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 34, lineHeight: 41, letterSpacing: -0.6 },
  title: { fontFamily: FONT_FAMILIES.semibold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: FONT_FAMILIES.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 16 },
  footnote: { fontFamily: FONT_FAMILIES.regular, fontSize: 11, lineHeight: 15 },
  overline: {
    fontFamily: FONT_FAMILIES.medium,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const;

export const RADII = { sm: 6, md: 10, lg: 16, button: 14, sheet: 22 };

export const SCREEN_GUTTER = 16;

export const OPACITIES = { pressed: 0.74, pressedPrimary: 0.88, disabled: 0.45 };

export const DURATIONS_MS = { short: 160, long: 220 };
