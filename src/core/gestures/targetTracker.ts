import {
  getForearmVector,
  getVectorDirection,
  isFiniteOrientation,
} from '../pointing/forearmDirection';
import { createPointingTracker, MAX_SAMPLE_INTERVAL_MS } from '../pointing/pointingTracker';
import type { OrientationSample } from '../sensors/samples';
import type { GestureOnset, PipelineConfig, PipelineListener } from './pipelineTypes';
import { createSampleHistory } from './sampleHistory';

/** Pointing gains nothing from more directions than a 60 Hz display has frames. */
const MIN_ORIENTATION_INTERVAL_MS = 16;

interface TargetEntry {
  timeMs: number;
  headingDeg: number;
  pitchDeg: number;
  deviceId: string | null;
}

export interface TargetTracker {
  addOrientation(sample: OrientationSample): void;
  /** Returns the target at timeMs. inertialPitchDeg applies without orientation samples. */
  getOnset(timeMs: number, inertialPitchDeg: number): GestureOnset;
  retainDevice(deviceId: string, timeMs: number): void;
  setConfig(config: PipelineConfig): void;
  resetState(): void;
}

/** Tracks pointing and remembers it, because a gesture is recognized well after its onset. */
export function createTargetTracker(
  initialConfig: PipelineConfig,
  listener: PipelineListener,
): TargetTracker {
  let config = initialConfig;
  let previousTimeMs = -Infinity;
  const pointingTracker = createPointingTracker(config.devices, (engagement) =>
    listener.onEngagementChange?.(engagement),
  );
  const history = createSampleHistory<TargetEntry>(() => ({
    timeMs: 0,
    headingDeg: 0,
    pitchDeg: 0,
    deviceId: null,
  }));

  return {
    addOrientation(sample) {
      const { timeMs } = sample;
      const intervalMs = timeMs - previousTimeMs;
      const hasClockRestarted = intervalMs < -MAX_SAMPLE_INTERVAL_MS;
      if (intervalMs < MIN_ORIENTATION_INTERVAL_MS && !hasClockRestarted) return;
      if (!isFiniteOrientation(sample)) return;
      if (hasClockRestarted) history.clearEntries();
      previousTimeMs = timeMs;

      const forearmVector = getForearmVector(sample, config.forearmAxisSign);
      const direction = getVectorDirection(forearmVector, config.headingOffsetDeg);
      pointingTracker.addDirection(direction, timeMs);
      const entry = history.appendEntry(timeMs);
      entry.headingDeg = direction.headingDeg;
      entry.pitchDeg = direction.pitchDeg;
      entry.deviceId = pointingTracker.getEngagement().engagedDeviceId;
      listener.onDirection?.(direction);
    },
    getOnset(timeMs, inertialPitchDeg) {
      const { fixedDeviceId } = config;
      const entry = history.findEntry(timeMs);
      if (!entry || timeMs - entry.timeMs > MAX_SAMPLE_INTERVAL_MS) {
        return { onsetPitchDeg: inertialPitchDeg, onsetDirection: null, deviceId: fixedDeviceId };
      }
      const { headingDeg, pitchDeg, deviceId } = entry;
      return {
        onsetPitchDeg: pitchDeg,
        onsetDirection: { headingDeg, pitchDeg },
        deviceId: fixedDeviceId ?? deviceId,
      };
    },
    retainDevice: pointingTracker.retainDevice,
    setConfig(nextConfig) {
      config = nextConfig;
      pointingTracker.setDevices(config.devices);
    },
    resetState() {
      previousTimeMs = -Infinity;
      history.clearEntries();
      pointingTracker.resetState();
    },
  };
}
