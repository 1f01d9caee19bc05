import {
  fillFields,
  getButton,
  getText,
  pressButton,
  selectOption,
  submitSheet,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

// A starter type of every organisation, valid for 36 months.
const TYPE_NAME = 'SIA Door Supervisor';

async function addOwnCertificate(page, issuedOn) {
  await pressButton(page, 'Add a certificate');
  await selectOption(page, 'Type', TYPE_NAME);
  await pressButton(page, 'Take a photo');
  await pressButton(page, 'Shutter');
  await getButton(page, 'Retake').waitFor();
  await fillFields(page, { 'Number (if it has one)': '1017 0001', 'Issue date': issuedOn });
  await pressButton(page, 'Save certificate');
}

const listCertificates = async (agent) => (await agent.ok.get('/me/certificates')).items;
const getStartOfLastYear = () => `${new Date().getFullYear() - 1}-01-01`;

test('Acceptance 4, Certificate expiry', async ({ openApp, liveEvent: { steward } }) => {
  const page = await openApp(steward, { path: '/certificates' });
  await addOwnCertificate(page, '2022-01-10');

  await expect(getButton(page, /Issued 10 Jan 2022/)).toContainText('Expired 10 Jan 2025');
  await expect
    .poll(() => listCertificates(steward))
    .toMatchObject([{ expiresOn: '2025-01-10', status: 'expired' }]);
});

test('control views a document and rejects it, and the steward sees why', async ({
  openApp,
  liveEvent: { admin, steward },
}) => {
  const phone = await openApp(steward, { path: '/certificates' });
  const upload = phone.waitForResponse((response) => response.request().method() === 'PUT');
  await addOwnCertificate(phone, getStartOfLastYear());
  await upload;

  const laptop = await openApp(admin, { path: '/control/licences' });
  await pressButton(laptop, /Asha Patel.*Unchecked/);
  await expect(getButton(laptop, 'Enlarge: Photo of the document')).toBeVisible();
  await pressButton(laptop, 'Reject');
  await fillFields(laptop, { Reason: 'Too blurred to read' });
  await submitSheet(laptop, 'Reject certificate');
  await expect(getButton(laptop, /Asha Patel.*Rejected/)).toBeVisible();

  await phone.goto('/alerts');
  await expect(getText(phone, 'Control says: Too blurred to read')).toBeVisible();
});

test('control adds a certificate with an overridden expiry and marks it checked', async ({
  openApp,
  liveEvent: { admin, steward },
}) => {
  const page = await openApp(admin, { path: '/control/licences' });
  await pressButton(page, 'Add');
  await selectOption(page, 'Person', 'Asha Patel');
  await selectOption(page, 'Type', TYPE_NAME);
  await fillFields(page, { 'Issue date': getStartOfLastYear() });
  await page.getByRole('switch', { name: 'The document shows another expiry' }).click();
  await fillFields(page, { 'Expiry date': '2099-03-01' });
  await pressButton(page, 'Save certificate');
  await pressButton(page, /Asha Patel.*Unchecked/);
  await submitSheet(page, 'Mark checked');

  expect(await listCertificates(steward)).toMatchObject([
    { expiresOn: '2099-03-01', review: 'checked' },
  ]);
});
