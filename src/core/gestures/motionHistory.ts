import { DEGREES_PER_RADIAN } from '../pointing/angles';
import type { Vector } from '../pointing/vector';
import type { ForearmAxisSign, VectorSample } from '../sensors/samples';
import { createSampleHistory, type SampleHistory } from './sampleHistory';

interface SnapSignalEntry {
  timeMs: number;
  /** The magnitude of the high-passed acceleration, in m/s². */
  snapSignal: number;
}

interface AngularVelocityEntry extends VectorSample {
  intervalMs: number;
}

/** The recent samples, from which a candidate gesture is measured after it has ended. */
export interface MotionHistory {
  snapSignals: SampleHistory<SnapSignalEntry>;
  gravities: SampleHistory<VectorSample>;
  angularVelocities: SampleHistory<AngularVelocityEntry>;
}

export interface Attitude {
  pitchDeg: number;
  /** 0 with the screen up and 180 with it down, on either wrist. Null near the vertical. */
  wristRollDeg: number | null;
}

export interface Rotation {
  /** The farthest that the forearm axis moved from its initial direction. */
  turnDeg: number;
  /** The farthest that the wrist rolled about that axis. */
  rollDeg: number;
  peakRadPerS: number;
}

/** Converts an integral of rad/s over ms to degrees. */
export const DEGREES_PER_MILLIRADIAN = DEGREES_PER_RADIAN / 1000;
const MAX_PITCH_WITH_ROLL_DEG = 70;

export function createMotionHistory(): MotionHistory {
  return {
    snapSignals: createSampleHistory(() => ({ timeMs: 0, snapSignal: 0 })),
    gravities: createSampleHistory(() => ({ timeMs: 0, x: 0, y: 0, z: 0 })),
    angularVelocities: createSampleHistory(() => ({ timeMs: 0, intervalMs: 0, x: 0, y: 0, z: 0 })),
  };
}

export function getAttitude(gravity: Vector, forearmAxisSign: ForearmAxisSign): Attitude {
  const pitchDeg =
    Math.atan2(forearmAxisSign * gravity.x, Math.hypot(gravity.y, gravity.z)) * DEGREES_PER_RADIAN;
  const wristRollDeg = Math.abs(Math.atan2(gravity.y, gravity.z)) * DEGREES_PER_RADIAN;
  return {
    pitchDeg,
    wristRollDeg: Math.abs(pitchDeg) > MAX_PITCH_WITH_ROLL_DEG ? null : wristRollDeg,
  };
}

/** Integrates the gyroscope from startMs to endMs. Without samples, every field is 0. */
export function measureRotation(history: MotionHistory, startMs: number, endMs: number): Rotation {
  let angleX = 0;
  let angleY = 0;
  let angleZ = 0;
  let maxSquaredTurn = 0;
  let maxSquaredRoll = 0;
  let maxSquaredVelocity = 0;
  for (const { intervalMs, x, y, z } of history.angularVelocities.listEntries(startMs, endMs)) {
    angleX += x * intervalMs;
    angleY += y * intervalMs;
    angleZ += z * intervalMs;
    maxSquaredTurn = Math.max(maxSquaredTurn, angleY * angleY + angleZ * angleZ);
    maxSquaredRoll = Math.max(maxSquaredRoll, angleX * angleX);
    maxSquaredVelocity = Math.max(maxSquaredVelocity, x * x + y * y + z * z);
  }
  return {
    turnDeg: Math.sqrt(maxSquaredTurn) * DEGREES_PER_MILLIRADIAN,
    rollDeg: Math.sqrt(maxSquaredRoll) * DEGREES_PER_MILLIRADIAN,
    peakRadPerS: Math.sqrt(maxSquaredVelocity),
  };
}

export function getMaxSnapSignal(history: MotionHistory, startMs: number, endMs: number): number {
  return history.snapSignals
    .listEntries(startMs, endMs)
    .reduce((maxSignal, { snapSignal }) => Math.max(maxSignal, snapSignal), 0);
}
