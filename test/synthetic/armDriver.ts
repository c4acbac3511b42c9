import type { GestureKind } from '../../src/core/model/trigger';
import type { SensorSink } from '../../src/core/sensors/samples';
import type { ManualClock } from '../fakes/manualClock';
import type { GestureOptions } from './armMotions';
import type { SyntheticArm } from './syntheticArm';

const SENSOR_BATCH_MS = 50;
/** Covers the pointing dwell, the steady pose and the untrained double-snap window. */
const HOLD_MS = 700;

/** Moves arm while the timers of clock and the sensor clock advance together. */
export function createArmDriver(arm: SyntheticArm, clock: ManualClock, sink: SensorSink) {
  async function advanceTime(durationMs: number) {
    await clock.advanceTime(0);
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += SENSOR_BATCH_MS) {
      arm.emitSamples(SENSOR_BATCH_MS, sink);
      await clock.advanceTime(SENSOR_BATCH_MS);
    }
  }

  return {
    advanceTime,
    async aimAt(headingDeg: number, pitchDeg = 0) {
      arm.aimAt({ headingDeg, pitchDeg });
      await advanceTime(arm.getQueuedDurationMs() + HOLD_MS);
    },
    async performGesture(kind: GestureKind, holdMs = HOLD_MS, options?: GestureOptions) {
      arm.performGesture(kind, options);
      await advanceTime(arm.getQueuedDurationMs() + holdMs);
    },
  };
}
