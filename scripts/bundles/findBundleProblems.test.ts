import { FAKE_HUB_TOKEN } from '../../dev/fakeHub/fakeHubSettings';
import { findBundleProblems, type AppBuild } from './findBundleProblems';

const STYLES_PATH = 'node_modules/react-native-css-interop/.cache/android.js';

function createBuild(overrides: Partial<AppBuild> = {}): AppBuild {
  return {
    content: Buffer.from('bytecode'),
    sources: new Map([
      ['src/core/clock.ts', ''],
      [STYLES_PATH, '({rules:{"bg-background":{}}})'],
    ]),
    importedNativePackages: ['watch-link'],
    linkedPackages: ['http-client', 'watch-link'],
    ...overrides,
  };
}

describe.each(['phone', 'watch'] as const)('a %s bundle', (appKind) => {
  it('has no problem when it follows every rule', () => {
    expect(findBundleProblems(appKind, createBuild())).toEqual([]);
  });

  it.each([
    'dev/fakeHub/fakeHubHome.ts',
    'test/factories.ts',
    'src/core/clock.test.ts',
    'node_modules/react-native-web/dist/index.js',
  ])('must not contain %s', (sourcePath) => {
    const build = createBuild();
    build.sources.set(sourcePath, '');

    expect(findBundleProblems(appKind, build)).toEqual([`contains ${sourcePath}`]);
  });

  it('must not contain the test token', () => {
    const build = createBuild({ content: Buffer.from(`Bearer${FAKE_HUB_TOKEN}`) });

    expect(findBundleProblems(appKind, build)).toEqual(['contains FAKE_HUB_TOKEN']);
  });

  it('must link each native package that it imports', () => {
    const build = createBuild({ importedNativePackages: ['expo-haptics'] });

    expect(findBundleProblems(appKind, build)).toEqual(['needs expo-haptics, which is not linked']);
  });

  it('must link http-client although nothing imports it', () => {
    const build = createBuild({ linkedPackages: ['watch-link'] });

    expect(findBundleProblems(appKind, build)).toEqual(['needs http-client, which is not linked']);
  });

  it.each([
    ['absent', new Map<string, string>()],
    ['empty', new Map([[STYLES_PATH, '({rules:{}})']])],
  ])('must not have an %s NativeWind stylesheet', (_description, sources) => {
    const build = createBuild({ sources });

    expect(findBundleProblems(appKind, build)).toEqual([
      'has no NativeWind style for bg-background',
    ]);
  });
});

it.each([
  ['watch', 'src/phone/rooms/RoomsScreen.tsx'],
  ['watch', 'src/app/welcome.tsx'],
  ['phone', 'src/watch/WatchApp.tsx'],
] as const)('refuses a %s bundle that contains %s', (appKind, sourcePath) => {
  const build = createBuild();
  build.sources.set(sourcePath, '');

  expect(findBundleProblems(appKind, build)).toEqual([`contains ${sourcePath}`]);
});

it.each([
  ['phone', 'expo-sensors'],
  ['watch', 'expo-router'],
] as const)('refuses a %s build that links %s', (appKind, packageName) => {
  const build = createBuild();
  build.linkedPackages.push(packageName);

  expect(findBundleProblems(appKind, build)).toEqual([
    `links ${packageName}, which only the other app needs`,
  ]);
});

it.each([
  [4_500_000, []],
  [4_500_001, ['has 4500001 bytes; the limit is 4500000']],
])('reports for a watch bundle of %i bytes: %j', (byteCount, expected) => {
  const build = createBuild({ content: Buffer.alloc(byteCount) });

  expect(findBundleProblems('watch', build)).toEqual(expected);
});
