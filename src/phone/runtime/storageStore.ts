import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DocumentStorage, StorageProblem } from '../../services/storage/documentStorage';
import type { SaveResult } from './saveResult';

export interface StorageState {
  /** While there is a problem, its document refuses writes and nothing is synced. */
  problems: StorageProblem[];
  /** Moves the unreadable documents to archive keys, which resets them to their defaults. */
  archiveUnreadableData(): SaveResult;
}

/** Call this after every document has been opened. */
export function createStorageStore(documents: DocumentStorage): StoreApi<StorageState> {
  return createStore<StorageState>((set) => ({
    problems: documents.listProblems(),
    archiveUnreadableData() {
      const result = documents.archiveUnreadableDocuments();
      set({ problems: documents.listProblems() });
      return result;
    },
  }));
}
