import { createGesturePipeline } from '../../core/gestures/gesturePipeline';
import type {
  GestureEvent,
  GesturePipeline,
  RejectionReason,
} from '../../core/gestures/pipelineTypes';
import type {
  CaptureEvent,
  CaptureRequest,
  DirectionRequest,
} from '../../core/link/captureMessages';
import type { GestureKind } from '../../core/model/trigger';
import type { Direction } from '../../core/model/zone';
import { formatRecordingCsv } from '../../core/recording/formatRecordingCsv';
import { createRecordingBuffer, type RecordingBuffer } from '../../core/recording/recordingBuffer';
import type { SensorSink } from '../../core/sensors/samples';
import { listTrainingPrompts } from '../../core/training/trainingPlan';
import {
  createTrainingRecorder,
  type TrainingRecorder,
} from '../../core/training/trainingRecorder';
import type { WatchRuntime } from '../runtime/createWatchRuntime';
import { getHome } from '../runtime/runtimeQueries';
import { getPipelineConfig } from '../sensing/pipelineConfig';
import { createDirectionTask, DIRECTION_INTERVAL_MS } from './directionTask';
import type { MeasurementTask } from './measurement';
import { throttleCalls } from './throttleCalls';

interface CaptureTask extends MeasurementTask {
  getSampleRateHz?(): number | null;
  getRecordingCsv?(): string | null;
}

interface CaptureOutput {
  /** Includes the events that the phone received before the session was interrupted. */
  getEventCount(): number;
  addEvent(event: CaptureEvent): void;
  setDirection(direction: Direction): void;
}

function createPointNowTask(
  runtime: WatchRuntime,
  { roomId, positionId }: DirectionRequest,
  output: CaptureOutput,
): CaptureTask {
  const headingOffsetDeg = roomId === null ? 0 : runtime.getHeadingOffsetDeg(roomId, positionId);
  return createDirectionTask(runtime.services, headingOffsetDeg, {
    onDirection: output.setDirection,
    onCaptured(direction) {
      output.addEvent({ type: 'direction', direction });
      // The user is standing in that room, and tries the device next.
      if (getHome(runtime).rooms.some(({ id }) => id === roomId)) {
        runtime.preferencesStore.getState().updatePreferences({ roomId, positionId });
      }
    },
  });
}

function createTrainingTask(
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

function combineSinks(sinks: SensorSink[]): SensorSink {
  return {
    addAcceleration: (sample) => sinks.forEach((sink) => sink.addAcceleration(sample)),
    addAngularVelocity: (sample) => sinks.forEach((sink) => sink.addAngularVelocity(sample)),
    addOrientation: (sample) => sinks.forEach((sink) => sink.addOrientation(sample)),
  };
}

function createPracticeTask(runtime: WatchRuntime, output: CaptureOutput): CaptureTask {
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

export function createCaptureTask(
  runtime: WatchRuntime,
  request: CaptureRequest,
  output: CaptureOutput,
): CaptureTask {
  switch (request.mode) {
    case 'direction':
      return createPointNowTask(runtime, request, output);
    case 'training':
      return createTrainingTask(runtime, request.kind, output);
    case 'practice':
      return createPracticeTask(runtime, output);
  }
}
