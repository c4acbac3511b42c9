import type { CancelTimer, Clock } from './clock';

interface RestartableTimer {
  /** Replaces the pending callback, if any. */
  startTimer(callback: () => void, delayMs: number): void;
  cancelTimer(): void;
}

export function createRestartableTimer(clock: Clock): RestartableTimer {
  let cancelTimer: CancelTimer | null = null;
  return {
    startTimer(callback, delayMs) {
      cancelTimer?.();
      cancelTimer = clock.startTimer(callback, delayMs);
    },
    cancelTimer: () => cancelTimer?.(),
  };
}
