import { once } from 'node:events';
import { get } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { isCompleteExport } from '../../rules/exports.js';
import {
  appendEntryCopies,
  createExportFixture,
  parseCsv,
} from '../../test-utils/server/exportFixture.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

const server = setUpTestServer();

/** Resolves to the response stream, which reads nothing until it is consumed. */
async function openDownload({ admin, event }) {
  const { port } = server.httpServer.address();
  const url = `http://127.0.0.1:${port}/api/events/${event.id}/evidence.csv`;
  const request = get(url, { headers: { authorization: `Bearer ${admin.token}` } });
  return (await once(request, 'response'))[0];
}

/** Resolves once no pooled connection has been in use for 10 consecutive samples. */
async function waitForIdlePool() {
  for (let idleCount = 0; idleCount < 10;) {
    await sleep(20);
    idleCount = server.db.client.pool.numUsed() === 0 ? idleCount + 1 : 0;
  }
}

const listExports = (event) => server.db('exports').where({ eventId: event.id });

test('every entry appears exactly once across batches', async () => {
  const { event, saveShift, downloadEvidence, checkFile } = await createExportFixture(server);
  await saveShift();
  await appendEntryCopies(server.db, event.id, 3999);

  const bytes = await downloadEvidence();
  const ordinals = parseCsv(bytes)
    .slice(0, -1)
    .map((row) => Number(row['Entry number']));
  expect(ordinals).toEqual(Array.from({ length: 4000 }, (unused, index) => index + 1));
  expect((await checkFile(bytes)).seal.entryCount).toBe(4000);
});

describe('with a record larger than the socket buffers', () => {
  let fixture;
  beforeAll(async () => {
    fixture = await createExportFixture(server);
    await fixture.admin.ok.patch(`/posts/${fixture.post.id}`, { name: '€'.repeat(200) });
    await fixture.saveShift();
    await appendEntryCopies(server.db, fixture.event.id, 50_000);
  }, 60_000);

  test('a stalled client holds no database connection', async () => {
    const response = await openDownload(fixture);
    await waitForIdlePool();
    expect(await listExports(fixture.event)).toEqual([]);
    response.destroy();
  });

  test('an abandoned download is not stored as issued', async () => {
    (await openDownload(fixture)).destroy();
    await waitForIdlePool();
    expect(await listExports(fixture.event)).toEqual([]);
  });

  test('an abandoned download is not logged as a failure', async () => {
    (await openDownload(fixture)).destroy();
    await waitForIdlePool();
    expect(server.logLines).toEqual([]);
  });

  test('the report is refused with its limit', async () => {
    const { status, body } = await fixture.admin.get(`/events/${fixture.event.id}/report.pdf`);
    expect([status, body.error.message]).toEqual([413, expect.stringContaining('50,000 entries')]);
  });
});

test('a database failure during the stream aborts the download', async () => {
  const fixture = await createExportFixture(server);
  await fixture.saveShift();
  await server.db.raw(`
    create function fail_insert() returns trigger language plpgsql
      as $$ begin raise disk_full; end $$;
    create trigger fail_insert before insert on seals
      for each row when (new."eventId" = '${fixture.event.id}') execute function fail_insert()`);

  await expect(buffer(await openDownload(fixture))).rejects.toThrow('aborted');
  expect(await listExports(fixture.event)).toEqual([]);
});

test.each([
  ['evidence', '/events/:id/evidence.csv'],
  ['report', '/events/:id/report.pdf'],
  ['hours', '/hours.csv?from=2027-07-10&to=2027-07-10'],
])('the %s file counts as complete only with its last line', async (kind, path) => {
  const { event, saveShift, downloadFile } = await createExportFixture(server);
  await saveShift();
  const bytes = await downloadFile(path.replace(':id', event.id));
  const truncatedBytes = bytes.subarray(0, bytes.lastIndexOf('\n', -2) + 1);
  expect([isCompleteExport(kind, bytes), isCompleteExport(kind, truncatedBytes)]).toEqual([
    true,
    false,
  ]);
});

describe.each(['evidence', 'evidence.csv', 'report.pdf'])('GET /events/:id/%s', (suffix) => {
  test('is forbidden to a captain', async () => {
    const { captain, event } = await createExportFixture(server);
    expect((await captain.get(`/events/${event.id}/${suffix}`)).status).toBe(403);
  });

  test('is not found for another organisation', async () => {
    const { event } = await createExportFixture(server);
    const otherAdmin = await server.createAdmin();
    expect((await otherAdmin.get(`/events/${event.id}/${suffix}`)).status).toBe(404);
  });
});
