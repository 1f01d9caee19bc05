import { test as baseTest, expect } from '@playwright/test';
import { getLondonDate, HOUR_MS, MINUTE_MS, toIso } from '../../rules/time.js';
import { createEventFixture } from '../../test-utils/server/fixtures.js';
import { startProductionServer } from '../../test-utils/server/productionServer.js';
import { pressButton, signIn } from './actions.js';
import { createDevicePage, LAPTOP_VIEWPORT, PHONE_VIEWPORT } from './device.js';

export { expect };

/** Appends uncaught exceptions, console errors and requests to other hosts to `problems`. */
function collectProblems(page, serverUrl, problems) {
  page.on('pageerror', (error) => problems.push(error.stack));
  page.on('console', (message) => {
    const isNetworkLog = message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !isNetworkLog) problems.push(message.text());
  });
  page.context().on('request', (request) => {
    const { protocol, origin } = new URL(request.url());
    if (protocol.startsWith('http') && origin !== serverUrl) problems.push(`Request to ${origin}`);
  });
}

export const test = baseTest.extend({
  server: [
    async ({}, provide) => {
      const server = await startProductionServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /** A createEventFixture whose default shift starts in 30 minutes. */
  liveEvent: async ({ server }, provide) => {
    const startMs = (Math.floor(Date.now() / MINUTE_MS) + 30) * MINUTE_MS;
    const interval = { start: toIso(startMs), end: toIso(startMs + 4 * HOUR_MS) };
    await provide(await createEventFixture(server, { date: getLondonDate(startMs), interval }));
  },

  /** `openApp(user, { path, ...deviceOptions })` signs in on a new device. `user` may be null. */
  openApp: async ({ browser, server, serviceWorkers }, provide) => {
    const pages = [];
    const problems = [];

    await provide(async (user, { path = '/', ...deviceOptions } = {}) => {
      const viewport = user?.role === 'admin' ? LAPTOP_VIEWPORT : PHONE_VIEWPORT;
      const page = await createDevicePage(browser, server, {
        viewport,
        serviceWorkers,
        ...deviceOptions,
      });
      pages.push(page);
      collectProblems(page, server.url, problems);
      await page.goto(path);
      await pressButton(page, 'Get started');
      if (user) await signIn(page, server, user.email);
      return page;
    });

    await Promise.all(pages.map((page) => page.context().close()));
    expect(problems).toEqual([]);
  },
});
