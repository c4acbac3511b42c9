import { Circle, RadialGradient } from '@shopify/react-native-skia';
import { useEffect, type ReactElement } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import { applyOpacity } from '../../theme/applyOpacity';
import { LONG_TIMING } from '../../theme/motion';
import { FACE_CENTER } from './rimGeometry';

const GLOW_RADIUS = 125;

/** Light in the displayed device's color, falling from the top of the face. */
export function Glow({ color }: { color: string }): ReactElement {
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withTiming(1, LONG_TIMING)), [opacity]);

  return (
    <Circle cx={FACE_CENTER} cy={FACE_CENTER} r={FACE_CENTER} opacity={opacity}>
      <RadialGradient
        c={{ x: FACE_CENTER, y: 0 }}
        r={GLOW_RADIUS}
        colors={[applyOpacity(color, 0.28), applyOpacity(color, 0)]}
      />
    </Circle>
  );
}
