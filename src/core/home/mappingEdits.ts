import { getTimestamp } from '../clock';
import type { ActionMapping } from '../model/actionMapping';
import type { RecordContext } from '../model/fields';
import type { Home } from '../model/home';
import { findMapping } from '../model/homeQueries';
import type { Trigger } from '../model/trigger';

export function deleteMapping(home: Home, deviceId: string, trigger: Trigger): Home {
  const deletedMapping = findMapping(home, deviceId, trigger);
  return { ...home, mappings: home.mappings.filter((mapping) => mapping !== deletedMapping) };
}

/** Adds the mapping, or replaces the one that the device has for the same trigger. */
export function setMapping(
  home: Home,
  { deviceId, trigger, service, data }: Omit<ActionMapping, 'id' | 'updatedAt'>,
  context: RecordContext,
): Home {
  const id = findMapping(home, deviceId, trigger)?.id ?? context.createId();
  const mapping = { id, deviceId, trigger, service, data, updatedAt: getTimestamp(context.clock) };
  return { ...home, mappings: [...deleteMapping(home, deviceId, trigger).mappings, mapping] };
}
