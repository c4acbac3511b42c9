import { createGesturePipeline } from '../../core/gestures/gesturePipeline';
import type { PipelineListener } from '../../core/gestures/pipelineTypes';
import { acquireScreenLock } from '../../core/screenLock';
import type { SensorAvailability } from '../../core/sensors/samples';
import type { WatchRuntime } from '../runtime/createWatchRuntime';
import { getPipelineConfig } from '../sensing/pipelineConfig';

/** The pipeline needs a second of samples to measure their rate. */
const SAMPLE_RATE_REPORT_DELAY_MS = 2_000;

export interface LiveSensing {
  suppressSnaps(durationMs: number): void;
  /** Releases the sensors and the screen. A pending snap is discarded with the pipeline. */
  stopSensing(): void;
}

/** Feeds the sensors to a new gesture pipeline, whose configuration follows the synced home. */
export function startLiveSensing(
  runtime: WatchRuntime,
  availability: SensorAvailability,
  listener: PipelineListener,
): LiveSensing {
  const { services, snapshotStore, preferencesStore } = runtime;
  const pipeline = createGesturePipeline(getPipelineConfig(runtime, availability), listener);

  function applyConfig(): void {
    const config = getPipelineConfig(runtime, availability);
    pipeline.setConfig(config);
    if (availability === 'all') return;
    const deviceId = config.fixedDeviceId;
    listener.onEngagementChange?.({ candidateDeviceId: deviceId, engagedDeviceId: deviceId });
  }

  function reportSensors(): void {
    runtime.reportSensors({ availability, sampleRateHz: pipeline.getSampleRateHz() });
  }

  const cleanups = [
    snapshotStore.subscribe(applyConfig),
    preferencesStore.subscribe(applyConfig),
    services.clock.startTimer(reportSensors, SAMPLE_RATE_REPORT_DELAY_MS),
    acquireScreenLock(services),
  ];
  if (availability !== 'none') cleanups.push(services.sensors.subscribe(pipeline));
  applyConfig();
  runtime.setActive(true);

  return {
    suppressSnaps: pipeline.suppressSnaps,
    stopSensing() {
      cleanups.forEach((cleanUp) => cleanUp());
      runtime.setActive(false);
    },
  };
}
