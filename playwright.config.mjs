import { defineConfig } from '@playwright/test';
import { buildLaunchOptions } from './test-utils/server/chromium.js';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 3,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: buildLaunchOptions(),
    actionTimeout: 20_000,
    // Caching the app takes about a second per page, so only files that go offline allow it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
