import { EMPTY_HOME } from '../../src/core/model/home';
import { STORAGE_FAILURE } from '../../src/services/storage/documentStorage';
import { DEFAULT_PREFERENCES } from '../../src/watch/runtime/preferencesStore';
import { HUB_CREDENTIALS } from '../fakes/simulatedHub';
import {
  createConfiguredRuntimes,
  createLinkedRuntimes,
  HOME,
  type LinkedRuntimes,
} from './linkedRuntimes';

const USER_DATA_PATTERN = /Floor lamp|Living room|hub\.example/;

let apps: LinkedRuntimes;

beforeEach(async () => {
  apps = await createConfiguredRuntimes();
});

const getHub = () => apps.phone.runtime.hubStore.getState();
const hasPendingWipe = () => apps.phone.runtime.syncStore.getState().hasPendingWipe;
const countSecrets = () =>
  apps.phone.services.secureStorage.secrets.size + apps.watch.services.secureStorage.secrets.size;
const readAllStorage = () =>
  [apps.phone, apps.watch].flatMap(({ services }) => [...services.storage.values.values()]).join();

describe.each([
  ['Disconnect hub', () => getHub().disconnectHub()],
  ['Delete all data', () => apps.phone.runtime.deleteAllData()],
])('%s', (_name, runWipe) => {
  it('deletes the token on both devices', async () => {
    await runWipe();
    await apps.settleMessages();

    expect(countSecrets()).toBe(0);
  });

  it('reports no pending wipe while a watch in reach is receiving it', async () => {
    apps.setDeliveryDelays('snapshot', [1_000]);

    await runWipe();
    await apps.settleMessages();

    expect(hasPendingWipe()).toBe(false);
  });

  it('reports a pending wipe while the watch is out of reach, also after a restart', async () => {
    apps.link.setPeerState('out_of_reach');

    await runWipe();
    apps.phone.restartProcess();

    expect(hasPendingWipe()).toBe(true);
  });

  it('reports no pending wipe when no watch was ever synced', async () => {
    apps = createLinkedRuntimes();
    apps.link.setPeerState('none');
    await getHub().connectHub(HUB_CREDENTIALS);

    await runWipe();

    expect(hasPendingWipe()).toBe(false);
  });

  it('reaches the watch at the next contact', async () => {
    apps.link.setPeerState('out_of_reach');
    await runWipe();
    apps.phone.restartProcess();

    apps.link.setPeerState('reachable');
    await apps.settleMessages();

    expect(countSecrets()).toBe(0);
  });

  it('reports no pending wipe after the next contact', async () => {
    apps.link.setPeerState('out_of_reach');
    await runWipe();

    apps.link.setPeerState('reachable');
    await apps.settleMessages();

    expect(hasPendingWipe()).toBe(false);
  });

  it('is not undone by a late token message', async () => {
    apps.setDeliveryDelays('hub_token', [0, 2_000]);
    await getHub().checkHub();
    await apps.settleMessages();

    await runWipe();
    await apps.settleMessages();
    apps.watch.restartProcess();
    await apps.clock.advanceTime(3_000);

    expect(countSecrets()).toBe(0);
  });

  it('stays pending while the watch cannot delete its token', async () => {
    apps.watch.faults.isKeystoreFailing = true;

    await runWipe();
    await apps.settleMessages();

    expect(hasPendingWipe()).toBe(true);
  });

  it('reports a phone keystore that cannot delete the token', async () => {
    apps.phone.faults.isKeystoreFailing = true;

    expect(await runWipe()).toEqual(STORAGE_FAILURE);
  });

  it('is completed at the next launch when the phone is killed before deleting the token', async () => {
    apps.phone.faults.remainingWriteCount = 1;
    void runWipe();
    await apps.settleMessages();

    apps.phone.restartProcess();
    await apps.settleMessages();

    expect(countSecrets()).toBe(0);
  });
});

it('keeps the home on both devices after Disconnect hub', async () => {
  await getHub().disconnectHub();
  await apps.settleMessages();

  expect(apps.getPhoneHome()).toEqual(HOME);
  expect(apps.getWatchSnapshot()).toMatchObject({ home: HOME, hub: null });
});

describe('Delete all data', () => {
  it('leaves no name or address in the storage of either device', async () => {
    await apps.performAction();
    apps.phone.runtime.enterDemoMode();

    await apps.phone.runtime.deleteAllData();
    await apps.settleMessages();

    expect(readAllStorage()).not.toMatch(USER_DATA_PATTERN);
  });

  it('deletes the cached copy of a shared file', async () => {
    const { files } = apps.phone.services;
    await files.shareTextFile({ fileName: 'home.json', mimeType: 'application/json', text: '{}' });

    await apps.phone.runtime.deleteAllData();

    expect(files.sharedFiles).toEqual([]);
  });

  it('reports a cached copy that cannot be deleted', async () => {
    apps.phone.services.files.deleteSharedFiles = () => STORAGE_FAILURE;

    expect(await apps.phone.runtime.deleteAllData()).toEqual(STORAGE_FAILURE);
  });

  it('empties the running phone app', async () => {
    await apps.performAction();
    apps.phone.runtime.enterDemoMode();

    await apps.phone.runtime.deleteAllData();

    expect(apps.getPhoneHome()).toEqual(EMPTY_HOME);
    expect(apps.listLogEntries()).toEqual([]);
    expect(apps.phone.runtime.settingsStore.getState().settings.demoMode).toBe(false);
  });

  it('resets the preferences of the watch', async () => {
    apps.watch.runtime.preferencesStore.getState().updatePreferences({ forearmAxisSign: -1 });

    await apps.phone.runtime.deleteAllData();
    await apps.settleMessages();

    expect(apps.watch.runtime.preferencesStore.getState().preferences).toEqual(DEFAULT_PREFERENCES);
  });

  it('discards the log entries that the watch had not delivered', async () => {
    apps.link.setPeerState('out_of_reach');
    await apps.performAction();
    await apps.phone.runtime.deleteAllData();

    apps.setDeliveryDelays('snapshot', [1_000]);
    apps.link.setPeerState('reachable');
    await apps.clock.advanceTime(2_000);

    expect(readAllStorage()).not.toMatch(USER_DATA_PATTERN);
  });

  it('does not log an action that was in progress', async () => {
    apps.hub.setFault({ replyDelayMs: 2_000 });
    apps.clock.startTimer(apps.phone.runtime.deleteAllData, 1_000);

    await apps.performAction();

    expect(readAllStorage()).not.toMatch(USER_DATA_PATTERN);
  });

  it.each([1, 2, 3, 4, 5, 6, 7, 8, 9])(
    'is completed at the next launch when killed after %i writes',
    async (writeCount) => {
      await apps.performAction();
      apps.phone.faults.remainingWriteCount = writeCount;
      void apps.phone.runtime.deleteAllData();
      await apps.settleMessages();

      apps.phone.restartProcess();
      await apps.settleMessages();

      expect(readAllStorage()).not.toMatch(USER_DATA_PATTERN);
    },
  );
});
