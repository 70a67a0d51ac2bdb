const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** A layer may import only the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'store', 'services', 'db', 'domain', 'constants'];
const UNSHIPPED_DIRECTORIES = ['dev', 'test', 'e2e', 'bench', 'scripts'];
const SHIPPED_FILES = ['index.tsx', 'App.tsx', `{${LAYERS.join(',')},modules}/**/*.{ts,tsx}`];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const NETWORK_MESSAGE = 'App code must not use the network.';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1),
  message: `Imports run one way: ${LAYERS.join(' → ')}.`,
}));

const missingHermesProperties = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'crypto', property: 'randomUUID' },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const networkProperties = [
  ...NETWORK_GLOBALS,
  'sendBeacon',
  'downloadFileAsync',
  'createDownloadTask',
  'createUploadTask',
  'upload',
  'getExpoPushTokenAsync',
  'getDevicePushTokenAsync',
].map((property) => ({ property, message: NETWORK_MESSAGE }));

const networkImports = [
  { name: 'expo/fetch' },
  { name: 'expo-file-system/legacy' },
  { name: 'expo-notifications', importNames: ['getExpoPushTokenAsync', 'getDevicePushTokenAsync'] },
].map((restriction) => ({ ...restriction, message: NETWORK_MESSAGE }));

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    'ios',
    'android',
    'bench/.build',
    'playwright-report',
    'test-results',
  ]),
  expoConfig,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: '.', from: UNSHIPPED_DIRECTORIES, message: 'This directory does not ship.' },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-imports': ['error', { paths: networkImports }],
      'no-restricted-properties': [
        'error',
        ...missingHermesProperties,
        ...networkProperties,
        { property: 'localeCompare', message: 'It builds a collator per call; use compareNames.' },
      ],
    },
  },
  {
    files: ['{domain,db}/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(react|expo|@expo)', message: 'domain/ and db/ are plain TypeScript.' },
          ],
        },
      ],
    },
  },
]);
