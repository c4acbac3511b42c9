import { withAppBuildGradle, type ConfigPlugin } from 'expo/config-plugins';

export function appendGradleScript(buildGradle: string, script: string): string {
  return buildGradle.includes(script) ? buildGradle : buildGradle + script;
}

/** Appends script to android/app/build.gradle, where it overrides the template's settings. */
export const withGradleScript: ConfigPlugin<string> = (config, script) =>
  withAppBuildGradle(config, (modConfig) => {
    modConfig.modResults.contents = appendGradleScript(modConfig.modResults.contents, script);
    return modConfig;
  });
