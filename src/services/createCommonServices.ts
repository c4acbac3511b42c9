import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import { systemClock } from '../core/clock';
import type { WatchLink } from '../core/link/watchLink';
import { createHttpHubClient } from './hub/createHttpHubClient';
import { appLifecycle } from './platform/appLifecycle';
import { setKeepAwake } from './platform/keepAwake';
import { createMmkvStorage } from './platform/mmkvStorage';
import { secureStorage } from './platform/secureStorage';
import type { CommonServices } from './serviceTypes';

export function createCommonServices(watchLink: WatchLink): CommonServices {
  return {
    clock: systemClock,
    createId: randomUUID,
    storage: createMmkvStorage(),
    secureStorage,
    lifecycle: appLifecycle,
    watchLink,
    createHubClient: createHttpHubClient,
    getSystemLocales: () => getLocales().map((locale) => locale.languageTag),
    setKeepAwake,
  };
}
