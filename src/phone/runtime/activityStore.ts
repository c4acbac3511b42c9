import { z } from 'zod/v3';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { mergeLogEntries } from '../../core/link/logEntries';
import { actionLogEntrySchema, type ActionLogEntry } from '../../core/model/actionLog';
import { idSchema } from '../../core/model/fields';
import { MAX_LOG_ENTRY_COUNT } from '../../core/model/limits';
import type { DocumentStorage } from '../../services/storage/documentStorage';
import type { SaveResult } from './saveResult';

const activitySchema = z.object({
  entries: z.array(actionLogEntrySchema),
  clearedEntryIds: z.array(idSchema),
});

export interface ActivityState {
  /** Newest first. */
  entries: ActionLogEntry[];
  /** The watch resends an entry until it is acknowledged, which must not undo clearEntries. */
  clearedEntryIds: string[];
  addEntries(entries: ActionLogEntry[]): SaveResult;
  clearEntries(): SaveResult;
}

type Activity = z.infer<typeof activitySchema>;

export const EMPTY_ACTIVITY: Activity = { entries: [], clearedEntryIds: [] };

export function createActivityStore(documents: DocumentStorage): StoreApi<ActivityState> {
  const document = documents.openDocument('activity', activitySchema, EMPTY_ACTIVITY);

  return createStore<ActivityState>((set, get) => {
    function saveActivity(activity: Activity): SaveResult {
      const result = document.writeValue(activity);
      if (result.ok) set(activity);
      return result;
    }

    return {
      ...document.initialValue,
      addEntries(addedEntries) {
        const { entries, clearedEntryIds } = get();
        const newEntries = addedEntries.filter(({ id }) => !clearedEntryIds.includes(id));
        return saveActivity({ entries: mergeLogEntries(entries, newEntries), clearedEntryIds });
      },
      clearEntries() {
        const { entries, clearedEntryIds } = get();
        const entryIds = [...entries.map(({ id }) => id), ...clearedEntryIds];
        return saveActivity({
          entries: [],
          clearedEntryIds: entryIds.slice(0, MAX_LOG_ENTRY_COUNT),
        });
      },
    };
  });
}
