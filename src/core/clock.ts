export type CancelTimer = () => void;

/** One device's wall clock and timers. The phone's and the watch's clocks can differ by hours. */
export interface Clock {
  getTimeMs(): number;
  startTimer(callback: () => void, delayMs: number): CancelTimer;
}

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  startTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};

/** Returns the current time of clock in the ISO 8601 form that records store. */
export function getTimestamp(clock: Clock): string {
  return new Date(clock.getTimeMs()).toISOString();
}
