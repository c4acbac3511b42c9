const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Directories of src/, highest first. A layer imports only from the layers after it. */
const LAYERS = ['app', 'phone', 'watch', 'components', 'services', 'theme', 'i18n', 'core'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
  message: `src/${layer} must not import a higher layer.`,
}));

const ZOD_ROOT_IMPORT = {
  name: 'zod',
  message: 'Import zod/v3. The root entry adds 0.6 MB, with every locale, to each bundle.',
};

const HERMES_MESSAGE = 'Node and Chromium have this API, but Hermes does not.';

const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'DurationFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Locale' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Promise', property: 'try' },
  { object: 'RegExp', property: 'escape' },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const HERMES_MISSING_GLOBALS = ['Buffer', 'Iterator', 'crypto', 'document', 'localStorage'].map(
  (name) => ({ name, message: HERMES_MESSAGE }),
);

/** Code that works in the simulator and in Jest, and fails on Android. */
const ANDROID_RESTRICTED_SYNTAX = [
  {
    selector: 'MemberExpression[object.name="router"][property.name="push"]',
    message: 'A double tap calls router.push twice and opens two screens. Use router.navigate.',
  },
  {
    selector:
      'CallExpression[callee.property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]' +
      '[callee.object.callee.property.name=/^(entries|keys|values)$/][callee.object.arguments.length=0]',
    message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
  },
  {
    selector:
      'JSXOpeningElement[name.object.name="Animated"] > JSXAttribute[name.name="className"]',
    message: 'className has no effect beside an animated style. Put it on a child View.',
  },
  {
    selector:
      'JSXOpeningElement:not(:has(JSXAttribute[name.name="collapsable"])) > JSXAttribute[name.name="aria-live"]',
    message: 'On Android, aria-live works only on a View with collapsable={false}.',
  },
  {
    selector: 'JSXAttribute[name.name="style"] > JSXExpressionContainer > :function',
    message: 'NativeWind drops a function style on Android. Use an active: class.',
  },
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'watch/android', 'test-results'] },
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      // tsc checks imported names; these rules would parse every dependency again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['**/*.test.*', 'test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**', 'modules/**', 'index.tsx', 'watch/index.tsx'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', ...HERMES_MISSING_GLOBALS],
      'no-restricted-imports': ['error', { paths: [ZOD_ROOT_IMPORT] }],
      'no-restricted-properties': ['error', ...HERMES_MISSING_PROPERTIES],
      'no-restricted-syntax': ['error', ...ANDROID_RESTRICTED_SYNTAX],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './src/phone', from: './src/watch' },
            { target: '.', from: ['./dev', './test', './e2e', './bench'] },
          ],
        },
      ],
    },
  },
  {
    files: ['src/core/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [ZOD_ROOT_IMPORT],
          patterns: [
            {
              regex: '^(react|expo|@expo|@shopify|nativewind|zustand)',
              message: 'src/core is pure TypeScript, without React or Expo.',
            },
          ],
        },
      ],
    },
  },
]);
