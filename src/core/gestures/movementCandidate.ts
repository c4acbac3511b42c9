import { clampNumber } from '../clampNumber';
import type { PoseMotion } from '../model/gestureProfile';
import type { MovementKind } from '../model/trigger';
import type { ForearmAxisSign } from '../sensors/samples';
import { getAttitude, measureRotation, type MotionHistory } from './motionHistory';
import { MIN_POSE_HISTORY_MS, POSE_END_MS, POSE_START_MS } from './poseMotion';
import type { Stroke } from './strokeDetector';

const MAX_WIND_UP_MS = 600;
/** A wind-up begins after the last pause that is long enough to be the pose. */
const MIN_PAUSE_MS = POSE_START_MS - POSE_END_MS;
/** Above sway and tremor, which is fastest in roll, where the forearm has the least inertia. */
const MIN_WIND_UP_PITCH_RAD_PER_S = 0.5;
const MIN_WIND_UP_ROLL_RAD_PER_S = 1;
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
  /** The peak of the first stroke; peakRadPerS is that of the faster one. */
  firstPeakRadPerS: number;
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

export function createSingleStrokeMovement(kind: MovementKind, stroke: Stroke): Movement {
  const isComplete = kind !== 'rotate';
  return { ...stroke, kind, isComplete, pauseMs: 0, firstPeakRadPerS: stroke.peakRadPerS };
}

/** An angular velocity about the forearm's own axes, in rad/s. */
interface ArmVelocity {
  timeMs: number;
  roll: number;
  pitch: number;
  yaw: number;
}

function listArmVelocities(
  history: MotionHistory,
  startMs: number,
  pitchAxis: PitchAxis,
): ArmVelocity[] {
  return history.angularVelocities.listEntries(startMs, Infinity).map(({ timeMs, x, y, z }) => ({
    timeMs,
    roll: x,
    pitch: y * pitchAxis.y + z * pitchAxis.z,
    yaw: y * pitchAxis.z - z * pitchAxis.y,
  }));
}

/** A mostly sideways turn is aiming. As a wind-up, it would target the previous device. */
function isWindUpVelocity({ roll, pitch, yaw }: ArmVelocity): boolean {
  const isMoving =
    Math.abs(pitch) > MIN_WIND_UP_PITCH_RAD_PER_S || Math.abs(roll) > MIN_WIND_UP_ROLL_RAD_PER_S;
  return isMoving && Math.hypot(roll, pitch) > Math.abs(yaw);
}

function findOnsetMs(velocities: ArmVelocity[], startMs: number): number {
  let onsetMs = startMs;
  for (const { timeMs } of velocities.filter(isWindUpVelocity).reverse()) {
    if (timeMs < onsetMs && onsetMs - timeMs <= MIN_PAUSE_MS) onsetMs = timeMs;
  }
  return onsetMs;
}

/** Correlates each axis with the main one, so that a stroke and its return stroke agree. */
function measureAxisShares(velocities: ArmVelocity[], movement: Movement): number[] {
  const mainAxis = movement.kind === 'rotate' ? 'roll' : 'pitch';
  const sums = { roll: 0, pitch: 0, yaw: 0 };
  let totalEnergy = 0;
  for (const velocity of velocities) {
    const { timeMs, roll, pitch, yaw } = velocity;
    if (timeMs < movement.startMs || timeMs > movement.endMs) continue;
    sums.roll += roll * velocity[mainAxis];
    sums.pitch += pitch * velocity[mainAxis];
    sums.yaw += yaw * velocity[mainAxis];
    totalEnergy += roll * roll + pitch * pitch + yaw * yaw;
  }
  const scale = Math.sqrt(totalEnergy * sums[mainAxis]);
  return [sums.roll / scale, sums.pitch / scale, sums.yaw / scale];
}

/**
 * Returns the speed about the two other axes at the end of movement. A gesture stops or reverses
 * the whole forearm at once, whereas a reach, a wave or a lift of the hand goes on turning.
 */
function measureResidualRadPerS(velocities: ArmVelocity[], { kind, endMs }: Movement): number {
  const velocity = velocities.find(({ timeMs }) => timeMs > endMs);
  if (!velocity) return 0;
  return Math.hypot(velocity.yaw, kind === 'rotate' ? velocity.pitch : velocity.roll);
}

/**
 * A slow rotation resembles an everyday turn of the wrist, so the motion before it is weighted up.
 * The cube follows the steep fall in the rate of such turns with their speed.
 */
function getPoseWeight({ kind, firstPeakRadPerS }: Movement): number {
  if (kind !== 'rotate') return 1;
  return clampNumber((DISTINCT_ROTATION_RAD_PER_S / firstPeakRadPerS) ** 3, 1, MAX_POSE_WEIGHT);
}

/** Returns the features of movement, or null when its pose is unknown. */
export function measureMovementCandidate(
  movement: Movement,
  history: MotionHistory,
  pitchAxis: PitchAxis,
  forearmAxisSign: ForearmAxisSign,
): MovementCandidate | null {
  const { startMs, endMs, peakRadPerS } = movement;
  const velocities = listArmVelocities(history, startMs - MAX_WIND_UP_MS, pitchAxis);
  const onsetMs = findOnsetMs(velocities, startMs);
  const onsetEntry = history.gravities.findEntry(onsetMs);
  const startEntry = history.gravities.findEntry(startMs);
  const poseEntry = history.angularVelocities.findEntry(onsetMs - MIN_POSE_HISTORY_MS);
  if (!onsetEntry || !startEntry || !poseEntry) return null;

  const poseRotation = measureRotation(history, onsetMs - POSE_START_MS, onsetMs - POSE_END_MS);
  const windUp = measureRotation(history, onsetMs, startMs);
  const weight = getPoseWeight(movement);
  return {
    ...movement,
    onsetMs,
    durationMs: endMs - startMs,
    pitchDeg: getAttitude(onsetEntry, forearmAxisSign).pitchDeg,
    startPitchDeg: getAttitude(startEntry, forearmAxisSign).pitchDeg,
    axisShares: measureAxisShares(velocities, movement),
    pose: {
      turnDeg: weight * poseRotation.turnDeg,
      angularVelocityRadPerS: weight * poseRotation.peakRadPerS,
      noiseRatio: measureResidualRadPerS(velocities, movement) / peakRadPerS,
      windUpDeg: weight * Math.max(windUp.turnDeg, windUp.rollDeg),
    },
  };
}
