import { runSimulationInChildProcess } from '../../test-utils/simulation/runInChildProcess.js';

const ACTION_COUNT = 500;
let result;

beforeAll(async () => {
  result = await runSimulationInChildProcess({ actionCount: ACTION_COUNT, seed: 1 });
}, 180_000);

test('the simulation injects every kind of fault', () => {
  expect(Object.entries(result.faultCounts).filter(([, count]) => count === 0)).toEqual([]);
});

test('every saved action is stored once at its true time, or is refused with a reason', () => {
  const { storedOnce, refused, ...failureCounts } = result.outcomeCounts;
  expect(failureCounts).toEqual({ lost: 0, duplicated: 0, mistimed: 0 });
  expect(storedOnce + refused).toBe(ACTION_COUNT);
  expect(refused).toBeLessThan(ACTION_COUNT / 5);
});
