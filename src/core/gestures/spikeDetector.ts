/** A spike is complete when no higher sample has followed its peak for this long. */
export const SPIKE_TAIL_MS = 75;
/** In m/s². Tremor and smooth arm movements stay below this level. */
export const MIN_SPIKE_PEAK = 1.5;

export interface Spike {
  timeMs: number;
  /** In m/s², on the high-passed acceleration. */
  peak: number;
}

export interface SpikeDetector {
  addSignal(snapSignal: number, timeMs: number): void;
  resetState(): void;
}

export function createSpikeDetector(onSpike: (spike: Spike) => void): SpikeDetector {
  let peak = 0;
  let peakTimeMs = 0;

  return {
    addSignal(snapSignal, timeMs) {
      if (peak > 0 && timeMs - peakTimeMs >= SPIKE_TAIL_MS) {
        onSpike({ timeMs: peakTimeMs, peak });
        peak = 0;
      }
      if (snapSignal >= MIN_SPIKE_PEAK && snapSignal > peak) {
        peak = snapSignal;
        peakTimeMs = timeMs;
      }
    },
    resetState() {
      peak = 0;
    },
  };
}
