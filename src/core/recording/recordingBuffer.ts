import type { ForearmAxisSign, SensorSink } from '../sensors/samples';
import type { Recording } from './recording';

/** About 400 KB of CSV at the highest sensor rates. */
const MAX_RECORDING_DURATION_MS = 20_000;

export interface RecordingBuffer extends SensorSink {
  /** Returns a copy of the last maxDurationMs of each stream. */
  getRecording(): Recording;
}

export function createRecordingBuffer(
  forearmAxisSign: ForearmAxisSign,
  maxDurationMs = MAX_RECORDING_DURATION_MS,
): RecordingBuffer {
  const streams: Omit<Recording, 'forearmAxisSign'> = {
    accelerations: [],
    angularVelocities: [],
    orientations: [],
  };

  function countExpiredSamples(samples: { timeMs: number }[]): number {
    const startMs = (samples[samples.length - 1]?.timeMs ?? 0) - maxDurationMs;
    return samples.findIndex(({ timeMs }) => timeMs >= startMs);
  }

  function appendSample<Sample extends { timeMs: number }>(
    samples: Sample[],
    sample: Sample,
  ): void {
    const previousTimeMs = samples[samples.length - 1]?.timeMs ?? -Infinity;
    if (!Number.isFinite(sample.timeMs) || sample.timeMs <= previousTimeMs) return;
    samples.push({ ...sample });
    // Removing expired samples in batches keeps the cost per sample constant.
    if (sample.timeMs - (samples[0]?.timeMs ?? 0) > 2 * maxDurationMs) {
      samples.splice(0, countExpiredSamples(samples));
    }
  }

  function listRecentSamples<Sample extends { timeMs: number }>(samples: Sample[]): Sample[] {
    return samples.slice(countExpiredSamples(samples));
  }

  return {
    addAcceleration: (sample) => appendSample(streams.accelerations, sample),
    addAngularVelocity: (sample) => appendSample(streams.angularVelocities, sample),
    addOrientation: (sample) => appendSample(streams.orientations, sample),
    getRecording: () => ({
      forearmAxisSign,
      accelerations: listRecentSamples(streams.accelerations),
      angularVelocities: listRecentSamples(streams.angularVelocities),
      orientations: listRecentSamples(streams.orientations),
    }),
  };
}
