import { isHoldSuggested } from '../actions/holdPolicy';
import { getDeviceDomain, getEntityDomain, type Device } from '../model/device';
import type { Home } from '../model/home';
import { getStringAttribute } from './entityAttributes';
import type { HubEntity } from './hubEntity';
import type { RelinkProposal } from './relinkProposals';

interface LinkOptions {
  isDemo: boolean;
}

/** Keeps the name and zone of device. A demo entity leaves lastHubEntityId unchanged. */
export function linkDeviceToEntity(
  device: Device,
  entity: HubEntity,
  { isDemo }: LinkOptions,
): Device {
  const { entityId } = entity;
  const isKnownEntity = entityId === device.entityId || entityId === device.lastHubEntityId;
  return {
    ...device,
    entityId,
    lastHubEntityId: isDemo ? device.lastHubEntityId : entityId,
    domain: getDeviceDomain(entityId),
    deviceClass: getStringAttribute(entity, 'device_class'),
    requiresHold: device.requiresHold || (!isKnownEntity && isHoldSuggested(entity)),
  };
}

/** Each device keeps lastHubEntityId, from which Relink restores the link. */
export function clearEntityLinks(home: Home): Home {
  return { ...home, devices: home.devices.map((device) => ({ ...device, entityId: null })) };
}

/** Returns the entity domain in which the mappings of device work, or null when it is unknown. */
export function findRequiredEntityDomain(home: Home, device: Device): string | null {
  if (device.domain !== 'other') return device.domain;
  const qualifiedName =
    device.entityId ??
    device.lastHubEntityId ??
    home.mappings.find((mapping) => mapping.deviceId === device.id)?.service;
  return qualifiedName ? getEntityDomain(qualifiedName) : null;
}

/** Links each device of proposals to its entity. Zones and mappings are kept. */
export function relinkDevices(home: Home, proposals: RelinkProposal[], options: LinkOptions): Home {
  const entitiesByDeviceId = new Map(proposals.map(({ device, entity }) => [device.id, entity]));
  return {
    ...home,
    devices: home.devices.map((device) => {
      const entity = entitiesByDeviceId.get(device.id);
      return entity ? linkDeviceToEntity(device, entity, options) : device;
    }),
  };
}
