import { AndroidConfig, withAndroidStyles, type ConfigPlugin } from 'expo/config-plugins';

import { withManifestTransform, type Manifest } from './manifestTransform';

type Styles = AndroidConfig.Resources.ResourceXML;

const WATCH_FEATURE = 'android.hardware.type.watch';

/** Returns a copy of manifest that declares a Wear OS app which needs its phone app. */
export function addWearDeclarations(manifest: Manifest): Manifest {
  const result = structuredClone(manifest);
  const features = result.manifest['uses-feature'] ?? [];
  result.manifest['uses-feature'] = [
    ...features.filter((feature) => feature.$['android:name'] !== WATCH_FEATURE),
    { $: { 'android:name': WATCH_FEATURE, 'android:required': 'true' } },
  ];

  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(result);
  AndroidConfig.Manifest.addUsesLibraryItemToMainApplication(application, {
    name: 'com.google.android.wearable',
    required: true,
  });
  AndroidConfig.Manifest.addMetaDataItemToMainApplication(
    application,
    'com.google.android.wearable.standalone',
    'false',
  );
  return result;
}

/**
 * Returns a copy of styles with a black window at launch and afterwards. It replaces the template's
 * placeholder splash image; from API level 31, Wear OS draws the launcher icon on it.
 */
export function setBlackWindowBackground(styles: Styles): Styles {
  let result = structuredClone(styles);
  for (const name of ['AppTheme', 'Theme.App.SplashScreen']) {
    result = AndroidConfig.Styles.assignStylesValue(result, {
      add: true,
      parent: { name },
      name: 'android:windowBackground',
      value: '@android:color/black',
    });
  }
  return result;
}

export const withWearOs: ConfigPlugin = (config) =>
  withAndroidStyles(withManifestTransform(config, addWearDeclarations), (modConfig) => ({
    ...modConfig,
    modResults: setBlackWindowBackground(modConfig.modResults),
  }));
