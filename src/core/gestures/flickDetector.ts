import type { Vector } from '../pointing/vector';
import type { ForearmAxisSign, VectorSample } from '../sensors/samples';
import { DEGREES_PER_MILLIRADIAN } from './motionHistory';
import { createSingleStrokeMovement, type Movement, type PitchAxis } from './movementCandidate';
import { createStrokeDetector, type Stroke } from './strokeDetector';

const STROKE_EDGE_RAD_PER_S = 0.8;
const MIN_PEAK_RAD_PER_S = 2;
/** The jolt of a snap or a knock is fast, but turns the forearm by less than this. */
const MIN_ANGLE_DEG = 18;
/** A wave or a reach changes pitch too, but it travels sideways. */
const MAX_YAW_DEG = 35;

export interface FlickDetector {
  /** Updated in place. */
  readonly pitchAxis: Readonly<PitchAxis>;
  addAngularVelocity(sample: VectorSample, intervalMs: number): void;
  getCurrentStroke(): Readonly<Stroke> | null;
  resetState(): void;
}

/** Finds strokes that raise or lower the forearm, at any wrist roll. gravity is read per sample. */
export function createFlickDetector(
  gravity: Readonly<Vector>,
  forearmAxisSign: ForearmAxisSign,
  onMovement: (movement: Movement) => void,
): FlickDetector {
  const pitchAxis = { y: -forearmAxisSign, z: 0 };
  let yawDeg = 0;
  const strokeDetector = createStrokeDetector(STROKE_EDGE_RAD_PER_S, (stroke) => {
    if (stroke.peakRadPerS < MIN_PEAK_RAD_PER_S || stroke.angleDeg < MIN_ANGLE_DEG) return;
    if (Math.abs(yawDeg) > MAX_YAW_DEG) return;
    const kind = stroke.sign > 0 ? 'flick_up' : 'flick_down';
    onMovement(createSingleStrokeMovement(kind, stroke));
  });

  return {
    pitchAxis,
    addAngularVelocity({ timeMs, y, z }, intervalMs) {
      const transverseGravity = Math.sqrt(gravity.y * gravity.y + gravity.z * gravity.z);
      if (transverseGravity === 0) return;
      const upY = gravity.y / transverseGravity;
      const upZ = gravity.z / transverseGravity;
      const yawRadPerS = y * upY + z * upZ;

      // The axis is fixed during a stroke, or it would reverse as the arm passes the vertical.
      const stroke = strokeDetector.getCurrentStroke();
      if (!stroke) {
        pitchAxis.y = -forearmAxisSign * upZ;
        pitchAxis.z = forearmAxisSign * upY;
      }
      strokeDetector.addVelocity(y * pitchAxis.y + z * pitchAxis.z, timeMs, intervalMs);
      const isSameStroke = stroke !== null && stroke === strokeDetector.getCurrentStroke();
      yawDeg = isSameStroke ? yawDeg + yawRadPerS * intervalMs * DEGREES_PER_MILLIRADIAN : 0;
    },
    getCurrentStroke: strokeDetector.getCurrentStroke,
    resetState: strokeDetector.resetState,
  };
}
