import { useMemo, useRef } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { useStableCallback } from '../../components/useStableCallback';
import type { Device } from '../../core/model/device';
import { MAX_PITCH_DEG } from '../../core/model/limits';
import { getMiddlePitchDeg } from '../../core/model/zone';
import { getSignedAngleDeg } from '../../core/pointing/angles';
import { findCandidateDevice } from '../../core/pointing/findCandidateDevice';
import { LONG_TIMING } from '../../theme/motion';
import type { DemoLiveSession } from './demoLiveSession';

/** At this rate the top of the rim follows the finger. */
const DRAG_DEG_PER_DP = 0.5;

interface DemoAim {
  headingDeg: SharedValue<number>;
  dragGesture: PanGesture;
  aimAtDevice: (device: Device) => void;
}

/** A drag has no pitch, so it takes the pitch of the closest zone at headingDeg. */
function getDragPitchDeg(devices: Device[], headingDeg: number): number {
  const targets = devices
    .filter((device) => !device.isOverhead)
    .map((device) => ({
      ...device,
      pitchMinDeg: -MAX_PITCH_DEG,
      pitchMaxDeg: MAX_PITCH_DEG,
      pitchDeg: getMiddlePitchDeg(device),
    }));
  return findCandidateDevice(targets, { headingDeg, pitchDeg: 0 })?.pitchDeg ?? 0;
}

/** The two ways to aim without an arm: a horizontal drag, and choosing a device. */
export function useDemoAim(session: DemoLiveSession, devices: Device[]): DemoAim {
  const headingDeg = useSharedValue(0);
  const startHeadingDegRef = useRef(0);

  const handleStart = useStableCallback(() => {
    startHeadingDegRef.current = headingDeg.get();
  });
  const handleUpdate = useStableCallback(({ translationX }: { translationX: number }) => {
    const nextHeadingDeg = startHeadingDegRef.current - translationX * DRAG_DEG_PER_DP;
    headingDeg.set(nextHeadingDeg);
    session.aimAt({
      headingDeg: nextHeadingDeg,
      pitchDeg: getDragPitchDeg(devices, nextHeadingDeg),
    });
  });

  const dragGesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('demo-aim')
        .runOnJS(true)
        .activeOffsetX([-8, 8])
        .failOffsetY([-16, 16])
        .onStart(handleStart)
        .onUpdate(handleUpdate),
    [handleStart, handleUpdate],
  );

  function aimAtDevice(device: Device): void {
    const currentDeg = headingDeg.get();
    const targetDeg = currentDeg + getSignedAngleDeg(currentDeg, device.bearingDeg ?? currentDeg);
    headingDeg.set(withTiming(targetDeg, LONG_TIMING));
    session.aimAt({ headingDeg: targetDeg, pitchDeg: getMiddlePitchDeg(device) });
  }

  return { headingDeg, dragGesture, aimAtDevice };
}
