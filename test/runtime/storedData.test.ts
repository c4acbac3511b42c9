import { MAX_DEVICE_COUNT, MAX_ROOM_COUNT } from '../../src/core/model/limits';
import { STORAGE_FAILURE } from '../../src/services/storage/documentStorage';
import { createDevice, createId, createRoom } from '../fixtures/factories';
import { createConfiguredRuntimes, HOME, type LinkedRuntimes } from './linkedRuntimes';

const UNREADABLE_DOCUMENTS = [
  ['corrupt', '{"schemaVersion":1,"data":{"rooms":[{"id":'],
  ['newer', '{"schemaVersion":2,"data":{"floors":[]}}'],
];

let apps: LinkedRuntimes;

beforeEach(async () => {
  apps = await createConfiguredRuntimes();
});

const getStorage = () => apps.phone.runtime.storageStore.getState();

function saveHomeOfSize(roomCount: number, deviceCount: number) {
  const rooms = Array.from({ length: roomCount }, () => createRoom({ id: createId() }));
  const devices = Array.from({ length: deviceCount }, () => createDevice());
  return apps.phone.runtime.homeStore
    .getState()
    .updateHome((home) => ({ ...home, rooms, devices }));
}

describe('saving the home', () => {
  it('reports a failed write and keeps the previous home', () => {
    apps.phone.faults.isWriteFailing = () => true;

    const result = apps.renameRoom('Kitchen');

    expect(result).toEqual(STORAGE_FAILURE);
    expect(apps.getPhoneHome()).toEqual(HOME);
  });

  it('syncs a home at both limits', async () => {
    saveHomeOfSize(MAX_ROOM_COUNT, MAX_DEVICE_COUNT);
    await apps.settleMessages();

    expect(apps.getWatchSnapshot()?.home.devices).toHaveLength(MAX_DEVICE_COUNT);
  });

  it.each([
    [MAX_ROOM_COUNT + 1, 0, 'too_many_rooms'],
    [1, MAX_DEVICE_COUNT + 1, 'too_many_devices'],
  ])('refuses %i rooms and %i devices with %s', (roomCount, deviceCount, errorCode) => {
    expect(saveHomeOfSize(roomCount, deviceCount)).toEqual({ ok: false, errorCode });
  });
});

describe.each(UNREADABLE_DOCUMENTS)('a %s home on the phone', (cause, text) => {
  beforeEach(async () => {
    apps.phone.services.storage.setString('home', text);
    apps.phone.restartProcess();
    apps.watch.restartProcess();
    await apps.settleMessages();
  });

  it('is reported', () => {
    expect(getStorage().problems).toEqual([{ key: 'home', cause }]);
  });

  it('is not overwritten by a save', () => {
    apps.renameRoom('Kitchen');

    expect(apps.phone.services.storage.getString('home')).toBe(text);
  });

  it('does not replace the copy on the watch', async () => {
    await apps.phone.runtime.syncStore.getState().syncNow();
    await apps.settleMessages();

    expect(apps.getWatchSnapshot()?.home).toEqual(HOME);
  });

  it('is replaced by a home that is saved after the user archives it', async () => {
    getStorage().archiveUnreadableData();

    apps.renameRoom('Kitchen');
    await apps.settleMessages();

    expect(apps.getWatchSnapshot()?.home.rooms).toMatchObject([{ name: 'Kitchen' }]);
  });

  it('is removed by Delete all data', async () => {
    await apps.phone.runtime.deleteAllData();

    expect(getStorage().problems).toEqual([]);
    expect(apps.phone.services.storage.getString('home')).toBeUndefined();
  });
});

it('keeps the token while the stored connection is unreadable', async () => {
  apps.phone.services.storage.setString('hubConnection', '{"schemaVersion":2,"data":{}}');

  apps.phone.restartProcess();
  await apps.settleMessages();

  expect(apps.phone.services.secureStorage.secrets.size).toBe(1);
});

describe.each(UNREADABLE_DOCUMENTS)('a %s snapshot on the watch', (_cause, text) => {
  beforeEach(async () => {
    apps.watch.services.storage.setString('snapshot', text);
    apps.watch.restartProcess();
    await apps.settleMessages();
  });

  it('is kept', () => {
    expect([...apps.watch.services.storage.values.values()]).toContain(text);
  });

  it('is reported on both devices', () => {
    expect(apps.watch.runtime.snapshotStore.getState().hasUnreadableData).toBe(true);
    expect(apps.phone.runtime.syncStore.getState().watchReport?.hasUnreadableData).toBe(true);
  });

  it('is replaced from the phone', () => {
    expect(apps.getWatchSnapshot()?.home).toEqual(HOME);
  });
});
