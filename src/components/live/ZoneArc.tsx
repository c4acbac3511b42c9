import { Group, Path } from '@shopify/react-native-skia';
import { useEffect, type ReactElement } from 'react';
import { Easing, useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import type { Device } from '../../core/model/device';
import { DWELL_MS } from '../../core/pointing/pointingTracker';
import type { LiveStore } from './liveStore';
import { createRimArcPath } from './rimGeometry';

const DWELL_TIMING = { duration: DWELL_MS, easing: Easing.linear };
/** Keeps the round caps of adjacent zones apart. */
const CAP_INSET_DEG = 2;

interface ZoneArcProps {
  store: LiveStore;
  device: Device;
  centerDeg: number;
  color: string;
  isDisplayed: boolean;
  /** The opacity while the device is neither displayed nor the candidate. */
  restingOpacity: number;
}

/** One device's zone on the rim. It fills from its middle during the dwell, without a render. */
export function ZoneArc({
  store,
  device,
  centerDeg,
  color,
  isDisplayed,
  restingOpacity,
}: ZoneArcProps): ReactElement {
  const dwellProgress = useSharedValue(0);
  const fillStart = useDerivedValue(() => 0.49 * (1 - dwellProgress.get()));
  const fillEnd = useDerivedValue(() => 1 - fillStart.get());
  const fillOpacity = useDerivedValue(() => Math.ceil(dwellProgress.get()));
  const sweepDeg = device.zoneWidthDeg - 2 * CAP_INSET_DEG;
  const path = createRimArcPath(centerDeg - sweepDeg / 2, sweepDeg);

  useEffect(
    () =>
      store.subscribe(({ candidateDeviceId }, previous) => {
        if (candidateDeviceId === previous.candidateDeviceId) return;
        dwellProgress.set(candidateDeviceId === device.id ? withTiming(1, DWELL_TIMING) : 0);
      }),
    [store, device.id, dwellProgress],
  );

  return (
    <Group style="stroke" strokeCap="round" color={color}>
      <Path
        path={path}
        strokeWidth={isDisplayed ? 7 : 3.5}
        opacity={isDisplayed ? 1 : restingOpacity}
      />
      <Path path={path} strokeWidth={5} start={fillStart} end={fillEnd} opacity={fillOpacity} />
    </Group>
  );
}
