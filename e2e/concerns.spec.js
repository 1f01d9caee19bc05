import { randomUUID } from 'node:crypto';
import { assignChecklist, reportConcern } from '../test-utils/server/concernFixtures.js';
import { createSolidImage } from '../test-utils/server/fixtures.js';
import { fillFields, getButton, getText, pressButton, selectOption } from './support/actions.js';
import { fillReport, listConcerns, sendReport, takePhoto } from './support/concernSteps.js';
import { expect, test } from './support/fixtures.js';

test('Acceptance 6, Withdraw rules', async ({ openApp, liveEvent }) => {
  const page = await openApp(liveEvent.steward);
  await reportConcern(liveEvent);
  await page.goto('/reports');
  await pressButton(page, 'Withdraw');
  await pressButton(page, 'Yes, withdraw');
  await expect(getText(page, /^Withdrawn$/)).toBeVisible();
  await expect.poll(() => listConcerns(liveEvent)).toMatchObject([{ status: 'withdrawn' }]);

  const concern = await reportConcern(liveEvent);
  await page.reload();
  await expect(getButton(page, 'Withdraw')).toBeVisible();
  await liveEvent.admin.ok.post(`/concerns/${concern.id}/acknowledge`, { note: 'On our way' });
  await page.reload();
  await expect(getText(page, 'On our way')).toBeVisible();
  await expect(getButton(page, 'Withdraw')).toHaveCount(0);
});

test('Acceptance 7, Pre-check validation', async ({ openApp, liveEvent }) => {
  const itemTexts = ['Route', 'Gate', 'Lights', 'Signs', 'Steps', 'Radio', 'Litter'];
  await assignChecklist(liveEvent, itemTexts);
  const shift = await liveEvent.saveShift();
  const page = await openApp(liveEvent.steward, { path: `/shifts/${shift.id}/pre-check` });
  const getItem = (name) => page.getByRole('group', { name, exact: true });
  for (const text of itemTexts) {
    const name = text === 'Gate' ? 'Issue' : 'OK';
    await getItem(text).getByRole('radio', { name }).click();
  }
  await expect(getItem('Gate')).not.toBeInViewport();

  await pressButton(page, 'Submit');
  await expect(getText(getItem('Gate'), 'Describe the issue.')).toBeInViewport();
  const { items } = await liveEvent.admin.ok.get(`/events/${liveEvent.event.id}/pre-checks`);
  expect(items).toEqual([]);
});

test('control sees a pre-check issue with its photo', async ({ openApp, liveEvent }) => {
  await assignChecklist(liveEvent, ['Gate opens freely']);
  const shift = await liveEvent.saveShift();
  const phone = await openApp(liveEvent.steward, { path: `/shifts/${shift.id}/pre-check` });
  await phone.getByRole('radio', { name: 'Issue' }).click();
  await fillFields(phone, { 'What is the issue?': 'Bolt seized' });
  await takePhoto(phone);
  await pressButton(phone, 'Submit');

  const laptop = await openApp(liveEvent.admin, { path: '/control/pre-checks' });
  await pressButton(laptop, /^Gate 4.*1 issue$/);
  await expect(getText(laptop, 'Bolt seized')).toBeVisible();
  await expect(getButton(laptop, 'Enlarge: Gate opens freely')).toBeVisible();
});

test('an urgent concern shows on any control screen until acknowledged', async ({
  openApp,
  liveEvent,
}) => {
  await liveEvent.saveShift();
  const laptop = await openApp(liveEvent.admin, { path: '/control/board' });
  const phone = await openApp(liveEvent.steward, { path: '/report' });
  await phone.getByRole('switch', { name: 'Urgent' }).click();
  await sendReport(phone);

  const banner = getButton(laptop, /^Urgent: Blocked exit near Gate 4/);
  await banner.click();
  const details = laptop.getByRole('region', { name: 'Concern details' });
  await expect(details).toContainText('Reported by Asha Patel');
  await expect(details).toContainText('52.48620, -1.89040');
  await expect(banner).toBeVisible();

  await pressButton(laptop, 'Acknowledge');
  await expect(details).toContainText('Acknowledged by Sam Okafor');
  await expect(banner).toHaveCount(0);
});

test('control sees "Photo on its way" until the photo lands', async ({ openApp, liveEvent }) => {
  const { photoFileId } = await reportConcern(liveEvent, { photoFileId: randomUUID() });
  const page = await openApp(liveEvent.admin, { path: '/control/concerns' });
  await expect(getText(page, 'Photo on its way')).toBeVisible();

  const bytes = await createSolidImage(400, 300).jpeg().toBuffer();
  await liveEvent.steward.ok.uploadFile(bytes, { id: photoFileId });
  await pressButton(page, 'Enlarge: Photo of the concern');
  await expect(page.getByRole('img', { name: 'Photo of the concern' })).toBeVisible();
});

test('control logs a radio call without its own position', async ({ openApp, liveEvent }) => {
  const page = await openApp(liveEvent.admin, { path: '/control/concerns' });
  await pressButton(page, 'Log a radio call');
  await fillReport(page);
  await fillFields(page, { 'Called in by': 'Bravo 2' });
  await selectOption(page, 'Nearest post', 'Gate 5');
  await pressButton(page, 'Log concern');

  await expect(getText(page, 'Reported by Bravo 2')).toBeVisible();
  await expect
    .poll(() => listConcerns(liveEvent))
    .toMatchObject([{ source: 'radio', postName: 'Gate 5', lat: null }]);
});

test('Camera denied: a notice is shown and the photo is skipped', async ({
  openApp,
  liveEvent,
}) => {
  await liveEvent.saveShift();
  const page = await openApp(liveEvent.steward, { path: '/report', permissions: ['geolocation'] });
  await pressButton(page, 'Take a photo');
  await expect(getText(page, 'Tabard can’t use the camera')).toBeVisible();
  await sendReport(page);
  await expect.poll(() => listConcerns(liveEvent)).toMatchObject([{ photoUrl: null }]);
});

test('Location denied: a pin is still required, and no position is saved', async ({
  openApp,
  liveEvent,
}) => {
  const page = await openApp(liveEvent.steward, { path: '/report', permissions: ['camera'] });
  await sendReport(page);
  await expect(getText(page, 'Tap the plan to show where it is.')).toBeInViewport();

  await page.getByRole('group', { name: 'Plan of Ground level' }).click();
  await expect(page.getByRole('img', { name: 'Concern pin' })).toBeVisible();
  await pressButton(page, 'Send report');
  const centre = expect.closeTo(0.5, 1);
  await expect
    .poll(() => listConcerns(liveEvent))
    .toMatchObject([{ x: centre, y: centre, lat: null, lng: null }]);
});

test('Impatient thumb: nine taps send one concern', async ({ openApp, liveEvent }) => {
  await liveEvent.saveShift();
  const page = await openApp(liveEvent.steward, { path: '/report' });
  await fillReport(page);
  await getButton(page, 'Send report').evaluate(async (button) => {
    const clickLater = () => new Promise((resolve) => setTimeout(() => resolve(button.click())));
    await Promise.all(Array.from({ length: 9 }, clickLater));
  });
  await expect(getText(page, 'Control has your report')).toBeVisible();
  expect(await listConcerns(liveEvent)).toHaveLength(1);
});
