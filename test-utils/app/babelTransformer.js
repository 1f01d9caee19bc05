const { createTransformer } = require('babel-jest');

// Compiles as Metro does for a phone: for Hermes, and with each import deferred until first use.
// A test file then transforms and loads only the modules that it runs.
module.exports = createTransformer({
  caller: { name: 'metro', bundler: 'jest', platform: 'ios', engine: 'hermes' },
  overrides: [
    {
      // These register Jest hooks when they are imported.
      exclude: ['./__tests__', './test-utils'],
      presets: [['babel-preset-expo', { lazyImports: () => true }]],
    },
  ],
});
