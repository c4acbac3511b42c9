import { clampNumber } from '../core/clampNumber';

export interface SliderRange {
  min: number;
  max: number;
  step: number;
  /** One step past max is min, as with a bearing from 0 to 359. */
  isCircular: boolean;
}

/** Rounds value to the nearest step from min, then wraps or clamps it into the range. */
export function constrainToRange(value: number, range: SliderRange): number {
  const { min, max, step, isCircular } = range;
  const period = max - min + step;
  const offset = Math.round((value - min) / step) * step;
  const constrainedOffset = isCircular
    ? ((offset % period) + period) % period
    : clampNumber(offset, 0, max - min);
  // toFixed removes the binary rounding error of a fractional step such as 0.1.
  return Number((min + constrainedOffset).toFixed(6));
}
