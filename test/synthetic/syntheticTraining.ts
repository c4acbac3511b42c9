import { DEFAULT_PARAMETERS } from '../../src/core/gestures/gestureParameters';
import type { GestureProfile } from '../../src/core/model/gestureProfile';
import type { GestureKind } from '../../src/core/model/trigger';
import {
  isNonSnapPrompt,
  listTrainingPrompts,
  NON_SNAP_DURATION_MS,
} from '../../src/core/training/trainingPlan';
import { createTrainingRecorder } from '../../src/core/training/trainingRecorder';
import type { TrainingSample } from '../../src/core/training/trainingSample';
import { TIMESTAMP } from '../fixtures/factories';
import type { GestureOptions } from './armMotions';
import { createSyntheticArm, type SyntheticArmOptions } from './syntheticArm';

const GESTURE_INTERVAL_MS = 2000;

/** Returns a profile with the default parameters of kind. */
export function createProfile(
  kind: GestureKind,
  overrides: Partial<GestureProfile> = {},
): GestureProfile {
  return {
    id: `${kind}-profile`,
    kind,
    ...DEFAULT_PARAMETERS[kind],
    sampleCount: listTrainingPrompts(kind).length,
    quality: 0.9,
    trainedAt: TIMESTAMP,
    ...overrides,
  };
}

/** Follows every prompt of kind with a synthetic arm, and returns what the recorder measured. */
export function recordTrainingSamples(
  kind: GestureKind,
  getOptions: (promptIndex: number) => GestureOptions = () => ({}),
  armOptions: SyntheticArmOptions = {},
): TrainingSample[] {
  const samples: TrainingSample[] = [];
  const arm = createSyntheticArm(armOptions);
  const recorder = createTrainingRecorder(
    { kind, forearmAxisSign: armOptions.forearmAxisSign ?? 1, profiles: [] },
    { onSample: (sample) => samples.push(sample) },
  );
  arm.emitSamples(GESTURE_INTERVAL_MS, recorder);
  listTrainingPrompts(kind).forEach((prompt, promptIndex) => {
    if (isNonSnapPrompt(prompt)) {
      arm.performNonSnap(getOptions(promptIndex));
      arm.emitSamples(NON_SNAP_DURATION_MS, recorder);
    } else {
      arm.performGesture(prompt, getOptions(promptIndex));
      arm.emitSamples(GESTURE_INTERVAL_MS, recorder);
    }
  });
  return samples;
}
