import { z } from 'zod/v3';

import type { HubClient, HubCredentials, HubFailure } from '../../core/hub/hubClient';
import { parseEntity, parseEntityList } from '../../core/hub/parseEntities';
import { temperatureUnitSchema } from '../../core/model/hubConnection';
import { fetchAreas } from './fetchAreas';
import { sendHubRequest } from './sendHubRequest';

/** A proxy's login page also has status 200, so each method checks the body. */
const UNEXPECTED_RESPONSE: HubFailure = { ok: false, errorCode: 'unexpected_response' };

const ENTITY_NOT_FOUND_MESSAGE = 'Entity not found.';

const statusBodySchema = z.object({ message: z.literal('API running.') });
const configBodySchema = z.object({
  unit_system: z.object({ temperature: temperatureUnitSchema }),
});

export function createHttpHubClient(credentials: HubCredentials): HubClient {
  return {
    async getStatus(options) {
      const response = await sendHubRequest(credentials, {
        method: 'GET',
        path: '/api/',
        ...options,
      });
      if (!response.ok) return response;
      return statusBodySchema.safeParse(response.body).success ? { ok: true } : UNEXPECTED_RESPONSE;
    },

    async getTemperatureUnit() {
      const response = await sendHubRequest(credentials, { method: 'GET', path: '/api/config' });
      if (!response.ok) return response;
      const temperatureUnit = configBodySchema.safeParse(response.body).data?.unit_system
        .temperature;
      return temperatureUnit ? { ok: true, temperatureUnit } : UNEXPECTED_RESPONSE;
    },

    async listEntities() {
      const response = await sendHubRequest(credentials, { method: 'GET', path: '/api/states' });
      return response.ok ? parseEntityList(response.body) : response;
    },

    listAreas: () => fetchAreas(credentials),

    async getEntityState(entityId, options) {
      const path = `/api/states/${encodeURIComponent(entityId)}`;
      const response = await sendHubRequest(credentials, { method: 'GET', path, ...options });
      if (!response.ok) {
        // A 404 without this message comes from a proxy and says nothing about the entity.
        return response.detail === ENTITY_NOT_FOUND_MESSAGE ? { ok: true, entity: null } : response;
      }
      const entity = parseEntity(response.body);
      return entity ? { ok: true, entity } : UNEXPECTED_RESPONSE;
    },

    async callService({ service, entityId, data }, options) {
      const path = `/api/services/${encodeURIComponent(service).replace('.', '/')}`;
      const body = { ...data, entity_id: entityId };
      const response = await sendHubRequest(credentials, {
        method: 'POST',
        path,
        body,
        ...options,
      });
      if (!response.ok) return response;
      const parsedList = parseEntityList(response.body);
      return parsedList.ok ? { ok: true, changedEntities: parsedList.entities } : parsedList;
    },
  };
}
