import { runSimulationInChildProcess } from '../../test-utils/simulation/runInChildProcess.js';

const ACTION_COUNT = 250;
let result;

beforeAll(async () => {
  result = await runSimulationInChildProcess({ actionCount: ACTION_COUNT, seed: 1 });
}, 180_000);

test.each(['requests', 'uploads', 'processes'])('every fault is injected into %s', (target) => {
  const counts = Object.entries(result.faultCounts[target]);
  expect(counts.filter(([, count]) => count === 0)).toEqual([]);
});

test('every kind of field write is stored', () => {
  expect(result.uncoveredKinds).toEqual([]);
});

test('photos are stored', () => {
  expect(result.outcomeCounts.photosStored).toBeGreaterThan(ACTION_COUNT / 10);
});

test('every saved action is stored once with its time and photos, or is rightly refused', () => {
  const { storedOnce, refused } = result.outcomeCounts;
  expect(storedOnce + refused).toBe(ACTION_COUNT);
  expect(refused).toBeLessThan(ACTION_COUNT / 5);
});

test('no check of the database or the phones fails', () => {
  expect(Object.entries(result.failureCounts).filter(([, count]) => count > 0)).toEqual([]);
});
