import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { WatchRuntime } from './createWatchRuntime';
import type { PreferencesState } from './preferencesStore';
import type { RouteState } from './routeStore';
import type { SnapshotState } from './snapshotStore';

export const WatchRuntimeContext = createContext<WatchRuntime | null>(null);

export function useWatchRuntime(): WatchRuntime {
  const runtime = use(WatchRuntimeContext);
  if (!runtime) throw new Error('useWatchRuntime requires a WatchRuntimeContext provider');
  return runtime;
}

export function useSnapshotStore<Value>(selector: (state: SnapshotState) => Value): Value {
  return useStore(useWatchRuntime().snapshotStore, selector);
}

export function usePreferencesStore<Value>(selector: (state: PreferencesState) => Value): Value {
  return useStore(useWatchRuntime().preferencesStore, selector);
}

export function useRouteStore<Value>(selector: (state: RouteState) => Value): Value {
  return useStore(useWatchRuntime().routeStore, selector);
}
