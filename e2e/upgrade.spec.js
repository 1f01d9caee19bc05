import { buildVersion1Queue } from '../test-utils/server/version1Queue.js';
import { getText, pressButton, signIn } from './support/actions.js';
import { listConcerns, sendReport } from './support/concernSteps.js';
import { createDevicePage, goOffline, goOnline } from './support/device.js';
import { test as baseTest, expect } from './support/fixtures.js';
import { NEW_RELEASE_SELECTOR, startReleaseServer } from './support/releaseServer.js';

const test = baseTest.extend({
  releaseServer: async ({ server }, provide, testInfo) => {
    const releaseServer = await startReleaseServer(server, testInfo.outputPath('dist'));
    await provide(releaseServer);
    releaseServer.stop();
  },
});

const storeActions = (page, actions) =>
  page.evaluate((items) => {
    const sequenceKey = Object.keys(localStorage).find((key) => key.endsWith('.actions.sequence'));
    for (const item of items) {
      const itemKey = sequenceKey.replace(/sequence$/, `item.${item.clientId}`);
      localStorage.setItem(itemKey, JSON.stringify(item));
    }
  }, actions);

const listStoredActions = (page) =>
  page.evaluate(() =>
    Object.entries(localStorage)
      .filter(([key]) => key.includes('.actions.item.'))
      .map(([, json]) => JSON.parse(json))
      .map(({ kind, state, error }) => ({ kind, state, error })),
  );

test('a new web release is picked up without losing the queue', async ({
  browser,
  server,
  releaseServer,
  liveEvent,
}) => {
  await liveEvent.saveShift();
  const page = await createDevicePage(browser, releaseServer);
  await page.goto('/report');
  await pressButton(page, 'Get started');
  await signIn(page, server, liveEvent.steward.email);
  await page.getByRole('radio', { name: 'Blocked exit' }).waitFor();
  await goOffline(page);
  await sendReport(page);
  await expect(getText(page, '1 waiting')).toBeVisible();

  releaseServer.isApiAvailable = false;
  await releaseServer.publishRelease();
  await goOnline(page);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await pressButton(page, 'Reload');
  await expect(page.locator(NEW_RELEASE_SELECTOR)).toBeAttached();
  await expect(getText(page, '1 waiting')).toBeVisible();

  releaseServer.isApiAvailable = true;
  await expect.poll(() => listConcerns(liveEvent)).toHaveLength(1);
  await page.context().close();
});

test('the server accepts a stored version 1 action of every kind', async ({
  openApp,
  liveEvent,
  server,
}) => {
  const page = await openApp(liveEvent.admin, { path: '/profile/passkeys', goesOffline: true });
  await pressButton(page, 'Add a passkey');
  const listPasskeyIds = () =>
    server.db('passkeys').where({ userId: liveEvent.admin.id }).pluck('id');
  await expect.poll(listPasskeyIds).toHaveLength(1);
  const [passkeyId] = await listPasskeyIds();

  const actions = buildVersion1Queue(liveEvent.admin, passkeyId);
  await goOffline(page);
  await storeActions(page, actions);
  await page.goto('/');
  await expect(getText(page, `${actions.length} waiting`)).toBeVisible();
  await goOnline(page);
  await expect.poll(() => listStoredActions(page)).toEqual([]);
});
