import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { findPointingLocation } from '../../src/core/live/pointingLocation';
import { getMiddlePitchDeg, hasDirection, type Direction } from '../../src/core/model/zone';
import { roundBearingDeg } from '../../src/core/pointing/angles';
import type { WatchRuntime } from '../../src/watch/runtime/createWatchRuntime';

interface AimButtonsProps {
  runtime: WatchRuntime;
  onAim(direction: Direction): void;
}

/** One button for each device with a direction in the watch's room, Re-align offset included. */
export function AimButtons({ runtime, onAim }: AimButtonsProps): ReactElement[] {
  const home = useStore(runtime.snapshotStore, (state) => state.snapshot?.home);
  const preferences = useStore(runtime.preferencesStore, (state) => state.preferences);
  const location = home && findPointingLocation(home, preferences);
  if (!location) return [];
  const offsetDeg = runtime.getHeadingOffsetDeg(location.room.id, location.position?.id ?? null);

  return location.devices.filter(hasDirection).map((device) => (
    <button
      key={device.id}
      aria-label={`Aim at ${device.name}`}
      onClick={() =>
        onAim({
          headingDeg: roundBearingDeg((device.bearingDeg ?? 0) + offsetDeg),
          pitchDeg: getMiddlePitchDeg(device),
        })
      }
    >
      {device.name}
    </button>
  ));
}
