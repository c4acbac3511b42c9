import { createStore, type StoreApi } from 'zustand/vanilla';

import { EMPTY_HOME, homeSchema, type Home } from '../../core/model/home';
import { MAX_DEVICE_COUNT, MAX_ROOM_COUNT } from '../../core/model/limits';
import type { DocumentStorage } from '../../services/storage/documentStorage';
import type { SaveResult } from './saveResult';

export interface HomeState {
  home: Home;
  /** Stores the result of update in one write; the watch receives it with the next sync. */
  updateHome(update: (home: Home) => Home): SaveResult;
}

export function createHomeStore(documents: DocumentStorage): StoreApi<HomeState> {
  const document = documents.openDocument('home', homeSchema, EMPTY_HOME);

  return createStore<HomeState>((set, get) => ({
    home: document.initialValue,
    updateHome(update) {
      const home = update(get().home);
      if (home.rooms.length > MAX_ROOM_COUNT) return { ok: false, errorCode: 'too_many_rooms' };
      if (home.devices.length > MAX_DEVICE_COUNT) {
        return { ok: false, errorCode: 'too_many_devices' };
      }
      const result = document.writeValue(home);
      if (result.ok) set({ home });
      return result;
    },
  }));
}
