import { once } from 'node:events';
import { createServer, get } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { setUpContractHub } from './contractHub';
import { describeHubContract } from './hubContract';
import { prepareHomeAssistant } from './prepareHomeAssistant';

/** A demo lock answers after 2 s. */
const LOCK_DURATION_MS = 2_000;

describeHubContract(prepareHomeAssistant);

describe('the conditions that the faults of dev/fakeHub imitate', () => {
  const hub = setUpContractHub(prepareHomeAssistant, '°C');

  it('answers 400 to an untrusted proxy', async () => {
    const proxy = createServer((request, response) => {
      const headers = { ...request.headers, 'x-forwarded-for': '192.0.2.1' };
      get(`${hub.getBaseUrl()}${request.url}`, { headers }, (hubResponse) =>
        hubResponse.pipe(response.writeHead(hubResponse.statusCode!, { Connection: 'close' })),
      );
    });
    await once(proxy.listen(0, '127.0.0.1'), 'listening');
    const baseUrl = `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`;

    const result = await hub.createClient({ baseUrl }).getStatus();
    proxy.close();

    expect(result).toMatchObject({ ok: false, errorCode: 'bad_request' });
  });

  it('completes a call after the client has timed out', async () => {
    const call = { service: 'lock.unlock', entityId: 'lock.front_door', data: {} };
    await hub.callService('lock.lock', call.entityId);

    const result = await hub.createClient().callService(call, { timeoutMs: LOCK_DURATION_MS / 2 });
    await sleep(2 * LOCK_DURATION_MS);

    expect(result).toEqual({ ok: false, errorCode: 'unreachable' });
    expect((await hub.getEntity(call.entityId)).state).toBe('unlocked');
  });
});
