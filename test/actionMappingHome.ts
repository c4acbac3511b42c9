import { FAKE_HUB_ENTITIES } from '../dev/fakeHub/fakeHubHome';
import { createDefaultMappings } from '../src/core/actions/defaultMappings';
import { systemClock } from '../src/core/clock';
import { createDeviceFromEntity } from '../src/core/hub/importEntities';
import type { ActionMapping } from '../src/core/model/actionMapping';
import type { Home } from '../src/core/model/home';
import { createHome, createId, createMapping, ROOM_ID } from './factories';

const DEVICE_ID = 'mapped-device';
const context = { clock: systemClock, createId };

export const ACTION_MAPPING_ROUTE = `/devices/${DEVICE_ID}/actions`;

/** Returns a home whose one device is a fake-hub entity, with mappings or else the defaults. */
export function createMappedHome(entityId: string, mappings?: Partial<ActionMapping>[]): Home {
  const entity = FAKE_HUB_ENTITIES.find((candidate) => candidate.entityId === entityId);
  if (!entity) throw new Error(`entityId must be in FAKE_HUB_ENTITIES; received ${entityId}`);
  const device = {
    ...createDeviceFromEntity(entity, { roomId: ROOM_ID, isDemo: false }, context),
    id: DEVICE_ID,
  };
  return createHome({
    devices: [device],
    mappings:
      mappings?.map((mapping) => createMapping({ ...mapping, deviceId: DEVICE_ID })) ??
      createDefaultMappings(device, entity, context),
  });
}
