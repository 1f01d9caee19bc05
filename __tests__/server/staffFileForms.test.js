import iconv from 'iconv-lite';
import { buildCsv, buildWorkbook, postStaffFile } from '../../test-utils/server/staffFiles.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

const server = setUpTestServer();

const HEADER = ['Name', 'Email', 'Role', 'Mobile', 'Tabard number'];
const DATA_ROWS = [
  ['Hélène Muñoz', 'helene@example.org', 'Captain', '07700 900123', '7'],
  ['Siân O’Neill', 'sian@example.org', 'Steward', '07700 900456', '1201'],
];
const ROWS = [HEADER, ...DATA_ROWS];
const TITLED_ROWS = [['Aldermoor stewards, 2027; all stands'], [], ...ROWS];
const EXPECTED_ACCOUNTS = DATA_ROWS.map(([name, email, role, phone, tabardNumber]) => ({
  name,
  email,
  role: role.toLowerCase(),
  phone,
  tabardNumber,
}));

const replaceColumn = (index, ...values) => [
  HEADER,
  ...DATA_ROWS.map((row, rowIndex) => row.with(index, values[rowIndex])),
];
const splitNames = (...headings) => [
  [...headings, ...HEADER.slice(1)],
  ...DATA_ROWS.map(([name, ...cells]) => [...name.split(' '), ...cells]),
];
const encodeWindows1252 = (rows) =>
  iconv.encode(buildCsv(rows, { record_delimiter: 'windows' }).toString(), 'windows-1252');

const FILES_BY_FORM = {
  'a clean CSV': buildCsv(ROWS),
  'a workbook': buildWorkbook(ROWS),
  'a workbook with a title': buildWorkbook(TITLED_ROWS),
  'a workbook with a cover sheet': buildWorkbook([['Notes']], ROWS),
  'a workbook with numeric mobiles': buildWorkbook(replaceColumn(3, 7700900123, 447700900456)),
  'First name and Surname': buildCsv(splitNames('First name', 'Surname')),
  'Name and Surname': buildCsv(splitNames('Name', 'Surname')),
  'other headings': buildCsv([
    [' FULL NAME ', 'E-mail address', 'role', 'Phone (mobile)', 'Tabard No.'],
    ...DATA_ROWS,
  ]),
  'reversed columns': buildCsv(ROWS.map((row) => row.toReversed())),
  'spare columns': buildCsv(ROWS.map((row) => ['', 'Next of kin name', ...row, 'Notes'])),
  'a title': buildCsv(TITLED_ROWS),
  'empty rows': buildCsv(ROWS.flatMap((row) => [[], row, ['', ' ', '']])),
  'a repeated header': buildCsv(DATA_ROWS.flatMap((row) => [HEADER, row])),
  'semicolons and a title': buildCsv(TITLED_ROWS, { delimiter: ';' }),
  tabs: buildCsv(ROWS, { delimiter: '\t' }),
  'carriage returns': buildCsv(ROWS, { record_delimiter: 'mac' }),
  'Excel’s ordinary CSV': encodeWindows1252(ROWS),
  'Excel’s UTF-8 CSV': buildCsv(ROWS, { bom: true, record_delimiter: 'windows' }),
  'Excel’s Unicode text': iconv.encode(buildCsv(ROWS, { delimiter: '\t' }).toString(), 'utf-16'),
  'Supervisor for captain': buildCsv(replaceColumn(2, 'Supervisor', 'STEWARD')),
  'mobiles with no leading zero': buildCsv(replaceColumn(3, '7700900123', '7700 900456')),
  'international mobiles': buildCsv(replaceColumn(3, '+44 (0)7700 900123', '00447700900456')),
  'pasted addresses': buildCsv(
    replaceColumn(1, ' Helene@Example.org\u200b', 'Siân <sian@example.org>'),
  ),
  'formatted numbers': buildCsv(replaceColumn(4, '7.0', '1,201')),
};

test.each(Object.keys(FILES_BY_FORM))('%s gives the expected accounts', async (form) => {
  const admin = await server.createAdmin();
  const { body } = await postStaffFile(admin, FILES_BY_FORM[form]);
  const { items } = await admin.ok.get('/users');

  expect(body).toMatchObject({ created: 2, updated: 0, problems: [] });
  expect(items.filter(({ id }) => id !== admin.id)).toMatchObject(EXPECTED_ACCOUNTS);
});

const previewFile = async (bytes) =>
  postStaffFile(await server.createAdmin(), bytes, { dryRun: true });

test('Western accents survive in an ordinary CSV of mostly Polish names', async () => {
  const otherRows = Array.from({ length: 100 }, (unused, index) => [
    'Marek Nowak',
    `p${index}@example.org`,
    'Steward',
  ]);
  const { body } = await previewFile(encodeWindows1252([HEADER, DATA_ROWS[0], ...otherRows]));
  expect(body.changes[0].name).toBe('Hélène Muñoz');
});

test.each([
  ['an empty file', Buffer.alloc(0), /empty/],
  ['a file with no header', buildCsv(DATA_ROWS), /No heading row/],
  ['a repeated heading', buildCsv([[...HEADER, 'email']]), /Two columns are headed “Email”/],
  ['an unclosed quote', Buffer.from('Name,Email\nA,a@b.org\n"B,b@b.org\nC,c@b.org'), /^Row 3 /],
  ['an .xls file', Buffer.from('d0cf11e0a1b11ae1', 'hex'), /old \.xls workbook/],
  ['a truncated workbook', buildWorkbook(ROWS).subarray(0, 700), /can’t be read/],
])('%s is refused with its cause', async (description, bytes, expectedMessage) => {
  const { status, body } = await previewFile(bytes);
  expect([status, body.error.message]).toEqual([400, expect.stringMatching(expectedMessage)]);
});

test('every column of the template is read', async () => {
  const admin = await server.createAdmin();
  const { text } = await admin.get('/users/import/template.csv');
  const { body } = await previewFile(Buffer.from(text));
  expect(body).toMatchObject({ ignoredColumns: [], problems: [] });
});
