// Lets this file import TypeScript modules.
import 'tsx/cjs';

import { createAppConfig } from '../plugins/createAppConfig';
import { withWearOs } from '../plugins/withWearOs';

export default withWearOs(
  createAppConfig('watch', {
    userInterfaceStyle: 'dark',
    // API level 30 is Wear OS 3.
    plugins: [['expo-build-properties', { android: { minSdkVersion: 30 } }]],
  }),
);
