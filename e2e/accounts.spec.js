import { createSolidImage } from '../test-utils/server/fixtures.js';
import { getText, pressButton, submitSheet } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

async function openStewardAccount(openApp, admin) {
  const page = await openApp(admin, { path: '/control/accounts' });
  await pressButton(page, /^Asha Patel/);
  return page;
}

test('an admin changes a role', async ({ openApp, liveEvent: { admin, steward } }) => {
  const page = await openStewardAccount(openApp, admin);
  await pressButton(page, 'Edit');
  await page.getByRole('radio', { name: 'Captain' }).click();
  await submitSheet(page);
  expect(await steward.ok.get('/me')).toMatchObject({ role: 'captain', tabardNumber: '114' });
});

test('an admin signs a steward out everywhere', async ({ openApp, liveEvent }) => {
  const page = await openStewardAccount(openApp, liveEvent.admin);
  await pressButton(page, /^Sign out everywhere/);
  await submitSheet(page, 'Yes, sign out');
  expect((await liveEvent.steward.get('/me')).status).toBe(401);
});

test('an admin sets a portrait from a file', async ({ openApp, liveEvent: { admin, steward } }) => {
  const page = await openStewardAccount(openApp, admin);
  await pressButton(page, 'Portrait');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a picture');
  const buffer = await createSolidImage(200, 200).png().toBuffer();
  await (await fileChooser).setFiles({ name: 'asha.png', mimeType: 'image/png', buffer });
  await getText(page, 'Retake').waitFor();
  await submitSheet(page, 'Save portrait');

  const filePath = (await steward.ok.get('/me')).photoUrl.replace('/api', '');
  await expect.poll(async () => (await steward.get(filePath)).status).toBe(200);
});

test('the calendar address on screen serves the steward’s shift', async ({
  openApp,
  liveEvent,
}) => {
  await liveEvent.saveShift();
  const page = await openApp(liveEvent.steward, { path: '/profile/calendar' });
  await pressButton(page, 'Get my address');
  const response = await fetch(await getText(page, /shifts\.ics$/).textContent());
  expect(await response.text()).toContain('SUMMARY:Town v Rovers: Gate 4');
});
