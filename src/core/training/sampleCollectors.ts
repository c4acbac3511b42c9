import type { GestureParameters } from '../gestures/gestureParameters';
import type { MovementCandidate } from '../gestures/movementCandidate';
import { isReturnToPose, listMovementFailures } from '../gestures/movementConditions';
import {
  isolateSecondSnap,
  type SnapCandidate,
  type SnapFeatures,
} from '../gestures/snapCandidate';
import { listSnapFailures, listSpikeFailures } from '../gestures/snapConditions';
import { MIN_SPIKE_PEAK } from '../gestures/spikeDetector';
import type { MovementKind } from '../model/trigger';
import { WIDEST_PARAMETERS, MAX_VALID_GAP_MS, MIN_VALID_GAP_MS } from './trainingLimits';
import { isNonSnapPrompt, NON_SNAP_DURATION_MS, type TrainingPrompt } from './trainingPlan';
import type { TrainingSample } from './trainingSample';

/** Pressing the fingers together can cause a small spike this long before the snap itself. */
const SNAP_SELECTION_MS = 400;
/** Longer than a valid gap, so that the second snap of a slow pair does not start a new pair. */
const SECOND_SNAP_TIMEOUT_MS = MAX_VALID_GAP_MS + 400;
/** A stroke this soon after the previous sample is that movement's rebound. */
const REBOUND_MS = 200;
const MAX_NON_SNAP_SPIKE_COUNT = 5;

/** Builds the sample of one prompt from the candidates that follow it. */
export interface SampleCollector {
  addSnapCandidate?(candidate: SnapCandidate): void;
  addMovementCandidate?(candidate: MovementCandidate): void;
  /** Called for each acceleration sample. Returns the training sample once it is complete. */
  pollSample(timeMs: number): TrainingSample | null;
}

function getSnapFeatures({ peak, envelope, pose, wristRollDeg }: SnapCandidate): SnapFeatures {
  return { peak, envelope, pose, wristRollDeg };
}

function isSnapAttempt(candidate: SnapCandidate): boolean {
  return listSnapFailures(candidate, WIDEST_PARAMETERS.snap).length === 0;
}

function createSnapCollector(): SampleCollector {
  let strongest: SnapCandidate | null = null;
  return {
    addSnapCandidate(candidate) {
      if (isSnapAttempt(candidate) && candidate.peak > (strongest?.peak ?? 0)) {
        strongest = candidate;
      }
    },
    pollSample(timeMs) {
      if (!strongest || timeMs - strongest.timeMs < SNAP_SELECTION_MS) return null;
      return { type: 'snap', ...getSnapFeatures(strongest) };
    },
  };
}

/**
 * Measures a non-snap as a snap is measured: by its spikes that start from a usable pose. A clap in
 * full swing is stronger than any snap but can never fire, so it must not raise the threshold.
 */
function createNonSnapCollector(): SampleCollector {
  const spikes: SnapFeatures[] = [];
  let startMs: number | null = null;
  return {
    addSnapCandidate(candidate) {
      if (isSnapAttempt(candidate)) spikes.push(getSnapFeatures(candidate));
    },
    pollSample(timeMs) {
      startMs ??= timeMs;
      if (timeMs - startMs < NON_SNAP_DURATION_MS) return null;
      spikes.sort((first, second) => second.peak - first.peak);
      const peak = spikes[0]?.peak ?? MIN_SPIKE_PEAK;
      return { type: 'non_snap', peak, spikes: spikes.slice(0, MAX_NON_SNAP_SPIKE_COUNT) };
    },
  };
}

function createDoubleSnapCollector({ peakThreshold }: GestureParameters): SampleCollector {
  let firstSnap: SnapCandidate | null = null;
  let gapMs: number | null = null;
  return {
    addSnapCandidate(candidate) {
      if (candidate.peak < peakThreshold) return;
      if (!firstSnap) {
        if (isSnapAttempt(candidate)) firstSnap = candidate;
        return;
      }
      const secondSnap = isolateSecondSnap(candidate, firstSnap);
      if (listSpikeFailures(secondSnap, WIDEST_PARAMETERS.snap).length > 0) return;
      const elapsedMs = Math.round(candidate.timeMs - firstSnap.timeMs);
      if (elapsedMs >= MIN_VALID_GAP_MS) gapMs = elapsedMs;
    },
    pollSample(timeMs) {
      if (!firstSnap) return null;
      if (gapMs === null && timeMs - firstSnap.timeMs < SECOND_SNAP_TIMEOUT_MS) return null;
      return { type: 'double_snap', gapMs, pose: firstSnap.pose };
    },
  };
}

function createMovementCollector(kind: MovementKind): SampleCollector {
  let sample: TrainingSample | null = null;
  let startMs = Infinity;
  return {
    addMovementCandidate(candidate) {
      if (candidate.kind !== kind || !candidate.isComplete || isReturnToPose(candidate)) return;
      if (candidate.startMs < startMs + REBOUND_MS) return;
      if (listMovementFailures(candidate, WIDEST_PARAMETERS[kind]).length > 0) return;
      const { peakRadPerS, angleDeg, durationMs, axisShares, pose } = candidate;
      sample = { type: 'movement', peakRadPerS, angleDeg, durationMs, axisShares, pose };
    },
    pollSample(timeMs) {
      startMs = Math.min(startMs, timeMs);
      return sample;
    },
  };
}

/** snapParameters are the person's current ones, which the two snaps of a pair must reach. */
export function createSampleCollector(
  prompt: TrainingPrompt,
  snapParameters: GestureParameters,
): SampleCollector {
  if (isNonSnapPrompt(prompt)) return createNonSnapCollector();
  if (prompt === 'snap') return createSnapCollector();
  if (prompt === 'double_snap') return createDoubleSnapCollector(snapParameters);
  return createMovementCollector(prompt);
}
