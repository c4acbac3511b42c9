import type { Clock } from '../../src/core/clock';

interface Timer {
  dueTimeMs: number;
  callback: () => void;
}

export interface ManualClock extends Clock {
  /** Runs the timers that fall due within durationMs, settling promises after each. */
  advanceTime(durationMs: number): Promise<void>;
  getTimerCount(): number;
}

function settlePromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

export function createManualClock(startTimeMs = Date.UTC(2027, 0, 8, 12)): ManualClock {
  let timeMs = startTimeMs;
  const timers = new Set<Timer>();

  function findNextTimer(endTimeMs: number): Timer | undefined {
    return [...timers]
      .filter((timer) => timer.dueTimeMs <= endTimeMs)
      .sort((first, second) => first.dueTimeMs - second.dueTimeMs)[0];
  }

  const startTimer: Clock['startTimer'] = (callback, delayMs) => {
    const timer = { dueTimeMs: timeMs + Math.max(0, delayMs), callback };
    timers.add(timer);
    return () => void timers.delete(timer);
  };

  return {
    getTimeMs: () => timeMs,
    startTimer,
    getTimerCount: () => timers.size,
    async advanceTime(durationMs) {
      const endTimeMs = timeMs + durationMs;
      await settlePromises();
      for (let timer = findNextTimer(endTimeMs); timer; timer = findNextTimer(endTimeMs)) {
        timers.delete(timer);
        timeMs = timer.dueTimeMs;
        timer.callback();
        await settlePromises();
      }
      timeMs = endTimeMs;
    },
  };
}
