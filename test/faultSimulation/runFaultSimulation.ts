import { HUB_TIMEOUT_MS } from '../../src/core/hub/hubClient';
import type { DispatchRequest } from '../../src/watch/runtime/actionRouter';
import {
  createConfiguredRuntimes,
  STEP_THERMOSTAT,
  TOGGLE_LAMP,
  type LinkedRuntimes,
} from '../runtime/linkedRuntimes';
import { createSeededRandom } from '../synthetic/seededRandom';
import { createFaultInjector } from './faultInjector';
import { listViolations, NO_VIOLATIONS, type Gesture } from './invariants';

/** Each round ends with a reconnection, after which the invariants are checked. */
const GESTURES_PER_ROUND = 25;
/** Shorter than the deadline, so actions overlap. */
const MAX_GESTURE_INTERVAL_MS = 4_000;

function startGesture(
  { clock, watch }: LinkedRuntimes,
  { device, mapping }: DispatchRequest,
  index: number,
): Gesture {
  const { runtime } = watch;
  const gesture: Gesture = {
    index,
    startTimeMs: clock.getTimeMs(),
    end: null,
    isInterrupted: false,
  };
  const request = {
    device: { ...device, id: String(index) },
    mapping: { ...mapping, data: { ...mapping.data, traceId: index } },
  };
  void runtime.dispatchAction(request).then((outcome) => {
    if (watch.runtime === runtime) gesture.end = { timeMs: clock.getTimeMs(), outcome };
  });
  clock.startTimer(() => (gesture.isInterrupted = watch.runtime !== runtime), HUB_TIMEOUT_MS);
  return gesture;
}

/** Runs both runtimes on virtual time under random faults. The report depends on seed alone. */
export async function runFaultSimulation(gestureCount: number, seed: number) {
  const getRandom = createSeededRandom(seed);
  const apps = await createConfiguredRuntimes();
  const injector = createFaultInjector(apps, getRandom);
  const violations = { ...NO_VIOLATIONS };
  const results = { ok: 0, failed: 0, offline: 0, demo: 0, interrupted: 0 };
  const postsBySender = { watch: 0, phone: 0 };

  async function runRound(firstIndex: number): Promise<Gesture[]> {
    const gestures: Gesture[] = [];
    const endIndex = Math.min(gestureCount, firstIndex + GESTURES_PER_ROUND);
    injector.startFaults();
    for (let index = firstIndex; index < endIndex; index += 1) {
      const intervalMs = Math.ceil(getRandom() * MAX_GESTURE_INTERVAL_MS);
      injector.scheduleFaults(intervalMs);
      gestures.push(startGesture(apps, getRandom() < 0.25 ? STEP_THERMOSTAT : TOGGLE_LAMP, index));
      await apps.clock.advanceTime(intervalMs);
    }
    await injector.recoverFromFaults();
    return gestures;
  }

  for (let firstIndex = 0; firstIndex < gestureCount; firstIndex += GESTURES_PER_ROUND) {
    const gestures = await runRound(firstIndex);
    for (const violation of listViolations(apps, gestures)) violations[violation] += 1;
    for (const { end } of gestures) results[end?.outcome.result ?? 'interrupted'] += 1;
    for (const { sender } of apps.hub.listPosts()) postsBySender[sender] += 1;

    await injector.renewRejectedToken();
    apps.phone.runtime.activityStore.getState().clearEntries();
    apps.hub.requests.length = 0;
    apps.payloads.length = 0;
  }
  return { violations, results, postsBySender };
}
