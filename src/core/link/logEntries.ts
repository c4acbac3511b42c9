import { getTimestamp } from '../clock';
import type { ActionLogEntry } from '../model/actionLog';
import type { ActionOutcome } from '../model/actionOutcome';
import type { Device } from '../model/device';
import type { RecordContext } from '../model/fields';
import { MAX_LOG_ENTRY_COUNT } from '../model/limits';
import type { Trigger } from '../model/trigger';

export function createActionLogEntry(
  device: Device,
  trigger: Trigger,
  outcome: ActionOutcome,
  { clock, createId }: RecordContext,
): ActionLogEntry {
  return {
    ...outcome,
    id: createId(),
    deviceId: device.id,
    deviceName: device.name,
    trigger,
    at: getTimestamp(clock),
  };
}

/** Moves entry from the watch's clock to the phone's, keeping its age. No entry is in the future. */
export function convertToPhoneClock(
  entry: ActionLogEntry,
  watchTimeMs: number,
  phoneTimeMs: number,
): ActionLogEntry {
  const ageMs = Math.max(0, watchTimeMs - Date.parse(entry.at));
  return { ...entry, at: new Date(Math.max(0, phoneTimeMs - ageMs)).toISOString() };
}

/** Merges two newest-first lists by ID, and keeps the newest MAX_LOG_ENTRY_COUNT entries. */
export function mergeLogEntries(
  entries: ActionLogEntry[],
  addedEntries: ActionLogEntry[],
): ActionLogEntry[] {
  const existingIds = new Set(entries.map(({ id }) => id));
  return [...addedEntries.filter(({ id }) => !existingIds.has(id)), ...entries]
    .sort((first, second) => Date.parse(second.at) - Date.parse(first.at))
    .slice(0, MAX_LOG_ENTRY_COUNT);
}
