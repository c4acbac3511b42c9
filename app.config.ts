// Lets this file import TypeScript modules.
import 'tsx/cjs';

import { createAppConfig } from './plugins/createAppConfig';
import { PALETTES } from './src/theme/tokens';

export default createAppConfig('phone', {
  // expo-router requires a scheme in a release build.
  scheme: 'tino',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-localization',
    [
      'expo-splash-screen',
      {
        image: './assets/mark-light.png',
        imageWidth: 240,
        backgroundColor: PALETTES.light.background,
        dark: { image: './assets/mark-dark.png', backgroundColor: PALETTES.dark.background },
      },
    ],
  ],
});
