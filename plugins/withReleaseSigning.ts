import { withAppBuildGradle, type ConfigPlugin } from 'expo/config-plugins';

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

export function addReleaseSigning(buildGradle: string): string {
  if (buildGradle.includes(RELEASE_SIGNING_GRADLE)) return buildGradle;
  return buildGradle + RELEASE_SIGNING_GRADLE;
}

/**
 * Signs release builds with the key in the user's Gradle properties. Both apps read the same
 * properties, because the Data Layer connects only apps with the same signature.
 */
export const withReleaseSigning: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (modConfig) => {
    modConfig.modResults.contents = addReleaseSigning(modConfig.modResults.contents);
    return modConfig;
  });
