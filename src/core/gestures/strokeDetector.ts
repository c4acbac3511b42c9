import { DEGREES_PER_MILLIRADIAN } from './motionHistory';

/** An uninterrupted turn in one direction about one axis. */
export interface Stroke {
  sign: 1 | -1;
  startMs: number;
  endMs: number;
  peakRadPerS: number;
  angleDeg: number;
}

export interface StrokeDetector {
  addVelocity(velocityRadPerS: number, timeMs: number, intervalMs: number): void;
  /** Returns the stroke in progress, which is updated in place. */
  getCurrentStroke(): Readonly<Stroke> | null;
  resetState(): void;
}

/** Splits a signed angular velocity into the runs in which it stays beyond edgeRadPerS. */
export function createStrokeDetector(
  edgeRadPerS: number,
  onStroke: (stroke: Stroke) => void,
): StrokeDetector {
  let stroke: Stroke | null = null;

  return {
    addVelocity(velocityRadPerS, timeMs, intervalMs) {
      if (stroke && stroke.sign * velocityRadPerS < edgeRadPerS) {
        const endedStroke = stroke;
        stroke = null;
        onStroke(endedStroke);
      }
      const speedRadPerS = Math.abs(velocityRadPerS);
      if (speedRadPerS < edgeRadPerS) return;

      stroke ??= {
        sign: velocityRadPerS > 0 ? 1 : -1,
        startMs: timeMs - intervalMs,
        endMs: timeMs,
        peakRadPerS: 0,
        angleDeg: 0,
      };
      stroke.endMs = timeMs;
      stroke.peakRadPerS = Math.max(stroke.peakRadPerS, speedRadPerS);
      stroke.angleDeg += speedRadPerS * intervalMs * DEGREES_PER_MILLIRADIAN;
    },
    getCurrentStroke: () => stroke,
    resetState() {
      stroke = null;
    },
  };
}
