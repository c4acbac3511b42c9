import { callService, type Connection } from 'home-assistant-js-websocket';

import type { TemperatureUnit } from '../../src/core/model/hubConnection';
import { AREA_ENTITY_IDS, AREA_NAME, UNAVAILABLE_ENTITY_ID, type ContractHub } from './contractHub';
import { createNonAdminUser, postJson, runWithConnection } from './homeAssistantAdmin';
import { readHubCredentials } from './hubCredentials';

const UNIT_SYSTEMS = { '°C': 'metric', '°F': 'us_customary' };

async function setTemperatureUnit(connection: Connection, temperatureUnit: TemperatureUnit) {
  await connection.sendMessagePromise({
    type: 'config/core/update',
    unit_system: UNIT_SYSTEMS[temperatureUnit],
  });
  // A thermostat converts its attributes only when it next writes its state.
  await callService(connection, 'homeassistant', 'update_entity', {
    entity_id: ['climate.ecobee', 'climate.heatpump', 'climate.hvac'],
  });
}

async function createArea(connection: Connection): Promise<string> {
  const [inheritingEntityId, assignedEntityId] = AREA_ENTITY_IDS;
  const { area_id } = await connection.sendMessagePromise<{ area_id: string }>({
    type: 'config/area_registry/create',
    name: AREA_NAME,
  });
  const { device_id } = await connection.sendMessagePromise<{ device_id: string }>({
    type: 'config/entity_registry/get',
    entity_id: inheritingEntityId,
  });
  await connection.sendMessagePromise({
    type: 'config/device_registry/update',
    device_id,
    area_id,
  });
  await connection.sendMessagePromise({
    type: 'config/entity_registry/update',
    entity_id: assignedEntityId,
    area_id,
  });
  return area_id;
}

/** Adds the contract's area, unavailable entity and non-admin user to the hub at HUB_URL. */
export function prepareHomeAssistant(temperatureUnit: TemperatureUnit): Promise<ContractHub> {
  const adminCredentials = readHubCredentials();
  const { baseUrl } = adminCredentials;

  return runWithConnection(adminCredentials, async (connection) => {
    await setTemperatureUnit(connection, temperatureUnit);
    const stateUrl = `${baseUrl}/api/states/${UNAVAILABLE_ENTITY_ID}`;
    await postJson(stateUrl, { state: 'unavailable' }, adminCredentials.token);
    const areaId = await createArea(connection);
    const { userId, token } = await createNonAdminUser(baseUrl, connection);
    return { credentials: { baseUrl, token }, close: () => restoreHomeAssistant(userId, areaId) };
  });
}

function restoreHomeAssistant(userId: string, areaId: string): Promise<void> {
  return runWithConnection(readHubCredentials(), async (connection) => {
    await connection.sendMessagePromise({ type: 'config/auth/delete', user_id: userId });
    await connection.sendMessagePromise({ type: 'config/area_registry/delete', area_id: areaId });
    await setTemperatureUnit(connection, '°C');
  });
}
