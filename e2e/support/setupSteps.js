import { getLondonDate } from '../../rules/time.js';
import { fillFields, openSection, pressButton, selectOption, submitSheet } from './actions.js';

export async function createVenue(page) {
  await openSection(page, 'Venues & Posts');
  await pressButton(page, 'Add venue');
  await fillFields(page, { 'Venue name': 'Aldermoor Park' });
  await submitSheet(page);
  await pressButton(page, 'Add floor');
  await fillFields(page, { 'Floor name': 'Ground level' });
  await submitSheet(page);
  await pressButton(page, 'Add zone');
  await fillFields(page, { 'Zone name': 'North Stand', Capacity: '3,200' });
  await submitSheet(page);
  await pressButton(page, 'Add post');
  await fillFields(page, { 'Post name': 'Gate 4' });
  await page.getByRole('dialog').getByRole('group', { name: 'Plan of Ground level' }).click();
  await submitSheet(page);
}

export async function createEvent(page, startMs) {
  await openSection(page, 'Events');
  await pressButton(page, 'Add event');
  await fillFields(page, { 'Event name': 'Town v Rovers', Date: getLondonDate(startMs) });
  await submitSheet(page);
  await pressButton(page, 'Add team');
  await fillFields(page, { 'Team name': 'North' });
  await selectOption(page, 'Captain', 'Sam Okafor');
  await submitSheet(page);
}
