import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { WebSocketServer, type WebSocket } from 'ws';

import { startFakeHub } from '../../../dev/fakeHub/startFakeHub';
import '../../../test/hubContract/installWebSocket';
import { fetchAreas } from './fetchAreas';

const UNREACHABLE = { ok: false, errorCode: 'unreachable' };

/** Starts a server that accepts any token and passes each registry command to onCommand. */
async function startServer(onCommand: (socket: WebSocket) => void) {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  const sockets: WebSocket[] = [];
  server.on('connection', (socket) => {
    sockets.push(socket);
    socket.send(JSON.stringify({ type: 'auth_ok', ha_version: '2027.1.0' }));
    socket.on('message', (data) => String(data).includes('registry') && onCommand(socket));
  });
  await once(server, 'listening');
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { credentials: { baseUrl, token: 'token' }, sockets, close: () => server.close() };
}

it('reports a refused WebSocket upgrade as unreachable', async () => {
  const fakeHub = await startFakeHub();
  fakeHub.setFault('no_websocket');

  const result = await fetchAreas(fakeHub);
  await fakeHub.close();

  expect(result).toEqual(UNREACHABLE);
});

it('does not reconnect after the hub drops the socket', async () => {
  const server = await startServer((socket) => socket.terminate());

  await fetchAreas(server.credentials);
  await sleep(200);
  server.close();

  expect(server.sockets).toHaveLength(1);
});

it('gives up on a hub that never answers a command', async () => {
  const server = await startServer(jest.fn());

  const result = await fetchAreas(server.credentials);
  server.close();

  expect(result).toEqual(UNREACHABLE);
});
