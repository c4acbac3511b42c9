import { Circle, Group, Line } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import { DEGREES_PER_RADIAN } from '../../core/pointing/angles';
import type { CompassLayout } from './compassLayout';

interface HeadingBeamProps {
  /** Null hides the beam. */
  headingDeg: SharedValue<number | null>;
  color: string;
  layout: CompassLayout;
}

export function HeadingBeam({ headingDeg, color, layout }: HeadingBeamProps): ReactElement {
  const transform = useDerivedValue(() => [
    { rotate: (headingDeg.get() ?? 0) / DEGREES_PER_RADIAN },
  ]);
  const opacity = useDerivedValue(() => (headingDeg.get() === null ? 0 : 1));
  const start = { x: 0, y: -layout.innerRadius };
  const end = { x: 0, y: -layout.outerRadius };

  return (
    <Group transform={transform} opacity={opacity} color={color}>
      <Line p1={start} p2={end} strokeWidth={2} strokeCap="round" />
      <Circle c={end} r={10} opacity={0.2} />
      <Circle c={end} r={4.5} />
    </Group>
  );
}
