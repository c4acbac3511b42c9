import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { createArcPath, createTicksPath } from '../../components/polarGeometry';
import { MAX_DISPLAY_FONT_SCALE, Text } from '../../components/Text';
import { useTheme } from '../../theme/ThemeProvider';

const SIZE = 116;
const RIM_RADIUS = 55;
const MARKER_SWEEP_DEG = 24;

interface AngleDialProps {
  label: string;
  valueText: string;
  /** The center of the marker, clockwise from the top. */
  markerDeg: number;
}

export function AngleDial({ label, valueText, markerDeg }: AngleDialProps): ReactElement {
  const { colors } = useTheme();
  const markerArc = { startDeg: markerDeg - MARKER_SWEEP_DEG / 2, sweepDeg: MARKER_SWEEP_DEG };
  return (
    <View accessible>
      <Svg
        aria-hidden
        width={SIZE}
        height={SIZE}
        viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}
      >
        <Circle r={RIM_RADIUS} fill={colors.surfaceRaised} stroke={colors.outlineStrong} />
        <Path d={createTicksPath(15, RIM_RADIUS, -4)} stroke={colors.outlineStrong} />
        <Path d={createTicksPath(90, RIM_RADIUS, -8)} stroke={colors.foregroundSubtle} />
        <Path
          d={createArcPath(markerArc, RIM_RADIUS)}
          fill="none"
          stroke={colors.primary}
          strokeWidth={6}
          strokeLinecap="round"
        />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Text variant="title" font="mono" maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}>
          {valueText}
        </Text>
        <Text variant="caption" tone="muted" maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}>
          {label}
        </Text>
      </View>
    </View>
  );
}
