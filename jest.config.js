const expoPreset = require('jest-expo/jest-preset');

const LOGIC_DIRECTORIES = ['domain', 'db', 'plugins'];
const ESM_PACKAGES = [
  '@gluestack-ui',
  '@gorhom',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'react-redux',
];

const [packagePattern, ...otherPatterns] = expoPreset.transformIgnorePatterns;

module.exports = {
  // The first renderRouter call of a test file transforms every route.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: LOGIC_DIRECTORIES.map((directory) => `<rootDir>/${directory}/**/*.test.ts`),
      transformIgnorePatterns: expoPreset.transformIgnorePatterns,
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver.js',
      testMatch: ['<rootDir>/**/*.test.ts?(x)'],
      testPathIgnorePatterns: [
        '/node_modules/',
        ...LOGIC_DIRECTORIES.map((directory) => `<rootDir>/${directory}/`),
      ],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setUpNativeMocks.ts'],
      transformIgnorePatterns: [
        packagePattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
        ...otherPatterns,
      ],
    },
  ],
};
