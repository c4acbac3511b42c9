import type { IndexedEntity } from '../../core/hub/entityIndex';
import { getEntityDomain } from '../../core/model/device';

/** An area also holds scenes, automations and helpers, which have no location to point at. */
const PHYSICAL_DOMAINS = new Set([
  'light',
  'media_player',
  'climate',
  'switch',
  'cover',
  'fan',
  'humidifier',
  'lock',
]);

export interface AreaGroup {
  areaId: string;
  name: string;
  /** The entities that selecting this area selects. */
  entityIds: string[];
}

/** Returns the areas that have a physical device outside importedIds, sorted by name. */
export function listAreaGroups(
  index: IndexedEntity[],
  importedIds: ReadonlySet<string | null>,
): AreaGroup[] {
  const groupsByAreaId = new Map<string, AreaGroup>();
  for (const { entity, area, isSecondary } of index) {
    if (!area || isSecondary || importedIds.has(entity.entityId)) continue;
    if (!PHYSICAL_DOMAINS.has(getEntityDomain(entity.entityId))) continue;

    const { areaId, name } = area;
    const group = groupsByAreaId.get(areaId) ?? { areaId, name, entityIds: [] };
    group.entityIds.push(entity.entityId);
    groupsByAreaId.set(areaId, group);
  }
  return [...groupsByAreaId.values()].sort((first, second) =>
    first.name.localeCompare(second.name),
  );
}
