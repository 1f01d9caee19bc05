import { attachHeadcounts, computeOccupancy } from '../../rules/headcounts.js';

test.each([
  [0, 500, 'under', 0],
  [449, 500, 'under', 89],
  [450, 500, 'near', 90],
  [499, 500, 'near', 99],
  [500, 500, 'near', 100],
  [501, 500, 'over', 101],
  [520, 500, 'over', 104],
  [0, 0, 'under', null],
  [3, 0, 'over', null],
])('%d of %d is %s capacity at %s%%', (count, capacity, level, percent) => {
  expect(computeOccupancy({ count, capacity })).toMatchObject({ level, percent });
});

test('a zone’s headcount is the latest by time, not the last received or a sum', () => {
  const [zone] = attachHeadcounts(
    [{ id: 'north', capacity: 500 }],
    [
      { zoneId: 'north', count: 400, at: '2027-07-10T18:00:00Z' },
      { zoneId: 'north', count: 150, at: '2027-07-10T17:00:00Z' },
    ],
  );
  expect(zone.latest.count).toBe(400);
});
