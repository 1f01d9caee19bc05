import { readFile } from 'node:fs/promises';
import {
  buildCsv,
  buildStaffRows,
  buildWorkbook,
  postStaffFile,
} from '../test-utils/server/staffFiles.js';
import { importStaff, previewStaffFile } from './support/accountSteps.js';
import {
  fillFields,
  getButton,
  getText,
  pressButton,
  selectOption,
  submitSheet,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test('a workbook of 400 people becomes 400 accounts', async ({ openApp, server }) => {
  const page = await openApp(await server.createAdmin());
  await importStaff(page, { name: 'staff.xlsx', buffer: buildWorkbook(buildStaffRows(400)) });
  await expect(getText(page, '401 people')).toBeVisible();
});

test('the preview names the row and cause of a problem', async ({ openApp, server }) => {
  const page = await openApp(await server.createAdmin());
  const buffer = buildCsv([...buildStaffRows(2), ['Ben Hughes', 'ben.example.org']]);
  await previewStaffFile(page, { name: 'staff.csv', buffer });

  await expect(getText(page, 'Row 4')).toBeVisible();
  await expect(getText(page, 'E-mail “ben.example.org”')).toBeVisible();
  await expect(getButton(page, 'Import 2 people')).toBeVisible();
});

test('certificates take the type that is chosen in the preview', async ({ openApp, server }) => {
  const admin = await server.createAdmin();
  const page = await openApp(admin);
  const buffer = buildCsv([
    ['Name', 'Email', 'Licence number', 'Expiry'],
    ['Ben Hughes', 'ben@example.org', '1012345678901234', '01/02/2090'],
  ]);
  await previewStaffFile(page, { name: 'staff.csv', buffer });
  await selectOption(page, 'Certificate type', 'SIA Door Supervisor');
  await expect(getText(page, 'Certificate 1012345678901234, expires 1 Feb 2090')).toBeVisible();
  await pressButton(page, 'Import 1 person');
  await getButton(page, 'Done').waitFor();

  expect(await server.db('certificates').where({ orgId: admin.orgId })).toHaveLength(1);
});

test('imported people are invited when the admin says so', async ({ openApp, server }) => {
  const email = 'invited.later@example.org';
  const page = await openApp(await server.createAdmin());
  await importStaff(page, { name: 'staff.csv', buffer: Buffer.from(`Name,Email\nBen,${email}`) });
  await pressButton(page, /^Send 1 invitation/);
  await submitSheet(page, 'Send invitations');

  await expect.poll(() => server.sentMail.filter(({ to }) => to === email)).toHaveLength(1);
});

test('the template downloads', async ({ openApp, server }) => {
  const page = await openApp(await server.createAdmin(), { path: '/control/import-staff' });
  const download = page.waitForEvent('download');
  await pressButton(page, 'Download a template');
  expect(await readFile(await (await download).path(), 'utf8')).toContain('Name,Email,Role');
});

test('clearing a search restores a long list of accounts', async ({ openApp, server }) => {
  const admin = await server.createAdmin();
  await postStaffFile(admin, buildCsv(buildStaffRows(2000)));
  const page = await openApp(admin, { path: '/control/accounts' });
  await fillFields(page, { 'Search name, e-mail or tabard': 'steward1999' });
  await getText(page, '1 of 2,001 people').waitFor();
  await pressButton(page, 'Clear search');

  await expect(getButton(page, /^Asha Barker/).nth(5)).toBeVisible();
});
