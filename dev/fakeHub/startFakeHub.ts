import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { WebSocketServer } from 'ws';
import { z } from 'zod/v3';

import type { ServiceCall } from '../../src/core/hub/hubClient';
import {
  createInMemoryHub,
  type InMemoryHub,
  type InMemoryHubOptions,
} from '../../src/core/hub/inMemoryHub';
import { parseJson } from '../../src/core/text/parseJson';
import { FAKE_HUB_AREAS, FAKE_HUB_ENTITIES } from './fakeHubHome';
import { FAKE_HUB_TOKEN, HUB_FAULTS, type FakeHubState, type HubFault } from './fakeHubSettings';
import { FAULT_REPLIES, writeReply, writeSlowReply, writeTricklingReply } from './faultReplies';
import { createErrorReply, createJsonReply, type HttpReply, type HttpRequest } from './httpReply';
import { handleRestRequest, parseServiceCall } from './restApi';
import { serveWebSocketApi } from './webSocketApi';

const LATE_REPORT_DELAY_MS = 600;

const CORS_HEADERS = new Map([
  ['Access-Control-Allow-Origin', '*'],
  ['Access-Control-Allow-Headers', 'Authorization, Content-Type'],
  ['Access-Control-Max-Age', '600'],
  // Chromium resends a POST when a reused connection drops, which the Android apps never do.
  ['Connection', 'close'],
]);

const faultBodySchema = z.object({ fault: z.enum(HUB_FAULTS) });

export interface FakeHubOptions extends Partial<InMemoryHubOptions> {
  /** The default, 0, selects a free port. */
  port?: number;
}

export interface FakeHub {
  baseUrl: string;
  token: string;
  hub: InMemoryHub;
  setFault(fault: HubFault): void;
  /** Returns the authorized service calls that reached the hub, oldest first. */
  listServiceCalls(): ServiceCall[];
  /** Returns every API request and WebSocket upgrade, refused ones included, oldest first. */
  listRequests(): HttpRequest[];
  close(): Promise<void>;
}

/** Serves the in-memory hub on loopback, through Home Assistant's REST and WebSocket APIs. */
export async function startFakeHub({
  port = 0,
  entities = FAKE_HUB_ENTITIES,
  areas = FAKE_HUB_AREAS,
  ...hubOptions
}: FakeHubOptions = {}): Promise<FakeHub> {
  const hub = createInMemoryHub({ entities, areas, ...hubOptions });
  const requests: HttpRequest[] = [];
  const serviceCalls: ServiceCall[] = [];
  let fault: HubFault = 'none';

  function handleControlRequest({ path, body }: HttpRequest): HttpReply {
    if (path === '/control/fault') {
      const parsedBody = faultBodySchema.safeParse(body);
      if (!parsedBody.success) return createErrorReply(400);
      fault = parsedBody.data.fault;
    }
    const state: FakeHubState = { fault, entities: hub.getEntities(), serviceCalls };
    return createJsonReply(state);
  }

  async function serveApiRequest(request: HttpRequest, response: ServerResponse): Promise<void> {
    const call = parseServiceCall(request);
    if (call) serviceCalls.push(call);
    if (call && fault === 'late_report') {
      setTimeout(() => hub.callService(call), LATE_REPORT_DELAY_MS).unref();
      return writeReply(response, createJsonReply([]));
    }

    const reply = await handleRestRequest(hub, request);
    if (call && fault === 'drop_after') response.destroy();
    else if (fault === 'slow') writeSlowReply(response, reply);
    else if (fault === 'trickle') writeTricklingReply(response, reply);
    else writeReply(response, reply);
  }

  async function routeRequest(message: IncomingMessage, response: ServerResponse): Promise<void> {
    const { method = 'GET', url: path = '/', headers } = message;
    const request = { method, path, body: parseJson(await text(message)) };
    if (headers.origin) response.setHeaders(CORS_HEADERS);
    if (method === 'OPTIONS') return writeReply(response, createJsonReply({}));
    if (path.startsWith('/control/')) return writeReply(response, handleControlRequest(request));

    requests.push(request);
    const faultReply = FAULT_REPLIES[fault];
    const isAuthorized = headers.authorization === `Bearer ${FAKE_HUB_TOKEN}`;
    if (fault === 'drop_before') response.destroy();
    else if (faultReply) writeReply(response, faultReply);
    else if (!isAuthorized) writeReply(response, createErrorReply(401));
    else await serveApiRequest(request, response);
  }

  const server = createServer((message, response) => {
    routeRequest(message, response).catch((error: Error) => response.destroy(error));
  });
  const webSocketServer = new WebSocketServer({ noServer: true, path: '/api/websocket' });
  server.on('upgrade', (message, socket, head) => {
    requests.push({ method: 'GET', path: message.url ?? '/', body: undefined });
    if (fault !== 'none' && fault !== 'unauthorized') return socket.destroy();
    webSocketServer.handleUpgrade(message, socket, head, (webSocket) =>
      serveWebSocketApi(webSocket, areas, fault === 'none' ? FAKE_HUB_TOKEN : null),
    );
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    token: FAKE_HUB_TOKEN,
    hub,
    setFault(nextFault) {
      fault = nextFault;
    },
    listServiceCalls: () => [...serviceCalls],
    listRequests: () => [...requests],
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
        webSocketServer.clients.forEach((client) => client.terminate());
      }),
  };
}
