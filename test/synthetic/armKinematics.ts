import { DEGREES_PER_RADIAN } from '../../src/core/pointing/angles';
import {
  addVectors,
  getCrossProduct,
  getDotProduct,
  GRAVITY,
  scaleVector,
  subtractVectors,
  type Vector,
} from '../../src/core/pointing/vector';
import type { ForearmAxisSign, OrientationSample } from '../../src/core/sensors/samples';

export interface ArmAngles {
  headingDeg: number;
  pitchDeg: number;
  /** 0 with the screen facing up; clockwise as the wearer sees it is positive. */
  rollDeg: number;
}

/** The watch's three axes as east-north-up unit vectors. */
export interface WatchAxes {
  xAxis: Vector;
  yAxis: Vector;
  zAxis: Vector;
}

export type GetWatchAxes = (timeMs: number) => WatchAxes;

const ELBOW_TO_WATCH_M = 0.25;
const WRIST_RADIUS_M = 0.025;
const DIFFERENCE_STEP_MS = 0.5;
const DIFFERENCE_STEP_S = DIFFERENCE_STEP_MS / 1000;

export function getWatchAxes(angles: ArmAngles, forearmAxisSign: ForearmAxisSign): WatchAxes {
  const headingRad = angles.headingDeg / DEGREES_PER_RADIAN;
  const pitchRad = angles.pitchDeg / DEGREES_PER_RADIAN;
  const rollRad = angles.rollDeg / DEGREES_PER_RADIAN;
  const forward = {
    x: Math.sin(headingRad) * Math.cos(pitchRad),
    y: Math.cos(headingRad) * Math.cos(pitchRad),
    z: Math.sin(pitchRad),
  };
  const right = { x: Math.cos(headingRad), y: -Math.sin(headingRad), z: 0 };
  const up = getCrossProduct(right, forward);
  const xAxis = scaleVector(forward, forearmAxisSign);
  const zAxis = addVectors(
    scaleVector(up, Math.cos(rollRad)),
    scaleVector(right, Math.sin(rollRad)),
  );
  return { xAxis, yAxis: getCrossProduct(zAxis, xAxis), zAxis };
}

function getWatchPosition({ xAxis, zAxis }: WatchAxes, forearmAxisSign: ForearmAxisSign): Vector {
  return addVectors(
    scaleVector(xAxis, forearmAxisSign * ELBOW_TO_WATCH_M),
    scaleVector(zAxis, WRIST_RADIUS_M),
  );
}

/** Returns gravity plus the tangential and centripetal acceleration, on the watch's axes. */
export function getAcceleration(
  getAxes: GetWatchAxes,
  timeMs: number,
  forearmAxisSign: ForearmAxisSign,
): Vector {
  const axes = getAxes(timeMs);
  const secondDifference = subtractVectors(
    addVectors(
      getWatchPosition(getAxes(timeMs - DIFFERENCE_STEP_MS), forearmAxisSign),
      getWatchPosition(getAxes(timeMs + DIFFERENCE_STEP_MS), forearmAxisSign),
    ),
    scaleVector(getWatchPosition(axes, forearmAxisSign), 2),
  );
  const linear = scaleVector(secondDifference, 1 / DIFFERENCE_STEP_S ** 2);
  const total = { ...linear, z: linear.z + GRAVITY };
  return {
    x: getDotProduct(total, axes.xAxis),
    y: getDotProduct(total, axes.yAxis),
    z: getDotProduct(total, axes.zAxis),
  };
}

export function getAngularVelocity(getAxes: GetWatchAxes, timeMs: number): Vector {
  const before = getAxes(timeMs - DIFFERENCE_STEP_MS / 2);
  const after = getAxes(timeMs + DIFFERENCE_STEP_MS / 2);
  return {
    x: getDotProduct(after.yAxis, before.zAxis) / DIFFERENCE_STEP_S,
    y: getDotProduct(after.zAxis, before.xAxis) / DIFFERENCE_STEP_S,
    z: getDotProduct(after.xAxis, before.yAxis) / DIFFERENCE_STEP_S,
  };
}

/** Returns the Z-X-Y Euler angles that `DeviceMotion.rotation` reports for these axes. */
export function getOrientation(getAxes: GetWatchAxes, timeMs: number): OrientationSample {
  const { xAxis, yAxis, zAxis } = getAxes(timeMs);
  const cosBeta = Math.hypot(yAxis.x, yAxis.y);
  const betaRad = Math.atan2(yAxis.z, cosBeta);
  // In gimbal lock, alpha and gamma turn about the same axis, so alpha takes the whole angle.
  if (cosBeta < 1e-6) {
    return { timeMs, alphaRad: Math.atan2(xAxis.y, xAxis.x), betaRad, gammaRad: 0 };
  }
  return {
    timeMs,
    alphaRad: Math.atan2(-yAxis.x, yAxis.y),
    betaRad,
    gammaRad: Math.atan2(-xAxis.z, zAxis.z),
  };
}
