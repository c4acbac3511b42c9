import { Vibration } from 'react-native';

import type { WatchLink } from '../core/link/watchLink';
import { createCommonServices } from './createCommonServices';
import { appLifecycle } from './platform/appLifecycle';
import { networkMonitor } from './platform/networkMonitor';
import { createSensorSource } from './platform/sensorSource';
import type { WatchServices } from './serviceTypes';

export function createWatchServices(watchLink: WatchLink): WatchServices {
  return {
    ...createCommonServices(watchLink),
    sensors: createSensorSource(appLifecycle),
    network: networkMonitor,
    playVibration: (patternMs) => Vibration.vibrate(patternMs),
  };
}
