const MEASUREMENT_DURATION_MS = 1000;

export interface SampleRateMeter {
  addInterval(intervalMs: number): void;
  /** Returns the rate in the last complete second, or null before there is one. */
  getSampleRateHz(): number | null;
}

export function createSampleRateMeter(): SampleRateMeter {
  let sampleCount = 0;
  let elapsedMs = 0;
  let sampleRateHz: number | null = null;

  return {
    addInterval(intervalMs) {
      sampleCount += 1;
      elapsedMs += intervalMs;
      if (elapsedMs < MEASUREMENT_DURATION_MS) return;
      sampleRateHz = Math.round((1000 * sampleCount) / elapsedMs);
      sampleCount = 0;
      elapsedMs = 0;
    },
    getSampleRateHz: () => sampleRateHz,
  };
}
