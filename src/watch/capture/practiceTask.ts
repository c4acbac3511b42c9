import { createGesturePipeline } from '../../core/gestures/gesturePipeline';
import type {
  GestureEvent,
  GesturePipeline,
  RejectionReason,
} from '../../core/gestures/pipelineTypes';
import { formatRecordingCsv } from '../../core/recording/formatRecordingCsv';
import { createRecordingBuffer, type RecordingBuffer } from '../../core/recording/recordingBuffer';
import type { SensorSink } from '../../core/sensors/samples';
import type { WatchRuntime } from '../runtime/createWatchRuntime';
import { getPipelineConfig } from '../sensing/pipelineConfig';
import type { CaptureOutput, CaptureTask } from './captureTaskTypes';
import { DIRECTION_INTERVAL_MS } from './directionTask';
import { throttleCalls } from './throttleCalls';

function combineSinks(sinks: SensorSink[]): SensorSink {
  return {
    addAcceleration: (sample) => sinks.forEach((sink) => sink.addAcceleration(sample)),
    addAngularVelocity: (sample) => sinks.forEach((sink) => sink.addAngularVelocity(sample)),
    addOrientation: (sample) => sinks.forEach((sink) => sink.addOrientation(sample)),
  };
}

export function createPracticeTask(runtime: WatchRuntime, output: CaptureOutput): CaptureTask {
  const { clock } = runtime.services;
  let pipeline: GesturePipeline | null = null;
  let recordingBuffer: RecordingBuffer | null = null;

  function addAttempt(gesture: GestureEvent, rejectionReason: RejectionReason | null): void {
    const { kind, deviceId, onsetDirection: direction } = gesture;
    output.addEvent({ type: 'attempt', attempt: { kind, rejectionReason, deviceId, direction } });
  }

  return {
    needsCompass: false,
    hasCountdown: false,
    getSampleRateHz: () => pipeline?.getSampleRateHz() ?? null,
    getRecordingCsv: () => recordingBuffer && formatRecordingCsv(recordingBuffer.getRecording()),
    createSink({ forearmAxisSign, availability }) {
      recordingBuffer ??= createRecordingBuffer(forearmAxisSign);
      pipeline = createGesturePipeline(getPipelineConfig(runtime, availability), {
        onDirection: throttleCalls(clock, DIRECTION_INTERVAL_MS, output.setDirection),
        onGesture: (gesture) => addAttempt(gesture, null),
        onRejectedAttempt: (attempt) => addAttempt(attempt, attempt.reason),
      });
      return combineSinks([recordingBuffer, pipeline]);
    },
  };
}
