import { getDeviceDomain, getEntityDomain, type DeviceDomain } from '../model/device';
import { normalizeSearchText } from '../text/normalizeSearchText';
import type { HubArea, HubEntity } from './hubEntity';

/** Domains that report a value or serve the hub itself, with nothing for a gesture to control. */
export const READ_ONLY_DOMAINS = new Set([
  'ai_task',
  'air_quality',
  'binary_sensor',
  'calendar',
  'conversation',
  'device_tracker',
  'event',
  'geo_location',
  'image',
  'image_processing',
  'person',
  'sensor',
  'stt',
  'sun',
  'tag',
  'todo',
  'tts',
  'update',
  'wake_word',
  'weather',
  'zone',
]);

export interface IndexedEntity {
  entity: HubEntity;
  deviceDomain: DeviceDomain;
  area: HubArea | null;
  /** True for a read-only entity and for one that the hub hides or marks as a setting. */
  isSecondary: boolean;
  /** The normalized name, entity ID and area name. */
  searchText: string;
}

/** Returns entities sorted by name, with the text that each search would otherwise normalize. */
export function createEntityIndex(entities: HubEntity[], areas: HubArea[]): IndexedEntity[] {
  const areasByEntityId = new Map<string, HubArea>();
  for (const area of areas) {
    for (const entityId of area.entityIds) areasByEntityId.set(entityId, area);
  }
  const secondaryIds = new Set(areas.flatMap((area) => area.secondaryEntityIds ?? []));

  const index = entities.map((entity) => {
    const { entityId, name } = entity;
    const area = areasByEntityId.get(entityId) ?? null;
    return {
      entity,
      deviceDomain: getDeviceDomain(entityId),
      area,
      isSecondary: READ_ONLY_DOMAINS.has(getEntityDomain(entityId)) || secondaryIds.has(entityId),
      searchText: normalizeSearchText(`${name}\n${entityId}\n${area?.name ?? ''}`),
    };
  });
  // On Hermes, localeCompare calls into Java for each comparison.
  return index.sort((first, second) => (first.searchText < second.searchText ? -1 : 1));
}

/** Returns the items that contain every word of query, ignoring case, accents and word order. */
export function searchEntityIndex(index: IndexedEntity[], query: string): IndexedEntity[] {
  let matches = index;
  for (const word of normalizeSearchText(query).match(/\S+/g) ?? []) {
    matches = matches.filter(({ searchText }) => searchText.includes(word));
  }
  return matches;
}
