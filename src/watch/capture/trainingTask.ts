import type { GestureKind } from '../../core/model/trigger';
import { listTrainingPrompts } from '../../core/training/trainingPlan';
import {
  createTrainingRecorder,
  type TrainingRecorder,
} from '../../core/training/trainingRecorder';
import type { WatchRuntime } from '../runtime/createWatchRuntime';
import { getHome } from '../runtime/runtimeQueries';
import type { CaptureOutput, CaptureTask } from './captureTaskTypes';

export function createTrainingTask(
  runtime: WatchRuntime,
  kind: GestureKind,
  output: CaptureOutput,
): CaptureTask {
  let recorder: TrainingRecorder | null = null;
  return {
    needsCompass: false,
    hasCountdown: true,
    getSampleRateHz: () => recorder?.getSampleRateHz() ?? null,
    createSink({ forearmAxisSign, finishMeasurement }) {
      const { profiles } = getHome(runtime);
      recorder = createTrainingRecorder(
        { kind, forearmAxisSign, profiles, startIndex: output.getEventCount() },
        {
          onSample(sample) {
            output.addEvent({ type: 'sample', sample });
            if (output.getEventCount() === listTrainingPrompts(kind).length) finishMeasurement();
          },
        },
      );
      return recorder;
    },
  };
}
