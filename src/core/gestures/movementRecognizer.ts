import type { MovementCandidate } from './movementCandidate';
import { listMovementFailures, listStrokeFailures } from './movementConditions';
import type { GestureEvent } from './pipelineTypes';
import { type RecognizerContext, REPEAT_WINDOW_MS } from './recognizerContext';

/** The arm can rest at the far end of a flick for this long before its return stroke. */
const RETURN_WINDOW_MS = 2500;

interface RecognizedMovement extends MovementCandidate {
  deviceId: string | null;
}

export interface MovementRecognizer {
  addCandidate(candidate: MovementCandidate): void;
}

/** Returns whether candidate starts nearer to the end of the previous flick than to its start. */
function isDisplaced(candidate: MovementCandidate, previous: MovementCandidate): boolean {
  const displacementDeg = previous.sign * (candidate.startPitchDeg - previous.startPitchDeg);
  return displacementDeg > previous.angleDeg / 2;
}

function isReturnStroke(candidate: MovementCandidate, previous: MovementCandidate): boolean {
  return (
    candidate.kind !== 'rotate' &&
    previous.kind !== 'rotate' &&
    candidate.kind !== previous.kind &&
    candidate.startMs - previous.endMs <= RETURN_WINDOW_MS &&
    isDisplaced(candidate, previous)
  );
}

/** Recognizes flicks and rotations, and tells their repetitions from their return strokes. */
export function createMovementRecognizer(
  context: RecognizerContext,
  onMovement: (gesture: GestureEvent, endMs: number) => void,
): MovementRecognizer {
  let previous: RecognizedMovement | null = null;

  function createEvent(
    candidate: MovementCandidate,
    timeMs: number,
    pitchDeg: number,
  ): GestureEvent {
    const event = { ...context.getOnset(timeMs, pitchDeg), kind: candidate.kind, timeMs };
    return candidate.kind === 'rotate' ? { ...event, rotationSign: candidate.sign } : event;
  }

  /** A repetition has no pose or wind-up of its own, so its onset is the start of its stroke. */
  function findRepeatEvent(candidate: MovementCandidate): GestureEvent | null {
    if (previous?.kind !== candidate.kind) return null;
    if (candidate.startMs - previous.endMs > REPEAT_WINDOW_MS) return null;
    const event = createEvent(candidate, candidate.startMs, candidate.startPitchDeg);
    return event.deviceId === previous.deviceId ? event : null;
  }

  function isPartOfPrevious(candidate: MovementCandidate): boolean {
    if (!previous) return false;
    const { minGapMs } = context.getParameters()[previous.kind];
    return candidate.startMs - previous.endMs < minGapMs || isReturnStroke(candidate, previous);
  }

  return {
    addCandidate(candidate) {
      if (isPartOfPrevious(candidate)) return;

      const parameters = context.getParameters()[candidate.kind];
      const repeatEvent = findRepeatEvent(candidate);
      const event = repeatEvent ?? createEvent(candidate, candidate.onsetMs, candidate.pitchDeg);
      const reasons = repeatEvent
        ? listStrokeFailures(candidate, parameters)
        : listMovementFailures(candidate, parameters);
      if (!candidate.isComplete) reasons.push('no_return');

      const [reason, ...otherReasons] = reasons;
      if (!reason) {
        previous = { ...candidate, deviceId: event.deviceId };
        onMovement(event, candidate.endMs);
      } else if (otherReasons.length === 0) {
        // A stroke that fails several conditions is ordinary motion, not an attempt.
        context.listener.onRejectedAttempt?.({ ...event, reason });
      }
    },
  };
}
