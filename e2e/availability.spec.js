import { fillFields, getText, pressButton, submitSheet } from './support/actions.js';
import { goOffline, goOnline } from './support/device.js';
import { expect, test } from './support/fixtures.js';

test('an offline answer reaches control, who reminds the rest by e-mail', async ({
  openApp,
  server,
  liveEvent: { admin, captain, steward },
}) => {
  const phone = await openApp(steward, { path: '/availability', goesOffline: true });
  await expect(getText(phone, '1 event to answer')).toBeVisible();
  await goOffline(phone);
  await phone.getByRole('radio', { name: 'Partial' }).click();
  await fillFields(phone, { From: '14:00', To: '18:00', 'Note for control (optional)': 'By bus' });
  await submitSheet(phone);
  await expect(getText(phone, 'Saved, will sync')).toBeVisible();
  await goOnline(phone);

  const laptop = await openApp(admin, { path: '/control/availability' });
  await expect(laptop.getByRole('group', { name: 'Asha Patel' })).toContainText(
    '14:00–18:00 · By bus',
  );
  await pressButton(laptop, 'Remind 1 person');
  await submitSheet(laptop, 'Send reminder');
  await expect
    .poll(() => server.sentMail.filter(({ subject }) => subject === 'Can you work Town v Rovers?'))
    .toMatchObject([{ to: captain.email }]);
});
