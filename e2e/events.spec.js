import { buildInterval } from '../rules/time.js';
import { createEventFixture } from '../test-utils/server/fixtures.js';
import { createPdf } from '../test-utils/server/pdfs.js';
import {
  fillFields,
  getButton,
  getText,
  pressButton,
  selectOption,
  submitSheet,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { copyEvent, openSetupSection, uploadDocument } from './support/setupSteps.js';

// A winter date that is too old for the list of recent events.
const WINTER_DATE = '2026-01-10';

let page;

test.beforeEach(async ({ server, openApp }) => {
  const interval = buildInterval(WINTER_DATE, '22:00', '06:00');
  const fixture = await createEventFixture(server, { date: WINTER_DATE, interval });
  await fixture.saveShift();
  page = await openApp(fixture.admin);
});

async function openEarlierEvent() {
  await openSetupSection(page, 'Events');
  await selectOption(page, 'Show', 'Earlier');
  await pressButton(page, /Town v Rovers/);
}

const uploadBriefing = async (pdfOptions) =>
  uploadDocument(page, 'Upload briefing', {
    name: 'briefing.pdf',
    mimeType: 'application/pdf',
    buffer: await createPdf(['Keep the exits clear'], pdfOptions),
  });

test('a copy onto the night of the spring clock change keeps its clock times', async () => {
  await copyEvent(page, 'Town v Rovers', { date: '2027-03-27', name: 'Town v City' });

  await expect(getText(page, 'Sat 27 Mar 2027 · 22:00–06:00')).toBeVisible();
});

test('postponing onto the night of the autumn clock change keeps the clock times', async () => {
  await openEarlierEvent();
  await pressButton(page, /^Postpone/);
  await fillFields(page, { 'New date': '2027-10-30' });
  await submitSheet(page, 'Move to Sat 30 Oct');

  await expect(getText(page, 'Sat 30 Oct 2027 · 22:00–06:00')).toBeVisible();
});

test('an uploaded PDF becomes the event’s briefing', async () => {
  await openEarlierEvent();
  await uploadBriefing();

  await expect(getButton(page, 'Open briefing')).toBeVisible();
});

test('a password-protected PDF is refused in place and not attached', async () => {
  await openEarlierEvent();
  await uploadBriefing({ userPassword: 'secret' });

  await expect(page.getByRole('alert').filter({ hasText: 'briefing.pdf' })).toContainText(
    'password',
  );
  await expect(getButton(page, 'Upload briefing')).toBeVisible();
});
