import { useState } from 'react';

import type { PointingLocation } from '../../core/live/pointingLocation';
import type { SensorAvailability } from '../../core/sensors/samples';
import { usePreferencesStore } from '../runtime/WatchRuntimeContext';

type WatchScreen = 'live' | 'rooms' | 'devices' | 'realign' | 'calibration';

interface WatchNavigation {
  screen: WatchScreen;
  openScreen: (screen: WatchScreen) => void;
  closeScreen: () => void;
}

/** The watch has no router. A first-run screen opens by itself until it is finished or closed. */
export function useWatchNavigation(
  location: PointingLocation | null,
  sensorAvailability: SensorAvailability | null,
): WatchNavigation {
  const { forearmAxisSign, chosenDeviceId } = usePreferencesStore((state) => state.preferences);
  const [openedScreen, setOpenedScreen] = useState<WatchScreen | null>(null);
  const [closedScreens, setClosedScreens] = useState<Partial<Record<WatchScreen, true>>>({});

  function getInitialScreen(): WatchScreen {
    if (!location || sensorAvailability === null) return 'live';
    const needsCalibration = sensorAvailability !== 'none' && forearmAxisSign === null;
    if (needsCalibration && !closedScreens.calibration) return 'calibration';
    const needsDevice =
      sensorAvailability !== 'all' && !location.devices.some(({ id }) => id === chosenDeviceId);
    return needsDevice && !closedScreens.devices ? 'devices' : 'live';
  }

  const screen = openedScreen ?? getInitialScreen();
  return {
    screen,
    openScreen: setOpenedScreen,
    closeScreen() {
      setClosedScreens({ ...closedScreens, [screen]: true });
      setOpenedScreen(null);
    },
  };
}
