import type { PoseMotion } from '../model/gestureProfile';
import type { MovementKind, RotationSign } from '../model/trigger';
import type { ForearmAxisSign } from '../sensors/samples';
import { getAttitude, measureRotation, type MotionHistory } from './motionHistory';
import { MIN_POSE_HISTORY_MS, POSE_END_MS, POSE_START_MS } from './poseMotion';
import type { Stroke } from './strokeDetector';

const MAX_WIND_UP_MS = 600;
/** A wind-up begins after the last pause: MIN_PAUSE_MS below MAX_PAUSE_RAD_PER_S. */
const MIN_PAUSE_MS = 80;
const MAX_PAUSE_RAD_PER_S = 0.7;

/** The horizontal axis across the forearm, as a unit vector on the watch's Y and Z axes. */
export interface PitchAxis {
  y: number;
  z: number;
}

/** A flick's stroke, or a rotation from the start of its first stroke to the end of its return. */
export interface Movement extends Stroke {
  kind: MovementKind;
  /** False for a rotation without a return stroke. */
  isComplete: boolean;
}

export interface MovementFeatures {
  peakRadPerS: number;
  durationMs: number;
  /** The unsigned amounts of roll, pitch and yaw, as a unit vector. */
  axisShares: number[];
  pose: PoseMotion;
}

export interface MovementCandidate extends Movement, MovementFeatures {
  sign: RotationSign;
  /** The start of the wind-up, at which the target is read. */
  onsetMs: number;
  /** The pitch at onsetMs. */
  pitchDeg: number;
  startPitchDeg: number;
}

function findOnsetMs(history: MotionHistory, startMs: number): number {
  const entries = history.angularVelocities.listEntries(startMs - MAX_WIND_UP_MS, startMs);
  let onsetMs = startMs;
  for (const { timeMs, x, y, z } of entries.reverse()) {
    if (Math.hypot(x, y, z) > MAX_PAUSE_RAD_PER_S) onsetMs = timeMs;
    else if (onsetMs - timeMs >= MIN_PAUSE_MS) break;
  }
  return onsetMs;
}

function measureAxisShares(history: MotionHistory, stroke: Stroke, pitchAxis: PitchAxis): number[] {
  let roll = 0;
  let pitch = 0;
  let yaw = 0;
  for (const { x, y, z } of history.angularVelocities.listEntries(stroke.startMs, stroke.endMs)) {
    roll += x ** 2;
    pitch += (y * pitchAxis.y + z * pitchAxis.z) ** 2;
    yaw += (y * pitchAxis.z - z * pitchAxis.y) ** 2;
  }
  return [roll, pitch, yaw].map((energy) => Math.sqrt(energy / (roll + pitch + yaw)));
}

/** Returns the features of movement, or null when its pose is unknown. */
export function measureMovementCandidate(
  movement: Movement,
  history: MotionHistory,
  pitchAxis: PitchAxis,
  forearmAxisSign: ForearmAxisSign,
): MovementCandidate | null {
  const { startMs, endMs, peakRadPerS } = movement;
  const onsetMs = findOnsetMs(history, startMs);
  const onsetEntry = history.accelerations.findEntry(onsetMs);
  const startEntry = history.accelerations.findEntry(startMs);
  const poseEntry = history.angularVelocities.findEntry(onsetMs - MIN_POSE_HISTORY_MS);
  if (!onsetEntry || !startEntry || !poseEntry) return null;

  const poseRotation = measureRotation(history, onsetMs - POSE_START_MS, onsetMs - POSE_END_MS);
  const windUp = measureRotation(history, onsetMs, startMs);
  return {
    ...movement,
    onsetMs,
    durationMs: endMs - startMs,
    pitchDeg: getAttitude(onsetEntry, forearmAxisSign).pitchDeg,
    startPitchDeg: getAttitude(startEntry, forearmAxisSign).pitchDeg,
    axisShares: measureAxisShares(history, movement, pitchAxis),
    pose: {
      turnDeg: poseRotation.turnDeg,
      angularVelocityRadPerS: poseRotation.peakRadPerS,
      noiseRatio: poseRotation.peakRadPerS / peakRadPerS,
      windUpDeg: Math.max(windUp.turnDeg, windUp.rollDeg),
    },
  };
}
