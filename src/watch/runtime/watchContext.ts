import type { StoreApi } from 'zustand/vanilla';

import { createMessenger, type Messenger } from '../../core/link/messenger';
import type { WatchServices } from '../../services/serviceTypes';
import {
  createDocumentStorage,
  type DocumentStorage,
} from '../../services/storage/documentStorage';
import { createObservationStore, type Observations } from './observationStore';
import { createOutboxStore, type Outbox } from './outboxStore';
import { createPreferencesStore, type PreferencesState } from './preferencesStore';
import { createSnapshotStore, type SnapshotState } from './snapshotStore';
import { createTokenStore, type TokenState } from './tokenStore';

/** The stored state and the services that the parts of the watch runtime share. */
export interface WatchContext {
  services: WatchServices;
  messenger: Messenger;
  documents: DocumentStorage;
  snapshotStore: StoreApi<SnapshotState>;
  preferencesStore: StoreApi<PreferencesState>;
  observationStore: StoreApi<Observations>;
  outboxStore: StoreApi<Outbox>;
  tokenStore: StoreApi<TokenState>;
}

export function createWatchContext(services: WatchServices): WatchContext {
  const documents = createDocumentStorage(services.storage);
  const context = {
    services,
    documents,
    snapshotStore: createSnapshotStore(documents),
    preferencesStore: createPreferencesStore(documents),
    observationStore: createObservationStore(documents),
    outboxStore: createOutboxStore(documents),
    tokenStore: createTokenStore(services.secureStorage),
    messenger: createMessenger('watch', services.watchLink, services.createId),
  };

  // The phone holds the user's set-up, so the watch archives without asking and syncs again.
  if (documents.listProblems().length > 0) {
    documents.archiveUnreadableDocuments();
    context.snapshotStore.setState({ hasUnreadableData: true });
  }
  return context;
}
