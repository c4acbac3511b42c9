import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

export type Manifest = AndroidConfig.Manifest.AndroidManifest;

/** Replaces the app's AndroidManifest.xml with the result of a pure function. */
export const withManifestTransform: ConfigPlugin<(manifest: Manifest) => Manifest> = (
  config,
  transformManifest,
) =>
  withAndroidManifest(config, (modConfig) => ({
    ...modConfig,
    modResults: transformManifest(modConfig.modResults),
  }));

/** Returns a copy of manifest whose `<application>` element has the attribute. */
export function setApplicationAttribute(manifest: Manifest, name: string, value: string): Manifest {
  const result = structuredClone(manifest);
  AndroidConfig.Manifest.getMainApplicationOrThrow(result).$[name] = value;
  return result;
}
