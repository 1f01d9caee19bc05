import { fillFields, getButton, openSection, pressButton, submitSheet } from './actions.js';

export async function inviteSteward(page, email) {
  await openSection(page, 'Accounts');
  await pressButton(page, 'Invite');
  await fillFields(page, { Name: 'Asha Patel', 'Work e-mail': email });
  await submitSheet(page, 'Send invitation');
}

/** `file` is a path or `{ name, buffer }`; test-utils/server/staffFiles.js builds the buffer. */
export async function previewStaffFile(page, file) {
  await openSection(page, 'Accounts');
  await pressButton(page, 'Import');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  const upload =
    typeof file === 'string' ? file : { mimeType: 'application/octet-stream', ...file };
  await (await fileChooser).setFiles(upload);
  await getButton(page, 'Change').waitFor();
}

/** Imports `file` without sending invitations, and ends on the Accounts screen. */
export async function importStaff(page, file) {
  await previewStaffFile(page, file);
  await pressButton(page, /^Import [\d,]+ (person|people)$/);
  await pressButton(page, 'Done');
}
