import { z } from 'zod/v3';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { idSchema } from '../../core/model/fields';
import { EMPTY_HOME, homeSchema, type Home } from '../../core/model/home';
import { MAX_DEVICE_COUNT, MAX_ROOM_COUNT } from '../../core/model/limits';
import type { DocumentStorage } from '../../services/storage/documentStorage';
import type { SaveResult } from './saveResult';

const savedHomeSchema = z.object({
  home: homeSchema,
  /** New on each save, in the same write as home. Sync detects a change by it. */
  saveId: idSchema.nullable(),
});

type SavedHome = z.infer<typeof savedHomeSchema>;

export const EMPTY_SAVED_HOME: SavedHome = { home: EMPTY_HOME, saveId: null };

export interface HomeState extends SavedHome {
  /** Stores the result of update in one write; the watch receives it with the next sync. */
  updateHome(update: (home: Home) => Home): SaveResult;
}

export function createHomeStore(
  documents: DocumentStorage,
  createId: () => string,
): StoreApi<HomeState> {
  const document = documents.openDocument('home', savedHomeSchema, EMPTY_SAVED_HOME);

  return createStore<HomeState>((set, get) => ({
    ...document.initialValue,
    updateHome(update) {
      const home = update(get().home);
      if (home.rooms.length > MAX_ROOM_COUNT) return { ok: false, errorCode: 'too_many_rooms' };
      if (home.devices.length > MAX_DEVICE_COUNT) {
        return { ok: false, errorCode: 'too_many_devices' };
      }
      const savedHome = { home, saveId: createId() };
      const result = document.writeValue(savedHome);
      if (result.ok) set(savedHome);
      return result;
    },
  }));
}
