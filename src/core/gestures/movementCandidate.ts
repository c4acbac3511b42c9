import { clamp } from '../clamp';
import type { PoseMotion } from '../model/gestureProfile';
import type { MovementKind } from '../model/trigger';
import type { ForearmAxisSign } from '../sensors/samples';
import { getAttitude, measureRotation, type MotionHistory } from './motionHistory';
import { applyPoseWeight, MIN_POSE_HISTORY_MS, POSE_END_MS, POSE_START_MS } from './poseMotion';
import type { Stroke } from './strokeDetector';

const MAX_WIND_UP_MS = 600;
/** A wind-up begins after the last pause: MIN_PAUSE_MS below MAX_PAUSE_RAD_PER_S. */
const MIN_PAUSE_MS = 150;
const MAX_PAUSE_RAD_PER_S = 0.7;
const DISTINCT_ROTATION_RAD_PER_S = 18;
const MAX_POSE_WEIGHT = 4;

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
  /** The time between a rotation's two strokes; 0 for a single stroke. */
  pauseMs: number;
}

export interface MovementFeatures {
  peakRadPerS: number;
  angleDeg: number;
  durationMs: number;
  /** The axis of rotation as roll, pitch and yaw. Its length is 1, or less if the axis wandered. */
  axisShares: number[];
  pose: PoseMotion;
}

export interface MovementCandidate extends Movement, MovementFeatures {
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

/** Correlates each axis with the main one, so that a stroke and its return stroke agree. */
function measureAxisShares(
  history: MotionHistory,
  { kind, startMs, endMs }: Movement,
  pitchAxis: PitchAxis,
): number[] {
  let rollSum = 0;
  let pitchSum = 0;
  let yawSum = 0;
  let totalEnergy = 0;
  for (const { x: roll, y, z } of history.angularVelocities.listEntries(startMs, endMs)) {
    const pitch = y * pitchAxis.y + z * pitchAxis.z;
    const yaw = y * pitchAxis.z - z * pitchAxis.y;
    const mainVelocity = kind === 'rotate' ? roll : pitch;
    rollSum += roll * mainVelocity;
    pitchSum += pitch * mainVelocity;
    yawSum += yaw * mainVelocity;
    totalEnergy += roll * roll + y * y + z * z;
  }
  const scale = Math.sqrt(totalEnergy * (kind === 'rotate' ? rollSum : pitchSum));
  return [rollSum / scale, pitchSum / scale, yawSum / scale];
}

/** The cube follows the steep fall in the rate of everyday wrist turns with their speed. */
function getPoseWeight({ kind, peakRadPerS }: Movement): number {
  if (kind !== 'rotate') return 1;
  return clamp((DISTINCT_ROTATION_RAD_PER_S / peakRadPerS) ** 3, 1, MAX_POSE_WEIGHT);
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
  const onsetEntry = history.gravities.findEntry(onsetMs);
  const startEntry = history.gravities.findEntry(startMs);
  const poseEntry = history.angularVelocities.findEntry(onsetMs - MIN_POSE_HISTORY_MS);
  if (!onsetEntry || !startEntry || !poseEntry) return null;

  const poseRotation = measureRotation(history, onsetMs - POSE_START_MS, onsetMs - POSE_END_MS);
  const windUp = measureRotation(history, onsetMs, startMs);
  const pose = {
    turnDeg: poseRotation.turnDeg,
    angularVelocityRadPerS: poseRotation.peakRadPerS,
    noiseRatio: poseRotation.peakRadPerS / peakRadPerS,
    windUpDeg: Math.max(windUp.turnDeg, windUp.rollDeg),
  };
  return {
    ...movement,
    onsetMs,
    durationMs: endMs - startMs,
    pitchDeg: getAttitude(onsetEntry, forearmAxisSign).pitchDeg,
    startPitchDeg: getAttitude(startEntry, forearmAxisSign).pitchDeg,
    axisShares: measureAxisShares(history, movement, pitchAxis),
    pose: applyPoseWeight(pose, getPoseWeight(movement)),
  };
}
