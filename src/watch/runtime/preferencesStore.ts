import { z } from 'zod/v3';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { idSchema } from '../../core/model/fields';
import type { DocumentStorage, WriteResult } from '../../services/storage/documentStorage';

const preferencesSchema = z.object({
  /** The IDs can refer to records that a later snapshot has deleted. */
  roomId: idSchema.nullable(),
  positionId: idSchema.nullable(),
  chosenDeviceId: idSchema.nullable(),
  forearmAxisSign: z.union([z.literal(1), z.literal(-1)]).nullable(),
  /** Re-align offsets by position ID, or by room ID for a room's default position. */
  headingOffsetsDeg: z.record(idSchema, z.number().finite()),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  roomId: null,
  positionId: null,
  chosenDeviceId: null,
  forearmAxisSign: null,
  headingOffsetsDeg: {},
};

export interface PreferencesState {
  preferences: Preferences;
  /** After a failed write, patch still applies until the app closes, so the watch stays usable. */
  updatePreferences(patch: Partial<Preferences>): WriteResult;
}

export function createPreferencesStore(documents: DocumentStorage): StoreApi<PreferencesState> {
  const document = documents.openDocument('preferences', preferencesSchema, DEFAULT_PREFERENCES);

  return createStore<PreferencesState>((set, get) => ({
    preferences: document.initialValue,
    updatePreferences(patch) {
      const preferences = { ...get().preferences, ...patch };
      const result = document.writeValue(preferences);
      set({ preferences });
      return result;
    },
  }));
}
