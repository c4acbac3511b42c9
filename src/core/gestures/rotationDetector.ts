import type { Movement } from './movementCandidate';
import { createStrokeDetector, type Stroke } from './strokeDetector';

const STROKE_EDGE_RAD_PER_S = 1.5;
const MIN_STROKE_PEAK_RAD_PER_S = 4;
const MIN_STROKE_ANGLE_DEG = 25;
/** A twitch of the wrist can be as fast as a rotation, but neither of its strokes is this large. */
const MIN_ROTATION_ANGLE_DEG = 50;
const MAX_PAUSE_MS = 400;
/** A stroke much smaller or slower than its neighbor is a wind-up or a rebound, not its pair. */
const MIN_ANGLE_RATIO = 0.4;
const MIN_PEAK_RATIO = 0.3;

export interface RotationDetector {
  /** rollRadPerS is positive clockwise, as the wearer sees it. */
  addRollVelocity(rollRadPerS: number, timeMs: number, intervalMs: number): void;
  reset(): void;
}

function getSizeRatio(first: number, second: number): number {
  return Math.min(first, second) / Math.max(first, second);
}

function isOutAndBack(first: Stroke, second: Stroke): boolean {
  return (
    first.sign !== second.sign &&
    Math.max(first.angleDeg, second.angleDeg) >= MIN_ROTATION_ANGLE_DEG &&
    getSizeRatio(first.angleDeg, second.angleDeg) >= MIN_ANGLE_RATIO &&
    getSizeRatio(first.peakRadPerS, second.peakRadPerS) >= MIN_PEAK_RATIO
  );
}

/** Pairs each stroke about the forearm axis with the one before it. Consecutive pairs overlap. */
export function createRotationDetector(onMovement: (movement: Movement) => void): RotationDetector {
  let previousStroke: Stroke | null = null;
  let isPreviousPaired = false;

  const strokeDetector = createStrokeDetector(STROKE_EDGE_RAD_PER_S, (stroke) => {
    if (stroke.peakRadPerS < MIN_STROKE_PEAK_RAD_PER_S) return;
    if (stroke.angleDeg < MIN_STROKE_ANGLE_DEG) return;
    const firstStroke =
      previousStroke && isOutAndBack(previousStroke, stroke) ? previousStroke : null;
    previousStroke = stroke;
    isPreviousPaired = firstStroke !== null;
    if (!firstStroke) return;
    onMovement({
      ...firstStroke,
      kind: 'rotate',
      isComplete: true,
      pauseMs: stroke.startMs - firstStroke.endMs,
      endMs: stroke.endMs,
      peakRadPerS: Math.max(firstStroke.peakRadPerS, stroke.peakRadPerS),
    });
  });

  return {
    addRollVelocity(rollRadPerS, timeMs, intervalMs) {
      strokeDetector.addVelocity(rollRadPerS, timeMs, intervalMs);
      const stroke = previousStroke;
      if (stroke && timeMs - stroke.endMs > MAX_PAUSE_MS && !strokeDetector.getCurrentStroke()) {
        previousStroke = null;
        if (!isPreviousPaired)
          onMovement({ ...stroke, kind: 'rotate', isComplete: false, pauseMs: 0 });
      }
    },
    reset() {
      previousStroke = null;
      strokeDetector.reset();
    },
  };
}
