import { readFile } from 'node:fs/promises';
import { addDaysToDate, buildInterval } from '../rules/time.js';
import { parseCsv } from '../test-utils/server/exportFixture.js';
import { fillFields, getButton, getText, openSection, pressButton } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

/** Returns the file that pressing `buttonName` downloads, in the form that `setFiles` takes. */
async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  const buffer = await readFile(await download.path());
  return { name: download.suggestedFilename(), mimeType: 'application/octet-stream', buffer };
}

async function checkFile(page, file) {
  await openSection(page, 'Evidence Export');
  await pressButton(page, 'Check a file or seal');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Choose a file'),
  ]);
  await chooser.setFiles(file);
}

for (const buttonName of ['Export CSV', 'Export PDF']) {
  test(`the file from ${buttonName} passes Check an export`, async ({ openApp, liveEvent }) => {
    await liveEvent.saveShift();
    const page = await openApp(liveEvent.admin, { path: '/control/evidence' });
    await checkFile(page, await downloadFile(page, buttonName));

    await expect(getText(page, 'This server issued this file')).toBeVisible();
    await expect(getText(page, 'The stored record matches its seals')).toBeVisible();
  });
}

test('a download with one altered byte fails Check an export', async ({ openApp, liveEvent }) => {
  await liveEvent.saveShift();
  const page = await openApp(liveEvent.admin, { path: '/control/evidence' });
  const file = await downloadFile(page, 'Export CSV');
  file.buffer.write('Gate 5', file.buffer.indexOf('Gate 4'));
  await checkFile(page, file);

  await expect(getText(page, 'This server did not issue this file')).toBeVisible();
});

test('Hours downloads the chosen days', async ({ openApp, liveEvent }) => {
  const { date } = liveEvent.event;
  await liveEvent.saveShift();
  const page = await openApp(liveEvent.admin, { path: '/control/hours' });
  await fillFields(page, { 'First day': date, 'Last day': date });
  const file = await downloadFile(page, 'Export hours CSV');

  expect(file.name).toBe(`hours-${date}-to-${date}.csv`);
  expect(parseCsv(file.buffer)[0]).toMatchObject({ Person: 'Asha Patel', 'Booked hours': '4' });
});

test('a missing check-out can be added from Hours', async ({ openApp, liveEvent }) => {
  const { admin, steward, saveShift } = liveEvent;
  const date = addDaysToDate(liveEvent.event.date, -2);
  const { id: shiftId, start } = await saveShift(buildInterval(date, '13:00', '18:00'));
  const arrival = { shiftId, userId: steward.id, action: 'arrived', occurredAt: start };
  await admin.ok.post('/corrections', { ...arrival, reason: 'Paper sheet' });

  const page = await openApp(admin, { path: '/control/hours' });
  await fillFields(page, { 'First day': date });
  await pressButton(page, /^No check-out recorded/);
  await pressButton(page, 'Add a time');
  await fillFields(page, { Time: '18:15', Reason: 'Paper sheet' });
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Save')).toHaveCount(0);
  // The sheet beneath ignores keys until it has the dialog role again.
  await page.getByRole('dialog').press('Escape');

  await expect(page.getByRole('group', { name: 'Asha Patel' })).toContainText('5.25 h worked');
});
