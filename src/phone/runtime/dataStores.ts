import type { StoreApi } from 'zustand/vanilla';

import type { PhoneServices } from '../../services/serviceTypes';
import type { DocumentStorage } from '../../services/storage/documentStorage';
import { createActivityStore, type ActivityState } from './activityStore';
import { createDemoStore, type DemoState } from './demoStore';
import { createHomeStore, type HomeState } from './homeStore';
import { createHubStore, type HubState } from './hubStore';
import { createSettingsStore, type SettingsState } from './settingsStore';

/** The stores that hold the user's data. Each has one document and depends on no other store. */
export interface DataStores {
  homeStore: StoreApi<HomeState>;
  settingsStore: StoreApi<SettingsState>;
  hubStore: StoreApi<HubState>;
  demoStore: StoreApi<DemoState>;
  activityStore: StoreApi<ActivityState>;
}

export function createDataStores(documents: DocumentStorage, services: PhoneServices): DataStores {
  return {
    homeStore: createHomeStore(documents, services.createId),
    settingsStore: createSettingsStore(documents, services.getSystemLocales),
    hubStore: createHubStore(documents, services),
    demoStore: createDemoStore(documents, services.clock),
    activityStore: createActivityStore(documents),
  };
}
