import { createCandidateDetector } from '../gestures/candidateDetector';
import { resolveParameters } from '../gestures/gestureParameters';
import type { GestureProfile } from '../model/gestureProfile';
import type { GestureKind } from '../model/trigger';
import type { ForearmAxisSign, SensorSink } from '../sensors/samples';
import { createSampleCollector, type SampleCollector } from './sampleCollectors';
import { listTrainingPrompts } from './trainingPlan';
import type { TrainingSample } from './trainingSample';

export interface TrainingRecorderConfig {
  kind: GestureKind;
  forearmAxisSign: ForearmAxisSign;
  /** The current profiles. Double-snap training uses the snap profile's threshold. */
  profiles: readonly GestureProfile[];
  /** The index of the first prompt to record, for a session that resumes. The default is 0. */
  startIndex?: number;
}

export interface TrainingRecorderListener {
  /** sampleIndex is the index of the sample's prompt in listTrainingPrompts(kind). */
  onSample(sample: TrainingSample, sampleIndex: number): void;
}

export interface TrainingRecorder extends SensorSink {
  /** Ignores the spike in progress and those in the next durationMs. */
  suppressSnaps(durationMs: number): void;
  /** Returns the accelerometer's delivered rate, or null before a second of samples. */
  getSampleRateHz(): number | null;
}

/** Records one sample for each prompt of kind, in order, and then ignores its input. */
export function createTrainingRecorder(
  { kind, forearmAxisSign, profiles, startIndex = 0 }: TrainingRecorderConfig,
  listener: TrainingRecorderListener,
): TrainingRecorder {
  const prompts = listTrainingPrompts(kind);
  const snapParameters = resolveParameters(profiles).snap;
  let promptIndex = startIndex;
  let collector = createCollector();

  function createCollector(): SampleCollector | null {
    const prompt = prompts[promptIndex];
    return prompt ? createSampleCollector(prompt, snapParameters) : null;
  }

  const candidateDetector = createCandidateDetector(forearmAxisSign, {
    onSnapCandidate: (candidate) => collector?.addSnapCandidate?.(candidate),
    onMovementCandidate: (candidate) => collector?.addMovementCandidate?.(candidate),
    onTimeAdvance(timeMs) {
      const sample = collector?.pollSample(timeMs);
      if (!sample) return;
      const sampleIndex = promptIndex;
      promptIndex += 1;
      collector = createCollector();
      listener.onSample(sample, sampleIndex);
    },
    onGap() {
      collector = createCollector();
    },
  });

  return { ...candidateDetector, addOrientation() {} };
}
