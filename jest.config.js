const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify',
  '@gorhom',
  'nativewind',
];

const commonOptions = {
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/hubContract/'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...commonOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testRegex: '(?<!\\.native)\\.test\\.ts$',
      setupFiles: ['<rootDir>/test/setup/seedPropertyTests.ts'],
      transform: {
        '\\.[jt]s$': [
          'babel-jest',
          {
            configFile: false,
            presets: ['@babel/preset-typescript'],
            plugins: ['@babel/plugin-transform-modules-commonjs'],
          },
        ],
      },
    },
    {
      ...commonOptions,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['**/*.test.tsx', '**/*.native.test.ts'],
      testEnvironment: '<rootDir>/test/setup/androidEnvironment.js',
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: [
        'react-native-gesture-handler/jestSetup.js',
        '@shopify/react-native-skia/jestSetup.js',
        '@shopify/flash-list/jestSetup.js',
      ],
      setupFilesAfterEnv: ['<rootDir>/test/setup/mockNativeModules.ts'],
      moduleNameMapper: { '\\.css$': '<rootDir>/test/setup/emptyStylesheet.js' },
      transform: {
        '\\.[jt]sx?$': [
          'babel-jest',
          {
            caller: {
              name: 'metro',
              bundler: 'metro',
              platform: 'android',
              supportsReactCompiler: true,
            },
          },
        ],
      },
    },
  ],
};
