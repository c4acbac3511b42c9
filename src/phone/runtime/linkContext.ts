import type { StoreApi } from 'zustand/vanilla';

import type { Messenger } from '../../core/link/messenger';
import type { PhoneServices } from '../../services/serviceTypes';
import type { DataStores } from './dataStores';
import type { StorageState } from './storageStore';
import type { SyncRecord } from './syncRecord';

/** The dependencies of the phone's link handlers. */
export interface LinkContext extends DataStores {
  services: PhoneServices;
  messenger: Messenger;
  storageStore: StoreApi<StorageState>;
  syncRecordStore: StoreApi<SyncRecord>;
}
