// Lets this file import TypeScript modules.
import 'tsx/cjs';

import { createAppConfig } from '../plugins/createAppConfig';
import { withUncachedBundle } from '../plugins/withUncachedBundle';
import { withWearOs } from '../plugins/withWearOs';

const config = createAppConfig('watch', {
  // NativeWind warns when this is absent.
  userInterfaceStyle: 'dark',
  // API level 30 is Wear OS 3.
  plugins: [['expo-build-properties', { android: { minSdkVersion: 30 } }]],
});

export default withUncachedBundle(withWearOs(config));
