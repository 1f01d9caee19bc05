import { fillFields, openSection, pressButton, submitSheet } from './actions.js';

export async function inviteSteward(page, email) {
  await openSection(page, 'Accounts');
  await pressButton(page, 'Invite');
  await fillFields(page, { Name: 'Asha Patel', 'Work e-mail': email });
  await submitSheet(page, 'Send invitation');
}
