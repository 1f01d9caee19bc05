import { getLondonDate } from '../../rules/time.js';
import { fillFields, openSection, pressButton, selectOption, submitSheet } from './actions.js';

/** `sectionLabel` is "Events", "Venues & posts" or "Checklists". */
export async function openSetupSection(page, sectionLabel) {
  await openSection(page, 'Events & Posts');
  await page.getByRole('radio', { name: sectionLabel }).click();
}

/** Presses `buttonName` and gives the file chooser `file`: `{ name, mimeType, buffer }`. */
export async function uploadDocument(page, buttonName, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await chooser.setFiles(file);
}

export async function createVenue(page) {
  await openSetupSection(page, 'Venues & posts');
  await pressButton(page, 'Add venue');
  await fillFields(page, { 'Venue name': 'Aldermoor Park' });
  await submitSheet(page);
  await pressButton(page, 'Add floor');
  await fillFields(page, { 'Floor name': 'Ground level' });
  await submitSheet(page);
  await pressButton(page, 'Add zone');
  await fillFields(page, { 'Zone name': 'North Stand', Capacity: '3,200' });
  await submitSheet(page);
  await pressButton(page, 'Add post to North Stand');
  await fillFields(page, { 'Post name': 'Gate 4' });
  await page.getByRole('dialog').getByRole('group', { name: 'Plan of Ground level' }).click();
  await submitSheet(page);
}

export async function createEvent(page, startMs) {
  await openSetupSection(page, 'Events');
  await pressButton(page, 'Add event');
  await fillFields(page, { 'Event name': 'Town v Rovers', Date: getLondonDate(startMs) });
  await submitSheet(page);
  await pressButton(page, 'Add team');
  await fillFields(page, { 'Team name': 'North' });
  await selectOption(page, 'Captain', 'Sam Okafor');
  await submitSheet(page);
}

/** Copies an event without its people, and opens the copy. */
export async function copyEvent(page, sourceEventName, { date, name }) {
  await openSetupSection(page, 'Events');
  await selectOption(page, 'Show', 'All events');
  await page.getByRole('button', { name: sourceEventName }).click();
  await pressButton(page, /^Copy to other dates/);
  await fillFields(page, { Date: date, 'Event name': name });
  await pressButton(page, 'Create 1 event');
  await page.getByRole('dialog').getByRole('button', { name }).click();
  await page.getByRole('heading', { level: 1, name }).waitFor();
}
