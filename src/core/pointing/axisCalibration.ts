import type { ForearmAxisSign, SensorSink } from '../sensors/samples';
import { DEGREES_PER_RADIAN } from './angles';
import { createStillnessTimer } from './stillnessTimer';
import { GRAVITY } from './vector';

/** A hanging arm swings a little, and only the sign of one axis is measured. */
const STILLNESS_TOLERANCE_DEG = 15;
const MAX_ANGLE_FROM_VERTICAL_DEG = 35;
const MIN_AXIAL_GRAVITY = GRAVITY * Math.cos(MAX_ANGLE_FROM_VERTICAL_DEG / DEGREES_PER_RADIAN);

export interface AxisCalibrationListener {
  /** Called for each acceleration sample. progress is 0 until the arm hangs, then rises to 1. */
  onProgress?(progress: number): void;
  /** Called once. */
  onCalibrated(forearmAxisSign: ForearmAxisSign): void;
}

/** Measures which way the watch's X axis points, once the arm has hung still for a second. */
export function createAxisCalibration(listener: AxisCalibrationListener): SensorSink {
  const stillnessTimer = createStillnessTimer(STILLNESS_TOLERANCE_DEG);
  let isCalibrated = false;

  return {
    addAcceleration(sample) {
      if (isCalibrated || !Number.isFinite(sample.timeMs + sample.x + sample.y + sample.z)) return;
      const { progress, meanVector } = stillnessTimer.addVector(sample, sample.timeMs);
      const isHanging = Math.abs(meanVector.x) >= MIN_AXIAL_GRAVITY;
      isCalibrated = isHanging && progress === 1;
      listener.onProgress?.(isHanging ? progress : 0);
      // An accelerometer at rest reads upward, which is toward the elbow of a hanging arm.
      if (isCalibrated) listener.onCalibrated(meanVector.x < 0 ? 1 : -1);
    },
    addAngularVelocity() {},
    addOrientation() {},
  };
}
