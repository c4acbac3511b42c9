const CUTOFF_HZ = 10;
const HALF_RADIANS_PER_MS = (Math.PI * CUTOFF_HZ) / 1000;
const BUTTERWORTH_DAMPING = Math.SQRT2;

export interface HighPassFilter {
  /** Returns the output for value, which was sampled intervalMs after the previous one. */
  filterValue(value: number, intervalMs: number): number;
  /** Settles the filter on a constant input of value. */
  resetState(value: number): void;
}

/**
 * A second-order Butterworth high-pass filter in state-variable form. It is integrated with the
 * trapezoidal rule over each actual interval, so it is stable at any sample rate and with jitter.
 */
export function createHighPassFilter(): HighPassFilter {
  let highPass = 0;
  let bandPass = 0;
  let lowPass = 0;

  return {
    filterValue(value, intervalMs) {
      const gain = HALF_RADIANS_PER_MS * intervalMs;
      const feedback = BUTTERWORTH_DAMPING + gain;
      const bandPassState = bandPass + gain * highPass;
      const lowPassState = lowPass + gain * bandPass;
      highPass = (value - feedback * bandPassState - lowPassState) / (1 + gain * feedback);
      bandPass = bandPassState + gain * highPass;
      lowPass = lowPassState + gain * bandPass;
      return highPass;
    },
    resetState(value) {
      highPass = 0;
      bandPass = 0;
      lowPass = value;
    },
  };
}
