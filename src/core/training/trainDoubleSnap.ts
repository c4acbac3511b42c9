import { mean, standardDeviation } from 'simple-statistics';

import { DEFAULT_PARAMETERS } from '../gestures/gestureParameters';
import { MAX_VALID_GAP_MS, MIN_VALID_GAP_MS, widenPoseLimits } from './trainingLimits';
import { MIN_VALID_SAMPLE_COUNT, type TrainingFit } from './trainingResult';
import type { TrainingSample } from './trainingSample';

/** A narrower window is hard to hit in daily use, however regular the training was. */
const MIN_RELIABLE_WINDOW_MS = 100;
const NARROW_WINDOW_QUALITY_FACTOR = 0.5;

function isValidGap(gapMs: number | null): gapMs is number {
  return gapMs !== null && gapMs >= MIN_VALID_GAP_MS && gapMs <= MAX_VALID_GAP_MS;
}

export function trainDoubleSnap(samples: readonly TrainingSample[]): TrainingFit | null {
  const attempts = samples.filter((sample) => sample.type === 'double_snap');
  const gapsMs = attempts.map(({ gapMs }) => gapMs).filter(isValidGap);
  if (gapsMs.length < MIN_VALID_SAMPLE_COUNT) return null;

  const meanGapMs = mean(gapsMs);
  const deviationMs = standardDeviation(gapsMs);
  const windowMinMs = Math.round(Math.max(MIN_VALID_GAP_MS, meanGapMs - 2 * deviationMs));
  const windowMaxMs = Math.round(Math.min(MAX_VALID_GAP_MS, meanGapMs + 2 * deviationMs));
  const recognizedCount = gapsMs.filter(
    (gapMs) => gapMs >= windowMinMs && gapMs <= windowMaxMs,
  ).length;
  const isNarrow = windowMaxMs - windowMinMs < MIN_RELIABLE_WINDOW_MS;

  return {
    parameters: {
      ...DEFAULT_PARAMETERS.double_snap,
      windowMinMs,
      windowMaxMs,
      poseLimits: widenPoseLimits('double_snap', attempts),
    },
    quality: (recognizedCount / attempts.length) * (isNarrow ? NARROW_WINDOW_QUALITY_FACTOR : 1),
    sampleCount: gapsMs.length,
    recognizedCount,
    attemptCount: attempts.length,
    plot: { type: 'gaps', gapsMs, windowMinMs, windowMaxMs },
  };
}
