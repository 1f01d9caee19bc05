import { test as baseTest, expect } from '@playwright/test';
import { getLondonDate, HOUR_MS, MINUTE_MS, toIso } from '../../rules/time.js';
import { createEventFixture } from '../../test-utils/server/fixtures.js';
import { startProductionServer } from '../../test-utils/server/productionServer.js';
import { pressButton, signIn } from './actions.js';
import { createDevicePage, LAPTOP_VIEWPORT, PHONE_VIEWPORT, setAnimationRate } from './device.js';
import { storeSession } from './storedSession.js';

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
  /** Frames are rendered in software, so animations run fast unless a test is about movement. */
  animationRate: [100, { option: true }],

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

  /**
   * `openApp(user, options)` opens `path` on a new device, signed in as `user` unless that is null.
   * - `goesOffline` allows the service worker, which takes about a second to cache the app.
   * - `usesSignInScreens` passes the introduction and signs in by e-mail, instead of storing a session.
   * Other options are those of createDevicePage.
   */
  openApp: async ({ browser, server, animationRate }, provide) => {
    const pages = [];
    const problems = [];

    await provide(async (user, options = {}) => {
      const { path = '/', goesOffline, usesSignInScreens = !user, ...deviceOptions } = options;
      const viewport = user?.role === 'admin' ? LAPTOP_VIEWPORT : PHONE_VIEWPORT;
      const page = await createDevicePage(browser, server, {
        viewport,
        serviceWorkers: goesOffline ? 'allow' : 'block',
        ...deviceOptions,
      });
      pages.push(page);
      collectProblems(page, server.url, problems);
      await setAnimationRate(page, animationRate);
      if (usesSignInScreens) {
        await page.goto(path);
        await pressButton(page, 'Get started');
        if (user) await signIn(page, server, user.email);
      } else {
        await storeSession(page, server, user);
        await page.goto(path);
        await page.getByRole('heading', { level: 1 }).waitFor();
      }
      return page;
    });

    await Promise.all(pages.map((page) => page.context().close()));
    expect(problems).toEqual([]);
  },
});
