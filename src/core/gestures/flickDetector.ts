import type { Vector } from '../pointing/vector';
import type { ForearmAxisSign, VectorSample } from '../sensors/samples';
import type { Movement, PitchAxis } from './movementCandidate';
import { createStrokeDetector } from './strokeDetector';

const STROKE_EDGE_RAD_PER_S = 0.8;
const MIN_PEAK_RAD_PER_S = 2;
/** The jolt of a snap or a knock is fast, but turns the forearm by less than this. */
const MIN_ANGLE_DEG = 18;

export interface FlickDetector {
  /** Updated in place. */
  readonly pitchAxis: Readonly<PitchAxis>;
  addAngularVelocity(sample: VectorSample, intervalMs: number): void;
  reset(): void;
}

/** Finds strokes that raise or lower the forearm, at any wrist roll. gravity is read per sample. */
export function createFlickDetector(
  gravity: Readonly<Vector>,
  forearmAxisSign: ForearmAxisSign,
  onMovement: (movement: Movement) => void,
): FlickDetector {
  const pitchAxis = { y: -forearmAxisSign, z: 0 };
  const strokeDetector = createStrokeDetector(STROKE_EDGE_RAD_PER_S, (stroke) => {
    if (stroke.peakRadPerS < MIN_PEAK_RAD_PER_S || stroke.angleDeg < MIN_ANGLE_DEG) return;
    onMovement({ ...stroke, kind: stroke.sign > 0 ? 'flick_up' : 'flick_down', isComplete: true });
  });

  return {
    pitchAxis,
    addAngularVelocity({ timeMs, y, z }, intervalMs) {
      // The axis is fixed during a stroke; otherwise it would reverse as the arm passes the vertical.
      const transverseGravity = Math.sqrt(gravity.y * gravity.y + gravity.z * gravity.z);
      if (transverseGravity > 0 && !strokeDetector.isInStroke()) {
        const scale = forearmAxisSign / transverseGravity;
        pitchAxis.y = -scale * gravity.z;
        pitchAxis.z = scale * gravity.y;
      }
      strokeDetector.addVelocity(y * pitchAxis.y + z * pitchAxis.z, timeMs, intervalMs);
    },
    reset: strokeDetector.reset,
  };
}
