import { fillFields, getButton, pressButton } from './actions.js';

export const openPhoneTab = (page, label) => page.getByRole('tab', { name: label }).click();

export async function fillReport(page, description = 'Bins across the exit') {
  await page.getByRole('radio', { name: 'Blocked exit' }).click();
  await fillFields(page, { Description: description });
}

export async function sendReport(page, description) {
  await fillReport(page, description);
  await pressButton(page, 'Send report');
}

export async function takePhoto(page) {
  await pressButton(page, 'Take a photo');
  await pressButton(page, 'Shutter');
  await getButton(page, 'Retake').waitFor();
}

export async function listConcerns({ admin, event }) {
  const { items } = await admin.ok.get(`/events/${event.id}/concerns`);
  return items;
}
