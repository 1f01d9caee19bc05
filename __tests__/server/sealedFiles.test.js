import { randomUUID } from 'node:crypto';
import { ALTERED_RECORD_WARNING } from '../../rules/exports.js';
import { getRecordBoundary } from '../../server/features/record/boundary.js';
import { computeRecordDigests } from '../../server/features/record/digest.js';
import { computeSha256 } from '../../server/hashing.js';
import { enqueueJobs } from '../../server/jobs/enqueue.js';
import { reportConcern } from '../../test-utils/server/concernFixtures.js';
import { createExportFixture, findSeal } from '../../test-utils/server/exportFixture.js';
import { createSolidImage, toEventInstant } from '../../test-utils/server/fixtures.js';
import { createPdf } from '../../test-utils/server/pdfs.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

const OTHER_BYTES = Buffer.from('another file');

const server = setUpTestServer();
let fixture, shift, fileId;

beforeEach(async () => {
  fixture = await createExportFixture(server);
  shift = await fixture.saveShift();
  fileId = randomUUID();
});

const createJpeg = () => createSolidImage(40, 30).jpeg().toBuffer();
const uploadPhoto = async () => fixture.steward.ok.uploadFile(await createJpeg(), { id: fileId });
const setStoredBytes = (bytes) => server.db('files').where({ id: fileId }).update({ bytes });
const sealByExport = async () => findSeal(await fixture.downloadEvidence());
const checkRecord = async (sha256) => (await fixture.checkDigest(sha256)).record;

async function addConcernPhoto() {
  await reportConcern(fixture, { photoFileId: fileId });
  await uploadPhoto();
}

async function addPreCheckPhoto() {
  const results = [{ itemId: 'gate', text: 'Gate opens', result: 'OK', photoFileId: fileId }];
  const input = { shiftId: shift.id, postId: shift.postId, results };
  await fixture.steward.ok.postFieldWrite('/pre-checks', input);
  await uploadPhoto();
}

async function setFloorPlan() {
  await fixture.admin.ok.uploadFile(await createJpeg(), { id: fileId, kind: 'plan' });
  await fixture.admin.ok.patch(`/floors/${fixture.floor.id}`, { planFileId: fileId });
}

async function addConcernPlan() {
  await setFloorPlan();
  await reportConcern(fixture);
}

async function addCheckInPlan() {
  await setFloorPlan();
  await fixture.recordAttendance(shift, 'check_in', '17:55');
}

async function addBriefingPdf() {
  const { admin, captain, steward, event, team } = fixture;
  await admin.ok.uploadFile(await createPdf(), { id: fileId, kind: 'briefing' });
  await admin.ok.patch(`/events/${event.id}`, { briefingFileId: fileId });
  const input = { eventId: event.id, teamIds: [team.id], attendeeIds: [steward.id] };
  await captain.ok.postFieldWrite('/briefings', input);
}

/** Runs the job `dayOffset` days after the event, and returns the seals sent to the admin. */
async function runMorningJob(dayOffset) {
  server.setTime(toEventInstant('07:00', dayOffset));
  server.sentMail = [];
  await enqueueJobs(server, 'seal_past_events', [{}]);
  await server.runJobs();
  return server.sentMail
    .filter(({ to, subject }) => to === fixture.admin.email && /seals/.test(subject))
    .map(({ text }) => findSeal(text));
}

async function computeEntryDigest() {
  const { eventId, lastEntryNumber } = await getRecordBoundary(server.db, fixture.event.id);
  const digests = await computeRecordDigests(server.db, eventId, [lastEntryNumber]);
  return { eventId, lastEntryNumber, ...digests.get(lastEntryNumber) };
}

test.each([
  ['concern’s photo', addConcernPhoto],
  ['pre-check’s photo', addPreCheckPhoto],
  ['concern’s plan', addConcernPlan],
  ['check-in’s plan', addCheckInPlan],
  ['briefing’s PDF', addBriefingPdf],
])('the check names a %s that was replaced in the database', async (description, addFile) => {
  await addFile();
  const seal = await sealByExport();
  expect(await checkRecord(seal)).toMatchObject({ isIntact: true });
  await setStoredBytes(OTHER_BYTES);
  expect(await checkRecord(seal)).toMatchObject({ isIntact: false, alteredFileIds: [fileId] });
});

describe('a sealed photo', () => {
  let seal;
  beforeEach(async () => {
    await addConcernPhoto();
    seal = await sealByExport();
  });

  test('fails the check if its bytes are removed', async () => {
    await setStoredBytes(null);
    expect(await checkRecord(seal)).toMatchObject({ isIntact: false, alteredFileIds: [fileId] });
  });

  test('puts a warning in later exports if it is replaced', async () => {
    await setStoredBytes(OTHER_BYTES);
    await sealByExport();
    expect((await fixture.getEvidenceRows()).at(-1).Notes).toBe(ALTERED_RECORD_WARNING);
  });

  test.each([
    ['rewritten to match', () => ({ [fileId]: computeSha256(OTHER_BYTES) })],
    ['removed', () => null],
  ])('fails the check if it is replaced and the seal’s hashes are %s', async (name, getHashes) => {
    await setStoredBytes(OTHER_BYTES);
    await server.db.transaction(async (db) => {
      await db.raw('alter table seals disable trigger append_only');
      await db('seals').where({ sha256: seal }).update({ fileHashes: getHashes() });
      await db.raw('alter table seals enable trigger append_only');
    });
    expect((await checkRecord(seal)).isIntact).toBe(false);
  });

  test('is hashed in the documented form, on which existing seals depend', async () => {
    const fileHash = computeSha256(await fixture.downloadFile(`/files/${fileId}`));
    const { sha256 } = await computeEntryDigest();
    expect(seal).toBe(computeSha256(`${sha256}\n${fileId} ${fileHash}`));
  });
});

describe('a photo that is uploaded after a seal', () => {
  beforeEach(() => reportConcern(fixture, { photoFileId: fileId }));

  test('leaves that seal valid', async () => {
    const seal = await sealByExport();
    await uploadPhoto();
    expect((await checkRecord(seal)).isIntact).toBe(true);
  });

  test('is sealed the next morning', async () => {
    const [firstSeal] = await runMorningJob(1);
    await uploadPhoto();
    await runMorningJob(2);
    await setStoredBytes(OTHER_BYTES);
    expect((await checkRecord(firstSeal)).alteredFileIds).toEqual([fileId]);
  });

  test('causes one further e-mail, on the morning after its upload', async () => {
    await runMorningJob(1);
    expect(await runMorningJob(2)).toHaveLength(0);
    await uploadPhoto();
    expect(await runMorningJob(3)).toHaveLength(1);
    expect(await runMorningJob(4)).toHaveLength(0);
  });
});

describe('a stored seal without file hashes', () => {
  let sha256;
  beforeEach(async () => {
    await addConcernPhoto();
    const { orgId } = await server.db('events').where({ id: fixture.event.id }).first();
    const digest = await computeEntryDigest();
    const sealedAt = toEventInstant('07:00', 1);
    await server
      .db('seals')
      .insert({ id: randomUUID(), orgId, source: 'morning', sealedAt, ...digest });
    sha256 = digest.sha256;
  });

  test('verifies', async () => {
    expect((await checkRecord(sha256)).isIntact).toBe(true);
  });

  test('is followed by one morning seal that covers the files', async () => {
    expect(await runMorningJob(2)).toHaveLength(1);
    expect(await runMorningJob(3)).toHaveLength(0);
    await setStoredBytes(OTHER_BYTES);
    expect((await checkRecord(sha256)).isIntact).toBe(false);
  });
});
