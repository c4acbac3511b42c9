import {
  createConnection,
  createLongLivedTokenAuth,
  ERR_INVALID_AUTH,
} from 'home-assistant-js-websocket';

import { HUB_TIMEOUT_MS, type HubCredentials, type HubResult } from '../../core/hub/hubClient';
import type { HubArea } from '../../core/hub/hubEntity';
import { parseAreas, REGISTRY_COMMANDS, type Registries } from '../../core/hub/parseAreas';

async function fetchRegistries(
  { baseUrl, token }: HubCredentials,
  deadline: Promise<never>,
): Promise<Registries> {
  const connection = await createConnection({
    auth: createLongLivedTokenAuth(baseUrl, token),
    connectTimeout: HUB_TIMEOUT_MS,
    setupRetry: 0,
  });
  // The library reconnects indefinitely unless the connection is closed.
  connection.addEventListener('disconnected', () => connection.close());

  const sendCommand = (type: string): Promise<unknown> =>
    Promise.race([deadline, connection.sendMessagePromise({ type })]);
  try {
    const [areaRegistry, deviceRegistry, entityRegistry] = await Promise.all([
      sendCommand(REGISTRY_COMMANDS.areaRegistry),
      sendCommand(REGISTRY_COMMANDS.deviceRegistry),
      sendCommand(REGISTRY_COMMANDS.entityRegistry),
    ]);
    return { areaRegistry, deviceRegistry, entityRegistry };
  } finally {
    connection.close();
  }
}

/** Reads the registries once over WebSocket, the only API that exposes areas to non-admins. */
export async function fetchAreas(
  credentials: HubCredentials,
): Promise<HubResult<{ areas: HubArea[] }>> {
  let timerId: ReturnType<typeof setTimeout> | undefined;
  const deadline = new Promise<never>((_resolve, reject) => {
    timerId = setTimeout(
      () => reject(new Error(`Registry read exceeded ${HUB_TIMEOUT_MS} ms`)),
      HUB_TIMEOUT_MS,
    );
  });
  try {
    return parseAreas(await Promise.race([deadline, fetchRegistries(credentials, deadline)]));
  } catch (error) {
    return { ok: false, errorCode: error === ERR_INVALID_AUTH ? 'unauthorized' : 'unreachable' };
  } finally {
    clearTimeout(timerId);
  }
}
