import type { ConfigPlugin } from 'expo/config-plugins';

import { withGradleScript } from './withGradleScript';

const RELEASE_SIGNING_GRADLE = `
// Added by plugins/withReleaseSigning.ts. Without these properties, a release uses the debug key.
if (project.hasProperty('TINO_STORE_FILE')) {
    android {
        signingConfigs {
            release {
                storeFile file(TINO_STORE_FILE)
                storePassword TINO_STORE_PASSWORD
                keyAlias TINO_KEY_ALIAS
                keyPassword TINO_KEY_PASSWORD
            }
        }
        buildTypes {
            release {
                signingConfig signingConfigs.release
            }
        }
    }
}
`;

/**
 * Signs release builds with the key in the user's Gradle properties. Both apps read the same
 * properties, because the Data Layer connects only apps with the same signature.
 */
export const withReleaseSigning: ConfigPlugin = (config) =>
  withGradleScript(config, RELEASE_SIGNING_GRADLE);
