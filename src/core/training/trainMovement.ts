import { median } from 'simple-statistics';

import { DEFAULT_PARAMETERS, type GestureParameters } from '../gestures/gestureParameters';
import type { MovementFeatures } from '../gestures/movementCandidate';
import { listMovementFailures } from '../gestures/movementConditions';
import type { MovementKind } from '../model/trigger';
import { countLeaveOneOutMatches, getMeanVector } from './sampleStatistics';
import { WIDENING_FACTOR, widenPoseLimits, WIDEST_PARAMETERS } from './trainingLimits';
import { MIN_VALID_SAMPLE_COUNT, type TrainingFit } from './trainingResult';
import type { TrainingSample } from './trainingSample';

/** People move less briskly in daily use than when they are prompted. */
const THRESHOLD_TO_MEDIAN_RATIO = 0.6;

function fitParameters(kind: MovementKind, movements: MovementFeatures[]): GestureParameters {
  const defaults = DEFAULT_PARAMETERS[kind];
  const widest = WIDEST_PARAMETERS[kind];
  const medianPeakRadPerS = median(movements.map(({ peakRadPerS }) => peakRadPerS));
  const maxDurationMs =
    WIDENING_FACTOR * Math.max(...movements.map(({ durationMs }) => durationMs));
  return {
    ...defaults,
    angularVelocityThresholdRadPerS: Math.max(
      THRESHOLD_TO_MEDIAN_RATIO * medianPeakRadPerS,
      widest.angularVelocityThresholdRadPerS,
    ),
    windowMaxMs: Math.min(
      Math.max(Math.round(maxDurationMs), defaults.windowMaxMs ?? 0),
      widest.windowMaxMs ?? Infinity,
    ),
    templateVector: getMeanVector(movements.map(({ axisShares }) => axisShares)),
    poseLimits: widenPoseLimits(kind, movements),
  };
}

export function trainMovement(
  kind: MovementKind,
  samples: readonly TrainingSample[],
): TrainingFit | null {
  const movements = samples.filter((sample) => sample.type === 'movement');
  if (movements.length < MIN_VALID_SAMPLE_COUNT) return null;

  const parameters = fitParameters(kind, movements);
  const recognizedCount = countLeaveOneOutMatches(
    movements,
    (movement, others) => listMovementFailures(movement, fitParameters(kind, others)).length === 0,
  );
  return {
    parameters,
    quality: recognizedCount / movements.length,
    sampleCount: movements.length,
    recognizedCount,
    attemptCount: movements.length,
    plot: {
      type: 'speeds',
      peaksRadPerS: movements.map(({ peakRadPerS }) => peakRadPerS),
      thresholdRadPerS: parameters.angularVelocityThresholdRadPerS,
    },
  };
}
