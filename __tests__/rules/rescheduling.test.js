import { rescheduleShifts } from '../../rules/rescheduling.js';
import { buildInterval, getDurationMs, HOUR_MS } from '../../rules/time.js';

const fromDate = '2027-03-20';
const nightShift = buildInterval(fromDate, '22:00', '06:00');

test.each([
  ['2027-03-27', 7],
  ['2027-07-10', 8],
  ['2027-10-30', 9],
])('a 22:00–06:00 shift moved to %s keeps its clock times and lasts %i hours', (toDate, hours) => {
  const [moved] = rescheduleShifts([nightShift], { fromDate, toDate });

  expect(moved).toEqual(buildInterval(toDate, '22:00', '06:00'));
  expect(getDurationMs(moved)).toBe(hours * HOUR_MS);
});

test('startTime moves every shift by the same clock offset, past midnight too', () => {
  const shifts = [
    buildInterval(fromDate, '14:00', '20:00'),
    buildInterval(fromDate, '13:00', '18:00'),
  ];
  const toDate = '2027-04-06';

  expect(rescheduleShifts(shifts, { fromDate, toDate, startTime: '17:45' })).toEqual([
    buildInterval(toDate, '18:45', '00:45'),
    buildInterval(toDate, '17:45', '22:45'),
  ]);
});

test('a shift on the day before the event stays on the day before', () => {
  const shift = buildInterval('2027-03-19', '09:00', '12:00');

  expect(rescheduleShifts([shift], { fromDate, toDate: '2027-04-03' })).toEqual([
    buildInterval('2027-04-02', '09:00', '12:00'),
  ]);
});

test('a time in the spring DST gap becomes null', () => {
  const shift = buildInterval(fromDate, '20:00', '01:30');

  expect(rescheduleShifts([shift], { fromDate, toDate: '2027-03-27' })[0].end).toBeNull();
});

test('a shift within the repeated autumn hour keeps its duration', () => {
  const shift = { start: '2027-10-31T00:30:00.000Z', end: '2027-10-31T01:30:00.000Z' };
  const [moved] = rescheduleShifts([shift], { fromDate: '2027-10-31', toDate: '2027-11-07' });

  expect(moved).toEqual(buildInterval('2027-11-07', '01:30', '02:30'));
});
