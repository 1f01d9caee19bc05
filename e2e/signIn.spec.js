import { getField, getText, pressButton, requestSignInCode } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test('Acceptance 12, No public sign-up', async ({ openApp, server }) => {
  const email = 'stranger@example.org';
  const page = await openApp(null);
  await requestSignInCode(page, email);

  await expect(getText(page, 'No account found. Ask your overseer for access.')).toBeVisible();
  expect(await server.db('users').where({ email })).toEqual([]);
});

test('the first code still works after a resend', async ({ openApp, server, liveEvent }) => {
  const { email } = liveEvent.steward;
  const page = await openApp(null);
  await requestSignInCode(page, email);
  await pressButton(page, 'Send a new code');
  await expect(getText(page, 'We have sent a new code.')).toBeVisible();

  const firstMessage = server.sentMail.find(
    ({ to, subject }) => to === email && subject.includes('code'),
  );
  await getField(page, 'Sign-in code').fill(/\d{8}/.exec(firstMessage.text)[0]);
  await expect(getText(page, 'No shifts booked yet.')).toBeVisible();
});

test('a deactivated account is signed out and its cache is cleared', async ({
  openApp,
  liveEvent,
}) => {
  const { admin, steward, saveShift } = liveEvent;
  await saveShift();
  const page = await openApp(steward, { usesSignInScreens: true });
  await expect(getText(page, 'Check-in is open')).toBeVisible();

  await admin.ok.patch(`/users/${steward.id}`, { active: false });
  await page.reload();
  await expect(getText(page, 'Your account has been deactivated.')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Gate 4|token/);
});
