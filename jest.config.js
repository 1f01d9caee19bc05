const { availableParallelism } = require('node:os');
const expoPreset = require('jest-expo/jest-preset');

// These packages publish only ES modules, so the app's tests must transform them.
const ESM_PACKAGES = '@noble|@reduxjs|@formatjs|immer|react-redux|@shopify/flash-list';
// More workers could exceed PostgreSQL's default max_connections of 100.
const MAX_WORKER_COUNT = 8;

module.exports = {
  // With a cold cache, the first app test also compiles the app.
  testTimeout: 180_000,
  // The default leaves one core free, so a two-core machine would run the files serially.
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/__tests__/{rules,server}/**/*.test.js'],
      testEnvironment: '<rootDir>/test-utils/server/jestEnvironment.js',
      transform: {},
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/__tests__/app/**/*.test.{js,jsx}'],
      setupFilesAfterEnv: ['<rootDir>/test-utils/app/setup.js'],
      resolver: 'react-native-worklets/jest/resolver',
      // Looking up a global in Jest's sandbox is slow, and React does so for every element.
      sandboxInjectedGlobals: ['Array', 'Error', 'JSON', 'Map', 'Math', 'Object', 'Set', 'String'],
      transform: { '\\.[jt]sx?$': '<rootDir>/test-utils/app/babelTransformer.js' },
      transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`),
      ),
    },
  ],
};
