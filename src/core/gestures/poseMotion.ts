import type { PoseMotion } from '../model/gestureProfile';

/** The pose is measured from POSE_START_MS to POSE_END_MS before a gesture's onset. */
export const POSE_START_MS = 400;
export const POSE_END_MS = 100;
/** With less history than this before the onset, as after a gap, the pose is unknown. */
export const MIN_POSE_HISTORY_MS = 280;

export const STILL_POSE: PoseMotion = {
  turnDeg: 0,
  angularVelocityRadPerS: 0,
  noiseRatio: 0,
  windUpDeg: 0,
};

/**
 * Multiplies the motion in pose by weight. A weak gesture resembles everyday motion more than a
 * distinct one, so it gets a weight above 1 and needs a steadier pose to meet the same limits.
 */
export function applyPoseWeight(pose: PoseMotion, weight: number): PoseMotion {
  return {
    turnDeg: weight * pose.turnDeg,
    angularVelocityRadPerS: weight * pose.angularVelocityRadPerS,
    noiseRatio: pose.noiseRatio,
    windUpDeg: weight * pose.windUpDeg,
  };
}

export function isPoseSteady(pose: PoseMotion, limits: PoseMotion): boolean {
  return (
    pose.turnDeg <= limits.turnDeg &&
    pose.angularVelocityRadPerS <= limits.angularVelocityRadPerS &&
    pose.noiseRatio <= limits.noiseRatio &&
    pose.windUpDeg <= limits.windUpDeg
  );
}

/** Applies combineValues to each field of poses in turn. */
export function combinePoseMotions(
  poses: readonly PoseMotion[],
  combineValues: (...values: number[]) => number,
): PoseMotion {
  const combineField = (field: keyof PoseMotion): number =>
    combineValues(...poses.map((pose) => pose[field]));
  return {
    turnDeg: combineField('turnDeg'),
    angularVelocityRadPerS: combineField('angularVelocityRadPerS'),
    noiseRatio: combineField('noiseRatio'),
    windUpDeg: combineField('windUpDeg'),
  };
}
