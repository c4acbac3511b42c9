import { MAX_SAMPLE_INTERVAL_MS } from './pointingTracker';
import { addVectors, getAngleBetweenDeg, scaleVector, type Vector, ZERO_VECTOR } from './vector';

const STILLNESS_DURATION_MS = 1000;

export interface Stillness {
  /** The still time as a share of STILLNESS_DURATION_MS, in the range [0, 1]. */
  progress: number;
  meanVector: Vector;
}

export interface StillnessTimer {
  addVector(vector: Vector, timeMs: number): Stillness;
}

/** Times how long a vector stays within toleranceDeg of its own mean. A gap restarts the timer. */
export function createStillnessTimer(toleranceDeg: number): StillnessTimer {
  let vectorSum = ZERO_VECTOR;
  let vectorCount = 0;
  let startMs = 0;
  let previousTimeMs = -Infinity;

  return {
    addVector(vector, timeMs) {
      const hasGap = Math.abs(timeMs - previousTimeMs) > MAX_SAMPLE_INTERVAL_MS;
      if (hasGap || getAngleBetweenDeg(vector, vectorSum) > toleranceDeg) {
        vectorSum = ZERO_VECTOR;
        vectorCount = 0;
        startMs = timeMs;
      }
      previousTimeMs = timeMs;
      vectorSum = addVectors(vectorSum, vector);
      vectorCount += 1;
      return {
        progress: Math.min(1, Math.max(0, timeMs - startMs) / STILLNESS_DURATION_MS),
        meanVector: scaleVector(vectorSum, 1 / vectorCount),
      };
    },
  };
}
