import { DEFAULT_PARAMETERS, type ParametersByKind } from '../gestures/gestureParameters';
import { combinePoseMotions } from '../gestures/poseMotion';
import { MIN_SPIKE_PEAK } from '../gestures/spikeDetector';
import type { PoseMotion } from '../model/gestureProfile';
import type { GestureKind } from '../model/trigger';

/** The range of gaps that count as a double snap in training. */
export const MIN_VALID_GAP_MS = 80;
export const MAX_VALID_GAP_MS = 800;

/** A few samples understate a person's range, so a limit exceeds their maximum by this factor. */
const WIDENING_FACTOR = 1.5;

const WIDEST_SNAP = {
  ...DEFAULT_PARAMETERS.snap,
  peakThreshold: MIN_SPIKE_PEAK,
  minCorrelation: 0.4,
  poseLimits: { turnDeg: 20, angularVelocityRadPerS: 3, noiseRatio: 0.6, windUpDeg: 35 },
};

const WIDEST_FLICK = {
  ...DEFAULT_PARAMETERS.flick_up,
  angularVelocityThresholdRadPerS: 2,
  maxAngleDeg: 110,
  windowMaxMs: 700,
  minCorrelation: 0.5,
  poseLimits: { turnDeg: 20, angularVelocityRadPerS: 3, noiseRatio: 0.6, windUpDeg: 90 },
};

/** What the recorder accepts as an attempt, and so the widest that training can make a limit. */
export const WIDEST_PARAMETERS: ParametersByKind = {
  snap: WIDEST_SNAP,
  double_snap: WIDEST_SNAP,
  flick_up: WIDEST_FLICK,
  flick_down: WIDEST_FLICK,
  rotate: {
    ...DEFAULT_PARAMETERS.rotate,
    angularVelocityThresholdRadPerS: 5,
    windowMaxMs: 1600,
    minCorrelation: 0.6,
    poseLimits: { turnDeg: 60, angularVelocityRadPerS: 10, noiseRatio: 0.6, windUpDeg: 180 },
  },
};

/** Returns the default pose limits of kind, widened to cover the pose of every sample. */
export function widenPoseLimits(kind: GestureKind, samples: { pose: PoseMotion }[]): PoseMotion {
  const sampleLimits = combinePoseMotions(
    samples.map(({ pose }) => pose),
    (...values) => WIDENING_FACTOR * Math.max(...values),
  );
  const cappedLimits = combinePoseMotions(
    [sampleLimits, WIDEST_PARAMETERS[kind].poseLimits],
    Math.min,
  );
  return combinePoseMotions([cappedLimits, DEFAULT_PARAMETERS[kind].poseLimits], Math.max);
}
