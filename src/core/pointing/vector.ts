import { DEGREES_PER_RADIAN } from './angles';

export interface Vector {
  x: number;
  y: number;
  z: number;
}

export const ZERO_VECTOR: Vector = { x: 0, y: 0, z: 0 };

/** Standard gravity, in m/s². */
export const GRAVITY = 9.80665;

export function addVectors(first: Vector, second: Vector): Vector {
  return { x: first.x + second.x, y: first.y + second.y, z: first.z + second.z };
}

export function subtractVectors(first: Vector, second: Vector): Vector {
  return { x: first.x - second.x, y: first.y - second.y, z: first.z - second.z };
}

export function scaleVector({ x, y, z }: Vector, factor: number): Vector {
  return { x: x * factor, y: y * factor, z: z * factor };
}

export function getDotProduct(first: Vector, second: Vector): number {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

export function getCrossProduct(first: Vector, second: Vector): Vector {
  return {
    x: first.y * second.z - first.z * second.y,
    y: first.z * second.x - first.x * second.z,
    z: first.x * second.y - first.y * second.x,
  };
}

export function getMagnitude({ x, y, z }: Vector): number {
  return Math.sqrt(x * x + y * y + z * z);
}

export function getAngleBetweenDeg(first: Vector, second: Vector): number {
  const crossMagnitude = getMagnitude(getCrossProduct(first, second));
  return Math.atan2(crossMagnitude, getDotProduct(first, second)) * DEGREES_PER_RADIAN;
}
