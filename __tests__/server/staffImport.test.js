import { randomUUID } from 'node:crypto';
import { EVENT_DATE } from '../../test-utils/server/fixtures.js';
import { buildCsv, buildWorkbook, postStaffFile } from '../../test-utils/server/staffFiles.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

const server = setUpTestServer();

const HEADER = ['Name', 'Email', 'Role', 'Mobile', 'Tabard number'];
const CARYS_ROW = ['Carys Morgan', 'carys@example.org', 'Captain', '07700 900123', '7'];
const CARYS = { name: 'Carys Morgan', role: 'captain', phone: '07700 900123', tabardNumber: '7' };

let admin;
beforeEach(async () => {
  admin = await server.createAdmin();
});

const importRows = async (rows, query) => (await postStaffFile(admin, buildCsv(rows), query)).body;
const buildProblem = (row, text) => ({ row, message: expect.stringContaining(text) });

async function findCarys() {
  const { items } = await admin.ok.get('/users');
  return items.find(({ email }) => email === 'carys@example.org');
}

describe('accounts', () => {
  test('a dry run saves nothing', async () => {
    expect(await importRows([HEADER, CARYS_ROW], { dryRun: true })).toMatchObject({ created: 1 });
    expect(await findCarys()).toBeUndefined();
  });

  test('a dry run does not use up its clientId', async () => {
    const clientId = randomUUID();
    await importRows([HEADER, CARYS_ROW], { clientId, dryRun: true });
    await importRows([HEADER, CARYS_ROW], { clientId, dryRun: false });
    expect(await findCarys()).toMatchObject(CARYS);
  });

  test('a dry run reports the previous value of each changed field', async () => {
    await importRows([HEADER, CARYS_ROW]);
    const { changes } = await importRows([HEADER, CARYS_ROW.with(4, '8')], { dryRun: true });
    expect(changes.map((change) => change.previous)).toEqual([{ tabardNumber: '7' }]);
  });

  test('a changed cell updates the account', async () => {
    await importRows([HEADER, CARYS_ROW]);
    await importRows([HEADER, CARYS_ROW.with(2, 'Steward')]);
    expect(await findCarys()).toMatchObject({ ...CARYS, role: 'steward' });
  });

  test('importing again changes nothing', async () => {
    await importRows([HEADER, CARYS_ROW]);
    const report = await importRows([HEADER, CARYS_ROW]);
    expect(report).toMatchObject({ created: 0, updated: 0, unchanged: 1 });
  });

  test('concurrent imports create each account once', async () => {
    const reports = await Promise.all([1, 2].map(() => importRows([HEADER, CARYS_ROW])));
    expect(reports.map((report) => report.created).sort()).toEqual([0, 1]);
  });

  test.each([
    ['absent columns', ['Name', 'Email'], ['Carys Morgan', 'carys@example.org']],
    ['empty cells', HEADER, ['', 'carys@example.org', '', 'n/a', '']],
    ['an empty surname', ['First name', 'Surname', 'Email'], ['Carys', '', 'carys@example.org']],
  ])('stored values survive %s', async (description, header, row) => {
    await importRows([HEADER, CARYS_ROW]);
    expect(await importRows([header, row])).toMatchObject({ unchanged: 1 });
    expect(await findCarys()).toMatchObject(CARYS);
  });

  test.each([
    [['Ben', ''], 'The e-mail address is missing.'],
    [['Ben', 'ben.example.org'], 'E-mail “ben.example.org”'],
    [['', 'ben@example.org'], 'The name is missing'],
    [['B'.repeat(201), 'ben@example.org'], '200 characters'],
    [['Ben', 'ben@example.org', 'Mascot'], 'Role “Mascot”'],
    [['Ben', 'ben@example.org', '', '7.7009E+09'], 'Excel has rounded'],
    [['Ben', 'CARYS@example.org'], 'already on row 3'],
  ])('the row %j is listed and the good row is saved', async (row, expectedText) => {
    expect(await importRows([['Title'], HEADER, CARYS_ROW, [], row])).toMatchObject({
      created: 1,
      problems: [buildProblem(5, expectedText)],
    });
  });

  test('a deactivated account is not reactivated', async () => {
    await admin.ok.post('/users', { ...CARYS, email: 'carys@example.org', active: false });
    const { problems } = await importRows([HEADER, CARYS_ROW]);
    expect(problems).toEqual([buildProblem(2, 'deactivated')]);
  });

  test('the importing admin is not demoted', async () => {
    const { problems } = await importRows([HEADER, [admin.name, admin.email, 'Steward']]);
    expect(problems).toEqual([buildProblem(2, 'your own admin account')]);
  });

  test('the same address in another organisation is untouched', async () => {
    const otherAdmin = await server.createAdmin({ email: 'carys@example.org', orgName: 'Kelsby' });
    await importRows([HEADER, CARYS_ROW]);
    expect(await otherAdmin.ok.get('/me')).toMatchObject({ name: 'Sam Okafor', role: 'admin' });
  });

  test('a captain cannot import', async () => {
    await importRows([HEADER, CARYS_ROW]);
    const captain = await server.signIn(await findCarys());
    expect((await postStaffFile(captain, buildCsv([HEADER]))).status).toBe(403);
  });
});

describe('invitations', () => {
  async function listRecipients() {
    await server.runJobs();
    return server.sentMail.map((message) => message.to);
  }

  test('none is sent by default', async () => {
    await importRows([HEADER, CARYS_ROW]);
    expect(await listRecipients()).toEqual([]);
  });

  test('invite=true e-mails only the new accounts', async () => {
    await importRows([HEADER, CARYS_ROW, ['Samuel Okafor', admin.email]], { invite: true });
    expect(await listRecipients()).toEqual(['carys@example.org']);
  });

  test('inviting everyone twice e-mails each uninvited account once', async () => {
    await importRows([HEADER, CARYS_ROW]);
    await admin.ok.post('/users/invite-all');
    await admin.ok.post('/users/invite-all');
    expect(await listRecipients()).toEqual(['carys@example.org']);
  });
});

describe('certificates', () => {
  const NUMBER = '1012345678901234';
  let certificateTypeId;
  beforeEach(async () => {
    const type = { name: 'Crowd licence', validityMonths: 36, allowOverride: false };
    certificateTypeId = (await admin.ok.post('/certificate-types', type)).id;
  });

  /** Each argument is one person's `[number, expiry, issue date]`. */
  const buildRows = (...cellLists) => [
    ['Name', 'Email', 'SIA licence no.', 'Expiry date', 'Issue date'],
    ...cellLists.map((cells, index) => ['Ben Hughes', `ben${index}@example.org`, ...cells]),
  ];
  const importCertificates = (...cellLists) =>
    importRows(buildRows(...cellLists), { certificateTypeId });
  const importWorkbook = async (cells) =>
    (await postStaffFile(admin, buildWorkbook(buildRows(cells)), { certificateTypeId })).body;
  const listCertificates = () =>
    server.db('certificates').where({ orgId: admin.orgId }).orderBy('expiresOn');

  test('with no issue date, a certificate counts from the day of import', async () => {
    await importCertificates([NUMBER, '01/02/2029']);
    expect(await listCertificates()).toMatchObject([
      { typeId: certificateTypeId, number: NUMBER, issuedOn: EVENT_DATE, expiresOn: '2029-02-01' },
    ]);
  });

  test('every spelling of a date is read day first', async () => {
    const numericDates = [
      '01/09/2029',
      '1/9/29',
      '1.9.2029',
      '2029-09-01',
      '01/09/2029 00:00',
      '47362',
    ];
    const wordedDates = ['01-Sep-29', '1st Sept 2029', 'Saturday, 1 September 2029', 'Sep 1, 2029'];
    const dates = [...numericDates, ...wordedDates];
    await importCertificates(...dates.map((date) => [NUMBER, date]));
    expect(await listCertificates().pluck('expiresOn')).toEqual(dates.map(() => '2029-09-01'));
  });

  test('a workbook’s date cell keeps its day', async () => {
    await importWorkbook([NUMBER, new Date('2029-07-10')]);
    expect(await listCertificates()).toMatchObject([{ expiresOn: '2029-07-10' }]);
  });

  test('a missing expiry is computed from the issue date', async () => {
    await importCertificates([NUMBER, '', '10/07/2026']);
    expect(await listCertificates()).toMatchObject([{ expiresOn: '2029-07-10' }]);
  });

  test('importing again on a later day adds no certificate', async () => {
    await importCertificates([NUMBER, '01/02/2029']);
    server.setTime('2027-07-20T12:00:00Z');
    await importCertificates(['1012 3456 7890 1234', '01/02/2029']);
    expect(await listCertificates()).toHaveLength(1);
  });

  test('a renewal is added beside the earlier certificate', async () => {
    await importCertificates([NUMBER, '01/08/2027']);
    await importCertificates([NUMBER, '01/08/2030']);
    expect(await listCertificates().pluck('expiresOn')).toEqual(['2027-08-01', '2030-08-01']);
  });

  test('no certificate is saved until a type is chosen', async () => {
    const report = await importRows(buildRows([NUMBER, '01/02/2029']));
    expect(report).toMatchObject({ created: 1, hasCertificates: true });
    expect(await listCertificates()).toEqual([]);
  });

  test.each([
    [['1.01235E+15', '01/02/2029'], 'Excel has rounded'],
    [[NUMBER, '12/31/2029'], 'day first'],
    [[NUMBER, '31/02/2029'], 'real date'],
    [[NUMBER, 'May 2029'], 'real date'],
    [[NUMBER], 'needs an expiry date or an issue date'],
    [[NUMBER, '', '11/07/2027'], 'in the future'],
    [[NUMBER, '01/01/2025', '01/01/2026'], 'before the issue date'],
    [[NUMBER, '01/01/2035', '01/01/2026'], 'follows from its issue date'],
  ])('the cells %j are a named problem', async (cells, expectedText) => {
    expect((await importCertificates(cells)).problems).toEqual([buildProblem(2, expectedText)]);
  });

  test('a workbook’s rounded numeric cell is a named problem', async () => {
    const { problems } = await importWorkbook([1012345678901230, '01/02/2029']);
    expect(problems).toEqual([buildProblem(2, 'Excel has rounded')]);
  });

  test('a text number that ends in zero is accepted', async () => {
    expect((await importCertificates(['1012345678901230', '01/02/2029'])).problems).toEqual([]);
  });

  test('a column in which every long number ends in zero is rejected', async () => {
    const cellLists = [1, 2, 3, 4].map((digit) => [`10123456789012${digit}0`, '01/02/2029']);
    const { problems } = await importCertificates(...cellLists);
    expect(problems).toEqual([2, 3, 4, 5].map((row) => buildProblem(row, 'Excel has rounded')));
  });

  test('an ambiguous date in a month-first column is rejected', async () => {
    const dates = ['02/01/2029', '12/31/2029', '07/25/2029'];
    const { problems } = await importCertificates(...dates.map((date) => [NUMBER, date]));
    expect(problems[0]).toEqual(buildProblem(2, 'have the month first'));
  });

  test('another organisation’s certificate type is not found', async () => {
    const otherAdmin = await server.createAdmin();
    const response = await postStaffFile(otherAdmin, buildCsv(buildRows()), { certificateTypeId });
    expect(response.status).toBe(404);
  });
});
