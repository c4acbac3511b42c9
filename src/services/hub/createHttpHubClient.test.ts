import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { startFakeHub, type FakeHub } from '../../../dev/fakeHub/startFakeHub';
import type { HubClient } from '../../core/hub/hubClient';
import { createHttpHubClient } from './createHttpHubClient';

// test/hubContract covers the replies of a healthy hub.

const toggleCall = { service: 'light.toggle', entityId: 'light.floor_lamp', data: {} };
const UNREACHABLE = { ok: false, errorCode: 'unreachable' };

let fakeHub: FakeHub;
let client: HubClient;

beforeEach(async () => {
  fakeHub = await startFakeHub();
  client = createHttpHubClient(fakeHub);
});

afterEach(() => fakeHub.close());

it.each([
  ['login_page', 'unexpected_response'],
  ['untrusted_proxy', 'bad_request'],
  ['unauthorized', 'unauthorized'],
  ['banned', 'forbidden'],
  ['not_found', 'not_found'],
  ['bad_gateway', 'bad_gateway'],
  ['redirect', 'redirected'],
  ['drop_before', 'unreachable'],
] as const)('reports the %s fault as %s', async (fault, errorCode) => {
  fakeHub.setFault(fault);

  expect(await client.getStatus()).toEqual({ ok: false, errorCode });
});

it('reports a refused connection as unreachable', async () => {
  await fakeHub.close();

  expect(await client.getStatus()).toEqual(UNREACHABLE);
});

it('does not follow a redirect', async () => {
  fakeHub.setFault('redirect');

  await client.callService(toggleCall);

  expect(fakeHub.listRequests()).toHaveLength(1);
});

it('does not take a login page for a successful call', async () => {
  fakeHub.setFault('login_page');

  expect(await client.callService(toggleCall)).toMatchObject({ errorCode: 'unexpected_response' });
});

it("does not take a proxy's 404 for a missing entity", async () => {
  fakeHub.setFault('not_found');

  expect(await client.getEntityState('light.floor_lamp')).toMatchObject({ errorCode: 'not_found' });
});

it('gives up on a reply that comes at 6 s', async () => {
  fakeHub.setFault('slow');

  expect(await client.callService(toggleCall)).toEqual(UNREACHABLE);
});

it('gives up on a body that trickles in past timeoutMs', async () => {
  fakeHub.setFault('trickle');

  expect(await client.callService(toggleCall, { timeoutMs: 500 })).toEqual(UNREACHABLE);
});

it('sends nothing when no time remains', async () => {
  await client.callService(toggleCall, { timeoutMs: 0 });

  expect(fakeHub.listRequests()).toEqual([]);
});

it('does not resend a call after the hub drops the connection', async () => {
  await client.getStatus();
  fakeHub.setFault('drop_after');

  await client.callService(toggleCall);

  expect(fakeHub.listServiceCalls()).toEqual([toggleCall]);
});

it('does not let data replace the target entity', async () => {
  await client.callService({ ...toggleCall, data: { entity_id: 'all' } });

  expect(fakeHub.listServiceCalls()).toEqual([toggleCall]);
});

it('removes the token from an error message that repeats it', async () => {
  const echoServer = createServer((request, response) => {
    const message = `Invalid header: ${request.headers.authorization}`;
    response.writeHead(400, { Connection: 'close' }).end(JSON.stringify({ message }));
  });
  await once(echoServer.listen(0, '127.0.0.1'), 'listening');
  const baseUrl = `http://127.0.0.1:${(echoServer.address() as AddressInfo).port}`;

  const result = await createHttpHubClient({ baseUrl, token: 'secret' }).getStatus();
  echoServer.close();

  expect(result).toMatchObject({ detail: 'Invalid header: Bearer …' });
});
