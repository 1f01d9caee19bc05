const expoPreset = require('jest-expo/jest-preset');

// These publish ES modules only, so the app's tests must compile them.
const ES_PACKAGES = '@noble|@reduxjs|@formatjs|immer|react-redux|@shopify/flash-list';

module.exports = {
  testTimeout: 60_000,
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
      transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', `(?!(${ES_PACKAGES}|`),
      ),
    },
  ],
};
