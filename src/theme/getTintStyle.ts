import { applyOpacity } from './applyOpacity';
import { PALETTES, TONE_COLOR_NAMES, type ColorScheme, type Tone } from './tokens';

/** Returns the fill and border behind text of the same tone, as in a badge or a notice. */
export function getTintStyle(
  scheme: ColorScheme,
  tone: Tone,
): { backgroundColor: string; borderColor: string } {
  const colorName = tone === 'primary' ? 'primary' : TONE_COLOR_NAMES[tone];
  // The light palette's text colors turn gray at low opacity, so every fill uses the dark palette.
  const fillColor = PALETTES.dark[colorName];
  return {
    backgroundColor: applyOpacity(fillColor, scheme === 'light' ? 0.2 : 0.09),
    borderColor: applyOpacity(PALETTES[scheme][colorName], 0.26),
  };
}
