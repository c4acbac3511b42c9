import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Path } from 'react-native-svg';

import { CenteredSvg } from '../../components/CenteredSvg';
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
      <CenteredSvg radius={SIZE / 2}>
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
      </CenteredSvg>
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
