import { getSignedAngleDeg } from '../../core/pointing/angles';
import type { WatchContext } from './watchContext';

export interface Alignment {
  /** Returns the offset that pointing and capture subtract; 0 until the first Re-align. */
  getHeadingOffsetDeg(roomId: string, positionId: string | null): number;
  /** measuredHeadingDeg is the landmark's raw heading. Does nothing without a reference heading. */
  saveAlignment(roomId: string, positionId: string | null, measuredHeadingDeg: number): void;
}

export function createAlignment({ snapshotStore, preferencesStore }: WatchContext): Alignment {
  return {
    getHeadingOffsetDeg: (roomId, positionId) =>
      preferencesStore.getState().preferences.headingOffsetsDeg[positionId ?? roomId] ?? 0,

    saveAlignment(roomId, positionId, measuredHeadingDeg) {
      const locationId = positionId ?? roomId;
      const { rooms = [], positions = [] } = snapshotStore.getState().snapshot?.home ?? {};
      const location = [...rooms, ...positions].find(({ id }) => id === locationId);
      if (!location || location.referenceHeadingDeg === null) return;

      const offsetDeg = getSignedAngleDeg(location.referenceHeadingDeg, measuredHeadingDeg);
      const { preferences, updatePreferences } = preferencesStore.getState();
      updatePreferences({
        headingOffsetsDeg: { ...preferences.headingOffsetsDeg, [locationId]: offsetDeg },
      });
    },
  };
}
