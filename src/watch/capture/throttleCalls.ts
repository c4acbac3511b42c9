import type { Clock } from '../../core/clock';

/** Returns a function that drops each call made within intervalMs of the last one it forwarded. */
export function throttleCalls<Args extends unknown[]>(
  clock: Clock,
  intervalMs: number,
  callback: (...args: Args) => void,
): (...args: Args) => void {
  let lastCallTimeMs = -Infinity;
  return (...args) => {
    if (Math.abs(clock.getTimeMs() - lastCallTimeMs) < intervalMs) return;
    lastCallTimeMs = clock.getTimeMs();
    callback(...args);
  };
}
