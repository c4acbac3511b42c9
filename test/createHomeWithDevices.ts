import { FAKE_HUB_ENTITIES } from '../dev/fakeHub/fakeHubHome';
import { createDefaultMappings } from '../src/core/actions/defaultMappings';
import { systemClock } from '../src/core/clock';
import { addDevice } from '../src/core/home/deviceEdits';
import { createDeviceFromEntity } from '../src/core/hub/importEntities';
import type { Device } from '../src/core/model/device';
import type { Home } from '../src/core/model/home';
import { createHome, createId, ROOM_ID } from './factories';

/**
 * Returns baseHome with a device and default mappings for each named entity of the fake hub.
 * "Floor lamp" gets the ID `floor-lamp`.
 */
export function createHomeWithDevices(
  overridesByName: Record<string, Partial<Device>>,
  baseHome: Partial<Home> = {},
): Home {
  const context = { clock: systemClock, createId };
  return Object.entries(overridesByName).reduce((home, [name, overrides]) => {
    const entity = FAKE_HUB_ENTITIES.find((candidate) => candidate.name === name);
    if (!entity) throw new Error(`the fake hub has no entity named "${name}"`);
    const device = {
      ...createDeviceFromEntity(entity, { roomId: ROOM_ID, isDemo: false }, context),
      id: name.toLowerCase().replaceAll(' ', '-'),
      ...overrides,
    };
    const mappings = [...home.mappings, ...createDefaultMappings(device, entity, context)];
    return addDevice({ ...home, mappings }, device);
  }, createHome(baseHome));
}
