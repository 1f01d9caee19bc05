import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { ALTERED_RECORD_WARNING } from '../../rules/exports.js';
import { buildReportModel } from '../../server/features/eventReport/model.js';
import { createExportFixture, findSeal } from '../../test-utils/server/exportFixture.js';
import { toEventInstant } from '../../test-utils/server/fixtures.js';
import {
  createLicensedPostFixture,
  EXPIRED_ISSUE_DATE,
  LAST_DAY_ISSUE_DATE,
} from '../../test-utils/server/licensedPostFixture.js';
import {
  createMatchDayFixture,
  reportConcern,
  uploadPlan,
} from '../../test-utils/server/matchDayFixture.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

const server = setUpTestServer();

const downloadReport = ({ downloadFile, event }) => downloadFile(`/events/${event.id}/report.pdf`);

const extractText = (bytes) =>
  execFileSync(process.execPath, ['test-utils/server/printPdfText.js'], {
    input: bytes,
  }).toString();

const getReportText = async (fixture) => extractText(await downloadReport(fixture));

const listImageWidths = (bytes) =>
  [...bytes.toString('latin1').matchAll(/\/Width (\d+)/g)].map((match) => Number(match[1]));

describe('the report of a finished event', () => {
  let fixture;
  let bytes;
  let text;
  beforeAll(async () => {
    fixture = await createMatchDayFixture(server);
    server.setTime(toEventInstant('09:00', 1));
    await uploadPlan(fixture, 1200);
    bytes = await downloadReport(fixture);
    text = extractText(bytes);
  });

  test.each([
    ['summary', '2 Shifts booked 1 People who arrived 1 Never arrived'],
    [
      'exception counts',
      '1 Licence exceptions 0 Arrived, not briefed 1 Pre-checks done 0 Pre-check',
    ],
    ['sign-off', '17:30 · Signed off to open by Sam Okafor Reason given: Cover arranged'],
    ['staffing', 'Asha Patel Tabard 114 18:00–22:00 17:30 Own badge No check-out recorded Yes'],
    ['Welsh and Polish letters', 'Łucja Wiśniewska- Glyndŵr 18:00–22:00 Never arrived'],
    ['licence exception', 'Gate 4 17:30 Door licence No. 1017283940516273, expired 10 Jan 2027'],
    ['briefing', '17:30 Carys Morgan North 1 Asha Patel'],
    ['checklist wording', 'Exit gates are unlocked'],
    ['headcount', '520 500 104%, over capacity'],
    ['concern’s handling', '19:00 · Concern resolved by Sam Okafor: Barrier pinned'],
  ])('includes the %s', (description, expectedText) => {
    expect(text).toContain(expectedText);
  });

  test('embeds the concern’s photo and the plan that it was pinned on', () => {
    expect(listImageWidths(bytes)).toEqual([800, 300]);
  });

  test('can be checked, and states its seal', async () => {
    expect(await fixture.checkFile(bytes)).toMatchObject({
      export: { kind: 'report' },
      seal: { sha256: findSeal(text) },
    });
  });
});

test('Relief: both people appear at the post', async () => {
  const fixture = await createExportFixture(server);
  const relief = await fixture.createUser('Ben Hughes');
  const shift = await fixture.saveShift();
  await fixture.recordAttendance(shift, 'check_in', '17:55');
  server.setTime(toEventInstant('20:00'));
  const reliefShift = await fixture.saveShift({ ...shift, userId: relief.id });
  await fixture.recordAttendance(reliefShift, 'check_in', '20:00', { agent: relief });

  expect(await getReportText(fixture)).toMatch(
    /Gate 4 .* Asha Patel Tabard 114 18:00–20:00 17:55 .* Ben Hughes 20:00–22:00 20:00/,
  );
});

test('someone moved during a shift appears at both posts', async () => {
  const fixture = await createExportFixture(server);
  const shift = await fixture.saveShift();
  await fixture.recordAttendance(shift, 'check_in', '17:55');
  server.setTime(toEventInstant('19:15'));
  await fixture.saveShift({ ...shift, postId: fixture.otherPost.id });

  expect(await getReportText(fixture)).toMatch(/19:15 Moved to Gate 5 .* 19:15 Moved from Gate 4/);
});

test('a move onto a post with a lapsed licence is an exception', async () => {
  const fixture = await createLicensedPostFixture(server, EXPIRED_ISSUE_DATE);
  await fixture.recordAction('check_in', '17:55');
  await fixture.moveSteward(fixture.otherPost, '18:30');
  const text = await getReportText(fixture);

  expect(text).toContain('1 Licence exceptions');
  expect(text).toContain('18:30 Moved from Gate 4 Still on shift No Licence lapsed');
  expect(text).toContain('Asha Patel Gate 5 18:30 Moved here SIA No. 111, expired 10 Jan 2025');
});

test('a check-in at the former post gives a row at each post, with no time for the move', async () => {
  const fixture = await createLicensedPostFixture(server, EXPIRED_ISSUE_DATE);
  await fixture.moveSteward(fixture.otherPost, '17:00');
  const offlineFields = { postId: fixture.post.id, deviceAt: toEventInstant('17:55') };
  await fixture.recordAction('check_in', '18:05', offlineFields);
  await fixture.recordAction('check_out', '22:00');
  const text = await getReportText(fixture);

  expect(text).toMatch(/Gate 4 · .* 17:55 Own badge .* Time not recorded Moved to Gate 5/);
  expect(text).toMatch(/Gate 5 · .* Time not recorded Moved from Gate 4 .* 22:00 Own badge/);
});

describe('the report of a check-out on the day after the shift and the licence ended', () => {
  let text;
  beforeAll(async () => {
    server.setTime(toEventInstant('12:00'));
    const fixture = await createLicensedPostFixture(server, LAST_DAY_ISSUE_DATE);
    await fixture.moveSteward(fixture.otherPost, '17:00');
    await fixture.recordAction('check_in', '17:55');
    await fixture.recordAction('check_out', '09:00', { dayOffset: 1 });
    text = await getReportText(fixture);
  });

  test('shows no lapse', () => {
    expect(text).toContain('0 Licence exceptions');
    expect(text).not.toContain('Licence lapsed');
  });

  test('says when licences are recorded', () => {
    expect(text).toContain('Licences are recorded at check-in, at a move and at check-out');
  });
});

test.each([
  ['00:00', 0],
  ['00:30', 1],
])('a shift to %s on the day after expiry has %i licence exceptions', async (endTime, count) => {
  const fixture = await createLicensedPostFixture(server, LAST_DAY_ISSUE_DATE);
  const { event, otherPost } = fixture;
  const interval = { start: toEventInstant('22:00'), end: toEventInstant(endTime, 1) };
  const shift = await fixture.saveShift({ ...interval, postId: otherPost.id });
  await fixture.recordAttendance(shift, 'check_in', '22:00');
  await fixture.recordAttendance(shift, 'check_out', '00:35', { dayOffset: 1 });
  const entries = await server.db('entries').where({ eventId: event.id }).orderBy('number');
  const { licenceExceptions } = buildReportModel(event, entries, toEventInstant('09:00', 1));
  expect(licenceExceptions).toHaveLength(count);
});

describe('the model of one steward’s shift', () => {
  let fixture;
  beforeEach(async () => {
    fixture = await createLicensedPostFixture(server, EXPIRED_ISSUE_DATE);
  });

  /** Applies `steps`, each "<time> <action> <gate number>", and builds the model from the record. */
  async function buildModel(steps) {
    const { event, post, otherPost } = fixture;
    for (const [time, action, gateNumber] of steps.map((step) => step.split(' '))) {
      const gate = { 4: post, 5: otherPost }[gateNumber];
      if (action === 'move') await fixture.moveSteward(gate, time);
      else if (action === 'require') await fixture.requireLicence(gate, time);
      else if (action === 'renew') await fixture.renewCertificate(time);
      else await fixture.recordAction(action, time, { postId: gate.id });
    }
    const entries = await server.db('entries').where({ eventId: event.id }).orderBy('number');
    return buildReportModel(event, entries, toEventInstant('23:00'));
  }

  function describePeriods({ assignments: [{ periods }], formatTime }) {
    const formatBound = (entry) => (entry ? formatTime(entry.occurredAt) : '?');
    return periods.map(
      ({ location, startEntry, endEntry }) =>
        `${location.postName} ${formatBound(startEntry)}-${formatBound(endEntry)}`,
    );
  }

  test.each([
    [
      'a move and a move back',
      ['17:55 check_in 4', '19:00 move 5', '20:00 move 4', '22:00 check_out 4'],
      ['Gate 4 17:55-19:00', 'Gate 5 19:00-20:00', 'Gate 4 20:00-22:00'],
    ],
    [
      'a move after leaving',
      ['17:55 check_in 4', '20:00 check_out 4', '20:30 move 5'],
      ['Gate 4 17:55-20:00'],
    ],
    [
      'a move between leaving and returning',
      ['17:55 check_in 4', '19:00 check_out 4', '19:30 move 5', '20:00 check_in 5'],
      ['Gate 4 17:55-19:00', 'Gate 5 20:00-?'],
    ],
    [
      'a check-out at the former post',
      ['17:55 check_in 4', '19:00 move 5', '22:00 check_out 4'],
      ['Gate 4 17:55-19:00', 'Gate 5 19:00-?', 'Gate 4 ?-22:00'],
    ],
    [
      'a check-in at the former post, with no check-out',
      ['17:00 move 5', '17:55 check_in 4'],
      ['Gate 4 17:55-?'],
    ],
    [
      'a move back to the post of the check-in',
      ['17:00 move 5', '17:55 check_in 4', '18:10 move 4', '22:00 check_out 4'],
      ['Gate 4 17:55-22:00'],
    ],
  ])('lists the periods for %s', async (description, steps, expectedPeriods) => {
    expect(describePeriods(await buildModel(steps))).toEqual(expectedPeriods);
  });

  test('has no period for a move on the day after a missing check-out', async () => {
    await fixture.recordAction('check_in', '17:55');
    await fixture.moveSteward(fixture.otherPost, '09:00', 1);
    expect(describePeriods(await buildModel([]))).toEqual(['Gate 4 17:55-?']);
  });

  test('has no period for a missed move after control adds the departure', async () => {
    await buildModel(['17:00 move 5', '17:55 check_in 4']);
    const [{ shiftId, userId, end: occurredAt }] = await fixture.getBoardRows();
    server.setTime(toEventInstant('23:00'));
    const correction = { shiftId, userId, action: 'left', occurredAt, reason: 'Paper sheet' };
    await fixture.admin.ok.post('/corrections', correction);
    expect(describePeriods(await buildModel([]))).toEqual(['Gate 4 17:55-22:00']);
  });

  test('has the booked post as unattended if every entry is at the former post', async () => {
    const model = await buildModel(['17:00 move 5', '17:55 check_in 4', '22:00 check_out 4']);
    expect(model.assignments[0].unattendedBooking.postId).toBe(fixture.otherPost.id);
  });

  test.each([
    [
      'a lapse that was renewed mid-shift',
      ['17:00 move 5', '17:55 check_in 5', '19:00 renew', '22:00 check_out 5'],
      ['Gate 5 17:55'],
    ],
    [
      'a requirement added mid-shift',
      ['17:55 check_in 4', '19:00 require 4', '22:00 check_out 4'],
      ['Gate 4 22:00'],
    ],
    [
      'two moves onto the same post',
      ['17:55 check_in 4', '18:30 move 5', '19:00 move 4', '19:30 move 5'],
      ['Gate 5 18:30'],
    ],
    ['a missed move with no later entry', ['17:00 move 5', '17:55 check_in 4'], []],
    ['a move after a renewal', ['17:55 check_in 4', '18:00 renew', '18:30 move 5'], []],
  ])('lists the licence exceptions for %s', async (description, steps, expectedExceptions) => {
    const { licenceExceptions, formatTime } = await buildModel(steps);
    const exceptions = licenceExceptions.map(
      ({ detail, occurredAt }) => `${detail.location.postName} ${formatTime(occurredAt)}`,
    );
    expect(exceptions).toEqual(expectedExceptions);
  });
});

test('someone replaced before the shift is not listed as absent', async () => {
  const fixture = await createExportFixture(server);
  const shift = await fixture.saveShift();
  await fixture.saveShift({ ...shift, userId: fixture.captain.id });
  server.setTime(toEventInstant('23:00'));
  expect(await getReportText(fixture)).not.toContain('Asha Patel');
});

test('a certificate rejected afterwards is flagged beside its holder', async () => {
  const fixture = await createMatchDayFixture(server);
  const review = { review: 'rejected', note: 'Not on the register' };
  await fixture.admin.ok.post(`/certificates/${fixture.certificate.id}/review`, review);
  expect(await getReportText(fixture)).toMatch(/Asha Patel .* Certificate rejected afterwards/);
});

test('counts an open concern as unresolved, and a resolved one as not', async () => {
  const fixture = await createMatchDayFixture(server);
  await reportConcern(fixture);
  expect(await getReportText(fixture)).toContain('2 Concerns reported 1 Concerns unresolved');
});

test('says so if a concern’s photo has not been uploaded', async () => {
  const fixture = await createExportFixture(server);
  await reportConcern(fixture, { photoFileId: randomUUID() });
  expect(await getReportText(fixture)).toContain('The photo had not arrived');
});

test('is issued with a warning if its sealed images have been corrupted', async () => {
  const fixture = await createMatchDayFixture(server);
  await fixture.downloadEvidence();
  const bytes = Buffer.from('not an image');
  await server.db('files').where({ orgId: fixture.admin.orgId }).update({ bytes });
  expect(await getReportText(fixture)).toContain(ALTERED_RECORD_WARNING);
});

test('text longer than a page continues on numbered pages', async () => {
  const fixture = await createExportFixture(server);
  await reportConcern(fixture, { description: 'Again\n'.repeat(150) });
  const text = await getReportText(fixture);
  const pageCount = text.trim().split('\n').length;
  expect(text.match(/Again/g)).toHaveLength(150);
  expect(text.match(/Page \d+ · Continues/g)).toHaveLength(pageCount - 1);
  expect(text).toContain(`Page ${pageCount} · End of report`);
});

test('an event with no entries has a report that says so', async () => {
  expect(await getReportText(await createExportFixture(server))).toContain(
    'No shifts were booked.',
  );
});

test('a count just over capacity is reported with the percentage that the captain saw', async () => {
  const fixture = await createExportFixture(server);
  const { captain, event, zone } = fixture;
  await captain.ok.postFieldWrite('/headcounts', {
    eventId: event.id,
    zoneId: zone.id,
    count: 501,
  });
  expect(await getReportText(fixture)).toContain('501 500 101%, over capacity');
});
