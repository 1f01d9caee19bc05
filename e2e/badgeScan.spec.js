import { MINUTE_MS } from '../rules/time.js';
import { getText } from './support/actions.js';
import {
  bookStewards,
  captureBadgeQrCode,
  goOfflineAfterPrefetch,
  installVirtualCamera,
  openCaptainTool,
} from './support/captainSteps.js';
import { goOffline, goOnline } from './support/device.js';
import { expect, test } from './support/fixtures.js';

const ACCEPTED_MESSAGE = 'Badge checked. Marked arrived.';

/** Waits for the steward's shift and badge key to sync, then goes offline. */
async function disconnectSteward(page, server, steward) {
  await expect(getText(page, 'Check-in is open')).toBeVisible();
  await expect.poll(() => server.db('badge_keys').where({ userId: steward.id })).toHaveLength(1);
  await goOffline(page);
}

async function openOfflineScanner(page) {
  await goOfflineAfterPrefetch(page);
  const showToCamera = await installVirtualCamera(page);
  await openCaptainTool(page, 'Scan a badge');
  return showToCamera;
}

/** How far the app has measured its clock to be ahead of the server's. */
async function readClockErrorMinutes(page) {
  const timeSync = await page.evaluate(() => {
    const storageKey = Object.keys(localStorage).find((key) => key.endsWith('.timeSync'));
    return JSON.parse(localStorage.getItem(storageKey));
  });
  return timeSync && Math.round(-timeSync.clockOffset / MINUTE_MS);
}

test('an offline captain scans an offline steward, and the board gets one arrival', async ({
  openApp,
  liveEvent,
  server,
}) => {
  const { steward, captain, admin } = liveEvent;
  await liveEvent.saveShift();
  const stewardPage = await openApp(steward, { goesOffline: true });
  await disconnectSteward(stewardPage, server, steward);
  const captainPage = await openApp(captain, { goesOffline: true });
  const showToCamera = await openOfflineScanner(captainPage);

  await showToCamera(await captureBadgeQrCode(stewardPage));
  await expect(getText(captainPage, ACCEPTED_MESSAGE)).toBeVisible();
  await expect(getText(captainPage, 'Asha Patel')).toBeVisible();
  expect(await liveEvent.getBoardRows()).toMatchObject([{ status: 'expected' }]);

  await goOnline(captainPage);
  const laptop = await openApp(admin, { path: '/control/board' });
  await expect(laptop.getByRole('group', { name: 'Asha Patel' })).toContainText('Badge scanned');
  expect(await liveEvent.getBoardRows()).toMatchObject([
    { entries: [{ actorId: captain.id, flags: ['scanned'] }] },
  ]);
});

test('the camera stays open for the next steward', async ({ openApp, liveEvent, server }) => {
  const stewardPages = [];
  for (const steward of await bookStewards(liveEvent, 2)) {
    stewardPages.push(await openApp(steward, { goesOffline: true }));
    await disconnectSteward(stewardPages.at(-1), server, steward);
  }
  const captainPage = await openApp(liveEvent.captain, { goesOffline: true });
  const showToCamera = await openOfflineScanner(captainPage);

  for (const [index, stewardPage] of stewardPages.entries()) {
    await showToCamera(await captureBadgeQrCode(stewardPage));
    await expect(getText(captainPage, `${index + 1} of 2 on`)).toBeVisible();
  }
});

test('a badge is accepted when both phones’ clocks are wrong', async ({
  openApp,
  liveEvent,
  server,
}) => {
  async function openWithClockError(user, errorMs) {
    const page = await openApp(user, { goesOffline: true });
    await page.clock.setSystemTime(Date.now() + errorMs);
    await page.reload();
    await expect.poll(() => readClockErrorMinutes(page)).toBe(errorMs / MINUTE_MS);
    return page;
  }

  await liveEvent.saveShift();
  const stewardPage = await openWithClockError(liveEvent.steward, -47 * MINUTE_MS);
  await disconnectSteward(stewardPage, server, liveEvent.steward);
  const captainPage = await openWithClockError(liveEvent.captain, 20 * MINUTE_MS);
  const showToCamera = await openOfflineScanner(captainPage);

  await showToCamera(await captureBadgeQrCode(stewardPage));
  await expect(getText(captainPage, ACCEPTED_MESSAGE)).toBeVisible();
});
