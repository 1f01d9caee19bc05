import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { ALTERED_RECORD_WARNING } from '../../rules/exports.js';
import { createExportFixture, findSeal } from '../../test-utils/server/exportFixture.js';
import { toEventInstant } from '../../test-utils/server/fixtures.js';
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
