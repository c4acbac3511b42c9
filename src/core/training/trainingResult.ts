import type { GestureParameters } from '../gestures/gestureParameters';
import type { GestureProfile } from '../model/gestureProfile';
import type { Result } from '../result';

/** With fewer valid samples than this, training fails with `too_few_samples`. */
export const MIN_VALID_SAMPLE_COUNT = 6;

export type TrainingPlot =
  /** All values are in m/s². */
  | { type: 'peaks'; snapPeaks: number[]; nonSnapPeaks: number[]; threshold: number }
  /** gapsMs holds the valid pairs only. */
  | { type: 'gaps'; gapsMs: number[]; windowMinMs: number; windowMaxMs: number }
  | { type: 'speeds'; peaksRadPerS: number[]; thresholdRadPerS: number };

interface TrainingSummary {
  plot: TrainingPlot;
  /** How many of the attemptCount recorded gestures the profile recognizes. */
  recognizedCount: number;
  attemptCount: number;
}

/** What the trainer of one gesture kind computes. */
export interface TrainingFit extends TrainingSummary {
  parameters: GestureParameters;
  quality: number;
  sampleCount: number;
}

export type TrainingResult = Result<
  TrainingSummary & { profile: GestureProfile },
  'too_few_samples'
>;
