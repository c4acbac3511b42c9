import type { Direction } from '../model/zone';
import type { SensorSink } from '../sensors/samples';
import {
  getForearmVector,
  getVectorDirection,
  isFiniteOrientation,
  type PointingCalibration,
} from './forearmDirection';
import { createStillnessTimer } from './stillnessTimer';

/** An outstretched arm sways by 1-2°, and the compass adds noise of the same order. */
const STILLNESS_TOLERANCE_DEG = 4;

export interface DirectionCaptureListener {
  /** Called for each orientation sample. progress is the share of the still second, 0 to 1. */
  onProgress?(direction: Direction, progress: number): void;
  /** Called once. direction is not rounded. */
  onCaptured(direction: Direction): void;
}

/** Captures the mean direction of the first second in which the forearm stays still. */
export function createDirectionCapture(
  { forearmAxisSign, headingOffsetDeg }: PointingCalibration,
  listener: DirectionCaptureListener,
): SensorSink {
  const stillnessTimer = createStillnessTimer(STILLNESS_TOLERANCE_DEG);
  let isCaptured = false;

  return {
    addAcceleration() {},
    addAngularVelocity() {},
    addOrientation(sample) {
      if (isCaptured || !isFiniteOrientation(sample)) return;
      const forearmVector = getForearmVector(sample, forearmAxisSign);
      const { progress, meanVector } = stillnessTimer.addVector(forearmVector, sample.timeMs);
      isCaptured = progress === 1;
      listener.onProgress?.(getVectorDirection(forearmVector, headingOffsetDeg), progress);
      if (isCaptured) listener.onCaptured(getVectorDirection(meanVector, headingOffsetDeg));
    },
  };
}
