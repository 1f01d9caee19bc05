import '../../services/device/polyfills';
import { getLondonTime } from '../../rules/time';

test('Intl.DateTimeFormat is replaced, as on a phone', () => {
  expect(Intl.DateTimeFormat.polyfilled).toBe(true);
});

test.each([
  ['2027-03-28T00:59:00Z', '00:59'],
  ['2027-03-28T01:00:00Z', '02:00'],
  ['2027-10-31T00:59:00Z', '01:59'],
  ['2027-10-31T01:00:00Z', '01:00'],
  ['2045-07-01T12:00:00Z', '13:00'],
])('with the polyfills, %s is %s in London', (instant, expectedTime) => {
  expect(getLondonTime(instant)).toBe(expectedTime);
});
