import path from 'node:path';
import type { ExpoConfig } from 'expo/config';

import { WEAR_CAPABILITIES } from '../modules/watch-link/capabilities';
import { version } from '../package.json';
import { PALETTES } from '../src/theme/tokens';
import { getVersionCode, type AppKind } from './versionCode';
import { withDeviceTransferDisabled } from './withDeviceTransferDisabled';
import { withNetworkSecurity } from './withNetworkSecurity';
import { withReleaseSigning } from './withReleaseSigning';
import { withWearCapability } from './withWearCapability';

const COMMON_PERMISSIONS = ['INTERNET', 'VIBRATE', 'WAKE_LOCK'];

/** PRIVACY.md gives the purpose of each. */
const PERMISSIONS: Record<AppKind, string[]> = {
  phone: COMMON_PERMISSIONS,
  watch: [...COMMON_PERMISSIONS, 'ACCESS_NETWORK_STATE', 'HIGH_SAMPLING_RATE_SENSORS'],
};

const BLOCKED_PERMISSIONS = [
  // From Expo's template and expo-file-system.
  'SYSTEM_ALERT_WINDOW',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  // From expo-sensors, for its pedometer.
  'ACTIVITY_RECOGNITION',
  // From expo-network, for the IP address.
  'ACCESS_WIFI_STATE',
  // From androidx.biometric, a dependency of expo-secure-store.
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
];

/** Returns the Expo config that both apps share, extended by the fields of one app. */
export function createAppConfig(
  appKind: AppKind,
  appFields: Omit<ExpoConfig, 'name' | 'slug' | 'android'>,
): ExpoConfig {
  let config: ExpoConfig = {
    name: 'Tino',
    slug: `tino-${appKind}`,
    version,
    platforms: ['android'],
    primaryColor: PALETTES.dark.primary,
    experiments: { reactCompiler: true },
    android: {
      // The Data Layer connects only apps with the same application ID.
      package: 'app.tino.remote',
      versionCode: getVersionCode(version, appKind),
      allowBackup: false,
      permissions: PERMISSIONS[appKind],
      blockedPermissions: BLOCKED_PERMISSIONS,
      adaptiveIcon: {
        backgroundColor: PALETTES.dark.surfaceRaised,
        foregroundImage: path.join(__dirname, '../assets/mark-dark.png'),
        monochromeImage: path.join(__dirname, '../assets/mark-monochrome.png'),
      },
    },
    ...appFields,
  };
  config = withDeviceTransferDisabled(config);
  config = withNetworkSecurity(config);
  config = withReleaseSigning(config);
  return withWearCapability(config, WEAR_CAPABILITIES[appKind]);
}
