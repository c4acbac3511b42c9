import type { Clock } from '../../src/core/clock';
import type { InMemoryHubOptions } from '../../src/core/hub/inMemoryHub';
import type { PeerStatus } from '../../src/core/link/watchLink';
import type { SensorAvailability } from '../../src/core/sensors/samples';
import { createPhoneRuntime } from '../../src/phone/runtime/createPhoneRuntime';
import { createWatchRuntime } from '../../src/watch/runtime/createWatchRuntime';
import { createFakePhoneServices, createFakeWatchServices } from '../fakes/fakeServices';
import { createFakeWatchLink } from '../fakes/fakeWatchLink';
import { createSyntheticArm, type SyntheticArmOptions } from '../synthetic/syntheticArm';
import { createTestHub, TEST_HUB_CREDENTIALS } from './createTestHub';
import { seedPhone, seedWatch, type AppSeed } from './seedApps';

export interface TestSystemOptions extends AppSeed {
  hub?: Partial<InMemoryHubOptions>;
  arm?: SyntheticArmOptions;
  clock?: Clock;
  /** The link's state from the start, so a watch that is not reachable has never synced. */
  peerState?: PeerStatus['state'];
  sensorAvailability?: SensorAvailability;
  systemLocales?: string[];
  /** Raw values that are in storage before the app starts. */
  phoneStorage?: Record<string, string>;
  watchStorage?: Record<string, string>;
}

/** Starts both apps' runtimes on fake services, with one link and one hub between them. */
export async function createTestSystem(options: TestSystemOptions = {}) {
  const { clock, systemLocales, sensorAvailability, peerState = 'reachable' } = options;
  const hub = createTestHub({ clock, ...options.hub });
  const link = createFakeWatchLink();
  link.setPeerState(peerState);

  const phoneServices = createFakePhoneServices({
    clock,
    systemLocales,
    watchLink: link.phoneEnd,
    createHubClient: (credentials) => hub.createClient('phone', credentials),
  });
  const watchServices = createFakeWatchServices({
    clock,
    systemLocales,
    sensorAvailability,
    watchLink: link.watchEnd,
    createHubClient: (credentials) => hub.createClient('watch', credentials),
  });
  for (const [key, value] of Object.entries(options.phoneStorage ?? {})) {
    phoneServices.storage.setString(key, value);
  }
  for (const [key, value] of Object.entries(options.watchStorage ?? {})) {
    watchServices.storage.setString(key, value);
  }

  const phoneRuntime = createPhoneRuntime(phoneServices);
  const watchRuntime = createWatchRuntime(watchServices);
  await seedPhone(phoneRuntime, options, TEST_HUB_CREDENTIALS);
  seedWatch(watchRuntime, options);

  return {
    hub,
    link,
    arm: createSyntheticArm(options.arm),
    phoneServices,
    watchServices,
    phoneRuntime,
    watchRuntime,
    getHome: () => phoneRuntime.homeStore.getState().home,
    getLogEntries: () => phoneRuntime.activityStore.getState().entries,
  };
}
