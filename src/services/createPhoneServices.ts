import { getStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';

import type { WatchLink } from '../core/link/watchLink';
import { createCommonServices } from './createCommonServices';
import { fileTransfer } from './platform/fileTransfer';
import { playHaptic } from './platform/haptics';
import type { PhoneServices } from './serviceTypes';

export function createPhoneServices(watchLink: WatchLink): PhoneServices {
  return {
    ...createCommonServices(watchLink),
    appVersion: Constants.expoConfig?.version ?? '',
    files: fileTransfer,
    playHaptic,
    // A clipboard that cannot be read is treated as an empty one.
    readClipboard: () => getStringAsync().catch(() => ''),
  };
}
