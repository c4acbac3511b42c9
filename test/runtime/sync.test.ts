import { ACK_TIMEOUT_MS, MAX_SYNC_ATTEMPT_COUNT } from '../../src/phone/runtime/syncTransfer';
import { HUB_CREDENTIALS } from '../fakes/simulatedHub';
import { createDevice } from '../fixtures/factories';
import { createConfiguredRuntimes, HOME, type LinkedRuntimes } from './linkedRuntimes';

const ALL_ATTEMPTS_MS = ACK_TIMEOUT_MS * MAX_SYNC_ATTEMPT_COUNT;
const LARGE_HOME = {
  ...HOME,
  devices: Array.from({ length: 1_000 }, () => createDevice({ name: 'Lámpara 💡' })),
};

let apps: LinkedRuntimes;

beforeEach(async () => {
  apps = await createConfiguredRuntimes();
});

const getSync = () => apps.phone.runtime.syncStore.getState();
const getSettings = () => apps.phone.runtime.settingsStore.getState();
const getWatchRoomName = () => apps.getWatchSnapshot()?.home.rooms[0]?.name;

describe('a save', () => {
  it('reaches the watch', async () => {
    apps.renameRoom('Kitchen');
    await apps.settleMessages();

    expect(apps.getWatchSnapshot()?.home).toEqual(apps.getPhoneHome());
  });

  it('carries the settings that the watch uses', async () => {
    getSettings().updateSettings({ language: 'es', confirmState: false, instantSnap: true });
    await apps.settleMessages();

    expect(apps.getWatchSnapshot()).toMatchObject({
      language: 'es',
      confirmState: false,
      instantSnap: true,
      hub: { baseUrl: HUB_CREDENTIALS.baseUrl },
    });
  });

  it('sends nothing for a setting that only the phone uses', async () => {
    getSettings().updateSettings({ appearance: 'light' });
    await apps.settleMessages();

    expect(apps.payloads).toEqual([]);
  });

  it('shares one snapshot with the other saves of the same tick', async () => {
    apps.renameRoom('Kitchen');
    getSettings().updateSettings({ language: 'es' });
    await apps.settleMessages();

    expect(apps.listPayloads('snapshot')).toHaveLength(1);
  });

  it('is pending while the watch is out of reach', () => {
    apps.link.setPeerState('out_of_reach');

    apps.renameRoom('Kitchen');

    expect(getSync().syncState).toBe('pending');
  });

  it('reaches the watch on reconnection', async () => {
    apps.link.setPeerState('out_of_reach');
    apps.renameRoom('Kitchen');

    apps.link.setPeerState('reachable');
    await apps.settleMessages();

    expect(getWatchRoomName()).toBe('Kitchen');
  });

  it('reaches a watch app that missed it, at its next launch', async () => {
    apps.watch.killProcess();
    apps.renameRoom('Kitchen');
    await apps.clock.advanceTime(ALL_ATTEMPTS_MS);

    apps.watch.restartProcess();
    await apps.settleMessages();

    expect(getWatchRoomName()).toBe('Kitchen');
  });

  it('reaches the watch when the phone was killed before it stored the revision', async () => {
    apps.phone.faults.remainingWriteCount = 1;
    apps.renameRoom('Kitchen');

    apps.phone.restartProcess();
    await apps.settleMessages();

    expect(getWatchRoomName()).toBe('Kitchen');
  });
});

describe('the acknowledgement', () => {
  it('sets lastSyncAt to its own time', async () => {
    const expectedTimestamp = new Date(apps.clock.getTimeMs() + 2_000).toISOString();
    apps.setDeliveryDelays('sync_ack', [2_000]);

    await getSync().syncNow();
    await apps.clock.advanceTime(3_000);

    expect(getSettings().settings.lastSyncAt).toBe(expectedTimestamp);
  });

  it('keeps the state at syncing until it arrives', async () => {
    apps.setDeliveryDelays('sync_ack', [2_000]);

    await getSync().syncNow();
    await apps.clock.advanceTime(1_000);

    expect(getSync().syncState).toBe('syncing');
  });

  it('does not confirm a later revision', async () => {
    apps.setDeliveryDelays('sync_ack', [1_000]);
    apps.renameRoom('Kitchen');
    await apps.settleMessages();
    apps.setDeliveryDelays('snapshot', []);

    apps.renameRoom('Study');
    await apps.clock.advanceTime(2_000);

    expect(getSync().syncState).toBe('syncing');
  });

  it('reports the counts, route and sensors of the watch', async () => {
    apps.watch.runtime.reportSensors({ availability: 'all', sampleRateHz: 199.6 });
    await apps.settleMessages();

    expect(getSync().watchReport).toMatchObject({
      roomName: 'Living room',
      route: 'direct',
      sampleRateHz: 200,
      roomCount: 1,
      deviceCount: 2,
    });
  });

  it('is not repeated for jitter in the sensor rate', async () => {
    for (const sampleRateHz of [200, 198, 203]) {
      apps.watch.runtime.reportSensors({ availability: 'all', sampleRateHz });
      await apps.settleMessages();
    }

    expect(apps.listPayloads('sync_ack')).toHaveLength(1);
  });
});

describe('an unreliable link', () => {
  it('gets a lost snapshot again', async () => {
    apps.setDeliveryDelays('snapshot', []);
    apps.renameRoom('Kitchen');
    await apps.settleMessages();

    apps.setDeliveryDelays('snapshot', [0]);
    await apps.clock.advanceTime(ACK_TIMEOUT_MS);

    expect(getWatchRoomName()).toBe('Kitchen');
  });

  it('ends in failed when every attempt is lost', async () => {
    apps.setDeliveryDelays('snapshot', []);

    apps.renameRoom('Kitchen');
    await apps.clock.advanceTime(ALL_ATTEMPTS_MS);

    expect(getSync().syncState).toBe('failed');
  });

  it('cannot replace a snapshot with an older one', async () => {
    apps.setDeliveryDelays('snapshot', [2_000]);
    apps.renameRoom('Kitchen');
    await apps.settleMessages();
    apps.setDeliveryDelays('snapshot', [0]);

    apps.renameRoom('Study');
    await apps.clock.advanceTime(3_000);

    expect(getWatchRoomName()).toBe('Study');
  });

  it('delivers a home that needs several payloads', async () => {
    apps.phone.runtime.homeStore.getState().updateHome(() => LARGE_HOME);
    await apps.settleMessages();

    expect(apps.getWatchSnapshot()?.home).toEqual(LARGE_HOME);
  });

  it('applies no part of a snapshot that lost one payload', async () => {
    apps.setLinkFault((payload) => (payload.includes('"frameIndex":1') ? [] : [0]));

    apps.phone.runtime.homeStore.getState().updateHome(() => LARGE_HOME);
    await apps.settleMessages();

    expect(apps.getWatchSnapshot()?.home).toEqual(HOME);
  });
});

describe('a launch', () => {
  it('transfers no snapshot when both devices are up to date', async () => {
    apps.phone.restartProcess();
    apps.watch.restartProcess();
    await apps.settleMessages();

    expect(apps.listPayloads('snapshot')).toEqual([]);
  });

  it('restores the home of a reinstalled watch', async () => {
    apps.reinstallApp(apps.watch);
    await apps.settleMessages();

    expect(apps.getWatchSnapshot()?.home).toEqual(HOME);
  });

  it('restores the direct route of a reinstalled watch', async () => {
    apps.reinstallApp(apps.watch);
    apps.watch.runtime.setActive(true);
    await apps.settleMessages();

    expect(apps.watch.runtime.routeStore.getState().route).toBe('direct');
  });

  it('lets a reinstalled phone replace a snapshot with a higher revision', async () => {
    ['Kitchen', 'Study', 'Hall'].forEach(apps.renameRoom);
    await apps.settleMessages();

    apps.reinstallApp(apps.phone);
    apps.renameRoom('Attic');
    await apps.settleMessages();

    expect(apps.getWatchSnapshot()?.home).toEqual(apps.getPhoneHome());
  });

  it('syncs a system language that changed while the app was closed', async () => {
    apps.phone.services.getSystemLocales = () => ['es-MX'];

    apps.phone.restartProcess();
    await apps.settleMessages();

    expect(apps.getWatchSnapshot()?.language).toBe('es');
  });
});

describe('a watch that cannot store the snapshot', () => {
  beforeEach(async () => {
    apps.watch.faults.isWriteFailing = () => true;
    apps.renameRoom('Kitchen');
    await apps.clock.advanceTime(ALL_ATTEMPTS_MS);
  });

  it('keeps the previous one', () => {
    expect(apps.getWatchSnapshot()?.home).toEqual(HOME);
  });

  it('makes the phone report a failed sync', () => {
    expect(getSync().syncState).toBe('failed');
  });
});
