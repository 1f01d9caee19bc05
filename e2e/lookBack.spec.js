import { addDaysToDate, getLondonDate, toInstant } from '../rules/time.js';
import { createEventFixture } from '../test-utils/server/fixtures.js';
import { fillFields, getButton, getField, getText, pressButton } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

/** An 18:00 to 22:00 shift three days ago, with a check-in at 17:50 and no check-out. */
async function createPastEvent(server) {
  const date = addDaysToDate(getLondonDate(Date.now()), -3);
  const fixture = await createEventFixture(server, { date });
  const shift = await fixture.saveShift();
  const postBadgeAction = (action, time) =>
    fixture.steward.ok.postFieldWrite('/attendance', {
      shiftId: shift.id,
      action,
      deviceAt: toInstant(date, time),
    });
  await postBadgeAction('check_in', '17:50');
  return { ...fixture, postBadgeAction };
}

async function openLookBack(openApp, server) {
  const { admin, event, postBadgeAction } = await createPastEvent(server);
  await postBadgeAction('check_out', '19:30');
  const page = await openApp(admin, { path: `/control/look-back?eventId=${event.id}` });
  const row = page.getByRole('group', { name: 'Asha Patel' });
  await expect(row).toContainText('Left');
  return { page, row };
}

test('typing a time shows the board and map as they stood', async ({ openApp, server }) => {
  const { page, row } = await openLookBack(openApp, server);
  await fillFields(page, { Time: '18:10' });
  await expect(row).toContainText(/Arrived.*Received later/);

  await page.getByRole('radio', { name: 'Map' }).click();
  await expect(getButton(page, 'Gate 4: All arrived, 1 of 1')).toBeVisible();
});

test('a time chosen on the timeline survives a reload', async ({ openApp, server }) => {
  const { page, row } = await openLookBack(openApp, server);
  const timeline = page.getByRole('slider', { name: 'Timeline' });
  const { width } = await timeline.boundingBox();
  await timeline.click({ position: { x: width / 4, y: 20 } });
  await expect(page).toHaveURL(/at=/);

  await page.reload();
  await expect(getField(page, 'Time')).toHaveValue(/^18:(29|30)$/);
  await expect(row).toContainText('Arrived');
});

test('an entry found in the log leads to its time', async ({ openApp, server }) => {
  const { page } = await openLookBack(openApp, server);
  const log = page.getByRole('region', { name: 'Event log' });
  await fillFields(page, { 'Search the whole log': 'asha checked out' });
  await expect(getButton(log, /Asha Patel/)).toHaveCount(1);

  await pressButton(log, /Checked out/);
  await expect(getField(page, 'Time')).toHaveValue('19:30');
});

async function openAttendanceSheet(openApp, server) {
  const { admin, event } = await createPastEvent(server);
  const page = await openApp(admin, { path: `/control/board?eventId=${event.id}` });
  await pressButton(page, /Asha Patel/);
  return page;
}

test('control adds a missing check-out from the Live Board', async ({ openApp, server }) => {
  const page = await openAttendanceSheet(openApp, server);
  await pressButton(page, 'Add a time');
  await fillFields(page, { Time: '22:05', Reason: 'Phone died' });
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog', { name: 'Add a time' })).toHaveCount(0);
  await expect(getText(page, 'Left 22:05')).toBeVisible();

  await pressButton(page, 'Close');
  await expect(page.getByRole('group', { name: 'Asha Patel' })).toContainText(
    /In 17:50 · Out 22:05.*Entered by control/,
  );
});

test('a corrected time stays on show, struck through', async ({ openApp, server }) => {
  const page = await openAttendanceSheet(openApp, server);
  await pressButton(page, 'Correct: Checked in 17:50');
  await fillFields(page, { Time: '18:20', Reason: 'Checked in from the car park' });
  await pressButton(page, 'Save');

  await expect(getButton(page, 'Correct: Arrived 18:20')).toBeVisible();
  await expect(getText(page, 'Checked in 17:50')).toHaveCSS('text-decoration-line', 'line-through');
});
