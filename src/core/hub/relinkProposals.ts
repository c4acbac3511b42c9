import { getDeviceDomain, getEntityDomain, type Device } from '../model/device';
import type { Home } from '../model/home';
import { normalizeSearchText } from '../text/normalizeSearchText';
import { truncateName } from '../text/truncateName';
import { READ_ONLY_DOMAINS } from './entityIndex';
import { findRequiredEntityDomain } from './entityLinks';
import type { HubEntity } from './hubEntity';

export interface RelinkProposal {
  device: Device;
  /** Null when the hub has no single match for device. */
  entity: HubEntity | null;
}

function getNameKey(domain: string, name: string): string {
  return `${domain} ${normalizeSearchText(truncateName(name))}`;
}

/** A controllable entity also matches a device of which only the device domain is known. */
function listNameKeys({ entityId, name }: HubEntity): string[] {
  const entityDomain = getEntityDomain(entityId);
  const matchesOther =
    getDeviceDomain(entityId) === 'other' && !READ_ONLY_DOMAINS.has(entityDomain);
  const domains = matchesOther ? [entityDomain, 'other'] : [entityDomain];
  return domains.map((domain) => getNameKey(domain, name));
}

/** Indexes the entities that have one of nameKeys. A key that several share maps to null. */
function indexByUniqueName(
  entities: HubEntity[],
  nameKeys: Set<string>,
): Map<string, HubEntity | null> {
  const entitiesByName = new Map<string, HubEntity | null>();
  for (const entity of entities) {
    for (const nameKey of listNameKeys(entity).filter((key) => nameKeys.has(key))) {
      entitiesByName.set(nameKey, entitiesByName.has(nameKey) ? null : entity);
    }
  }
  return entitiesByName;
}

/**
 * Lists the devices that have no entity or whose entity is not among entities. The match is the
 * device's last entity on a real hub, else the only unused entity with its name and domain.
 */
export function listRelinkProposals(home: Home, entities: HubEntity[]): RelinkProposal[] {
  const linkedIds = new Set(home.devices.map((device) => device.entityId));
  const lastHubEntityIds = new Set(home.devices.map((device) => device.lastHubEntityId));
  const entitiesById = new Map<string | null, HubEntity>(
    entities
      .filter(({ entityId }) => linkedIds.has(entityId) || lastHubEntityIds.has(entityId))
      .map((entity) => [entity.entityId, entity]),
  );
  const unlinkedDevices = home.devices.filter((device) => !entitiesById.has(device.entityId));

  const getDeviceNameKey = (device: Device): string =>
    getNameKey(findRequiredEntityDomain(home, device) ?? device.domain, device.name);
  const entitiesByName = indexByUniqueName(
    entities.filter(({ entityId }) => !linkedIds.has(entityId) && !lastHubEntityIds.has(entityId)),
    new Set(unlinkedDevices.map(getDeviceNameKey)),
  );

  return unlinkedDevices.map((device) => {
    const entity =
      entitiesById.get(device.lastHubEntityId) ?? entitiesByName.get(getDeviceNameKey(device));
    return { device, entity: entity ?? null };
  });
}
