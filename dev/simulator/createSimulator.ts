import type { router } from 'expo-router';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PhoneRuntime } from '../../src/phone/runtime/createPhoneRuntime';
import type { WatchServices } from '../../src/services/serviceTypes';
import type { WatchRuntime } from '../../src/watch/runtime/createWatchRuntime';
import {
  createFakeLifecycle,
  createFakeNetwork,
  createFakeSensors,
} from '../../test/fakes/fakeHardware';
import { createFakeWatchLink, type FakeWatchLink } from '../../test/fakes/fakeWatchLink';
import { seedPhone, seedWatch, type AppSeed } from '../../test/harness/seedApps';
import { createSyntheticArm, type SyntheticArm } from '../../test/synthetic/syntheticArm';
import { FAKE_HUB_TOKEN } from '../fakeHub/fakeHubSettings';
import type { Controls } from './controls';
import { createPausableClock, type PausableClock } from './pausableClock';

const SENSOR_BATCH_INTERVAL_MS = 20;
/** Browsers throttle a hidden tab's timers; the sensor clock skips the rest of such a delay. */
const MAX_SENSOR_BATCH_MS = 1_000;

/** What the two iframes report to the page. */
interface AppState {
  phone: { runtime: PhoneRuntime; router: typeof router; resetToRooms(): void } | null;
  watch: { runtime: WatchRuntime } | null;
  /** The number of pulses in each vibration, oldest first. */
  vibrationPulseCounts: number[];
}

/** The simulated hardware around both apps. */
export interface Simulator extends Pick<WatchServices, 'sensors' | 'network'> {
  controlStore: StoreApi<Controls>;
  appStore: StoreApi<AppState>;
  arm: SyntheticArm;
  clock: PausableClock;
  link: FakeWatchLink;
  watchLifecycle: WatchServices['lifecycle'];
  /** Queues the turn to the panel's direction, so that a gesture queued next follows it. */
  queuePendingTurn(): void;
  recordVibration(patternMs: number[]): void;
  seedApps(seed: AppSeed): Promise<void>;
}

declare global {
  interface Window {
    simulator: Simulator;
    /** Set before the page loads by a test that needs other than the default controls. */
    initialControls?: Partial<Controls>;
  }
}

export function createSimulator(initialControls: Controls): Simulator {
  const controlStore = createStore(() => initialControls);
  const appStore = createStore<AppState>(() => ({
    phone: null,
    watch: null,
    vibrationPulseCounts: [],
  }));
  const arm = createSyntheticArm({ direction: initialControls.direction });
  const clock = createPausableClock();
  const link = createFakeWatchLink();
  const sensors = createFakeSensors();
  const network = createFakeNetwork();
  const watchLifecycle = createFakeLifecycle();

  function applyControls(controls: Controls, previous?: Controls): void {
    link.setPeerState(controls.peerState);
    sensors.setAvailability(controls.sensorAvailability);
    if (controls.hasNetwork !== previous?.hasNetwork) network.setConnected(controls.hasNetwork);
    if (controls.isWatchAppOpen !== previous?.isWatchAppOpen) {
      watchLifecycle.setForeground(controls.isWatchAppOpen);
    }
  }
  applyControls(initialControls);
  controlStore.subscribe(applyControls);

  let aimedDirection = initialControls.direction;
  function queuePendingTurn(): void {
    const { direction } = controlStore.getState();
    if (direction !== aimedDirection) arm.aimAt(direction);
    aimedDirection = direction;
  }

  let batchTimeMs = clock.getTimeMs();
  setInterval(() => {
    // A dragged slider changes faster than the arm turns, so only the latest direction is queued.
    if (arm.getQueuedDurationMs() === 0) queuePendingTurn();
    const elapsedMs = clock.getTimeMs() - batchTimeMs;
    batchTimeMs += elapsedMs;
    arm.emitSamples(Math.min(elapsedMs, MAX_SENSOR_BATCH_MS), sensors.input);
  }, SENSOR_BATCH_INTERVAL_MS);

  return {
    controlStore,
    appStore,
    arm,
    clock,
    link,
    sensors,
    network,
    watchLifecycle,
    queuePendingTurn,
    recordVibration: (patternMs) =>
      appStore.setState((state) => ({
        vibrationPulseCounts: [...state.vibrationPulseCounts, patternMs.length / 2],
      })),
    async seedApps(seed) {
      const { phone, watch } = appStore.getState();
      if (watch) seedWatch(watch.runtime, seed);
      const credentials = { baseUrl: initialControls.hubUrl, token: FAKE_HUB_TOKEN };
      if (phone) await seedPhone(phone.runtime, seed, credentials);
    },
  };
}
