import { getButton, getField, getText, pressButton, signIn } from './support/actions.js';
import { goOfflineAfterPrefetch } from './support/captainSteps.js';
import {
  fillReport,
  listConcerns,
  openPhoneTab,
  sendReport,
  takePhoto,
} from './support/concernSteps.js';
import { goOnline, waitForStoredDraft } from './support/device.js';
import { expect, test } from './support/fixtures.js';

/** Opens Report Concern in two offline tabs of one browser. */
async function openTwoTabs({ openApp, liveEvent }) {
  const shift = await liveEvent.saveShift();
  const firstTab = await openApp(liveEvent.steward, { path: '/report', goesOffline: true });
  await getButton(firstTab, 'Send report').waitFor();
  await goOfflineAfterPrefetch(firstTab, [], ['myConcerns', 'myAbsences']);
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto('/report');
  await getButton(secondTab, 'Send report').waitFor();
  return { firstTab, secondTab, shift };
}

async function queueReport(page, description) {
  await sendReport(page, description);
  await expect(getText(page, /\d waiting/)).toBeVisible();
}

async function signOut(page) {
  await openPhoneTab(page, 'Profile');
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Yes, sign out');
  await getField(page, 'Work e-mail').waitFor();
}

test('two tabs keep each other’s queued items', async ({ openApp, liveEvent }) => {
  const { firstTab, secondTab } = await openTwoTabs({ openApp, liveEvent });
  await queueReport(firstTab, 'From the first tab');
  await queueReport(secondTab, 'From the second tab');
  await firstTab.close();

  await goOnline(secondTab);
  await expect
    .poll(() => listConcerns(liveEvent))
    .toMatchObject([{ description: 'From the first tab' }, { description: 'From the second tab' }]);
});

test('two tabs keep each other’s drafts', async ({ openApp, liveEvent }) => {
  const { firstTab, secondTab, shift } = await openTwoTabs({ openApp, liveEvent });
  await secondTab.goto(`/shifts/${shift.id}/absence`);
  await secondTab.getByRole('textbox').waitFor();
  await fillReport(firstTab, 'From the first tab');
  await waitForStoredDraft(firstTab, 'From the first tab');
  await secondTab.getByRole('textbox').fill('From the second tab');
  await waitForStoredDraft(secondTab, 'From the second tab');

  await firstTab.reload();
  await expect(getField(firstTab, 'Description')).toHaveValue('From the first tab');
});

test('signing out of one tab signs out the other and leaves no cache', async ({
  openApp,
  liveEvent,
}) => {
  const { firstTab, secondTab } = await openTwoTabs({ openApp, liveEvent });
  await signOut(firstTab);

  await expect(getField(secondTab, 'Work e-mail')).toBeVisible();
  await expect
    .poll(() => secondTab.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/Asha Patel|Town v Rovers|credentials/);
});

test('signing out keeps a photo that another tab queued', async ({
  openApp,
  liveEvent,
  server,
}) => {
  const { firstTab, secondTab } = await openTwoTabs({ openApp, liveEvent });
  await takePhoto(secondTab);
  await queueReport(secondTab);
  await secondTab.close();
  await signOut(firstTab);

  await goOnline(firstTab);
  await signIn(firstTab, server, liveEvent.steward.email);
  const listStoredFileIds = () =>
    server
      .db('files')
      .where({ ownerId: liveEvent.steward.id })
      .whereNotNull('storedAt')
      .pluck('id');
  await expect.poll(listStoredFileIds).toHaveLength(1);
});
