import { EMPTY_HOME } from '../../src/core/model/home';
import { ACK_TIMEOUT_MS } from '../../src/phone/runtime/syncTransfer';
import { HUB_CREDENTIALS } from '../fakes/simulatedHub';
import { createConfiguredRuntimes, HOME, type LinkedRuntimes } from './linkedRuntimes';

let apps: LinkedRuntimes;

beforeEach(async () => {
  apps = await createConfiguredRuntimes();
});

const getHub = () => apps.phone.runtime.hubStore.getState();
const getSync = () => apps.phone.runtime.syncStore.getState();
const countWatchSecrets = () => apps.watch.services.secureStorage.secrets.size;

async function reinstallPhone() {
  apps.reinstallApp(apps.phone);
  await apps.settleMessages();
}

describe('a reinstalled phone', () => {
  beforeEach(reinstallPhone);

  it('recovers the home from the watch', () => {
    expect(apps.getPhoneHome()).toEqual(HOME);
  });

  it('does not interrupt direct actions, also after both apps restart', async () => {
    apps.phone.restartProcess();
    apps.watch.restartProcess();
    apps.watch.runtime.setActive(true);
    await apps.settleMessages();

    const outcome = await apps.performAction();

    expect(outcome.result).toBe('ok');
  });

  it('reports that the sync needs a hub', () => {
    expect(getSync().syncState).toBe('needs_hub');
  });

  it('resumes the sync with the token of a new connection', async () => {
    await getHub().connectHub({ ...HUB_CREDENTIALS, token: 'second.token' });
    await apps.settleMessages();

    await apps.performAction();

    expect(apps.hub.listPosts()).toMatchObject([{ sender: 'watch', token: 'second.token' }]);
  });

  it('resumes the sync in demo mode', async () => {
    apps.phone.runtime.enterDemoMode();
    await apps.settleMessages();

    expect(apps.getWatchSnapshot()).toMatchObject({ home: HOME, demoMode: true });
  });

  it('deletes the token of the watch when a hub is connected and disconnected out of reach', async () => {
    apps.link.setPeerState('out_of_reach');
    await getHub().connectHub(HUB_CREDENTIALS);
    await getHub().disconnectHub();

    apps.link.setPeerState('reachable');
    await apps.settleMessages();

    expect(countWatchSecrets()).toBe(0);
  });

  it('wipes the watch on Delete all data', async () => {
    await apps.phone.runtime.deleteAllData();
    await apps.settleMessages();

    expect(apps.getWatchSnapshot()).toMatchObject({ home: EMPTY_HOME, hub: null });
  });

  it('reports a pending wipe after Delete all data out of reach', async () => {
    apps.link.setPeerState('out_of_reach');

    await apps.phone.runtime.deleteAllData();

    expect(getSync().hasPendingWipe).toBe(true);
  });
});

describe('a recovery message that arrives late', () => {
  const DELAY_MS = 2_000;

  beforeEach(async () => {
    apps.setDeliveryDelays('home_recovery', [DELAY_MS]);
    await reinstallPhone();
  });

  it('does not replace a home that was saved in the meantime', async () => {
    apps.renameRoom('Attic');

    await apps.clock.advanceTime(DELAY_MS);

    expect(apps.getPhoneHome().rooms).toMatchObject([{ name: 'Attic' }]);
  });

  it('does not undo Delete all data', async () => {
    await apps.phone.runtime.deleteAllData();

    await apps.clock.advanceTime(DELAY_MS);

    expect(apps.getPhoneHome()).toEqual(EMPTY_HOME);
  });

  it('completes the sync when a hub was connected in the meantime', async () => {
    await getHub().connectHub(HUB_CREDENTIALS);

    await apps.clock.advanceTime(DELAY_MS);

    expect(getSync()).toMatchObject({ syncState: 'synced', watchReport: { deviceCount: 2 } });
  });

  it('gets simulated entities when demo mode was entered in the meantime', async () => {
    apps.phone.runtime.enterDemoMode();
    await apps.clock.advanceTime(DELAY_MS);

    const outcome = await apps.performAction();

    expect(outcome.result).toBe('demo');
  });
});

it('repeats a lost recovery message at the next sync attempt', async () => {
  apps.setDeliveryDelays('home_recovery', []);
  await reinstallPhone();

  apps.setDeliveryDelays('home_recovery', [0]);
  await apps.clock.advanceTime(ACK_TIMEOUT_MS);

  expect(apps.getPhoneHome()).toEqual(HOME);
});

it('does not recover a home from a watch in demo mode', async () => {
  apps.phone.runtime.enterDemoMode();
  await apps.settleMessages();

  await reinstallPhone();

  expect(apps.getWatchSnapshot()?.home).toEqual(EMPTY_HOME);
});

it('recovers a corrupt home from the watch once the user archives it', async () => {
  apps.phone.services.storage.setString('home', '{');
  apps.phone.restartProcess();

  apps.phone.runtime.storageStore.getState().archiveUnreadableData();
  await apps.settleMessages();

  expect(apps.getPhoneHome()).toEqual(HOME);
});
