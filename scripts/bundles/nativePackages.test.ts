import path from 'node:path';

import { listLinkedPackages, listNativePackages } from './nativePackages';

const REPOSITORY_DIRECTORY = path.join(__dirname, '../..');

it.each([
  ['node_modules/expo-sensors/build/index.js', ['expo-sensors']],
  ['node_modules/@shopify/react-native-skia/src/index.ts', ['@shopify/react-native-skia']],
  ['modules/watch-link/index.ts', ['watch-link']],
  ['node_modules/react-native-reanimated/node_modules/semver/index.js', []],
  ['node_modules/zod/index.js', []],
  ['src/core/clock.ts', []],
])('maps %s to the native packages %j', (sourcePath, expected) => {
  expect(listNativePackages([sourcePath], REPOSITORY_DIRECTORY)).toEqual(expected);
});

it('lists the local, Expo and React Native modules that the watch links', () => {
  const linkedPackages = listLinkedPackages(path.join(REPOSITORY_DIRECTORY, 'watch'));

  expect(linkedPackages).toEqual(
    expect.arrayContaining(['watch-link', 'expo-sensors', 'react-native-mmkv']),
  );
});
