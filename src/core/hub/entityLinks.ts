import { isHoldSuggested } from '../actions/holdPolicy';
import { getDeviceDomain, getEntityDomain, type Device } from '../model/device';
import type { Home } from '../model/home';
import { normalizeSearchText } from '../text/normalizeSearchText';
import { truncateName } from '../text/truncateName';
import { getStringAttribute } from './entityAttributes';
import type { HubEntity } from './hubEntity';

interface LinkOptions {
  isDemo: boolean;
}

export interface RelinkProposal {
  device: Device;
  /** Null when the hub has no single match for device. */
  entity: HubEntity | null;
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

function getNameKey(entityDomain: string, name: string): string {
  return `${entityDomain} ${normalizeSearchText(truncateName(name))}`;
}

/** Indexes the entities that have one of nameKeys. A key that several share maps to null. */
function indexByUniqueName(
  entities: HubEntity[],
  nameKeys: Set<string>,
): Map<string, HubEntity | null> {
  const entitiesByName = new Map<string, HubEntity | null>();
  for (const entity of entities) {
    const nameKey = getNameKey(getEntityDomain(entity.entityId), entity.name);
    if (nameKeys.has(nameKey)) {
      entitiesByName.set(nameKey, entitiesByName.has(nameKey) ? null : entity);
    }
  }
  return entitiesByName;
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

/**
 * Lists the devices that have no entity or whose entity is not among entities. The match is the
 * device's last entity on a real hub, else the only unused entity with its name and domain.
 */
export function listRelinkProposals(home: Home, entities: HubEntity[]): RelinkProposal[] {
  const linkedIds = new Set(home.devices.map((device) => device.entityId));
  const rememberedIds = new Set(home.devices.map((device) => device.lastHubEntityId));
  const entitiesById = new Map<string | null, HubEntity>(
    entities
      .filter(({ entityId }) => linkedIds.has(entityId) || rememberedIds.has(entityId))
      .map((entity) => [entity.entityId, entity]),
  );
  const unlinkedDevices = home.devices.filter((device) => !entitiesById.has(device.entityId));

  const getDeviceNameKey = (device: Device): string =>
    getNameKey(findRequiredEntityDomain(home, device) ?? '', device.name);
  const entitiesByName = indexByUniqueName(
    entities.filter(({ entityId }) => !linkedIds.has(entityId) && !rememberedIds.has(entityId)),
    new Set(unlinkedDevices.map(getDeviceNameKey)),
  );

  return unlinkedDevices.map((device) => {
    const entity =
      entitiesById.get(device.lastHubEntityId) ?? entitiesByName.get(getDeviceNameKey(device));
    return { device, entity: entity ?? null };
  });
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
