import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme/ThemeProvider';

const ARM_OUTLINE =
  'M-40 25 L96 33 C108 33 114 25 126 25 H194 a6.5 6.5 0 0 1 0 13 H157 a6 6 0 0 1 0 12 ' +
  'a6 6 0 0 1 -3 11.5 a5.5 5.5 0 0 1 -5 9.5 H128 C114 71 108 61 96 61 L-40 71';
const FINGER_LINES = 'M157 38 H144 M157 50 H150 M154 61.5 H140';
const THUMB = 'M120 38 L141 42 a6 6 0 0 1 -2 12 L124 53';

/** A forearm with a watch, pointing to the right. */
export function PointingArm(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={244} height={94} viewBox="-40 0 244 94">
      <G
        stroke={colors.primaryForeground}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill={colors.surfaceRaised}
      >
        <Path d={ARM_OUTLINE} />
        <Path d={FINGER_LINES} />
        <Path d={THUMB} />
        <Rect x={70} y={28} width={18} height={38} rx={4} fill={colors.surfaceSelected} />
        <Circle cx={79} cy={47} r={13} fill={colors.background} />
      </G>
      <Circle cx={79} cy={47} r={4} fill={colors.primary} />
    </Svg>
  );
}
