import { createSingleStrokeMovement, type Movement } from './movementCandidate';
import { createStrokeDetector, type Stroke } from './strokeDetector';

const STROKE_EDGE_RAD_PER_S = 1.5;
const MIN_STROKE_PEAK_RAD_PER_S = 4;
const MIN_STROKE_ANGLE_DEG = 25;
/** A twitch of the wrist or a wind-up can be as fast as a rotation, but is not this large. */
const MIN_FIRST_ANGLE_DEG = 50;
const MAX_PAUSE_MS = 400;
/** A stroke much smaller than its neighbor is a wind-up or a rebound, not its pair. */
const MIN_ANGLE_RATIO = 0.4;
/** The return can be relaxed, but a first stroke much slower than the second is a wind-up. */
const MIN_FIRST_PEAK_RATIO = 0.3;

export interface RotationDetector {
  /** rollRadPerS is positive clockwise, as the wearer sees it. */
  addRollVelocity(rollRadPerS: number, timeMs: number, intervalMs: number): void;
  resetState(): void;
}

function isOutAndBack(first: Stroke, second: Stroke): boolean {
  const angleRatio = second.angleDeg / first.angleDeg;
  return (
    first.sign !== second.sign &&
    first.angleDeg >= MIN_FIRST_ANGLE_DEG &&
    Math.min(angleRatio, 1 / angleRatio) >= MIN_ANGLE_RATIO &&
    first.peakRadPerS >= MIN_FIRST_PEAK_RATIO * second.peakRadPerS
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
      firstPeakRadPerS: firstStroke.peakRadPerS,
      peakRadPerS: Math.max(firstStroke.peakRadPerS, stroke.peakRadPerS),
    });
  });

  return {
    addRollVelocity(rollRadPerS, timeMs, intervalMs) {
      strokeDetector.addVelocity(rollRadPerS, timeMs, intervalMs);
      const stroke = previousStroke;
      if (stroke && timeMs - stroke.endMs > MAX_PAUSE_MS && !strokeDetector.getCurrentStroke()) {
        previousStroke = null;
        if (!isPreviousPaired) onMovement(createSingleStrokeMovement('rotate', stroke));
      }
    },
    resetState() {
      previousStroke = null;
      strokeDetector.resetState();
    },
  };
}
