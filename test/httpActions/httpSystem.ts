import { startFakeHub, type FakeHubOptions } from '../../dev/fakeHub/startFakeHub';
import type { Home } from '../../src/core/model/home';
import type { GestureKind } from '../../src/core/model/trigger';
import { createPhoneRuntime } from '../../src/phone/runtime/createPhoneRuntime';
import { createHttpHubClient } from '../../src/services/hub/createHttpHubClient';
import { createLiveSession } from '../../src/watch/live/liveSession';
import { createWatchRuntime } from '../../src/watch/runtime/createWatchRuntime';
import { createFakePhoneServices, createFakeWatchServices } from '../fakes/fakeServices';
import { createFakeWatchLink } from '../fakes/fakeWatchLink';
import { seedPhone, seedWatch } from '../harness/seedApps';
import { waitUntil } from '../hubContract/waitUntil';
import { createSyntheticArm } from '../synthetic/syntheticArm';

export const ARM_HEADING_DEG = 90;
/** Covers the pointing dwell, the steady pose and the untrained double-snap window. */
const HOLD_MS = 1_000;

interface HttpSystemOptions {
  home: Home;
  hubOptions?: FakeHubOptions;
  /** With `relay`, the watch has a network on which every connection to the hub drops. */
  route?: 'direct' | 'relay';
}

/** Runs Live and both runtimes in real time, with the production HTTP client on the fake hub. */
export async function startHttpSystem({ home, hubOptions, route = 'direct' }: HttpSystemOptions) {
  const hub = await startFakeHub(hubOptions);
  const unreachableHub = await startFakeHub();
  unreachableHub.setFault('drop_before');
  const { baseUrl: watchHubUrl } = route === 'direct' ? hub : unreachableHub;

  const link = createFakeWatchLink();
  const watchServices = createFakeWatchServices({
    watchLink: link.watchEnd,
    createHubClient: ({ token }) => createHttpHubClient({ baseUrl: watchHubUrl, token }),
  });
  const watchRuntime = createWatchRuntime(watchServices);
  const phoneRuntime = createPhoneRuntime(
    createFakePhoneServices({ watchLink: link.phoneEnd, createHubClient: createHttpHubClient }),
  );
  const session = createLiveSession(watchRuntime);
  const stopSession = session.startSession();
  await seedPhone(phoneRuntime, { home }, { baseUrl: hub.baseUrl, token: hub.token });
  seedWatch(watchRuntime, {});
  await waitUntil(
    `the home is synced and the route is ${route}`,
    () =>
      phoneRuntime.syncStore.getState().syncState === 'synced' &&
      watchRuntime.routeStore.getState().route === route,
  );

  const arm = createSyntheticArm({ direction: { headingDeg: ARM_HEADING_DEG, pitchDeg: 0 } });
  arm.emitSamples(HOLD_MS, watchServices.sensors.input);
  const listLogEntries = () => phoneRuntime.activityStore.getState().entries;

  return {
    hub,
    session,
    vibrationPulseCounts: watchServices.vibrationPulseCounts,
    listLogEntries,
    /** Emits the gesture's samples at once, so consecutive actions overlap in real time. */
    performGesture(kind: GestureKind) {
      arm.performGesture(kind);
      arm.emitSamples(arm.getQueuedDurationMs() + HOLD_MS, watchServices.sensors.input);
    },
    waitForLogEntries: (entryCount: number) =>
      waitUntil(`${entryCount} actions are logged`, () => listLogEntries().length >= entryCount),
    async close() {
      stopSession();
      watchRuntime.dispose();
      phoneRuntime.dispose();
      await Promise.all([hub.close(), unreachableHub.close()]);
    },
  };
}

export type HttpSystem = Awaited<ReturnType<typeof startHttpSystem>>;
