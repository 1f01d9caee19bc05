import { gzipSync } from 'node:zlib';
import { LIMITS, MEGABYTE } from '../../rules/limits.js';
import { SECOND_MS } from '../../rules/time.js';
import { buildConcernInput } from '../../test-utils/server/concernFixtures.js';
import { createEventFixture, createSolidImage } from '../../test-utils/server/fixtures.js';
import { createPdf } from '../../test-utils/server/pdfs.js';
import { startProductionServer } from '../../test-utils/server/productionServer.js';
import {
  buildCsv,
  buildRowsXml,
  buildStaffRows,
  buildWorkbook,
  buildWorkbookFromXml,
  postStaffFile,
} from '../../test-utils/server/staffFiles.js';
import { waitUntil } from '../../test-utils/server/waitUntil.js';

const MAX_RSS_BYTES = 400 * MEGABYTE;
const NODE_OPTIONS = '--max-old-space-size=128 --import=./test-utils/server/logPeakMemory.js';
// The app's own request timeout.
const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const LAST_CELL_XML = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';

let server, fixture;

beforeAll(async () => {
  server = await startProductionServer({ NODE_OPTIONS });
  fixture = await createEventFixture(server);
});

afterAll(() => server?.stop());

const zipBomb = buildWorkbookFromXml(' '.repeat(70 * MEGABYTE));

/** Returns a copy of `archive` whose last local header declares `byteCount` uncompressed bytes. */
function setDeclaredSize(archive, byteCount) {
  const copy = Buffer.from(archive);
  copy.writeUInt32LE(byteCount, copy.lastIndexOf('PK\x03\x04') + 22);
  return copy;
}

async function expectRejection(request, expectedStatus, expectedLimit) {
  const { status, body } = await request.timeout(REQUEST_TIMEOUT_MS);
  expect([status, body.error?.message]).toEqual([
    expectedStatus,
    expect.stringContaining(expectedLimit),
  ]);
}

describe.each(['photo', 'plan'])('a %s', (kind) => {
  test('over 10 MB is rejected', () =>
    expectRejection(
      fixture.admin.uploadFile(Buffer.alloc(LIMITS.imageBytes + 1), { kind }),
      413,
      '10 MB',
    ));

  test('that is a small file of 56 megapixels is rejected', async () => {
    const bytes = await createSolidImage(8000, 7000).png({ compressionLevel: 1 }).toBuffer();
    await expectRejection(fixture.admin.uploadFile(bytes, { kind }), 413, '50 megapixels');
  });
});

test('a small gzip-encoded upload that inflates to 1 GB is rejected', async () => {
  const member = gzipSync(Buffer.alloc(MEGABYTE));
  const request = fixture.admin.uploadFile(Buffer.concat(Array(1024).fill(member)));
  await expectRejection(request.set('Content-Encoding', 'gzip'), 413, '10 MB');
});

test('a PDF over 25 MB is rejected', async () => {
  const bytes = Buffer.concat([await createPdf(), Buffer.alloc(LIMITS.pdfBytes)]);
  await expectRejection(fixture.admin.uploadFile(bytes, { kind: 'briefing' }), 413, '25 MB');
});

test.each([
  ['is over 5 MB', () => Buffer.alloc(LIMITS.staffListBytes + 1, 'a'), '5 MB'],
  ['has 20,001 rows', () => buildCsv(buildStaffRows(20_001)), '20,000 rows'],
  ['unpacks to 70 MB', () => zipBomb, '60 MB'],
  ['understates its unpacked size', () => setDeclaredSize(zipBomb, 100), '60 MB'],
  ['declares 4 GB', () => setDeclaredSize(buildWorkbook(buildStaffRows(2)), 4e9), '60 MB'],
  [
    'has a value in the sheet’s last cell',
    () => buildWorkbookFromXml(buildRowsXml(buildStaffRows(2)) + LAST_CELL_XML),
    '20,000 rows',
  ],
])('a staff list that %s is rejected', (description, buildFile, expectedLimit) =>
  expectRejection(postStaffFile(fixture.admin, buildFile()), 413, expectedLimit),
);

test.each([5001, 10_000])('a rota save of %i shifts is rejected', async (length) => {
  const shifts = Array.from({ length }, () => fixture.buildShift());
  await expectRejection(fixture.postRota(shifts), 400, '5,000');
});

test.each([
  ['a name of 201 characters', { category: 'x'.repeat(201) }, '200'],
  [
    'a name of a million combining marks',
    { category: `x${'\u0301\u0316'.repeat(500_000)}` },
    '200',
  ],
  ['text of 4,001 characters', { description: 'x'.repeat(4001) }, '4,000'],
])('%s is rejected', (description, overrides, expectedLimit) => {
  const input = buildConcernInput(fixture, overrides);
  return expectRejection(fixture.steward.postFieldWrite('/concerns', input), 400, expectedLimit);
});

test('an e-mail address of a million characters is rejected', async () => {
  const input = { name: 'Tom Doyle', email: '@'.repeat(1_000_000) };
  await expectRejection(fixture.admin.post('/users', input), 400, '254');
});

test('a JSON body over 4 MB is rejected', () =>
  expectRejection(fixture.admin.post('/venues', { name: 'x'.repeat(4 * MEGABYTE) }), 413, '4 MB'));

test('the server’s peak memory stays under 400 MB through all of the above', async () => {
  const { childProcess } = server;
  const findReport = () => childProcess.logLines.find((line) => line.includes('peakRssBytes'));
  childProcess.kill();
  await waitUntil(findReport);
  expect(JSON.parse(findReport()).peakRssBytes).toBeLessThan(MAX_RSS_BYTES);
});
