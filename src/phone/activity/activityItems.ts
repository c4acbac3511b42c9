import type { ActionLogEntry } from '../../core/model/actionLog';

type ActivityItem =
  | { type: 'day'; key: string; timestamp: string }
  | { type: 'entry'; key: string; entry: ActionLogEntry };

function getLocalDay({ at }: ActionLogEntry): string {
  return new Date(at).toDateString();
}

/** Returns the sorted entries as list items, with a heading before each local day. */
export function groupEntriesByDay(entries: ActionLogEntry[]): ActivityItem[] {
  return entries.flatMap((entry, index): ActivityItem[] => {
    const entryItem: ActivityItem = { type: 'entry', key: entry.id, entry };
    const previousEntry = entries[index - 1];
    const day = getLocalDay(entry);
    if (previousEntry && getLocalDay(previousEntry) === day) return [entryItem];
    return [{ type: 'day', key: day, timestamp: entry.at }, entryItem];
  });
}
