import fc from 'fast-check';
import { timeField } from '../../rules/schemas/fields.js';
import { slotTimesFormSchema } from '../../rules/schemas/rota.js';
import { validateSchema } from '../../rules/schemas/validate.js';
import {
  buildInterval,
  formatDateTime,
  formatDuration,
  getDurationMs,
  formatTimeRelativeTo,
  getLondonDate,
  getLondonTime,
  isValidDate,
  TIME_ZONE,
  toInstant,
} from '../../rules/time.js';

test('Midnight: 23:30Z in summer is 00:30 on the next London date', () => {
  expect(formatDateTime('2027-07-09T23:30:00Z')).toBe('Sat 10 Jul, 00:30');
});

test.each([
  ['2027-07-10T08:00:00Z', '00:30'],
  ['2027-07-09T22:00:00Z', '00:30 on Sat 10 Jul'],
])('23:30Z on 9 July, relative to %s, is formatted as %s', (referenceInstant, expectedText) => {
  expect(formatTimeRelativeTo('2027-07-09T23:30:00Z', referenceInstant)).toBe(expectedText);
});

test.each([
  ['2027-03-27', '7 h'],
  ['2027-10-30', '9 h'],
  ['2027-07-10', '8 h'],
])('Clock change: 22:00 to 06:00 from %s lasts %s', (date, expectedDuration) => {
  const durationMs = getDurationMs(buildInterval(date, '22:00', '06:00'));
  expect(formatDuration(durationMs)).toBe(expectedDuration);
});

test('an ambiguous local time resolves to its first occurrence', () => {
  expect(toInstant('2027-10-31', '01:30')).toBe('2027-10-31T00:30:00.000Z');
});

test('a local time in the DST gap is rejected with the cause', () => {
  const input = { date: '2027-03-27', startTime: '20:00', endTime: '01:30' };
  expect(validateSchema(slotTimesFormSchema, input).errors.endTime).toMatch(/clocks go forward/);
});

test.each(['9:05', '09.05', '0905', ' 09:05 ', '09:05:00'])('"%s" is parsed as 09:05', (input) => {
  expect(validateSchema(timeField, input).value).toBe('09:05');
});

test.each(['2027-02-29', '2027-13-01', '2027-04-31', '0000-01-01', '10/07/2027'])(
  '%s is not a valid date',
  (date) => expect(isValidDate(date)).toBe(false),
);

test('the London date and time match Intl at any instant', () => {
  const options = { timeZone: TIME_ZONE, dateStyle: 'short', timeStyle: 'short' };
  const formatter = new Intl.DateTimeFormat('sv', options);
  const instantArbitrary = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2036, 0) });
  fc.assert(
    fc.property(instantArbitrary, (instant) => {
      expect(`${getLondonDate(instant)} ${getLondonTime(instant)}`).toBe(formatter.format(instant));
    }),
    { seed: 1, numRuns: 500 },
  );
});
