import { getButton, getText, pressButton } from './support/actions.js';
import { goOfflineAfterPrefetch, installVirtualCamera } from './support/captainSteps.js';
import {
  fillReport,
  listConcerns,
  openPhoneTab,
  sendReport,
  takePhoto,
} from './support/concernSteps.js';
import { goOnline } from './support/device.js';
import { expect, test } from './support/fixtures.js';

const WEAK_SIGNAL_BYTES_PER_SECOND = 200_000 / 8;

const listStoredPhotos = (server, { steward }) =>
  server.db('files').where({ ownerId: steward.id }).whereNotNull('storedAt').select('id');

async function listRecordedActions(server, { steward }) {
  const entries = await server.db('entries').where({ actorId: steward.id }).orderBy('number');
  return entries.map(({ action }) => action);
}

async function openReportForm({ openApp, liveEvent }) {
  const shift = await liveEvent.saveShift();
  const page = await openApp(liveEvent.steward, { path: '/report', goesOffline: true });
  await getButton(page, 'Send report').waitFor();
  return { page, shift };
}

/** The fake camera's frames compress to a few kilobytes. JPEG decoders ignore trailing bytes. */
function padPhotos(page, paddingBytes) {
  return page.evaluate((byteCount) => {
    const { toBlob } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.toBlob = function toPaddedBlob(callback, type, quality) {
      const padBlob = (blob) => callback(new Blob([blob, new Uint8Array(byteCount)], { type }));
      toBlob.call(this, padBlob, type, quality);
    };
  }, paddingBytes);
}

test('Restart: each offline action lands once, in order', async ({
  openApp,
  liveEvent,
  server,
}) => {
  const { page, shift } = await openReportForm({ openApp, liveEvent });
  await goOfflineAfterPrefetch(page, [], ['myConcerns']);
  await page.goto(`/shifts/${shift.id}/badge`);
  await pressButton(page, 'Check in');
  await expect(getText(page, 'Saved, will sync.')).toBeVisible();
  await page.goto('/report');
  await sendReport(page);
  await pressButton(page, 'Withdraw');
  await pressButton(page, 'Yes, withdraw');
  await expect(getText(page, 'Control has not got your withdrawal yet.')).toBeVisible();
  await page.goto(`/shifts/${shift.id}/badge`);
  await pressButton(page, 'Check out');
  await pressButton(page, 'Yes, check out');
  await expect(getText(page, '4 waiting')).toBeVisible();

  await page.reload();
  await goOnline(page);
  await expect
    .poll(() => listRecordedActions(server, liveEvent))
    .toEqual(['check_in', 'reported', 'withdrawn', 'check_out']);
  expect(await listConcerns(liveEvent)).toMatchObject([{ status: 'withdrawn' }]);
});

test('Weak signal: the text and a check-in land before a 1 MB photo', async ({
  openApp,
  liveEvent,
  server,
}) => {
  const { page } = await openReportForm({ openApp, liveEvent });
  await padPhotos(page, 1_000_000);
  await takePhoto(page);
  const cdpSession = await page.context().newCDPSession(page);
  await cdpSession.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 300,
    downloadThroughput: WEAK_SIGNAL_BYTES_PER_SECOND,
    uploadThroughput: WEAK_SIGNAL_BYTES_PER_SECOND,
  });

  await sendReport(page);
  await openPhoneTab(page, 'Shifts');
  await pressButton(page, 'Open badge to check in');
  await pressButton(page, 'Check in');
  await expect.poll(() => listRecordedActions(server, liveEvent)).toEqual(['reported', 'check_in']);
  expect(await listStoredPhotos(server, liveEvent)).toEqual([]);
  await expect.poll(() => listStoredPhotos(server, liveEvent), { timeout: 70_000 }).toHaveLength(1);
});

test('twenty photos queued offline survive a restart and all land', async ({
  openApp,
  liveEvent,
  server,
}) => {
  test.slow();
  const { page } = await openReportForm({ openApp, liveEvent });
  // Chromium's fake camera is slow to start at full resolution, twenty times over.
  await installVirtualCamera(page);
  await goOfflineAfterPrefetch(page, [], ['myConcerns']);
  for (let reportNumber = 1; reportNumber <= 20; reportNumber += 1) {
    await takePhoto(page);
    await sendReport(page, `Report ${reportNumber}`);
    await pressButton(page, 'Report something else');
  }

  await page.reload();
  await expect(getText(page, '40 waiting')).toBeVisible();
  await goOnline(page);
  await expect
    .poll(() => listStoredPhotos(server, liveEvent), { timeout: 60_000 })
    .toHaveLength(20);
  const photoIds = (await listStoredPhotos(server, liveEvent)).map(({ id }) => id);
  const concerns = await listConcerns(liveEvent);
  expect(concerns.map(({ photoFileId }) => photoFileId).sort()).toEqual(photoIds.sort());
});

test('with storage full, a report is not called saved, and can be sent once there is space', async ({
  openApp,
  liveEvent,
}) => {
  const { page } = await openReportForm({ openApp, liveEvent });
  await fillReport(page);
  await page.evaluate(() => {
    let filler = '';
    for (let length = 2 ** 23; length >= 1; length /= 2) {
      try {
        localStorage.setItem('filler', filler + 'x'.repeat(length));
        filler += 'x'.repeat(length);
      } catch {
        // Over the quota, so the next iteration tries half as much.
      }
    }
  });

  await pressButton(page, 'Send report');
  await expect(getText(page, 'Not saved: this device’s storage is full')).toBeVisible();
  await expect(getText(page, 'Report saved')).toHaveCount(0);

  await page.evaluate(() => localStorage.removeItem('filler'));
  await pressButton(page, 'Send report');
  await expect.poll(() => listConcerns(liveEvent)).toHaveLength(1);
});
