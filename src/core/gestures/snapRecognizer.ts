import type { GestureOnset, RejectionReason } from './pipelineTypes';
import { STILL_POSE } from './poseMotion';
import { type RecognizerContext, REPEAT_WINDOW_MS } from './recognizerContext';
import { isolateSecondSnap, type SnapCandidate } from './snapCandidate';
import { listSnapFailures, listSpikeFailures } from './snapConditions';
import { SPIKE_TAIL_MS } from './spikeDetector';

/** A touch event reaches JavaScript up to this long after the finger has hit the screen. */
const TOUCH_LATENCY_MS = 200;
/** A snap is isolated: a spike of this share of its peak, unless also a snap, is other activity. */
const DISTURBANCE_PEAK_RATIO = 0.25;

interface FirstSnap extends GestureOnset {
  timeMs: number;
}

export interface SnapRecognizer {
  addCandidate(candidate: SnapCandidate): void;
  /** Fires the pending snap once no second snap can follow it. */
  advanceTime(timeMs: number): void;
  /** Discards the pending snap if it came at or after startMs. */
  discardSnapSince(startMs: number): void;
  /** Ignores the spikes before endMs that a lagging accelerometer has yet to deliver. */
  ignoreSpikesBefore(endMs: number): void;
  /** Discards the pending snap if it can be the impact of a touch that was reported just now. */
  discardTouchSnap(): void;
  getPendingDeviceId(): string | null;
}

/** Decides between a single and a double snap, so that the two never both fire. */
export function createSnapRecognizer(context: RecognizerContext): SnapRecognizer {
  const { listener } = context;
  let pendingSnap: FirstSnap | null = null;
  let previousSnap: FirstSnap | null = null;
  let firstPeak = 0;
  let windowStartMs = 0;
  let windowEndMs = -Infinity;
  let refractoryEndMs = -Infinity;
  let repeatEndMs = -Infinity;
  let rejectionTimeMs = -Infinity;
  let latestTimeMs = -Infinity;

  function isDisturbance(rejectedSpike: SnapCandidate): boolean {
    return rejectedSpike.peak >= DISTURBANCE_PEAK_RATIO * firstPeak;
  }

  function addSecondSnap(firstSnap: FirstSnap, candidate: SnapCandidate): void {
    const { snap } = context.getParameters();
    const secondSnap = isolateSecondSnap(candidate, { timeMs: firstSnap.timeMs, peak: firstPeak });
    const [reason] = listSpikeFailures(secondSnap, snap);
    if (reason) {
      if (!isDisturbance(candidate)) return;
      repeatEndMs = -Infinity;
      // Either a failed double snap or one bump among several; a single snap was not meant.
      if (pendingSnap) {
        discardSnapSince(firstSnap.timeMs);
        listener.onRejectedAttempt?.({ ...firstSnap, kind: 'double_snap', reason });
      }
      return;
    }

    if (pendingSnap && candidate.timeMs >= windowStartMs && candidate.timeMs <= windowEndMs) {
      pendingSnap = null;
      windowEndMs = candidate.timeMs;
      repeatEndMs = windowEndMs + REPEAT_WINDOW_MS;
      refractoryEndMs = candidate.timeMs + snap.minGapMs;
      listener.onGesture({ ...firstSnap, kind: 'double_snap' });
    } else {
      listener.onRejectedAttempt?.({ ...firstSnap, kind: 'double_snap', reason: 'outside_window' });
    }
  }

  function listFailures(candidate: SnapCandidate, deviceId: string | null): RejectionReason[] {
    const isRepeat = previousSnap?.deviceId === deviceId && candidate.timeMs <= repeatEndMs;
    // A repetition has no pose of its own; only the turn around its spike is checked.
    const pose = isRepeat ? { ...STILL_POSE, windUpDeg: candidate.pose.windUpDeg } : candidate.pose;
    return listSnapFailures({ ...candidate, pose }, context.getParameters().snap);
  }

  function reportRejection(snap: FirstSnap, [reason, ...otherReasons]: RejectionReason[]): void {
    // A weak spike that also fails another condition is ordinary motion, not an attempt.
    if (!reason || (reason === 'too_soft' && otherReasons.length > 0)) return;
    if (snap.timeMs - rejectionTimeMs < context.getParameters().snap.minGapMs) return;
    rejectionTimeMs = snap.timeMs;
    listener.onRejectedAttempt?.({ ...snap, kind: 'snap', reason });
  }

  function addFirstSnap(candidate: SnapCandidate): void {
    const { timeMs } = candidate;
    const onset = context.getOnset(candidate.onsetMs, candidate.pitchDeg);
    const reasons = listFailures(candidate, onset.deviceId);
    if (reasons.length > 0) {
      if (isDisturbance(candidate)) repeatEndMs = -Infinity;
      reportRejection({ ...onset, timeMs }, reasons);
      return;
    }

    const { snap, double_snap: doubleSnap } = context.getParameters();
    previousSnap = { ...onset, timeMs };
    firstPeak = candidate.peak;
    windowStartMs = timeMs + (doubleSnap.windowMinMs ?? 0);
    windowEndMs = timeMs + (doubleSnap.windowMaxMs ?? 0);
    repeatEndMs = windowEndMs + REPEAT_WINDOW_MS;
    refractoryEndMs = Math.min(timeMs + snap.minGapMs, windowStartMs);
    if (context.isInstantSnapDevice(onset.deviceId)) {
      listener.onGesture({ ...previousSnap, kind: 'snap' });
    } else {
      pendingSnap = previousSnap;
      listener.onFirstSnap?.(onset);
    }
  }

  function discardSnapSince(startMs: number): void {
    if (!pendingSnap || pendingSnap.timeMs < startMs) return;
    pendingSnap = null;
    previousSnap = null;
  }

  return {
    addCandidate(candidate) {
      if (candidate.timeMs < refractoryEndMs) return;
      // A snap shortly after the window belongs to a slow double snap, and must not toggle again.
      const sequenceEndMs = windowEndMs + context.getParameters().snap.minGapMs;
      if (previousSnap && candidate.timeMs <= sequenceEndMs) addSecondSnap(previousSnap, candidate);
      else addFirstSnap(candidate);
    },
    advanceTime(timeMs) {
      latestTimeMs = timeMs;
      // A second snap at the very end of the window is reported SPIKE_TAIL_MS later.
      if (!pendingSnap || timeMs < windowEndMs + SPIKE_TAIL_MS) return;
      const firstSnap = pendingSnap;
      pendingSnap = null;
      listener.onGesture({ ...firstSnap, kind: 'snap' });
    },
    discardSnapSince,
    ignoreSpikesBefore(endMs) {
      refractoryEndMs = Math.max(refractoryEndMs, endMs);
    },
    discardTouchSnap: () => discardSnapSince(latestTimeMs - TOUCH_LATENCY_MS),
    getPendingDeviceId: () => pendingSnap?.deviceId ?? null,
  };
}
