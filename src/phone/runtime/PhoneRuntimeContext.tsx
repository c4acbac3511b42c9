import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { ActivityState } from './activityStore';
import type { PhoneRuntime } from './createPhoneRuntime';
import type { DemoState } from './demoStore';
import type { EntityState } from './entityStore';
import type { HomeState } from './homeStore';
import type { HubState } from './hubStore';
import type { SettingsState } from './settingsStore';
import type { StorageState } from './storageStore';
import type { SyncState } from './syncStore';

export const PhoneRuntimeContext = createContext<PhoneRuntime | null>(null);

export function usePhoneRuntime(): PhoneRuntime {
  const runtime = use(PhoneRuntimeContext);
  if (!runtime) throw new Error('usePhoneRuntime requires a PhoneRuntimeContext provider');
  return runtime;
}

export function useHomeStore<Value>(selector: (state: HomeState) => Value): Value {
  return useStore(usePhoneRuntime().homeStore, selector);
}

export function useSettingsStore<Value>(selector: (state: SettingsState) => Value): Value {
  return useStore(usePhoneRuntime().settingsStore, selector);
}

export function useHubStore<Value>(selector: (state: HubState) => Value): Value {
  return useStore(usePhoneRuntime().hubStore, selector);
}

export function useEntityStore<Value>(selector: (state: EntityState) => Value): Value {
  return useStore(usePhoneRuntime().entityStore, selector);
}

export function useDemoStore<Value>(selector: (state: DemoState) => Value): Value {
  return useStore(usePhoneRuntime().demoStore, selector);
}

export function useActivityStore<Value>(selector: (state: ActivityState) => Value): Value {
  return useStore(usePhoneRuntime().activityStore, selector);
}

export function useSyncStore<Value>(selector: (state: SyncState) => Value): Value {
  return useStore(usePhoneRuntime().syncStore, selector);
}

export function useStorageStore<Value>(selector: (state: StorageState) => Value): Value {
  return useStore(usePhoneRuntime().storageStore, selector);
}
