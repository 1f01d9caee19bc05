import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryObserver } from '@tanstack/react-query';
import { DAY_MS } from '../../rules/time';
import { headcountsQuery } from '../../services/api/headcounts';
import { myShiftsQuery } from '../../services/api/myShifts';
import { venuesQuery } from '../../services/api/venues';
import { ACTION_KINDS } from '../../services/offline/actionKinds';
import { createQueryStore } from '../../services/offline/queryStore';

const NOT_MODIFIED = { status: 304 };
const sendRequest = jest.fn();
const onStorageChange = jest.fn();
let store;

async function reopenStore() {
  const storageOptions = { storage: AsyncStorage, keyPrefix: 'query.', onStorageChange };
  store = createQueryStore({ ...storageOptions, kinds: ACTION_KINDS, sendRequest });
  await store.restoreQueries();
}

const buildResponse = (body = { items: [] }) => ({ status: 200, headers: { etag: '"1"' }, body });

async function fetchQuery(query, args = {}, response = buildResponse()) {
  sendRequest.mockResolvedValueOnce(response);
  await store.queryClient.fetchQuery({ ...store.buildQueryOptions(query, args), staleTime: 0 });
  await jest.advanceTimersByTimeAsync(0);
}

async function isStored(query, args = {}) {
  await reopenStore();
  return store.queryClient.getQueryData([query.name, args]) !== undefined;
}

const advanceDays = (dayCount) => jest.setSystemTime(Date.now() + dayCount * DAY_MS);

beforeEach(reopenStore);

test('a past event’s result expires once a result 14 days newer is stored', async () => {
  await fetchQuery(headcountsQuery, { eventId: 'past' });
  advanceDays(15);
  await fetchQuery(headcountsQuery, { eventId: 'next' });
  expect(await isStored(headcountsQuery, { eventId: 'past' })).toBe(false);
});

test('a result that the server reports as unchanged does not expire', async () => {
  await fetchQuery(headcountsQuery, { eventId: 'unchanged' });
  advanceDays(15);
  await fetchQuery(headcountsQuery, { eventId: 'unchanged' }, NOT_MODIFIED);
  await fetchQuery(headcountsQuery, { eventId: 'next' });
  expect(await isStored(headcountsQuery, { eventId: 'unchanged' })).toBe(true);
});

test.each([
  ['the venues', venuesQuery, {}],
  ['an event’s result', headcountsQuery, { eventId: 'next' }],
])('weeks of background syncs of My Shifts do not expire %s', async (name, query, args) => {
  await fetchQuery(query, args);
  advanceDays(30);
  await fetchQuery(myShiftsQuery);
  expect(await isStored(query, args)).toBe(true);
});

test('a result stored under a clock set years ahead does not expire later ones', async () => {
  advanceDays(1000);
  await fetchQuery(headcountsQuery, { eventId: 'past' });
  advanceDays(-1000);
  await fetchQuery(headcountsQuery, { eventId: 'next' });
  expect(await isStored(headcountsQuery, { eventId: 'next' })).toBe(true);
});

test('My Shifts is stored when larger active results fill the cache', async () => {
  for (const eventId of ['a', 'b', 'c']) {
    await fetchQuery(headcountsQuery, { eventId }, buildResponse('x'.repeat(830_000)));
    const options = store.buildQueryOptions(headcountsQuery, { eventId });
    new QueryObserver(store.queryClient, options).subscribe(() => {});
  }
  await fetchQuery(myShiftsQuery, {}, buildResponse('x'.repeat(20_000)));
  expect(await isStored(myShiftsQuery)).toBe(true);
});

test('an oversized result removes the stale copy', async () => {
  await fetchQuery(venuesQuery);
  await fetchQuery(venuesQuery, {}, { ...buildResponse(), jsonLength: 1_000_000 });
  expect(await isStored(venuesQuery)).toBe(false);
});

describe('after a write fails on a full device', () => {
  beforeEach(async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
    await fetchQuery(myShiftsQuery);
    await fetchQuery(myShiftsQuery, {}, NOT_MODIFIED);
  });

  test('the next poll stores the unchanged result', async () => {
    expect(await isStored(myShiftsQuery)).toBe(true);
  });

  test('the next successful write clears isStorageFull', () => {
    expect(onStorageChange.mock.calls).toEqual([
      [{ isStorageFull: true }],
      [{ isStorageFull: false }],
    ]);
  });
});

test('a sent action keeps the ETag of another event’s result', async () => {
  await fetchQuery(headcountsQuery, { eventId: 'next' });
  await store.commitAction({ kind: 'recordHeadcount', payload: { eventId: 'today' } });
  expect(store.queryClient.getQueryData(['headcounts', { eventId: 'next' }]).etag).toBe('"1"');
});
