import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { createRimArcPath, FACE_UNITS } from '../../components/live/rimGeometry';
import { useTheme } from '../../theme/ThemeProvider';

const SEGMENT_GAP_DEG = 6;

interface ProgressRimProps {
  segmentCount: number;
  /** A fraction fills part of a segment. */
  filledCount: number;
  isComplete?: boolean;
}

/** Uses SVG, so that Live's stays the watch's only Skia canvas. */
export function ProgressRim({
  segmentCount,
  filledCount,
  isComplete,
}: ProgressRimProps): ReactElement {
  const { colors } = useTheme();
  const gapDeg = segmentCount > 1 ? SEGMENT_GAP_DEG : 0;
  const stepDeg = 360 / segmentCount;

  function createSegmentsPath(count: number): string {
    return Array.from({ length: Math.ceil(count) }, (_, index) =>
      createRimArcPath(
        index * stepDeg + gapDeg / 2,
        (stepDeg - gapDeg) * Math.min(1, count - index),
      ),
    ).join('');
  }

  return (
    <Svg aria-hidden style={StyleSheet.absoluteFill} viewBox={`0 0 ${FACE_UNITS} ${FACE_UNITS}`}>
      <G fill="none" strokeWidth={5} strokeLinecap="round">
        <Path d={createSegmentsPath(segmentCount)} stroke={colors.surfaceSelected} />
        {filledCount > 0 ? (
          <Path
            d={createSegmentsPath(filledCount)}
            stroke={isComplete ? colors.success : colors.primary}
          />
        ) : null}
      </G>
    </Svg>
  );
}
