import type { ConfigPlugin } from 'expo/config-plugins';

import { withGradleScript } from './withGradleScript';

const UNCACHED_BUNDLE_GRADLE = `
// Added by plugins/withUncachedBundle.ts.
tasks.matching { it.name == 'createBundleReleaseJsAndAssets' }.configureEach {
    it.outputs.upToDateWhen { false }
}
`;

/**
 * Makes every release build bundle the JavaScript again. Gradle tracks only the files below the
 * project root, so the watch build would otherwise keep its old bundle after a change in src/.
 */
export const withUncachedBundle: ConfigPlugin = (config) =>
  withGradleScript(config, UNCACHED_BUNDLE_GRADLE);
