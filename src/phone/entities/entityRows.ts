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
  const matches = searchEntityIndex(index, query);
  const primaryMatches = matches.filter(({ isSecondary }) => !isSecondary);
  const visibleMatches = includesSecondary ? matches : primaryMatches;

  let rows: EntityListRow[] = [];
  const headerIndices: number[] = [];
  for (const deviceDomain of DEVICE_DOMAINS) {
    const group = visibleMatches.filter((match) => match.deviceDomain === deviceDomain);
    if (group.length === 0) continue;
    headerIndices.push(rows.length);
    rows = rows.concat({ deviceDomain, entityCount: group.length }, group);
  }
  return { rows, headerIndices, secondaryCount: matches.length - primaryMatches.length };
}
