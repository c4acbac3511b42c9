import type { StoreApi } from 'zustand/vanilla';

import { createMessenger, type Messenger } from '../../core/link/messenger';
import type { ActionOutcome } from '../../core/model/actionOutcome';
import type { PhoneServices } from '../../services/serviceTypes';
import { createDocumentStorage } from '../../services/storage/documentStorage';
import { createCommandRunner } from './commandRunner';
import { createDataStores, type DataStores } from './dataStores';
import { deleteAllData } from './deleteAllData';
import { enterDemoMode, leaveDemoMode } from './demoMode';
import { createEntityStore, type EntityState } from './entityStore';
import { startLogReceiver } from './logReceiver';
import { createRelayDeduplicator } from './relayDeduplicator';
import { startRelayHandler } from './relayHandler';
import type { SaveResult } from './saveResult';
import { createStorageStore, type StorageState } from './storageStore';
import { createSyncRecordStore } from './syncRecord';
import { startSyncStore, type SyncState } from './syncStore';
import { testAction, type TestActionRequest } from './testAction';

export interface PhoneRuntime extends DataStores {
  services: PhoneServices;
  messenger: Messenger;
  entityStore: StoreApi<EntityState>;
  syncStore: StoreApi<SyncState>;
  storageStore: StoreApi<StorageState>;
  testAction(request: TestActionRequest): Promise<ActionOutcome>;
  enterDemoMode(): SaveResult;
  leaveDemoMode(): SaveResult;
  deleteAllData(): Promise<SaveResult>;
  dispose(): void;
}

/** Opens the stored data and starts the link handlers, for the screens and the headless task. */
export function createPhoneRuntime(services: PhoneServices): PhoneRuntime {
  const documents = createDocumentStorage(services.storage);
  const stores = createDataStores(documents, services);
  const syncRecordStore = createSyncRecordStore(documents);
  const relayDeduplicator = createRelayDeduplicator(documents);
  const storageStore = createStorageStore(documents);
  const entityStore = createEntityStore(stores);
  const runCommand = createCommandRunner(stores, entityStore, services.clock);

  const messenger = createMessenger('phone', services.watchLink, services.createId);
  const context = { ...stores, services, messenger, storageStore, syncRecordStore };
  const { syncStore, stopSync } = startSyncStore(context);
  startRelayHandler(context, relayDeduplicator, runCommand);
  startLogReceiver(context);
  if (syncRecordStore.getState().isResetRunning) void deleteAllData(context, documents);
  const stopLanguageRefresh = services.lifecycle.onForegroundChange(() =>
    stores.settingsStore.getState().refreshLanguage(),
  );

  return {
    ...stores,
    services,
    messenger,
    entityStore,
    syncStore,
    storageStore,
    testAction: (request) => testAction(context, runCommand, request),
    enterDemoMode: () => enterDemoMode(stores),
    leaveDemoMode: () => leaveDemoMode(stores),
    deleteAllData: () => deleteAllData(context, documents),
    dispose() {
      stopLanguageRefresh();
      stopSync();
      messenger.dispose();
    },
  };
}
