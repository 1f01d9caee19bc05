import { TEST_LOGINS } from '../dev/seed/users.js';
import { getButton, getField, getText, pressButton, requestSignInCode } from './support/actions.js';
import { createDevicePage } from './support/device.js';
import { spawnDevServer } from './support/devServer.js';
import { test as baseTest, expect } from './support/fixtures.js';

// The first page load waits for Metro. With a cold cache on two busy cores, that takes minutes.
const BUNDLE_TIMEOUT_MS = 900_000;

// The local push channel exists only in the dev entry point, which seeds and bundles on start.
const test = baseTest.extend({
  devServer: async ({}, provide) => {
    const devServer = await spawnDevServer();
    await provide(devServer);
    await devServer.stop();
  },

  phone: [
    async ({ browser, devServer }, provide) => {
      const page = await createDevicePage(browser, devServer, { permissions: ['notifications'] });
      await devServer.waitForApp();
      await page.goto('/');
      await devServer.waitForApi();
      await pressButton(page, 'Get started');
      await requestSignInCode(page, TEST_LOGINS.steward);
      await getField(page, 'Sign-in code').waitFor();
      const registration = page.waitForResponse('**/api/me/device-tokens');
      await getField(page, 'Sign-in code').fill(await devServer.readLatestCode());
      await registration;
      await provide(page);
      await page.context().close();
    },
    { timeout: BUNDLE_TIMEOUT_MS },
  ],
});

/** A browser's equivalent of locking the phone. */
function hidePage() {
  Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
  document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
}

async function listNotifications() {
  const registration = await navigator.serviceWorker.getRegistration('/notifications/');
  const notifications = (await registration?.getNotifications()) ?? [];
  return notifications.map(({ title, body }) => ({ title, body }));
}

async function clickNotification(title) {
  const notifications = await self.registration.getNotifications();
  const notification = notifications.find((candidate) => candidate.title === title);
  self.dispatchEvent(new self.NotificationEvent('notificationclick', { notification }));
}

test('Acceptance 3, Push on shift change', async ({ devServer, phone }) => {
  const admin = await devServer.signIn(TEST_LOGINS.admin);
  const steward = await devServer.signIn(TEST_LOGINS.steward);
  const { items: shifts } = await steward.ok.get('/me/shifts');
  const shift = shifts.find(({ start }) => Date.parse(start) > Date.now());
  const newPost = await admin.ok.post('/posts', {
    zoneId: shift.zoneId,
    name: 'Gate 9',
    x: 0,
    y: 0,
  });
  const expectedTitle = `Shift changed: ${shift.eventName}`;
  const expectedChange = `Post was ${shift.postName}, now Gate 9.`;

  // With the alert poll blocked, only the push channel can raise the notification.
  await phone.route('**/api/me/alerts', (route) => route.abort());
  await phone.evaluate(hidePage);
  await admin.ok.post(`/events/${shift.eventId}/rota`, {
    shifts: [{ ...shift, postId: newPost.id }],
  });

  await expect
    .poll(() => phone.evaluate(listNotifications))
    .toContainEqual({ title: expectedTitle, body: expect.stringContaining(expectedChange) });
  await expect(getButton(phone, /Gate 9.*Changed/)).toBeVisible();

  const [worker] = phone.context().serviceWorkers();
  await worker.evaluate(clickNotification, expectedTitle);
  await expect(getText(phone, expectedChange)).toBeVisible();
});
