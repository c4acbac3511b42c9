import { clamp } from '../clamp';
import type { PoseMotion } from '../model/gestureProfile';
import type { ForearmAxisSign } from '../sensors/samples';
import {
  getAttitude,
  getMaxSnapSignal,
  measureRotation,
  type MotionHistory,
} from './motionHistory';
import { applyPoseWeight, MIN_POSE_HISTORY_MS, POSE_END_MS, POSE_START_MS } from './poseMotion';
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
/** In m/s². Most everyday bumps that reach the default threshold stay under twice its value. */
const DISTINCT_PEAK = 16;
const MAX_POSE_WEIGHT = 2;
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

/** Returns the features of spike, or null when its pose is unknown or it is part of a movement. */
export function measureSnapCandidate(
  { timeMs, peak }: Spike,
  history: MotionHistory,
  forearmAxisSign: ForearmAxisSign,
): SnapCandidate | null {
  const poseEndMs = timeMs - POSE_END_MS;
  const poseEntry = history.gravities.findEntry(poseEndMs);
  if (!poseEntry || !history.gravities.findEntry(timeMs - MIN_POSE_HISTORY_MS)) return null;

  const endMs = timeMs + SPIKE_TAIL_MS;
  const spikeRotation = measureRotation(history, poseEndMs, endMs);
  if (
    Math.max(spikeRotation.turnDeg, spikeRotation.rollDeg) > MAX_ROTATION_DEG ||
    measureRotation(history, timeMs + TAIL_START_MS, endMs).peakRadPerS > MAX_TAIL_RAD_PER_S
  ) {
    return null;
  }

  const poseRotation = measureRotation(history, timeMs - POSE_START_MS, poseEndMs);
  const pose = {
    turnDeg: poseRotation.turnDeg,
    angularVelocityRadPerS: poseRotation.peakRadPerS,
    noiseRatio: getMaxSnapSignal(history, timeMs - QUIET_START_MS, poseEndMs) / peak,
    windUpDeg: spikeRotation.turnDeg,
  };
  const getEnvelopeValue = (offsetMs: number): number => {
    const binStartMs = timeMs + offsetMs - ENVELOPE_BIN_RADIUS_MS;
    return getMaxSnapSignal(history, binStartMs, binStartMs + 2 * ENVELOPE_BIN_RADIUS_MS) / peak;
  };
  return {
    timeMs,
    onsetMs: timeMs - RISE_TIME_MS,
    peak,
    envelope: ENVELOPE_OFFSETS_MS.map(getEnvelopeValue),
    pose: applyPoseWeight(pose, clamp(DISTINCT_PEAK / peak, 1, MAX_POSE_WEIGHT)),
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
