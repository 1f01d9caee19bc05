const expoPreset = require('jest-expo/jest-preset');

// These packages publish only ES modules, so the app's tests must transform them.
const ESM_PACKAGES = '@noble|@reduxjs|@formatjs|immer|react-redux|@shopify/flash-list';

module.exports = {
  testTimeout: 60_000,
  // The default leaves one core free, so a two-core machine would run the files serially.
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/__tests__/{rules,server}/**/*.test.js'],
      transform: {},
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/__tests__/app/**/*.test.{js,jsx}'],
      setupFilesAfterEnv: ['<rootDir>/test-utils/app/setup.js'],
      resolver: 'react-native-worklets/jest/resolver',
      transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`),
      ),
    },
  ],
};
