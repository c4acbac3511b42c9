import { searchEntityIndex, type IndexedEntity } from '../../core/hub/entityIndex';
import { DEVICE_DOMAINS, type DeviceDomain } from '../../core/model/device';

export interface DomainHeader {
  deviceDomain: DeviceDomain;
  entityCount: number;
}

export type EntityListRow = DomainHeader | IndexedEntity;

interface EntityRows {
  rows: EntityListRow[];
  headerIndices: number[];
  /** The number of secondary entities that match the query, whether or not they are in rows. */
  secondaryCount: number;
}

/** Returns the matches of query grouped by domain, each group after its header. */
export function listEntityRows(
  index: IndexedEntity[],
  query: string,
  includesSecondary: boolean,
): EntityRows {
  const groups = new Map<DeviceDomain, IndexedEntity[]>(
    DEVICE_DOMAINS.map((domain) => [domain, []]),
  );
  let secondaryCount = 0;
  for (const match of searchEntityIndex(index, query)) {
    if (match.isSecondary) secondaryCount += 1;
    if (includesSecondary || !match.isSecondary) groups.get(match.deviceDomain)?.push(match);
  }

  let rows: EntityListRow[] = [];
  const headerIndices: number[] = [];
  for (const [deviceDomain, group] of groups) {
    if (group.length === 0) continue;
    headerIndices.push(rows.length);
    rows = rows.concat([{ deviceDomain, entityCount: group.length }], group);
  }
  return { rows, headerIndices, secondaryCount };
}
