const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Directories of src/, highest first. A layer imports only from the layers after it. */
const LAYERS = ['app', 'phone', 'watch', 'components', 'services', 'theme', 'i18n', 'core'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
  message: `src/${layer} must not import a higher layer.`,
}));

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
