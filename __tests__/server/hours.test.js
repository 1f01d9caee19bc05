import { buildInterval } from '../../rules/time.js';
import { createExportFixture, parseCsv } from '../../test-utils/server/exportFixture.js';
import { EVENT_DATE, toEventInstant } from '../../test-utils/server/fixtures.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

const server = setUpTestServer();
const EVENT_RANGE = `from=${EVENT_DATE}&to=${EVENT_DATE}`;

async function createHoursFixture() {
  const fixture = await createExportFixture(server);
  /** The CSV's rows as of two days after the event, without the end row. */
  async function getHoursRows(range = EVENT_RANGE) {
    server.setTime(toEventInstant('12:00', 2));
    return parseCsv(await fixture.downloadFile(`/hours.csv?${range}`)).slice(0, -1);
  }
  return { ...fixture, getHoursRows };
}

test('lists booked and worked hours per shift, then per person', async () => {
  const { saveShift, recordAttendance, getHoursRows } = await createHoursFixture();
  const dayShift = await saveShift(buildInterval(EVENT_DATE, '13:00', '15:00'));
  const nightShift = await saveShift(buildInterval(EVENT_DATE, '18:00', '07:00'));
  await recordAttendance(dayShift, 'check_in', '12:45');
  await recordAttendance(dayShift, 'check_out', '15:00');
  await recordAttendance(nightShift, 'check_in', '18:30');
  await recordAttendance(nightShift, 'check_out', '07:10', { dayOffset: 1 });

  expect(await getHoursRows()).toMatchObject([
    { Person: 'Asha Patel', 'Booked hours': '2', 'Worked hours': '2.25' },
    { 'Booked hours': '13', 'Worked hours': '12.67', Notes: '30 min after shift start' },
    { Status: 'Total', 'Total booked hours': '15', 'Total worked hours': '14.92' },
  ]);
});

test.each([
  ['No check-out recorded', 'arrived'],
  ['No check-in recorded', 'left'],
])('flags "%s" and guesses no hours', async (status, action) => {
  const { captain, saveShift, recordAttendance, getHoursRows } = await createHoursFixture();
  await recordAttendance(await saveShift(), action, '18:00', { agent: captain });
  expect(await getHoursRows()).toMatchObject([
    { Status: status, 'Worked hours': '' },
    { 'Total worked hours': '0', Notes: 'Shifts left out of worked hours: 1' },
  ]);
});

test('excludes the time between leaving and arriving again', async () => {
  const { saveShift, recordAttendance, getHoursRows } = await createHoursFixture();
  const shift = await saveShift();
  await recordAttendance(shift, 'check_in', '18:00');
  await recordAttendance(shift, 'check_out', '19:00');
  await recordAttendance(shift, 'check_in', '20:30');
  await recordAttendance(shift, 'check_out', '22:00');
  expect((await getHoursRows())[0]['Worked hours']).toBe('2.5');
});

test('counts no hours for someone who never arrived', async () => {
  const { saveShift, getHoursRows } = await createHoursFixture();
  await saveShift();
  expect((await getHoursRows())[0]).toMatchObject({ Status: 'Never arrived', 'Worked hours': '0' });
});

test('lists someone who is late for a running shift as not arrived yet', async () => {
  const { saveShift, downloadFile } = await createHoursFixture();
  await saveShift();
  server.setTime(toEventInstant('19:00'));
  const [row] = parseCsv(await downloadFile(`/hours.csv?${EVENT_RANGE}`));
  expect(row.Status).toBe('Not arrived yet');
});

test('omits a cancelled shift that nobody worked', async () => {
  const { saveShift, getHoursRows } = await createHoursFixture();
  await saveShift({ ...(await saveShift()), cancelled: true });
  expect(await getHoursRows()).toEqual([]);
});

test('keeps the hours worked on a shift that was cancelled', async () => {
  const { saveShift, recordAttendance, getHoursRows } = await createHoursFixture();
  const shift = await saveShift();
  await recordAttendance(shift, 'check_in', '17:00');
  await saveShift({ ...shift, cancelled: true });
  await recordAttendance(shift, 'check_out', '17:30');
  expect((await getHoursRows())[0]).toMatchObject({
    'Booked hours': '0',
    'Worked hours': '0.5',
    Notes: 'No longer booked',
  });
});

test.each([
  ['2027-03-27', '7'],
  ['2027-10-30', '9'],
])('Clock change: 22:00 to 06:00 from %s is %s hours', async (date, expectedHours) => {
  const { saveShift, getHoursRows } = await createHoursFixture();
  await saveShift(buildInterval(date, '22:00', '06:00'));
  expect((await getHoursRows(`from=${date}&to=${date}`))[0]['Booked hours']).toBe(expectedHours);
});

test('Midnight: a shift belongs to the UK date on which it starts', async () => {
  const { saveShift, getHoursRows } = await createHoursFixture();
  await saveShift(buildInterval(EVENT_DATE, '00:30', '04:00'));
  expect(await getHoursRows('from=2027-07-09&to=2027-07-09')).toEqual([]);
  expect((await getHoursRows())[0].Date).toBe(EVENT_DATE);
});

test('excludes other organisations', async () => {
  await (await createHoursFixture()).saveShift();
  expect(await (await createHoursFixture()).getHoursRows()).toEqual([]);
});

test('the summary names each shift with a missing time', async () => {
  const { admin, event, saveShift, recordAttendance } = await createHoursFixture();
  await recordAttendance(await saveShift(), 'check_in', '18:00');
  server.setTime(toEventInstant('12:00', 1));
  expect((await admin.ok.get(`/hours?${EVENT_RANGE}`)).items).toMatchObject([
    { name: 'Asha Patel', incompleteShifts: [{ eventId: event.id, outcome: 'no_check_out' }] },
  ]);
});

test('an hours file can be checked, and has no record', async () => {
  const { downloadFile, checkFile } = await createHoursFixture();
  const result = await checkFile(await downloadFile(`/hours.csv?${EVENT_RANGE}`));
  expect(result).toMatchObject({ export: { kind: 'hours' }, seal: null, record: null });
});

test.each([
  ['to=2027-07-10', 'Choose the first day.'],
  ['from=2027-02-30&to=2027-07-10', 'Enter a real date, as YYYY-MM-DD.'],
  ['from=2027-07-11&to=2027-07-10', 'The last day can’t be before the first.'],
  ['from=2026-07-09&to=2027-07-10', 'Choose at most 366 days at a time.'],
])('rejects the range %s', async (range, expectedMessage) => {
  const admin = await server.createAdmin();
  const { status, body } = await admin.get(`/hours.csv?${range}`);
  expect([status, body.error.message]).toEqual([400, expectedMessage]);
});

test.each(['/hours', '/hours.csv'])('%s is forbidden to a captain', async (path) => {
  const { captain } = await createHoursFixture();
  expect((await captain.get(`${path}?${EVENT_RANGE}`)).status).toBe(403);
});
