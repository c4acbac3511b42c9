import type { WatchState } from '../../core/link/linkMessages';
import type { Route } from '../../core/link/watchReport';
import { EMPTY_HOME } from '../../core/model/home';
import type { WatchContext } from './watchContext';

/** Returns the state that the watch sends with each sync request and acknowledgement. */
export function getWatchState(context: WatchContext, route: Route): WatchState {
  const { snapshot, version, hasUnreadableData } = context.snapshotStore.getState();
  const { rooms, devices, mappings, profiles } = snapshot?.home ?? EMPTY_HOME;
  const { roomId } = context.preferencesStore.getState().preferences;
  const observations = context.observationStore.getState();
  const room = rooms.find(({ id }) => id === roomId) ?? rooms[0];

  return {
    version,
    tokenConnectionId: context.tokenStore.getState().hubToken?.connectionId ?? null,
    rejectedConnectionId: observations.rejectedConnectionId,
    report: {
      roomName: room?.name ?? null,
      route,
      sensorAvailability: observations.sensorAvailability,
      sampleRateHz: observations.sampleRateHz,
      roomCount: rooms.length,
      deviceCount: devices.length,
      mappingCount: mappings.length,
      profileCount: profiles.length,
      hasUnreadableData,
    },
  };
}
