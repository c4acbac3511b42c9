import type { WatchState } from '../../core/link/linkMessages';
import type { Route } from '../../core/link/watchReport';
import { findPointingLocation } from '../../core/live/pointingLocation';
import { EMPTY_HOME } from '../../core/model/home';
import { countRecords } from '../../core/model/homeQueries';
import type { WatchContext } from './watchContext';

/** Returns the state that the watch sends with each sync request and acknowledgement. */
export function getWatchState(context: WatchContext, route: Route): WatchState {
  const { snapshot, version, hasUnreadableData } = context.snapshotStore.getState();
  const home = snapshot?.home ?? EMPTY_HOME;
  const location = findPointingLocation(home, context.preferencesStore.getState().preferences);
  const observations = context.observationStore.getState();

  return {
    version,
    tokenConnectionId: context.tokenStore.getState().hubToken?.connectionId ?? null,
    rejectedConnectionId: observations.rejectedConnectionId,
    report: {
      roomName: location?.room.name ?? null,
      route,
      sensorAvailability: observations.sensorAvailability,
      sampleRateHz: observations.sampleRateHz,
      ...countRecords(home),
      hasUnreadableData,
    },
  };
}
