import { systemClock, type Clock } from '../../src/core/clock';

export interface PausableClock extends Clock {
  setPaused(isPaused: boolean): void;
}

interface Timer {
  dueTimeMs: number;
  callback(): void;
  cancelTimeout?: () => void;
}

/** Real time that can be stopped, so that a transient state can be inspected or captured. */
export function createPausableClock(): PausableClock {
  const timers = new Set<Timer>();
  let pausedTimeMs: number | null = null;
  let offsetMs = 0;

  const getTimeMs = (): number => pausedTimeMs ?? Date.now() + offsetMs;

  function scheduleTimer(timer: Timer): void {
    timer.cancelTimeout?.();
    if (pausedTimeMs !== null) return;
    timer.cancelTimeout = systemClock.startTimer(() => {
      timers.delete(timer);
      timer.callback();
    }, timer.dueTimeMs - getTimeMs());
  }

  return {
    getTimeMs,
    setPaused(isPaused) {
      const timeMs = getTimeMs();
      pausedTimeMs = isPaused ? timeMs : null;
      offsetMs = timeMs - Date.now();
      timers.forEach(scheduleTimer);
    },
    startTimer(callback, delayMs) {
      const timer: Timer = { dueTimeMs: getTimeMs() + delayMs, callback };
      timers.add(timer);
      scheduleTimer(timer);
      return () => {
        timers.delete(timer);
        timer.cancelTimeout?.();
      };
    },
  };
}
