import { getLondonTime, toMillis } from '../rules/time.js';
import { getText, pressButton } from './support/actions.js';
import { goOffline, goOnline, POSITION } from './support/device.js';
import { expect, test } from './support/fixtures.js';

test('Acceptance 1, Badge with biometrics', async ({ openApp, liveEvent }) => {
  await liveEvent.saveShift();
  const page = await openApp(liveEvent.steward, { goesOffline: true });
  await pressButton(page, 'Open badge to check in');

  const qrCode = page.getByRole('img', { name: 'Badge QR code' });
  await expect(qrCode).toBeVisible();
  await expect(getText(page, 'Asha Patel')).toBeVisible();

  // Offline, because a server response would correct the advanced clock.
  await goOffline(page);
  const initialSvg = await qrCode.innerHTML();
  await page.clock.setSystemTime(Date.now() + 30_000);
  await expect.poll(() => qrCode.innerHTML()).not.toBe(initialSvg);
});

test('Acceptance 2, Offline check-in', async ({ openApp, liveEvent, server }) => {
  const shift = await liveEvent.saveShift();
  const phone = await openApp(liveEvent.steward, { goesOffline: true });
  await expect(getText(phone, 'Check-in is open')).toBeVisible();
  await goOffline(phone);
  await pressButton(phone, 'Open badge to check in');
  await pressButton(phone, 'Check in');
  await expect(getText(phone, 'Saved, will sync')).toBeVisible();
  const savedByMs = Date.now();

  const laptop = await openApp(liveEvent.admin, { path: '/control/board' });
  const boardRow = laptop.getByRole('group', { name: 'Asha Patel' });
  await expect(boardRow).toContainText('Expected');
  await goOnline(phone);
  await expect(boardRow).toContainText('Self check-in');

  const entry = await server.db('entries').where({ shiftId: shift.id, kind: 'attendance' }).first();
  expect(toMillis(entry.occurredAt)).toBeLessThan(savedByMs);
  await expect(boardRow).toContainText(getLondonTime(entry.deviceAt));
});

test('a check-in records the position when location is permitted', async ({
  openApp,
  liveEvent,
  server,
}) => {
  const shift = await liveEvent.saveShift();
  const page = await openApp(liveEvent.steward);
  await pressButton(page, 'Open badge to check in');
  await pressButton(page, 'Check in');
  await expect(getText(page, 'Control has it.')).toBeVisible();

  const entries = await server.db('entries').where({ shiftId: shift.id, kind: 'attendance' });
  expect(entries).toMatchObject([{ lat: POSITION.latitude, lng: POSITION.longitude }]);
});

test('a device with no lock shows no badge', async ({ openApp, liveEvent }) => {
  await liveEvent.saveShift();
  const page = await openApp(liveEvent.steward, { hasDeviceLock: false });
  await pressButton(page, 'Open badge to check in');

  await expect(getText(page, 'Set up device lock to use your badge.')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Badge QR code' })).toHaveCount(0);
});

test('a screen’s URL survives a reload and Back', async ({ openApp, liveEvent }) => {
  const shift = await liveEvent.saveShift();
  const page = await openApp(liveEvent.steward);
  await pressButton(page, /Town v Rovers/);
  await expect(page).toHaveURL(`/shifts/${shift.id}`);

  await page.reload();
  await expect(getText(page, 'Carys Morgan')).toBeVisible();
  // The navigator sets the title in the effects that also subscribe it to history changes.
  await expect(page).toHaveTitle(/^Shift/);
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'My Shifts' })).toBeVisible();
});
