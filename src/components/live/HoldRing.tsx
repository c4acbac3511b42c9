import { Group, Path } from '@shopify/react-native-skia';
import { useEffect, type ReactElement } from 'react';
import {
  Easing,
  ReduceMotion,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { HOLD_TIMEOUT_MS } from '../../core/live/liveState';
import { createRimArcPath } from './rimGeometry';

const RING_PATH = createRimArcPath(0, 360);

/** Both rings display remaining time, so they run under reduced motion too. */
export const RING_TIMING = { easing: Easing.linear, reduceMotion: ReduceMotion.Never };

interface HoldRingProps {
  color: string;
  /** The fraction of the required press that has passed, from 0 to 1. */
  pressProgress: SharedValue<number>;
}

/** A thin ring that runs out with the hold prompt, and a thick one that fills during the press. */
export function HoldRing({ color, pressProgress }: HoldRingProps): ReactElement {
  const remainingRatio = useSharedValue(1);
  const pressOpacity = useDerivedValue(() => Math.ceil(pressProgress.get()));

  useEffect(
    () => remainingRatio.set(withTiming(0, { ...RING_TIMING, duration: HOLD_TIMEOUT_MS })),
    [remainingRatio],
  );

  return (
    <Group style="stroke" strokeCap="round" color={color}>
      <Path path={RING_PATH} strokeWidth={3.5} opacity={0.15} />
      <Path path={RING_PATH} strokeWidth={3.5} opacity={0.7} end={remainingRatio} />
      <Path path={RING_PATH} strokeWidth={7} opacity={pressOpacity} end={pressProgress} />
    </Group>
  );
}
