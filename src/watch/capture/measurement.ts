import { COUNTDOWN_SECONDS } from '../../core/capture/captureTiming';
import type { CapturePhase } from '../../core/link/captureMessages';
import { createAxisCalibration } from '../../core/pointing/axisCalibration';
import { createRestartableTimer } from '../../core/restartableTimer';
import { acquireScreenLock } from '../../core/screenLock';
import type { ForearmAxisSign, SensorAvailability, SensorSink } from '../../core/sensors/samples';
import type { WatchRuntime } from '../runtime/createWatchRuntime';
import { SUCCESS_VIBRATION_MS } from '../sensing/vibrationPatterns';

export interface MeasurementState {
  phase: CapturePhase;
  countdownSeconds: number;
  /** The fraction of the required still time that has passed, from 0 to 1. */
  stillnessProgress: number;
  /** The live heading; null while the arm is not raised. */
  headingDeg: number | null;
}

export const INITIAL_MEASUREMENT_STATE: MeasurementState = {
  phase: 'starting',
  countdownSeconds: COUNTDOWN_SECONDS,
  stillnessProgress: 0,
  headingDeg: null,
};

type UpdateMeasurement = (patch: Partial<MeasurementState>) => void;

interface MeasurementContext {
  forearmAxisSign: ForearmAxisSign;
  availability: SensorAvailability;
  updateState: UpdateMeasurement;
  finishMeasurement(): void;
}

export interface MeasurementTask {
  needsCompass: boolean;
  hasCountdown: boolean;
  /** Receives the samples of the countdown. */
  createCountdownSink?(forearmAxisSign: ForearmAxisSign): SensorSink;
  /** Called again each time the app returns to the foreground. */
  createSink(context: MeasurementContext): SensorSink;
}

/** Progress is displayed in this many steps, so that samples do not cause a render each. */
const PROGRESS_STEP_COUNT = 10;

/**
 * Takes task through the sensor check, "Lower your arm" and the countdown, and then feeds its
 * sink. A null task only measures the forearm axis. The sensors run only in the foreground.
 * Returns the function that stops the measurement.
 */
export function startMeasurement(
  { services, preferencesStore }: WatchRuntime,
  task: MeasurementTask | null,
  updateState: UpdateMeasurement,
): () => void {
  const countdownTimer = createRestartableTimer(services.clock);
  let sink: SensorSink | null = null;
  let cleanups: (() => void)[] = [];
  let isStopped = false;

  // One subscription spans all phases, so that sensor fusion has settled after the countdown.
  const forwardingSink: SensorSink = {
    addAcceleration: (sample) => sink?.addAcceleration(sample),
    addAngularVelocity: (sample) => sink?.addAngularVelocity(sample),
    addOrientation: (sample) => sink?.addOrientation(sample),
  };

  function releaseSensors(): void {
    sink = null;
    countdownTimer.cancelTimer();
    cleanups.forEach((cleanUp) => cleanUp());
    cleanups = [];
  }

  function runCountdown(countdownSeconds: number, onFinished: () => void): void {
    if (countdownSeconds === 0) return onFinished();
    updateState({ phase: 'countdown', countdownSeconds, stillnessProgress: 0 });
    countdownTimer.startTimer(() => runCountdown(countdownSeconds - 1, onFinished), 1_000);
  }

  function startTask(forearmAxisSign: ForearmAxisSign, availability: SensorAvailability): void {
    if (!task) return finishMeasurement();
    sink = task.createCountdownSink?.(forearmAxisSign) ?? null;
    runCountdown(task.hasCountdown ? COUNTDOWN_SECONDS : 0, () => {
      sink = task.createSink({ forearmAxisSign, availability, updateState, finishMeasurement });
      updateState({ phase: 'recording' });
    });
  }

  function startCalibration(availability: SensorAvailability): void {
    let progressStep = 0;
    updateState({ phase: 'lower_arm', stillnessProgress: 0 });
    sink = createAxisCalibration({
      onProgress(progress) {
        if (Math.floor(progress * PROGRESS_STEP_COUNT) === progressStep) return;
        progressStep = Math.floor(progress * PROGRESS_STEP_COUNT);
        updateState({ stillnessProgress: progress });
      },
      onCalibrated(forearmAxisSign) {
        preferencesStore.getState().updatePreferences({ forearmAxisSign });
        services.playVibration(SUCCESS_VIBRATION_MS);
        startTask(forearmAxisSign, availability);
      },
    });
  }

  async function restartPhases(): Promise<void> {
    const availability = await services.sensors.getAvailability();
    releaseSensors();
    if (isStopped) return;
    if (availability === 'none') return updateState({ phase: 'no_sensors' });
    if (availability === 'no_compass' && task?.needsCompass) {
      return updateState({ phase: 'no_compass' });
    }
    if (!services.lifecycle.isForeground()) return updateState({ phase: 'paused' });

    cleanups = [services.sensors.subscribe(forwardingSink), acquireScreenLock(services)];
    const { forearmAxisSign } = preferencesStore.getState().preferences;
    if (forearmAxisSign === null || !task) startCalibration(availability);
    else startTask(forearmAxisSign, availability);
  }

  function stopMeasurement(): void {
    isStopped = true;
    unsubscribeLifecycle();
    releaseSensors();
  }

  function finishMeasurement(): void {
    stopMeasurement();
    updateState({ phase: 'done' });
  }

  const unsubscribeLifecycle = services.lifecycle.onForegroundChange(restartPhases);
  void restartPhases();
  return stopMeasurement;
}
