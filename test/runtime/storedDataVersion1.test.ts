import { ROOM_ID } from '../fixtures/factories';
import { createLinkedRuntimes, type LinkedRuntimes } from './linkedRuntimes';
// What both apps of release 1.0.0 stored. When a test here fails, migrate the data; keep this file.
import storedData from './storedDataVersion1.json';

let apps: LinkedRuntimes;

beforeEach(async () => {
  apps = createLinkedRuntimes();
  await apps.settleMessages();
  apps.link.setPeerState('out_of_reach');
  for (const side of ['phone', 'watch'] as const) {
    const { storage, secureStorage } = apps[side].services;
    for (const [key, document] of Object.entries(storedData[side].storage)) {
      storage.setString(key, JSON.stringify(document));
    }
    for (const [key, secret] of Object.entries(storedData[side].keystore)) {
      secureStorage.secrets.set(key, secret);
    }
    apps[side].restartProcess();
  }
  await apps.settleMessages();
});

describe('the phone', () => {
  const { home, settings, activity, demoEntities } = storedData.phone.storage;

  it('reads every document', () => {
    expect(apps.phone.runtime.storageStore.getState().problems).toEqual([]);
  });

  it('keeps the rooms, positions, devices, mappings and profiles', () => {
    expect(apps.getPhoneHome()).toMatchObject(home.data.home);
  });

  it('keeps the settings', () => {
    expect(apps.phone.runtime.settingsStore.getState().settings).toMatchObject(settings.data);
  });

  it('keeps the log', () => {
    expect(apps.listLogEntries()).toMatchObject(activity.data.entries);
  });

  it('keeps the demo entities', () => {
    expect(apps.phone.runtime.demoStore.getState().entities).toMatchObject(demoEntities.data);
  });

  it('reaches the hub with the stored token', async () => {
    expect(await apps.phone.runtime.hubStore.getState().checkHub()).toEqual({ ok: true });
  });
});

describe('the watch', () => {
  it('reads every document', () => {
    expect(apps.watch.runtime.snapshotStore.getState().hasUnreadableData).toBe(false);
  });

  it('keeps its Re-align offset', () => {
    expect(apps.watch.runtime.getHeadingOffsetDeg(ROOM_ID, null)).toBe(12);
  });

  it('switches a device without the phone', async () => {
    expect((await apps.performAction()).result).toBe('ok');
  });

  it('delivers its stored log entry', async () => {
    apps.link.setPeerState('reachable');
    await apps.settleMessages();

    expect(apps.listLogEntries()).toContainEqual(expect.objectContaining({ result: 'offline' }));
  });
});
