import { createCoverageLookup, toSlotGroups } from '../../rules/coverage.js';
import { buildInterval, toInstant } from '../../rules/time.js';

const DATE = '2027-07-10';

const buildRow = (status, startTime = '18:00', endTime = '20:00') => ({
  postId: 'gate',
  status,
  ...buildInterval(DATE, startTime, endTime),
});

const getCoverage = (rows, time) =>
  createCoverageLookup(toSlotGroups(rows), toInstant(DATE, time))('gate');

test.each([
  [['arrived', 'arrived'], 'full'],
  [['arrived', 'expected'], 'partial'],
  [['arrived', 'stood_down'], 'partial'],
  [['left', 'expected'], 'empty'],
  [[], 'not_due'],
])('running shifts with statuses %j give the level %p', (statuses, expectedLevel) => {
  const rows = statuses.map((status) => buildRow(status));
  expect(getCoverage(rows, '19:00').level).toBe(expectedLevel);
});

test.each([
  ['15:59', 0],
  ['16:00', 1],
  ['19:59', 1],
  ['20:00', 0],
])('at %s, an 18:00 to 20:00 shift makes the needed count %i', (time, expectedCount) => {
  expect(getCoverage([buildRow('expected')], time).neededCount).toBe(expectedCount);
});

describe('a post with a relief shift', () => {
  const rows = [buildRow('arrived'), buildRow('expected', '20:00', '22:00')];

  test('does not need the relief while the first shift is running', () => {
    expect(getCoverage(rows, '19:30')).toMatchObject({ presentCount: 1, neededCount: 1 });
  });

  test('needs only the relief from the handover', () => {
    expect(getCoverage(rows, '20:00')).toMatchObject({ presentCount: 0, neededCount: 1 });
  });
});

test('a cancelled shift is not needed', () => {
  const rows = [buildRow('arrived'), { ...buildRow('stood_down'), removed: true }];
  expect(getCoverage(rows, '19:00').level).toBe('full');
});
