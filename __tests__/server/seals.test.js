import { setTimeout as sleep } from 'node:timers/promises';
import { createApiAgent } from '../../dev/server/apiAgent.js';
import { createTemporaryDatabase } from '../../dev/server/databases.js';
import { ALTERED_RECORD_WARNING } from '../../rules/exports.js';
import { computeRecordDigests } from '../../server/features/record/digest.js';
import { verifySeals } from '../../server/features/record/seals.js';
import { computeSha256 } from '../../server/hashing.js';
import { backUpAndRestore } from '../../test-utils/server/backup.js';
import {
  appendEntryCopies,
  createExportFixture,
  findSeal,
  tamperWithEntries,
} from '../../test-utils/server/exportFixture.js';
import { createSolidImage, toEventInstant } from '../../test-utils/server/fixtures.js';
import { importUnsandboxed } from '../../test-utils/server/importUnsandboxed.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

const { createApp } = await importUnsandboxed('server/app.js');
const { openDatabase } = await importUnsandboxed('server/db/connection.js');

const server = setUpTestServer();

/** An event with a booking and a check-in, and the `bytes` of its evidence CSV. */
async function createExportedEvent() {
  const fixture = await createExportFixture(server);
  const shift = await fixture.saveShift();
  await fixture.recordAttendance(shift, 'check_in', '17:55', {
    lat: 52.48624312345678,
    lng: -1.89,
  });
  return { ...fixture, shift, bytes: await fixture.downloadEvidence() };
}

describe('Check an export', () => {
  test('says when and to whom a file was issued, and that its record is intact', async () => {
    const { checkFile, bytes } = await createExportedEvent();
    expect(await checkFile(bytes)).toMatchObject({
      export: { kind: 'evidence', issuedToName: 'Sam Okafor', issuedAt: toEventInstant('17:55') },
      seal: { sha256: findSeal(bytes), entryCount: 2 },
      record: { eventName: 'Town v Rovers', isIntact: true, laterEntryCount: 0 },
    });
  });

  test('does not recognise a file with one altered byte', async () => {
    const { checkFile, bytes } = await createExportedEvent();
    bytes.write('0', bytes.indexOf('17:55') + 4);
    expect(await checkFile(bytes)).toEqual({ export: null, seal: null, record: null });
  });

  test('does not recognise another organisation’s file or seal', async () => {
    const { bytes } = await createExportedEvent();
    const { checkFile, checkDigest } = await createExportFixture(server);
    expect(await checkFile(bytes)).toEqual({ export: null, seal: null, record: null });
    expect(await checkDigest(findSeal(bytes))).toEqual({ export: null, seal: null, record: null });
  });

  test('accepts a seal pasted with its label, capitals and a line break', async () => {
    const { checkDigest, bytes } = await createExportedEvent();
    const seal = findSeal(bytes).toUpperCase();
    const pastedText = ` Seal: ${seal.slice(0, 40)}\r\n${seal.slice(40)} `;
    const result = await checkDigest(encodeURIComponent(pastedText));
    expect(result).toMatchObject({ export: null, record: { isIntact: true } });
  });

  test('rejects a partial seal', async () => {
    const { admin } = await createExportFixture(server);
    const { status, body } = await admin.get('/exports/check?sha256=abc123');
    expect([status, body.error.message]).toEqual([400, expect.stringContaining('64 digits')]);
  });
});

describe('an altered database', () => {
  const queryCheckIn = (db, event) =>
    db('entries').where({ eventId: event.id, action: 'check_in' });

  test.each([
    ['occurredAt', `"occurredAt" - interval '1 microsecond'`],
    ['lat', 'lat + 1e-13'],
    ['licenceState', `'valid'`],
    ['flags', `'{scanned}'`],
    ['detail', `jsonb_set(detail, '{location,postName}', '"Gate 5"')`],
  ])('is detected when one row’s %s changes', async (column, valueSql) => {
    const { event, checkFile, bytes } = await createExportedEvent();
    await tamperWithEntries(server.db, (db) =>
      queryCheckIn(db, event).update(column, db.raw(valueSql)),
    );
    const { record } = await checkFile(bytes);
    expect(record).toMatchObject({ isIntact: false, brokenSeals: [{ sha256: findSeal(bytes) }] });
  });

  test('is detected when the last row is deleted', async () => {
    const { event, checkFile, bytes } = await createExportedEvent();
    await tamperWithEntries(server.db, (db) => queryCheckIn(db, event).delete());
    expect((await checkFile(bytes)).record.isIntact).toBe(false);
  });

  test('is detected when a row is inserted before the first', async () => {
    const { event, checkFile, bytes } = await createExportedEvent();
    const entry = await queryCheckIn(server.db, event).first();
    const forgedEntry = JSON.stringify({ ...entry, number: -1, id: event.id });
    await server.db.raw(
      `insert into entries overriding system value
      select * from json_populate_record(null::entries, ?)`,
      [forgedEntry],
    );
    expect((await checkFile(bytes)).record.isIntact).toBe(false);
  });

  test('is reported in every later export', async () => {
    const { event, getEvidenceRows } = await createExportedEvent();
    await tamperWithEntries(server.db, (db) => queryCheckIn(db, event).update({ actorName: 'B' }));
    await getEvidenceRows();
    expect((await getEvidenceRows()).at(-1).Notes).toBe(ALTERED_RECORD_WARNING);
  });
});

test.each(['entries', 'seals', 'exports'])('the database refuses to change %s', async (table) => {
  await expect(server.db(table).update({ id: null })).rejects.toThrow('append-only');
  await expect(server.db(table).delete()).rejects.toThrow('append-only');
});

describe('while an entry with a lower number is uncommitted', () => {
  /** Starts an export while `transaction` holds an entry that precedes a committed check-in. */
  async function startExportDuringAppend() {
    const fixture = await createExportFixture(server);
    const shift = await fixture.saveShift();
    const transaction = await server.db.transaction();
    await appendEntryCopies(transaction, fixture.event.id, 1);
    await fixture.recordAttendance(shift, 'check_in', '17:55');
    const pendingBytes = fixture.downloadEvidence();
    await Promise.race([pendingBytes, sleep(300)]);
    return { ...fixture, shift, transaction, pendingBytes };
  }

  test('the seal waits for it, and verifies', async () => {
    const { transaction, pendingBytes, checkFile } = await startExportDuringAppend();
    await transaction.commit();
    const { seal, record } = await checkFile(await pendingBytes);
    expect([seal.entryCount, record.isIntact]).toEqual([3, true]);
  });

  test('the waiting seal does not block another append', async () => {
    const { transaction, pendingBytes, recordAttendance, shift } = await startExportDuringAppend();
    expect(await recordAttendance(shift, 'check_out', '22:00')).toMatchObject({ status: 'left' });
    await transaction.rollback();
    await pendingBytes;
  });
});

describe('a seal still verifies', () => {
  test('when taken during concurrent writes', async () => {
    const { captain, shift, recordAttendance, downloadEvidence, checkFile } =
      await createExportedEvent();
    async function writeAndExport() {
      for (const action of ['left', 'arrived', 'left', 'arrived', 'left']) {
        await recordAttendance(shift, action, '19:00', { agent: captain });
        await downloadEvidence();
      }
    }
    await Promise.all(Array.from({ length: 8 }, writeAndExport));
    const { seal, record } = await checkFile(await downloadEvidence());
    expect([seal.entryCount, record.isIntact]).toEqual([42, true]);
  });

  test('after a late sync of an earlier action', async () => {
    const { captain, shift, recordAttendance, checkFile, bytes } = await createExportedEvent();
    const deviceAt = toEventInstant('17:30');
    await recordAttendance(shift, 'arrived', '09:00', { agent: captain, dayOffset: 2, deviceAt });
    expect((await checkFile(bytes)).record).toMatchObject({ isIntact: true, laterEntryCount: 1 });
  });

  test('after a migration adds a column', async () => {
    const { checkFile, bytes } = await createExportedEvent();
    await server.db.raw(`alter table entries add "addedLater" text not null default 'new'`);
    expect((await checkFile(bytes)).record.isIntact).toBe(true);
  });

  test.each([
    `timezone = 'Asia/Kathmandu'`,
    `timezone = 'Europe/London'`,
    'extra_float_digits = -5',
    `bytea_output = 'escape'`,
  ])('with the database setting %s', async (setting) => {
    const { event } = await createExportedEvent();
    const { seals } = await server.db.transaction(async (db) => {
      await db.raw(`set local ${setting}`);
      return verifySeals(db, event.id);
    });
    expect(seals).toMatchObject([{ isMatch: true }]);
  });
});

describe('a restored backup', () => {
  let original, photo, database, db, restoredAdmin;

  beforeAll(async () => {
    original = await createExportedEvent();
    photo = await original.steward.ok.uploadFile(await createSolidImage(40, 30).jpeg().toBuffer());
    const { settings, log, getTime } = server.services;
    database = await createTemporaryDatabase();
    await backUpAndRestore(settings.databaseUrl, database.url);
    db = await openDatabase(database.url, log);
    restoredAdmin = createApiAgent(createApp({ ...server.services, db }), {
      token: original.admin.token,
      getTime,
    });
  });

  afterAll(async () => {
    await db?.destroy();
    await database?.drop();
  });

  test.each([
    ['evidence', () => `/events/${original.event.id}/evidence.csv`],
    ['files', () => `/files/${photo.id}`],
  ])('gives the same %s', async (description, getPath) => {
    const { body } = await restoredAdmin.get(getPath()).responseType('blob');
    expect(body).toEqual(await original.downloadFile(getPath()));
  });

  test('recognises an earlier export, and its seals are valid', async () => {
    const { record } = await restoredAdmin.ok.get(
      `/exports/check?sha256=${computeSha256(original.bytes)}`,
    );
    expect(record).toMatchObject({ isIntact: true, sealCount: 1 });
  });

  test('is still append-only', () => expect(db('entries').delete()).rejects.toThrow('append-only'));
});

test('the digest has its documented form, on which existing seals depend', async () => {
  const id = '11111111-1111-4111-8111-111111111111';
  const canonicalEntry = `[7, "${id}", "${id}", "attendance", "check_in", null, null, null, null, "${id}", "Siân", "2027-07-10T16:55:00.12", "2027-07-10T17:00:00", null, null, null, null, "3ff8000000000000", null, null, null, ["scanned"], {"b": 0.25, "aa": null}]`;
  const entryHash = Buffer.from(computeSha256(canonicalEntry), 'hex');

  const digests = await server.db.transaction(async (db) => {
    await db.raw(`
      create temporary table entries (like entries including defaults) on commit drop;
      insert into entries (number, id, "eventId", kind, action, "actorId", "actorName",
        "occurredAt", "receivedAt", lat, flags, detail)
      values (7, '${id}', '${id}', 'attendance', 'check_in', '${id}', 'Siân',
        '2027-07-10 17:55:00.120+01', '2027-07-10 17:00Z', 1.5, '{scanned}', '{"aa":null,"b":0.25}')`);
    return computeRecordDigests(db, id, [7]);
  });
  expect(digests.get(7).sha256).toBe(computeSha256(Buffer.concat([Buffer.from(id), entryHash])));
});
