import type { MovementKind } from '../model/trigger';
import type { MovementCandidate } from './movementCandidate';
import { isReturnToPose, listMovementFailures } from './movementConditions';
import type { GestureEvent, RejectionReason } from './pipelineTypes';
import { STILL_POSE } from './poseMotion';
import { type RecognizerContext, REPEAT_WINDOW_MS } from './recognizerContext';
import type { Stroke } from './strokeDetector';

/** The arm can rest at the far end of a flick for this long before its return stroke. */
const RETURN_WINDOW_MS = 2500;
/** A flick follows its wind-up within this time, and goes farther by MIN_OVERSHOOT_RATIO. */
const MAX_REVERSAL_MS = 90;
const MIN_OVERSHOOT_RATIO = 1.15;
/** Without a compass the device never changes, so only the pitch shows that the arm has left it. */
const MAX_REPEAT_PITCH_CHANGE_DEG = 20;

/** A candidate that meets every condition, and the event that it fires. */
interface Match extends MovementCandidate {
  event: GestureEvent;
}

export interface MovementRecognizer {
  addCandidate(candidate: MovementCandidate): void;
  /** Fires a flick that was held back as a possible wind-up, once no flick can follow it. */
  advanceTime(timeMs: number, pitchStroke: Readonly<Stroke> | null): void;
}

function getOppositeFlick({ kind }: MovementCandidate): MovementKind | null {
  if (kind === 'rotate') return null;
  return kind === 'flick_up' ? 'flick_down' : 'flick_up';
}

/** A return stroke starts nearer to the end of the previous flick than to its start. */
function isReturnStroke(candidate: MovementCandidate, previous: MovementCandidate): boolean {
  const endPitchDeg = previous.startPitchDeg + previous.sign * previous.angleDeg;
  return (
    candidate.kind === getOppositeFlick(previous) &&
    candidate.startMs - previous.endMs <= RETURN_WINDOW_MS &&
    previous.sign * (candidate.startPitchDeg - (previous.startPitchDeg + endPitchDeg) / 2) > 0
  );
}

function isWindUp(stroke: MovementCandidate, next: MovementCandidate): boolean {
  return (
    next.kind === getOppositeFlick(stroke) && next.angleDeg >= MIN_OVERSHOOT_RATIO * stroke.angleDeg
  );
}

/** Tells flicks and rotations from their wind-ups and return strokes, and counts repetitions. */
export function createMovementRecognizer(
  context: RecognizerContext,
  onMovement: (gesture: GestureEvent, endMs: number) => void,
): MovementRecognizer {
  let previous: Match | null = null;
  let pending: Match | null = null;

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
    if (!previous || ![candidate.kind, getOppositeFlick(candidate)].includes(previous.kind)) {
      return null;
    }
    if (candidate.startMs - previous.endMs > REPEAT_WINDOW_MS) return null;
    const pitchChangeDeg = Math.abs(candidate.startPitchDeg - previous.startPitchDeg);
    if (pitchChangeDeg > MAX_REPEAT_PITCH_CHANGE_DEG) return null;
    const event = createEvent(candidate, candidate.startMs, candidate.startPitchDeg);
    return event.deviceId === previous.event.deviceId ? event : null;
  }

  /** Returns whether candidate belongs to match, and extends a rotation that keeps oscillating. */
  function mergeCandidate(match: Match, candidate: MovementCandidate): boolean {
    const { minGapMs } = context.getParameters()[match.kind];
    if (candidate.startMs - match.endMs >= minGapMs) return isReturnStroke(candidate, match);
    if (match.kind === 'rotate' && candidate.kind === 'rotate' && candidate.pauseMs < minGapMs) {
      match.endMs = candidate.endMs;
    }
    return true;
  }

  /** Only people who trained the opposite flick with a wind-up this large wait for the answer. */
  function canBeWindUp(candidate: MovementCandidate): boolean {
    const oppositeKind = getOppositeFlick(candidate);
    if (!oppositeKind) return false;
    return candidate.angleDeg <= context.getParameters()[oppositeKind].poseLimits.windUpDeg;
  }

  function fireMatch(match: Match): void {
    pending = null;
    previous = match;
    onMovement(match.event, match.endMs);
  }

  function listFailures(candidate: MovementCandidate, isRepeat: boolean): RejectionReason[] {
    const parameters = context.getParameters()[candidate.kind];
    // A repetition has no pose or wind-up of its own, but it must stop like any other movement.
    const pose = isRepeat
      ? { ...STILL_POSE, noiseRatio: candidate.pose.noiseRatio }
      : candidate.pose;
    const reasons = listMovementFailures({ ...candidate, pose }, parameters);
    if (!isRepeat && isReturnToPose(candidate)) reasons.push('wrong_shape');
    if (!candidate.isComplete) reasons.push('no_return');
    return reasons;
  }

  function addCandidate(candidate: MovementCandidate): void {
    const repeatEvent = findRepeatEvent(candidate);
    const event = repeatEvent ?? createEvent(candidate, candidate.onsetMs, candidate.pitchDeg);
    const [reason, ...otherReasons] = listFailures(candidate, repeatEvent !== null);
    const match = { ...candidate, event };

    if (pending) fireMatch(!reason && isWindUp(pending, candidate) ? match : pending);
    if (previous && mergeCandidate(previous, candidate)) return;

    if (reason) {
      // A stroke that fails several conditions is ordinary motion, not an attempt.
      if (otherReasons.length === 0) context.listener.onRejectedAttempt?.({ ...event, reason });
    } else if (canBeWindUp(candidate)) {
      pending = match;
    } else {
      fireMatch(match);
    }
  }

  return {
    addCandidate,
    advanceTime(timeMs, pitchStroke) {
      if (!pending || timeMs - pending.endMs < MAX_REVERSAL_MS) return;
      const isReversing = pitchStroke !== null && pitchStroke.sign !== pending.sign;
      if (!isReversing) fireMatch(pending);
    },
  };
}
