import type { PoseMotion } from '../model/gestureProfile';
import type { ForearmAxisSign } from '../sensors/samples';
import {
  getAttitude,
  getMaxSnapSignal,
  measureRotation,
  type MotionHistory,
} from './motionHistory';
import { MIN_POSE_HISTORY_MS, POSE_END_MS, POSE_START_MS } from './poseMotion';
import { type Spike, SPIKE_TAIL_MS } from './spikeDetector';

const ENVELOPE_OFFSETS_MS = [-160, -140, -120, -100, -80, -60, -40, -20, 0, 20, 40, 60, 80];
/** A bin spans at least one period of the wrist's ringing, so the envelope ignores its phase. */
const ENVELOPE_BIN_RADIUS_MS = 15;
/** Aiming adds almost nothing to the snap signal, so it must be quiet for longer than the pose. */
const QUIET_START_MS = 700;
/** The watch shifts on the wrist in a large turn, and at the start of one that is still fast. */
const MAX_ROTATION_DEG = 35;
const MAX_TAIL_RAD_PER_S = 5;
const TAIL_START_MS = 50;
const RISE_TIME_MS = 40;
/** In m/s². A bump on a nearly still arm is rarely this strong. */
const DISTINCT_PEAK = 20;
/** A snap has decayed below this share of its peak by the time that another can follow. */
const MAX_DECAY_RATIO = 0.3;

export interface SnapFeatures {
  /** In m/s², on the high-passed acceleration. */
  peak: number;
  /** The snap signal at ENVELOPE_OFFSETS_MS from the peak, as a share of the peak. */
  envelope: number[];
  pose: PoseMotion;
  wristRollDeg: number | null;
}

export interface SnapCandidate extends SnapFeatures {
  timeMs: number;
  /** The last moment before the jolt, at which the target is read. */
  onsetMs: number;
  pitchDeg: number;
}

/** A gyroscope that stopped before endMs would report a still arm. */
function hasGyroscopeStopped({ angularVelocities }: MotionHistory, endMs: number): boolean {
  const latestEntry = angularVelocities.findEntry(Infinity);
  return latestEntry !== undefined && latestEntry.timeMs < endMs;
}

/** A weak spike resembles an everyday bump, so the motion around it is weighted up. */
function measurePose(
  { timeMs, peak }: Spike,
  history: MotionHistory,
  spikeTurnDeg: number,
): PoseMotion {
  const poseEndMs = timeMs - POSE_END_MS;
  const rotation = measureRotation(history, timeMs - POSE_START_MS, poseEndMs);
  const weight = Math.max(1, DISTINCT_PEAK / peak);
  return {
    turnDeg: weight * rotation.turnDeg,
    angularVelocityRadPerS: weight * rotation.peakRadPerS,
    noiseRatio: getMaxSnapSignal(history, timeMs - QUIET_START_MS, poseEndMs) / peak,
    windUpDeg: weight * spikeTurnDeg,
  };
}

/** Samples after SPIKE_TAIL_MS are left out, since their number depends on the batching. */
function measureEnvelope({ timeMs, peak }: Spike, history: MotionHistory): number[] {
  return ENVELOPE_OFFSETS_MS.map((offsetMs) => {
    const startMs = timeMs + offsetMs - ENVELOPE_BIN_RADIUS_MS;
    const endMs = timeMs + Math.min(offsetMs + ENVELOPE_BIN_RADIUS_MS, SPIKE_TAIL_MS);
    return getMaxSnapSignal(history, startMs, endMs) / peak;
  });
}

/** Returns the features of spike, or null when its pose is unknown or it is part of a movement. */
export function measureSnapCandidate(
  spike: Spike,
  history: MotionHistory,
  forearmAxisSign: ForearmAxisSign,
): SnapCandidate | null {
  const { timeMs, peak } = spike;
  const poseEntry = history.gravities.findEntry(timeMs - POSE_END_MS);
  if (!poseEntry || !history.gravities.findEntry(timeMs - MIN_POSE_HISTORY_MS)) return null;

  const endMs = timeMs + SPIKE_TAIL_MS;
  if (hasGyroscopeStopped(history, endMs)) return null;
  const spikeRotation = measureRotation(history, timeMs - POSE_END_MS, endMs);
  if (
    Math.max(spikeRotation.turnDeg, spikeRotation.rollDeg) > MAX_ROTATION_DEG ||
    measureRotation(history, timeMs + TAIL_START_MS, endMs).peakRadPerS > MAX_TAIL_RAD_PER_S
  ) {
    return null;
  }

  return {
    timeMs,
    onsetMs: timeMs - RISE_TIME_MS,
    peak,
    envelope: measureEnvelope(spike, history),
    pose: measurePose(spike, history, spikeRotation.turnDeg),
    ...getAttitude(poseEntry, forearmAxisSign),
  };
}

/** Removes firstSnap from the envelope of candidate, unless candidate is only its decay. */
export function isolateSecondSnap(candidate: SnapCandidate, firstSnap: Spike): SnapCandidate {
  if (candidate.peak < MAX_DECAY_RATIO * firstSnap.peak) return candidate;
  const decayEndOffsetMs = firstSnap.timeMs + SPIKE_TAIL_MS - candidate.timeMs;
  const envelope = ENVELOPE_OFFSETS_MS.map((offsetMs, index) =>
    offsetMs < decayEndOffsetMs ? 0 : (candidate.envelope[index] ?? 0),
  );
  return { ...candidate, envelope };
}
