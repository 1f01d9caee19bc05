import { getText, pressButton, submitSheet } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

async function addPasskey(page) {
  await pressButton(page, /^Passkeys/);
  await pressButton(page, 'Add a passkey');
  await expect(getText(page, 'Not used yet')).toBeVisible();
}

async function signOutFromPasskeys(page) {
  await pressButton(page, 'Back');
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Yes, sign out');
}

test('a passkey that is added in Profile signs its owner in', async ({ openApp, liveEvent }) => {
  const page = await openApp(liveEvent.steward, { path: '/profile', usesSignInScreens: true });
  await addPasskey(page);
  await signOutFromPasskeys(page);
  await pressButton(page, 'Sign in with a passkey');

  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(getText(page, liveEvent.steward.email)).toBeVisible();
});

test('a removed passkey is refused', async ({ openApp, liveEvent }) => {
  const page = await openApp(liveEvent.steward, { path: '/profile', usesSignInScreens: true });
  await addPasskey(page);
  await pressButton(page, /^Remove /);
  await submitSheet(page, 'Yes, remove it');
  await signOutFromPasskeys(page);
  await pressButton(page, 'Sign in with a passkey');

  await expect(getText(page, 'That passkey isn’t recognised.')).toBeVisible();
});

test('one device is not enrolled twice', async ({ openApp, liveEvent }) => {
  const page = await openApp(liveEvent.steward, { path: '/profile' });
  await addPasskey(page);
  await pressButton(page, 'Add a passkey');
  await expect(getText(page, 'This device may have one already')).toBeVisible();
});
