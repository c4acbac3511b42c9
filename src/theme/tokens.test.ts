import { ZONE_COLOR_COUNT } from '../core/model/device';
import { getTintStyle } from './getTintStyle';
import { PALETTES, TONE_COLOR_NAMES, ZONE_COLORS } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const TINT_TONES = ['muted', 'primary', 'success', 'warning', 'error'] as const;
const TEXT_COLOR_NAMES = Object.values(TONE_COLOR_NAMES).filter((name) => name !== 'onPrimary');

/** Parses `#rrggbb`, `#rrggbbaa` and `rgba(r, g, b, a)`. */
function parseColor(color: string) {
  if (color.startsWith('#')) {
    const bytes = color.match(/\w\w/g)!.map((byte) => parseInt(byte, 16));
    return { channels: bytes.slice(0, 3), alpha: (bytes[3] ?? 255) / 255 };
  }
  const values = color.match(/[\d.]+/g)!.map(Number);
  return { channels: values.slice(0, 3), alpha: values[3]! };
}

/** Returns the WCAG relative luminance of layers, composited from the bottom one up. */
function getLuminance(layers: string[]) {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, channelIndex) => {
    const srgb = layers
      .map(parseColor)
      .reduce(
        (below, { channels, alpha }) =>
          below * (1 - alpha) + (channels[channelIndex]! / 255) * alpha,
        0,
      );
    const linear = srgb <= 0.04045 ? srgb / 12.92 : ((srgb + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linear;
  }, 0);
}

function getContrastRatio(color: string, backgroundLayers: string[]) {
  const luminances = [getLuminance([color]), getLuminance(backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('has one zone color for each colorIndex', () => {
  expect(ZONE_COLORS).toHaveLength(ZONE_COLOR_COUNT);
});

describe.each(['dark', 'light', 'watch'] as const)('the %s palette', (scheme) => {
  const palette = PALETTES[scheme];

  describe.each(['background', 'surface', 'surfaceRaised', 'surfaceModal', 'cardFill'] as const)(
    'on %s',
    (fill) => {
      it.each(TEXT_COLOR_NAMES)('gives %s text a contrast of 4.5:1', (colorName) => {
        const ratio = getContrastRatio(palette[colorName], [palette.surface, palette[fill]]);

        expect(ratio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
      });
    },
  );

  it.each([
    ['onPrimary', 'primary'],
    ['foreground', 'surfaceSelected'],
    ['primaryForeground', 'surfaceSelected'],
  ] as const)('gives %s text on %s a contrast of 4.5:1', (colorName, fill) => {
    const ratio = getContrastRatio(palette[colorName], [palette[fill]]);

    expect(ratio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(TINT_TONES)('gives a %s badge on a card a contrast of 4.5:1', (tone) => {
    const color = palette[TONE_COLOR_NAMES[tone]];
    const layers = [
      palette.background,
      palette.cardFill,
      getTintStyle(scheme, tone).backgroundColor,
    ];

    expect(getContrastRatio(color, layers)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(ZONE_COLORS)('gives zone color %# on a card a contrast of 3:1', ({ dark, light }) => {
    const color = scheme === 'light' ? light : dark;

    const ratio = getContrastRatio(color, [palette.background, palette.cardFill]);

    expect(ratio).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });
});
