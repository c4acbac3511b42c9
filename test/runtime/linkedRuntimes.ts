import { createDemoEntity } from '../../src/core/demo/demoEntities';
import { HUB_TIMEOUT_MS } from '../../src/core/hub/hubClient';
import type { LinkMessageType } from '../../src/core/link/linkMessages';
import { createPhoneRuntime } from '../../src/phone/runtime/createPhoneRuntime';
import type { DispatchRequest } from '../../src/watch/runtime/actionRouter';
import { createWatchRuntime } from '../../src/watch/runtime/createWatchRuntime';
import { createFakePhoneServices, createFakeWatchServices } from '../fakes/fakeServices';
import { createFakeWatchLink } from '../fakes/fakeWatchLink';
import { createManualClock } from '../fakes/manualClock';
import { createSimulatedHub, HUB_CREDENTIALS } from '../fakes/simulatedHub';
import { createDevice, createHome, createMapping, createRoom } from '../fixtures/factories';
import { LAMP } from '../fixtures/liveHome';
import { createAppProcess } from './appProcess';

const THERMOSTAT = createDevice({
  id: 'thermostat',
  name: 'Thermostat',
  entityId: 'climate.thermostat',
  domain: 'climate',
});

export const TOGGLE_LAMP = { device: LAMP, mapping: createMapping({ deviceId: LAMP.id }) };

/** This action reads the current target before it sends its POST. */
export const STEP_THERMOSTAT = {
  device: THERMOSTAT,
  mapping: createMapping({
    deviceId: THERMOSTAT.id,
    service: 'climate.set_temperature',
    data: { temperature_step: 1 },
  }),
};

export const HOME = createHome({
  devices: [LAMP, THERMOSTAT],
  mappings: [TOGGLE_LAMP.mapping, STEP_THERMOSTAT.mapping],
});

const HUB_ENTITIES = [
  createDemoEntity('light', LAMP.name),
  createDemoEntity('thermostat', THERMOSTAT.name),
];

function hasType(payload: string, type: LinkMessageType): boolean {
  return payload.includes(`\n{"type":"${type}"`);
}

/** Returns both apps, freshly installed, on one fake link, one hub and one manual clock. */
export function createLinkedRuntimes() {
  const clock = createManualClock();
  const hub = createSimulatedHub({ clock, entities: HUB_ENTITIES });
  const payloads: string[] = [];
  let watchClockOffsetMs = 0;
  let getDelaysMs: (payload: string) => number[] = () => [0];

  const link = createFakeWatchLink({
    clock,
    getDeliveryDelaysMs(payload) {
      payloads.push(payload);
      return getDelaysMs(payload);
    },
  });
  const phoneServices = createFakePhoneServices({
    clock,
    watchLink: link.phoneEnd,
    createHubClient: (credentials) => hub.createClient('phone', credentials),
  });
  const watchServices = createFakeWatchServices({
    clock: { ...clock, getTimeMs: () => clock.getTimeMs() + watchClockOffsetMs },
    watchLink: link.watchEnd,
    createHubClient: (credentials) => hub.createClient('watch', credentials),
  });
  const phone = createAppProcess(phoneServices, createPhoneRuntime);
  const watch = createAppProcess(watchServices, createWatchRuntime);

  return {
    clock,
    hub,
    link,
    phone,
    watch,
    payloads,
    listPayloads: (type: LinkMessageType) => payloads.filter((payload) => hasType(payload, type)),
    /** Lets every pending promise and undelayed message complete. */
    settleMessages: () => clock.advanceTime(0),
    getPhoneHome: () => phone.runtime.homeStore.getState().home,
    getWatchSnapshot: () => watch.runtime.snapshotStore.getState().snapshot,
    listLogEntries: () => phone.runtime.activityStore.getState().entries,
    setWatchClockOffset(offsetMs: number) {
      watchClockOffsetMs = offsetMs;
    },
    setLinkFault(nextGetDelaysMs: typeof getDelaysMs) {
      getDelaysMs = nextGetDelaysMs;
    },
    /** Delivers each later message of type once per delay; other messages arrive at once. */
    setDeliveryDelays(type: LinkMessageType, delaysMs: number[]) {
      getDelaysMs = (payload) => (hasType(payload, type) ? delaysMs : [0]);
    },
    renameRoom: (name: string) =>
      phone.runtime.homeStore
        .getState()
        .updateHome((home) => ({ ...home, rooms: [createRoom({ name })] })),
    /** Dispatches request on the watch, and runs the clock to its deadline. */
    async performAction(request: DispatchRequest = TOGGLE_LAMP) {
      const outcome = watch.runtime.dispatchAction(request);
      await clock.advanceTime(HUB_TIMEOUT_MS);
      return outcome;
    },
    reinstallApp(app: typeof phone | typeof watch) {
      app.services.storage.values.clear();
      app.services.secureStorage.secrets.clear();
      app.restartProcess();
    },
  };
}

export type LinkedRuntimes = ReturnType<typeof createLinkedRuntimes>;

/** Returns both apps with HOME and the hub synced, the watch active, and nothing recorded yet. */
export async function createConfiguredRuntimes(
  route: 'direct' | 'relay' = 'direct',
): Promise<LinkedRuntimes> {
  const apps = createLinkedRuntimes();
  apps.watch.services.network.setConnected(route === 'direct');
  await apps.phone.runtime.hubStore.getState().connectHub(HUB_CREDENTIALS);
  apps.phone.runtime.homeStore.getState().updateHome(() => HOME);
  apps.watch.runtime.setActive(true);
  await apps.settleMessages();
  apps.hub.requests.length = 0;
  apps.payloads.length = 0;
  return apps;
}
