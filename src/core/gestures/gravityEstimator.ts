import type { Vector } from '../pointing/vector';

const TIME_CONSTANT_MS = 200;

export interface GravityEstimator {
  /** The upward direction on the watch's axes, in m/s². It is updated in place. */
  readonly gravity: Readonly<Vector>;
  addAcceleration(acceleration: Vector, intervalMs: number): void;
  addAngularVelocity(angularVelocity: Vector, intervalMs: number): void;
  resetState(acceleration: Vector): void;
}

/**
 * A complementary filter: the gyroscope turns the estimate and the accelerometer corrects it. The
 * correction weakens while the arm turns, because centripetal acceleration then masks gravity.
 */
export function createGravityEstimator(): GravityEstimator {
  const gravity = { x: 0, y: 0, z: 0 };
  let timeConstantMs = TIME_CONSTANT_MS;

  return {
    gravity,
    addAcceleration({ x, y, z }, intervalMs) {
      const weight = intervalMs / (intervalMs + timeConstantMs);
      gravity.x += weight * (x - gravity.x);
      gravity.y += weight * (y - gravity.y);
      gravity.z += weight * (z - gravity.z);
    },
    addAngularVelocity({ x, y, z }, intervalMs) {
      // The midpoint method on d(gravity)/dt = gravity × angularVelocity.
      const stepS = intervalMs / 1000;
      const halfStepS = stepS / 2;
      const middleX = gravity.x + halfStepS * (gravity.y * z - gravity.z * y);
      const middleY = gravity.y + halfStepS * (gravity.z * x - gravity.x * z);
      const middleZ = gravity.z + halfStepS * (gravity.x * y - gravity.y * x);
      gravity.x += stepS * (middleY * z - middleZ * y);
      gravity.y += stepS * (middleZ * x - middleX * z);
      gravity.z += stepS * (middleX * y - middleY * x);
      timeConstantMs = TIME_CONSTANT_MS * (1 + x * x + y * y + z * z);
    },
    resetState({ x, y, z }) {
      Object.assign(gravity, { x, y, z });
      timeConstantMs = TIME_CONSTANT_MS;
    },
  };
}
