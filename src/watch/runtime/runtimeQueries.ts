import { findPointingLocation, type PointingLocation } from '../../core/live/pointingLocation';
import { EMPTY_HOME, type Home } from '../../core/model/home';
import type { WatchRuntime } from './createWatchRuntime';

export function getHome({ snapshotStore }: WatchRuntime): Home {
  return snapshotStore.getState().snapshot?.home ?? EMPTY_HOME;
}

export function getPointingLocation(runtime: WatchRuntime): PointingLocation | null {
  return findPointingLocation(getHome(runtime), runtime.preferencesStore.getState().preferences);
}
