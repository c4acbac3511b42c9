import { createDefaultMappings } from '../actions/defaultMappings';
import { findRequiredEntityDomain, linkDeviceToEntity } from '../hub/entityLinks';
import type { HubEntity } from '../hub/hubEntity';
import { getEntityDomain } from '../model/device';
import type { RecordContext } from '../model/fields';
import type { Home } from '../model/home';
import { truncateName } from '../text/truncateName';
import { updateDevice } from './deviceEdits';

/**
 * Links the device to entity. A device without a name takes the entity's. Services do not work
 * across entity domains, so a change of domain replaces the mappings with the defaults.
 */
export function setDeviceEntity(
  home: Home,
  deviceId: string,
  entity: HubEntity,
  options: { isDemo: boolean },
  context: RecordContext,
): Home {
  const device = home.devices.find(({ id }) => id === deviceId);
  if (!device) return home;

  const name = device.name === '' ? truncateName(entity.name) : device.name;
  const linkedDevice = linkDeviceToEntity({ ...device, name }, entity, options);
  const linkedHome = updateDevice(home, deviceId, linkedDevice);
  if (findRequiredEntityDomain(home, device) === getEntityDomain(entity.entityId)) {
    return linkedHome;
  }
  return {
    ...linkedHome,
    mappings: [
      ...home.mappings.filter((mapping) => mapping.deviceId !== deviceId),
      ...createDefaultMappings(linkedDevice, entity, context),
    ],
  };
}
