import type { Direction } from '../model/zone';
import type { ForearmAxisSign, OrientationSample } from '../sensors/samples';
import { DEGREES_PER_RADIAN, normalizeHeadingDeg } from './angles';
import type { Vector } from './vector';

export interface PointingCalibration {
  forearmAxisSign: ForearmAxisSign;
  /** Subtracted from every measured heading. Re-align sets it. */
  headingOffsetDeg: number;
}

/** Returns the unit vector from the elbow to the fingers: x is east, y is north and z is up. */
export function getForearmVector(
  { alphaRad, betaRad, gammaRad }: OrientationSample,
  forearmAxisSign: ForearmAxisSign,
): Vector {
  const cosAlpha = Math.cos(alphaRad);
  const sinAlpha = Math.sin(alphaRad);
  const sinBeta = Math.sin(betaRad);
  const cosGamma = Math.cos(gammaRad);
  const sinGamma = Math.sin(gammaRad);
  return {
    x: forearmAxisSign * (cosAlpha * cosGamma - sinAlpha * sinBeta * sinGamma),
    y: forearmAxisSign * (sinAlpha * cosGamma + cosAlpha * sinBeta * sinGamma),
    z: -forearmAxisSign * Math.cos(betaRad) * sinGamma,
  };
}

/** Returns the direction of an east-north-up vector of any length, less headingOffsetDeg. */
export function getVectorDirection({ x, y, z }: Vector, headingOffsetDeg: number): Direction {
  return {
    headingDeg: normalizeHeadingDeg(Math.atan2(x, y) * DEGREES_PER_RADIAN - headingOffsetDeg),
    pitchDeg: Math.atan2(z, Math.sqrt(x * x + y * y)) * DEGREES_PER_RADIAN,
  };
}

export function isFiniteOrientation(sample: OrientationSample): boolean {
  return Number.isFinite(sample.timeMs + sample.alphaRad + sample.betaRad + sample.gammaRad);
}
