import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { listRoomDevices } from '../../src/core/model/homeQueries';
import { hasDirection, type Direction } from '../../src/core/model/zone';
import type { WatchRuntime } from '../../src/watch/runtime/createWatchRuntime';

interface AimButtonsProps {
  runtime: WatchRuntime;
  onAim(direction: Direction): void;
}

/** One button for each device with a direction in the watch's current room. */
export function AimButtons({ runtime, onAim }: AimButtonsProps): ReactElement[] {
  const home = useStore(runtime.snapshotStore, (state) => state.snapshot?.home);
  const { roomId, positionId } = useStore(runtime.preferencesStore, (state) => state.preferences);
  const room = home?.rooms.find(({ id }) => id === roomId) ?? home?.rooms[0];
  if (!home || !room) return [];

  return listRoomDevices(home, room.id, positionId)
    .filter(hasDirection)
    .map(({ id, name, bearingDeg, pitchMinDeg, pitchMaxDeg }) => (
      <button
        key={id}
        aria-label={`Aim at ${name}`}
        onClick={() =>
          onAim({ headingDeg: bearingDeg ?? 0, pitchDeg: (pitchMinDeg + pitchMaxDeg) / 2 })
        }
      >
        {name}
      </button>
    ));
}
