import { getLondonTime, HOUR_MS } from '../../rules/time.js';
import { fillFields, getButton, openSection, pressButton, submitSheet } from './actions.js';

/** `name` is the assignee's name, or "Open slot". */
export const getSlot = (page, name) =>
  page.getByRole('checkbox', { name: new RegExp(`^${name} ·`) });

/** Stages open slots. `fields` holds the form's other values by label. */
export async function addSlots(page, postNames, fields) {
  await pressButton(page, 'Add slots');
  await pressButton(page, /^Posts:/);
  for (const name of postNames) {
    await page.getByRole('dialog').getByRole('checkbox', { name, exact: true }).click();
  }
  await pressButton(page, 'Done');
  await fillFields(page, fields);
  await submitSheet(page, 'Add to the rota');
}

export async function assignOpenSlot(page, postName, personName) {
  await getButton(page, new RegExp(`^Assign ${postName},`))
    .first()
    .click();
  await pressButton(page.getByRole('dialog'), new RegExp(`^${personName}`));
}

export async function openReview(page) {
  await pressButton(page, 'Review and save');
  await page.getByRole('dialog').waitFor();
}

export async function saveRota(page) {
  await openReview(page);
  await submitSheet(page);
}

export async function bookSteward(page, startMs) {
  await openSection(page, 'Rota');
  await addSlots(page, ['Gate 4'], {
    Start: getLondonTime(startMs),
    End: getLondonTime(startMs + 4 * HOUR_MS),
  });
  await assignOpenSlot(page, 'Gate 4', 'Asha Patel');
  await saveRota(page);
}
