import { inspect } from 'node:util';

import { startFakeHub, type FakeHub } from '../../dev/fakeHub/startFakeHub';
import { createHttpHubClient } from '../../src/services/hub/createHttpHubClient';
import { createLinkedRuntimes, HOME, TOGGLE_LAMP } from './linkedRuntimes';

const FAULTS = [
  'none',
  'drop_before',
  'drop_after',
  'login_page',
  'banned',
  'bad_gateway',
  'redirect',
  'unauthorized',
] as const;
const CONSOLE_METHODS = ['debug', 'log', 'info', 'warn', 'error'] as const;

const apps = createLinkedRuntimes();
const devices = [apps.phone, apps.watch];
const consoleSpies = CONSOLE_METHODS.map((method) => jest.spyOn(console, method));
const storageSpies = devices.map(({ services }) => jest.spyOn(services.storage, 'setString'));
const results: unknown[] = [];
let fakeHub: FakeHub;

const formatDeeply = (value: unknown) =>
  inspect(value, { depth: null, maxArrayLength: null, maxStringLength: null });
const getHub = () => apps.phone.runtime.hubStore.getState();

async function exerciseEveryPath() {
  for (const isNetworkConnected of [true, false]) {
    apps.watch.services.network.setConnected(isNetworkConnected);
    apps.link.setPeerState(isNetworkConnected ? 'out_of_reach' : 'reachable');
    results.push(await apps.watch.runtime.dispatchAction(TOGGLE_LAMP));
  }
  await apps.phone.runtime.entityStore.getState().loadEntities();
  results.push(await getHub().checkHub());
  await apps.settleMessages();
}

// Both apps use the production HTTP client, whose axios errors hold the request headers.
beforeAll(async () => {
  fakeHub = await startFakeHub();
  const { baseUrl, token } = fakeHub;
  for (const device of devices) {
    device.services.createHubClient = createHttpHubClient;
    device.restartProcess();
  }
  await getHub().connectHub({ baseUrl, token });
  apps.phone.runtime.homeStore.getState().updateHome(() => HOME);
  await apps.settleMessages();

  for (const fault of FAULTS) {
    fakeHub.setFault(fault);
    await exerciseEveryPath();
  }

  fakeHub.setFault('none');
  jest
    .spyOn(apps.phone.services.secureStorage, 'setSecret')
    .mockRejectedValue(new Error(`cannot encrypt ${token}`));
  results.push(await getHub().connectHub({ baseUrl, token }));
});

afterAll(() => fakeHub.close());

it('is in the keystore of both devices', () => {
  for (const { services } of devices) {
    expect(formatDeeply(services.secureStorage.secrets)).toContain(fakeHub.token);
  }
});

it.each<[string, () => unknown]>([
  ['any value ever written to storage', () => storageSpies.map((spy) => spy.mock.calls)],
  ['the action log', apps.listLogEntries],
  ['the console', () => consoleSpies.map((spy) => spy.mock.calls)],
  ['any result or error', () => results],
  ['the snapshot on the watch', apps.getWatchSnapshot],
  ['the state of the hub store', getHub],
])('is not in %s', (_location, getContent) => {
  expect(formatDeeply(getContent())).not.toContain(fakeHub.token);
});

it('crosses the link only in its own message', () => {
  const payloadsWithToken = apps.payloads.filter((payload) => payload.includes(fakeHub.token));

  expect(payloadsWithToken).toEqual(apps.listPayloads('hub_token'));
});
