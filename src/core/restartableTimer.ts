import type { CancelTimer, Clock } from './clock';

interface RestartableTimer {
  /** Replaces the pending callback, if any. */
  start(callback: () => void, delayMs: number): void;
  cancel(): void;
}

export function createRestartableTimer(clock: Clock): RestartableTimer {
  let cancelTimer: CancelTimer | null = null;
  return {
    start(callback, delayMs) {
      cancelTimer?.();
      cancelTimer = clock.startTimer(callback, delayMs);
    },
    cancel: () => cancelTimer?.(),
  };
}
