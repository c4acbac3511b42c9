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
