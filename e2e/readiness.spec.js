import { fillFields, getText, pressButton, submitSheet } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const path = '/control/ready';

test('a line leads to the screen on which it is put right', async ({ openApp, liveEvent }) => {
  await liveEvent.saveShift();
  const page = await openApp(liveEvent.admin, { path });
  await pressButton(page, /Not on post: Asha Patel/);
  await pressButton(page, /Mark Asha Patel arrived/);

  await page.goBack();
  await expect(page.getByRole('checkbox', { name: 'Short posts: 0' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Not briefed: 1' })).toBeVisible();
});

test('a sign-off with an item outstanding needs a reason, and keeps the item', async ({
  openApp,
  liveEvent,
}) => {
  const { admin, event } = liveEvent;
  await liveEvent.saveShift();
  const page = await openApp(admin, { path });
  await pressButton(page, 'Sign off to open');
  await pressButton(page, 'Sign off');
  await expect(getText(page, 'Say why it is safe to open')).toBeVisible();

  await fillFields(page, { 'Reason for opening': 'Gate 4 stays shut' });
  await submitSheet(page, 'Sign off');
  await expect(getText(page, 'Signed off by Sam Okafor')).toBeVisible();
  const outstanding = [{ text: 'Gate 4: 0 of 1 present. Not on post: Asha Patel.' }];
  await expect
    .poll(() => admin.ok.get(`/events/${event.id}/readiness`))
    .toMatchObject({ signOffs: [{ reason: 'Gate 4 stays shut', outstanding }] });
});
