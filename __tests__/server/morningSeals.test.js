import { ALTERED_RECORD_WARNING } from '../../rules/exports.js';
import { enqueueJobs } from '../../server/jobs/enqueue.js';
import {
  createExportFixture,
  findSeal,
  tamperWithEntries,
} from '../../test-utils/server/exportFixture.js';
import { toEventInstant } from '../../test-utils/server/fixtures.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

const server = setUpTestServer();

async function createWorkedEvent() {
  const fixture = await createExportFixture(server);
  const shift = await fixture.saveShift();
  await fixture.recordAttendance(shift, 'check_in', '17:55');
  return { ...fixture, shift };
}

/** Runs the job `dayOffset` days after the event, and returns the seal e-mails sent to `user`. */
async function runMorningJob(dayOffset, user) {
  server.setTime(toEventInstant('07:00', dayOffset));
  server.sentMail = [];
  await enqueueJobs(server, 'seal_past_events', [{}]);
  await server.runJobs();
  return server.sentMail.filter(({ to, subject }) => to === user.email && /seals/.test(subject));
}

test('e-mails the admin a seal that can be checked', async () => {
  const { admin, checkDigest } = await createWorkedEvent();
  const [{ text }] = await runMorningJob(1, admin);
  expect(text).toContain('Town v Rovers, 10 Jul 2027\nEntries: 2\n');
  expect(await checkDigest(findSeal(text))).toMatchObject({
    seal: { source: 'morning' },
    record: { isIntact: true },
  });
});

test('sends each admin only their own organisation’s seals', async () => {
  await createWorkedEvent();
  const { admin } = await createWorkedEvent();
  const [{ text }] = await runMorningJob(1, admin);
  expect(text.match(/Seal: /g)).toHaveLength(1);
});

test('does not e-mail a captain', async () => {
  const { captain } = await createWorkedEvent();
  expect(await runMorningJob(1, captain)).toEqual([]);
});

test('skips an event that is not yet past', async () => {
  const { admin } = await createWorkedEvent();
  expect(await runMorningJob(0, admin)).toEqual([]);
});

test('skips an event with no new entries', async () => {
  const { admin } = await createWorkedEvent();
  await runMorningJob(1, admin);
  expect(await runMorningJob(2, admin)).toEqual([]);
});

test('e-mails the seal even if an export has already sealed every entry', async () => {
  const { admin, downloadEvidence } = await createWorkedEvent();
  const bytes = await downloadEvidence();
  const [{ text }] = await runMorningJob(1, admin);
  expect(findSeal(text)).toBe(findSeal(bytes));
});

test('seals again after a late sync', async () => {
  const { admin, shift, recordAttendance } = await createWorkedEvent();
  await runMorningJob(1, admin);
  await recordAttendance(shift, 'check_out', '09:00', { dayOffset: 1 });
  const [{ text }] = await runMorningJob(2, admin);
  expect(text).toContain('Entries: 3\n');
});

test('warns if the record no longer matches an earlier seal', async () => {
  const { admin, event, shift, recordAttendance } = await createWorkedEvent();
  await runMorningJob(1, admin);
  await tamperWithEntries(server.db, (db) =>
    db('entries').where({ eventId: event.id }).update({ actorName: 'Someone else' }),
  );
  await recordAttendance(shift, 'check_out', '09:00', { dayOffset: 1 });
  const [{ subject, text }] = await runMorningJob(2, admin);
  expect(subject).toMatch(/^Warning: /);
  expect(text).toContain(ALTERED_RECORD_WARNING);
});
