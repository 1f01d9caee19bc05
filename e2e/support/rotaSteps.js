import { getLondonTime, HOUR_MS } from '../../rules/time.js';
import { fillFields, openSection, pressButton, selectOption, submitSheet } from './actions.js';

export async function bookSteward(page, startMs) {
  await openSection(page, 'Rota');
  await pressButton(page, 'Add shift');
  await selectOption(page, 'Post', 'Gate 4');
  await selectOption(page, 'Person', 'Asha Patel');
  await fillFields(page, {
    Start: getLondonTime(startMs),
    End: getLondonTime(startMs + 4 * HOUR_MS),
  });
  await submitSheet(page);
}
