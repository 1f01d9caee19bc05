import { defineConfig } from '@playwright/test';
import { buildLaunchOptions } from './test-utils/server/chromium.js';

// Each of these starts a server of its own and runs for long, so they start first.
const OWN_SERVER_SPECS = ['push.spec.js', 'screens.spec.js', 'firstMatch.spec.js'];

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 3,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  projects: [
    { name: 'own server', testMatch: OWN_SERVER_SPECS },
    { name: 'shared server', testIgnore: OWN_SERVER_SPECS },
  ],
  use: {
    launchOptions: buildLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
