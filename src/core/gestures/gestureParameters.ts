import type { GestureProfile } from '../model/gestureProfile';
import type { GestureKind } from '../model/trigger';
import { combinePoseMotions } from './poseMotion';

/** The fields of a GestureProfile that recognition reads. */
export type GestureParameters = Omit<
  GestureProfile,
  'id' | 'kind' | 'sampleCount' | 'quality' | 'trainedAt'
>;

export type ParametersByKind = Record<GestureKind, GestureParameters>;

const DEFAULT_SNAP: GestureParameters = {
  peakThreshold: 8,
  angularVelocityThresholdRadPerS: 0,
  maxAngleDeg: 0,
  minGapMs: 250,
  windowMinMs: null,
  windowMaxMs: null,
  // An abrupt rise and a fast decay, at the times in ENVELOPE_OFFSETS_MS.
  templateVector: [0.03, 0.03, 0.03, 0.03, 0.04, 0.08, 0.25, 0.55, 1, 0.7, 0.4, 0.2, 0.12],
  minCorrelation: 0.7,
  poseLimits: { turnDeg: 6, angularVelocityRadPerS: 1, noiseRatio: 0.2, windUpDeg: 12 },
  wristRollMinDeg: 0,
  wristRollMaxDeg: 180,
};

const DEFAULT_FLICK: GestureParameters = {
  peakThreshold: 0,
  angularVelocityThresholdRadPerS: 3.5,
  maxAngleDeg: 65,
  minGapMs: 100,
  windowMinMs: 60,
  windowMaxMs: 400,
  templateVector: [0, 1, 0],
  minCorrelation: 0.85,
  poseLimits: { turnDeg: 6, angularVelocityRadPerS: 1, noiseRatio: 0.35, windUpDeg: 15 },
  wristRollMinDeg: 0,
  wristRollMaxDeg: 180,
};

export const DEFAULT_PARAMETERS: ParametersByKind = {
  snap: DEFAULT_SNAP,
  double_snap: { ...DEFAULT_SNAP, windowMinMs: 200, windowMaxMs: 450 },
  flick_up: DEFAULT_FLICK,
  flick_down: DEFAULT_FLICK,
  rotate: {
    ...DEFAULT_FLICK,
    angularVelocityThresholdRadPerS: 12,
    maxAngleDeg: 270,
    minGapMs: 150,
    windowMinMs: 100,
    windowMaxMs: 1200,
    templateVector: [1, 0, 0],
    // Everyday motion is rarely this fast in both directions, so the pose can be less strict.
    poseLimits: { turnDeg: 30, angularVelocityRadPerS: 5, noiseRatio: 0.35, windUpDeg: 100 },
  },
};

/** Returns each kind's trained profile, or its default parameters. */
export function resolveParameters(profiles: readonly GestureProfile[]): ParametersByKind {
  const parameters = { ...DEFAULT_PARAMETERS };
  for (const profile of profiles) parameters[profile.kind] = profile;

  // A first snap can become either gesture, so its pose limits cover both.
  const { snap, double_snap: doubleSnap } = parameters;
  const poseLimits = combinePoseMotions([snap.poseLimits, doubleSnap.poseLimits], Math.max);
  return { ...parameters, snap: { ...snap, poseLimits } };
}
