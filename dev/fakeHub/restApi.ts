import { z } from 'zod/v3';

import type { HubClient, ServiceCall } from '../../src/core/hub/hubClient';
import type { HubEntity } from '../../src/core/hub/hubEntity';
import type { InMemoryHub } from '../../src/core/hub/inMemoryHub';
import { createErrorReply, createJsonReply, type HttpReply, type HttpRequest } from './httpReply';

const SERVICE_PATH_PATTERN = /^\/api\/services\/([^/]+)\/([^/]+)$/;
const STATE_PATH_PATTERN = /^\/api\/states\/([^/]+)$/;

const serviceBodySchema = z.object({ entity_id: z.string() }).passthrough();

export function formatWireEntity({ entityId, name, state, attributes }: HubEntity): object {
  return { entity_id: entityId, state, attributes: { ...attributes, friendly_name: name } };
}

/** Returns null unless request is a service call on one entity. */
export function parseServiceCall({ method, path, body }: HttpRequest): ServiceCall | null {
  const pathMatch = SERVICE_PATH_PATTERN.exec(path);
  const parsedBody = serviceBodySchema.safeParse(body);
  if (method !== 'POST' || !pathMatch || !parsedBody.success) return null;

  const { entity_id: entityId, ...data } = parsedBody.data;
  return { service: `${pathMatch[1]}.${pathMatch[2]}`, entityId, data };
}

async function handleServiceCall(hub: HubClient, call: ServiceCall): Promise<HttpReply> {
  const result = await hub.callService(call);
  if (result.ok) return createJsonReply(result.changedEntities.map(formatWireEntity));
  return result.detail ? createJsonReply({ message: result.detail }, 400) : createErrorReply(400);
}

async function handleConfigRequest(hub: HubClient): Promise<HttpReply> {
  const result = await hub.getTemperatureUnit();
  if (!result.ok) return createErrorReply(500);
  return createJsonReply({
    components: ['api', 'websocket_api'],
    unit_system: { temperature: result.temperatureUnit },
  });
}

export async function handleRestRequest(
  hub: InMemoryHub,
  request: HttpRequest,
): Promise<HttpReply> {
  const { method, path } = request;
  if (method === 'POST') {
    const call = parseServiceCall(request);
    return call ? handleServiceCall(hub, call) : createErrorReply(400);
  }
  if (path === '/api/') return createJsonReply({ message: 'API running.' });
  if (path === '/api/config') return handleConfigRequest(hub);
  if (path === '/api/states') return createJsonReply(hub.getEntities().map(formatWireEntity));

  const requestedId = STATE_PATH_PATTERN.exec(path)?.[1];
  if (!requestedId) return createErrorReply(404);
  const entity = hub.getEntities().find(({ entityId }) => entityId === requestedId);
  return entity
    ? createJsonReply(formatWireEntity(entity))
    : createJsonReply({ message: 'Entity not found.' }, 404);
}
