import type { ConfigPlugin } from 'expo/config-plugins';

import { withResourceFile } from './withResourceFile';

// Only Play services reads the array, so resource shrinking would remove it as unused.
const KEEP_RULE_XML = `
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@array/android_wear_capabilities" />`;

/** Declares the capability by which the other Tino app finds this one. */
export const withWearCapability: ConfigPlugin<string> = (config, capability) => {
  const configWithCapability = withResourceFile(config, {
    resourcePath: 'values/wear.xml',
    xml: `
<resources>
  <string-array name="android_wear_capabilities" translatable="false">
    <item>${capability}</item>
  </string-array>
</resources>`,
  });
  // Not raw/keep.xml, which the JavaScript bundling step generates for fonts and images.
  return withResourceFile(configWithCapability, {
    resourcePath: 'raw/wear_keep.xml',
    xml: KEEP_RULE_XML,
  });
};
