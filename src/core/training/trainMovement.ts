import { median } from 'simple-statistics';

import { clampNumber } from '../clampNumber';
import { DEFAULT_PARAMETERS, type GestureParameters } from '../gestures/gestureParameters';
import type { MovementFeatures } from '../gestures/movementCandidate';
import { listMovementFailures } from '../gestures/movementConditions';
import { getProjection } from '../gestures/similarity';
import type { MovementKind } from '../model/trigger';
import { countLeaveOneOutMatches, getMeanVector } from './sampleStatistics';
import { widenPoseLimits, WIDEST_PARAMETERS } from './trainingLimits';
import { MIN_VALID_SAMPLE_COUNT, type TrainingFit } from './trainingResult';
import type { TrainingSample } from './trainingSample';

/** People move less briskly in daily use than when they are prompted. */
const THRESHOLD_TO_MEDIAN_RATIO = 0.65;
/** Eight samples understate a person's range, so the limits extend past the most extreme one. */
const STROKE_SIZE_MARGIN = 1.2;
/** The limit on 1 − correlation, as a multiple of the largest one: about 2.5 times the angle. */
const AXIS_ERROR_MARGIN = 6;

function fitParameters(kind: MovementKind, movements: MovementFeatures[]): GestureParameters {
  const defaults = DEFAULT_PARAMETERS[kind];
  const widest = WIDEST_PARAMETERS[kind];
  const peaksRadPerS = movements.map(({ peakRadPerS }) => peakRadPerS);
  const anglesDeg = movements.map(({ angleDeg }) => angleDeg);
  const durationsMs = movements.map(({ durationMs }) => durationMs);
  const templateVector = getMeanVector(movements.map(({ axisShares }) => axisShares));
  const correlations = movements.map(({ axisShares }) => getProjection(axisShares, templateVector));
  return {
    ...defaults,
    angularVelocityThresholdRadPerS: Math.max(
      THRESHOLD_TO_MEDIAN_RATIO * median(peaksRadPerS),
      widest.angularVelocityThresholdRadPerS,
    ),
    maxAngleDeg: clampNumber(
      STROKE_SIZE_MARGIN * Math.max(...anglesDeg),
      defaults.maxAngleDeg,
      widest.maxAngleDeg,
    ),
    windowMaxMs: Math.max(
      Math.round(STROKE_SIZE_MARGIN * Math.max(...durationsMs)),
      defaults.windowMaxMs ?? 0,
    ),
    templateVector,
    minCorrelation: clampNumber(
      1 - AXIS_ERROR_MARGIN * (1 - Math.min(...correlations)),
      widest.minCorrelation,
      defaults.minCorrelation,
    ),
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
