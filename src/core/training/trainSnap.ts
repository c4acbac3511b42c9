import { median, quantile } from 'simple-statistics';

import { DEFAULT_PARAMETERS, type GestureParameters } from '../gestures/gestureParameters';
import {
  isWristRollInRange,
  listSnapFailures,
  type WristRollRange,
} from '../gestures/snapConditions';
import { MIN_SPIKE_PEAK } from '../gestures/spikeDetector';
import { countLeaveOneOutMatches, getMeanVector } from './sampleStatistics';
import { widenPoseLimits } from './trainingLimits';
import { MIN_VALID_SAMPLE_COUNT, type TrainingFit } from './trainingResult';
import type { SampleOfType, TrainingSample } from './trainingSample';

type Snap = SampleOfType<'snap'>;
type NonSnap = SampleOfType<'non_snap'>;

/** Half of the quarter turn between a palm that faces down and one that faces the other hand. */
const WRIST_ROLL_TOLERANCE_DEG = 45;

function listPeaks(samples: { peak: number }[]): number[] {
  return samples.map(({ peak }) => peak);
}

/** A spike at a wrist roll that the profile rejects cannot fire, so it is not a non-snap's peak. */
function listNonSnapPeaks(snaps: Snap[], nonSnaps: NonSnap[]): number[] {
  const range = fitWristRoll(snaps);
  return nonSnaps.map(({ spikes }) =>
    Math.max(
      MIN_SPIKE_PEAK,
      ...listPeaks(spikes.filter((spike) => isWristRollInRange(spike, range))),
    ),
  );
}

function getPeakPercentiles(
  snaps: Snap[],
  nonSnaps: NonSnap[],
): { snapP10: number; nonSnapP90: number } {
  return {
    snapP10: quantile(listPeaks(snaps), 0.1),
    nonSnapP90: quantile(listNonSnapPeaks(snaps, nonSnaps), 0.9),
  };
}

/** Returns a range around the person's usual wrist roll. A single outlier does not extend it. */
function fitWristRoll(snaps: Snap[]): WristRollRange {
  const rollsDeg = snaps
    .flatMap(({ wristRollDeg }) => wristRollDeg ?? [])
    .sort((first, second) => first - second)
    .slice(1, -1);
  if (rollsDeg.length === 0) return { wristRollMinDeg: 0, wristRollMaxDeg: 180 };
  const medianDeg = median(rollsDeg);
  return {
    wristRollMinDeg: Math.max(0, Math.min(medianDeg - WRIST_ROLL_TOLERANCE_DEG, ...rollsDeg)),
    wristRollMaxDeg: Math.min(180, Math.max(medianDeg + WRIST_ROLL_TOLERANCE_DEG, ...rollsDeg)),
  };
}

function fitParameters(snaps: Snap[], nonSnaps: NonSnap[]): GestureParameters {
  const { snapP10, nonSnapP90 } = getPeakPercentiles(snaps, nonSnaps);
  return {
    ...DEFAULT_PARAMETERS.snap,
    ...fitWristRoll(snaps),
    peakThreshold: (snapP10 + nonSnapP90) / 2,
    templateVector: getMeanVector(snaps.map(({ envelope }) => envelope)),
    poseLimits: widenPoseLimits('snap', snaps),
  };
}

export function trainSnap(samples: readonly TrainingSample[]): TrainingFit | null {
  const snaps = samples.filter((sample) => sample.type === 'snap');
  const nonSnaps = samples.filter((sample) => sample.type === 'non_snap');
  if (Math.min(snaps.length, nonSnaps.length) < MIN_VALID_SAMPLE_COUNT) return null;

  const recognizedCount = countLeaveOneOutMatches(
    snaps,
    (snap, otherSnaps) => listSnapFailures(snap, fitParameters(otherSnaps, nonSnaps)).length === 0,
  );
  const falseAcceptCount = countLeaveOneOutMatches(nonSnaps, ({ spikes }, otherNonSnaps) => {
    const parameters = fitParameters(snaps, otherNonSnaps);
    return spikes.some((spike) => listSnapFailures(spike, parameters).length === 0);
  });
  const recall = recognizedCount / snaps.length;
  const falseAcceptRate = falseAcceptCount / nonSnaps.length;
  const { snapP10, nonSnapP90 } = getPeakPercentiles(snaps, nonSnaps);
  const peakMarginRatio = snapP10 > nonSnapP90 ? (snapP10 - nonSnapP90) / snapP10 : 0;

  const parameters = fitParameters(snaps, nonSnaps);
  return {
    parameters,
    quality: Math.max(0, recall - falseAcceptRate) * Math.min(1, 0.5 + peakMarginRatio),
    sampleCount: snaps.length + nonSnaps.length,
    recognizedCount,
    attemptCount: snaps.length,
    plot: {
      type: 'peaks',
      snapPeaks: listPeaks(snaps),
      nonSnapPeaks: listNonSnapPeaks(snaps, nonSnaps),
      threshold: parameters.peakThreshold,
    },
  };
}
