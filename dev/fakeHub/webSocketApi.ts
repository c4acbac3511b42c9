import type { WebSocket } from 'ws';
import { z } from 'zod/v3';

import type { HubArea } from '../../src/core/hub/hubEntity';
import { REGISTRY_COMMANDS } from '../../src/core/hub/parseAreas';
import { parseJson } from '../../src/core/text/parseJson';

const HOME_ASSISTANT_VERSION = '2027.1.0';

const clientMessageSchema = z.object({
  type: z.string(),
  id: z.number().finite().optional(),
  access_token: z.string().optional(),
});

function createCommandResults(areas: HubArea[]): Map<string, unknown> {
  const entities = areas.flatMap(({ areaId, entityIds, secondaryEntityIds }) =>
    entityIds.map((entityId) => ({
      ei: entityId,
      ai: areaId,
      hb: secondaryEntityIds?.includes(entityId),
    })),
  );
  return new Map<string, unknown>([
    ['supported_features', null],
    [REGISTRY_COMMANDS.areaRegistry, areas.map(({ areaId, name }) => ({ area_id: areaId, name }))],
    [REGISTRY_COMMANDS.deviceRegistry, []],
    [REGISTRY_COMMANDS.entityRegistry, { entities }],
  ]);
}

/** Serves authentication and the registry commands. A null validToken refuses every client. */
export function serveWebSocketApi(
  socket: WebSocket,
  areas: HubArea[],
  validToken: string | null,
): void {
  const commandResults = createCommandResults(areas);
  const sendMessage = (message: object): void => socket.send(JSON.stringify(message));
  let isAuthenticated = false;

  socket.on('error', () => socket.terminate());
  socket.on('message', (rawData) => {
    const { data: message } = clientMessageSchema.safeParse(parseJson(rawData.toString()));
    if (isAuthenticated && message) {
      const { id, type } = message;
      const success = commandResults.has(type);
      sendMessage({ id, type: 'result', success, result: commandResults.get(type) });
    } else if (message?.access_token === validToken) {
      isAuthenticated = true;
      sendMessage({ type: 'auth_ok', ha_version: HOME_ASSISTANT_VERSION });
    } else {
      sendMessage({ type: 'auth_invalid', message: 'Invalid access token or password' });
      socket.close();
    }
  });
  sendMessage({ type: 'auth_required', ha_version: HOME_ASSISTANT_VERSION });
}
