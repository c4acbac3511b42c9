import { createFailedOutcome } from '../../src/core/actions/failureOutcomes';
import { STORAGE_FAILURE } from '../../src/services/storage/documentStorage';
import { HUB_CREDENTIALS } from '../fakes/simulatedHub';
import {
  createConfiguredRuntimes,
  createLinkedRuntimes,
  HOME,
  type LinkedRuntimes,
} from './linkedRuntimes';

const OTHER_CREDENTIALS = { baseUrl: 'https://other.example', token: 'other.secret.token' };

let apps: LinkedRuntimes;

beforeEach(async () => {
  apps = await createConfiguredRuntimes();
});

const getHub = () => apps.phone.runtime.hubStore.getState();
const listPhoneSecrets = () => [...apps.phone.services.secureStorage.secrets.values()];

/** Returns the requests that paired one hub's address with the other hub's token. */
function listMisdirectedRequests() {
  return apps.hub.requests.filter(
    ({ baseUrl, token }) =>
      (baseUrl === HUB_CREDENTIALS.baseUrl) !== (token === HUB_CREDENTIALS.token),
  );
}

describe('connectHub', () => {
  it.each(['unauthorized', 'unreachable', 'unexpected_response'] as const)(
    'saves nothing after %s',
    async (errorCode) => {
      apps = createLinkedRuntimes();
      apps.hub.setFault({ errorCode });

      const result = await getHub().connectHub(HUB_CREDENTIALS);

      expect(result).toEqual({ ok: false, errorCode });
      expect(getHub().connection).toBeNull();
      expect(listPhoneSecrets()).toEqual([]);
    },
  );

  it('keeps the saved connection usable when a new token is refused', async () => {
    apps.hub.setFault({ errorCode: 'unauthorized' });

    await getHub().connectHub(OTHER_CREDENTIALS);

    expect(getHub()).toMatchObject({ needsToken: false, connection: { status: 'ok' } });
  });

  it('deletes the token that it replaces', async () => {
    await getHub().connectHub(OTHER_CREDENTIALS);

    expect(listPhoneSecrets()).toEqual([OTHER_CREDENTIALS.token]);
  });

  it.each([
    ['keystore', { isKeystoreFailing: true }],
    ['storage', { isWriteFailing: () => true }],
  ])('keeps the previous hub and token when the %s fails', async (_part, faults) => {
    Object.assign(apps.phone.faults, faults);

    const result = await getHub().connectHub(OTHER_CREDENTIALS);

    expect(result).toEqual(STORAGE_FAILURE);
    expect(getHub().connection?.baseUrl).toBe(HUB_CREDENTIALS.baseUrl);
    expect(listPhoneSecrets()).toEqual([HUB_CREDENTIALS.token]);
  });

  it.each([0, 1, 2, 3])(
    'leaves a matching address and token when killed after %i writes',
    async (writeCount) => {
      apps.phone.faults.remainingWriteCount = writeCount;
      void getHub().connectHub(OTHER_CREDENTIALS);
      await apps.settleMessages();

      apps.phone.restartProcess();
      await apps.phone.runtime.entityStore.getState().loadEntities();

      expect(getHub().needsToken).toBe(false);
      expect(listMisdirectedRequests()).toEqual([]);
    },
  );
});

describe('a watch that has the new address but not its token', () => {
  beforeEach(async () => {
    apps.setDeliveryDelays('hub_token', []);
    apps.watch.faults.isKeystoreFailing = true;
    await getHub().connectHub(OTHER_CREDENTIALS);
    await apps.settleMessages();
  });

  it('does not send the old token there, even when it cannot delete it', async () => {
    apps.link.setPeerState('out_of_reach');

    await apps.performAction();

    expect(apps.hub.requests.filter(({ sender }) => sender === 'watch')).toEqual([]);
  });

  it('relays its actions', async () => {
    await apps.performAction();

    expect(apps.hub.listPosts()).toMatchObject([{ sender: 'phone', ...OTHER_CREDENTIALS }]);
  });

  it('does not count as synced', () => {
    expect(apps.phone.runtime.syncStore.getState().syncState).toBe('syncing');
  });
});

describe.each([
  [
    'has lost the token',
    (app: LinkedRuntimes['phone' | 'watch']) => app.services.secureStorage.secrets.clear(),
  ],
  ['throws', (app: LinkedRuntimes['phone' | 'watch']) => (app.faults.isKeystoreFailing = true)],
])('a keystore that %s', (_fault, breakKeystore) => {
  it('makes the phone ask for the token', async () => {
    breakKeystore(apps.phone);

    apps.phone.restartProcess();
    await apps.settleMessages();

    expect(getHub().needsToken).toBe(true);
  });

  it('does not affect the home on the phone', async () => {
    breakKeystore(apps.phone);

    apps.phone.restartProcess();
    await apps.settleMessages();

    expect(apps.getPhoneHome()).toEqual(HOME);
  });

  it('makes the phone answer a relayed action with Check token', async () => {
    breakKeystore(apps.phone);
    apps.watch.services.network.setConnected(false);

    expect(await apps.performAction()).toEqual(createFailedOutcome('check_token'));
  });

  it('makes the watch get the token from the phone again', async () => {
    breakKeystore(apps.watch);

    apps.watch.restartProcess();
    apps.watch.runtime.setActive(true);
    await apps.settleMessages();

    expect(apps.watch.runtime.routeStore.getState().route).toBe('direct');
  });
});

it('keeps the token of the watch when one keystore read fails', async () => {
  const { secureStorage } = apps.watch.services;
  apps.link.setPeerState('out_of_reach');
  jest.spyOn(secureStorage, 'getSecret').mockRejectedValueOnce(new Error('simulated read failure'));

  apps.watch.restartProcess();
  await apps.settleMessages();

  expect(secureStorage.secrets.size).toBe(1);
});

it('ends the unreachable status of a failed check at the next reply from the hub', async () => {
  apps.hub.setFault({ errorCode: 'unreachable' });
  await getHub().checkHub();
  apps.hub.setFault({});

  await apps.phone.runtime.entityStore.getState().loadEntities();

  expect(getHub().connection?.status).toBe('ok');
});
