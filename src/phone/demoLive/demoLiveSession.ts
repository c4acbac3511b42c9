import { createStore, type StoreApi } from 'zustand/vanilla';

import { createLiveController, type LiveTouchHandlers } from '../../core/live/liveController';
import { INITIAL_LIVE_STATE, type LiveState } from '../../core/live/liveState';
import { isSuccessfulOutcome } from '../../core/model/actionOutcome';
import type { Device } from '../../core/model/device';
import type { Trigger } from '../../core/model/trigger';
import type { Direction } from '../../core/model/zone';
import { normalizeHeadingDeg } from '../../core/pointing/angles';
import { createPointingTracker } from '../../core/pointing/pointingTracker';
import { createRestartableTimer } from '../../core/restartableTimer';
import type { PhoneRuntime } from '../runtime/createPhoneRuntime';

const TICK_INTERVAL_MS = 50;

export interface DemoLiveSession {
  store: StoreApi<LiveState>;
  touchHandlers: LiveTouchHandlers;
  setDevices(devices: Device[]): void;
  aimAt(direction: Direction): void;
  performTrigger(trigger: Trigger): void;
  /** Cancels every timer and releases the engaged device. */
  resetState(): void;
}

/** Drives the watch's pointing tracker and Live state from the phone's touch controls. */
export function createDemoLiveSession({
  services,
  homeStore,
  testAction,
}: PhoneRuntime): DemoLiveSession {
  const store = createStore(() => INITIAL_LIVE_STATE);
  const controller = createLiveController(
    {
      clock: services.clock,
      getHome: () => homeStore.getState().home,
      async dispatchAction({ device, mapping, rotationSign }) {
        const outcome = await testAction({ ...mapping, device, rotationSign });
        services.playHaptic(isSuccessfulOutcome(outcome) ? 'success' : 'failure');
        return outcome;
      },
    },
    (state) => store.setState(state),
  );
  const tracker = createPointingTracker([], controller.setEngagement);
  const tickTimer = createRestartableTimer(services.clock);
  let direction: Direction = { headingDeg: 0, pitchDeg: 0 };
  // The tracker's clock advances only during a dwell, so a resting finger is not a gap in the data.
  let trackerTimeMs = 0;
  let isTickPending = false;

  function trackDirection(): void {
    tracker.addDirection(direction, trackerTimeMs);
    const { candidateDeviceId, engagedDeviceId } = tracker.getEngagement();
    if (isTickPending || candidateDeviceId === engagedDeviceId) return;
    isTickPending = true;
    tickTimer.startTimer(() => {
      isTickPending = false;
      trackerTimeMs += TICK_INTERVAL_MS;
      trackDirection();
    }, TICK_INTERVAL_MS);
  }

  return {
    store,
    touchHandlers: controller.touchHandlers,
    setDevices(devices) {
      tracker.setDevices(devices);
      trackDirection();
    },
    aimAt({ headingDeg, pitchDeg }) {
      direction = { headingDeg: normalizeHeadingDeg(headingDeg), pitchDeg };
      trackDirection();
    },
    performTrigger(trigger) {
      if (trigger === 'tap') controller.touchHandlers.tapDisplayedDevice();
      else controller.handleGesture({ kind: trigger, deviceId: store.getState().engagedDeviceId });
    },
    resetState() {
      isTickPending = false;
      tickTimer.cancelTimer();
      tracker.resetState();
      controller.resetState();
    },
  };
}
