import { LIMITS } from '../../rules/limits.js';
import { listOutstandingItems, toRecordedItem } from '../../rules/readiness.js';
import { buildInterval, toInstant } from '../../rules/time.js';

const DATE = '2027-07-10';

const buildRow = (overrides) => ({
  userId: 'asha',
  name: 'Asha Patel',
  postId: 'gate',
  postName: 'Gate 4',
  teamName: 'North',
  status: 'arrived',
  ...buildInterval(DATE, '18:00', '22:00'),
  ...overrides,
});

function listRecordedItems(rows, { time = '17:30', post, ...facts } = {}) {
  const posts = [
    { postId: 'gate', postName: 'Gate 4', ...post },
    { postId: 'exit', postName: 'Exit' },
  ];
  const allFacts = { posts, briefedUserIds: ['asha'], concerns: [], ...facts };
  return listOutstandingItems(rows, allFacts, toInstant(DATE, time)).map(toRecordedItem);
}

test('nothing is outstanding when everyone due is present, licensed and briefed', () => {
  expect(listRecordedItems([buildRow()], { post: { critical: true } })).toEqual([]);
});

test('a short post names who is absent and counts open slots', () => {
  const rows = [
    buildRow(),
    buildRow({ userId: 'ben', name: 'Ben Hughes', status: 'expected' }),
    buildRow({ userId: null, status: 'expected' }),
  ];
  expect(listRecordedItems(rows)).toEqual([
    { type: 'short_post', text: 'Gate 4: 1 of 3 present. Not on post: Ben Hughes. Open slots: 1.' },
  ]);
});

test('a lapsed licence does not cover a critical post', () => {
  const rows = [buildRow({ licenceLapsed: true })];
  expect(listRecordedItems(rows, { post: { critical: true } })).toEqual([
    { type: 'critical_post', text: 'Gate 4: 1 of 1 present. No valid licence: Asha Patel.' },
  ]);
});

test('a lapsed licence on a full post is named', () => {
  const rows = [buildRow({ licenceLapsed: true })];
  expect(listRecordedItems(rows)).toEqual([
    { type: 'short_post', text: 'Gate 4: 1 of 1 present. No valid licence: Asha Patel.' },
  ]);
});

test('a critical post that is missing from the rota is outstanding', () => {
  const rows = [buildRow({ postId: 'exit' })];
  expect(listRecordedItems(rows, { post: { critical: true } })).toEqual([
    { type: 'critical_post', text: 'Gate 4: Nobody is due on this post.' },
  ]);
});

test('the first shifts are outstanding before their check-in opens', () => {
  const items = listRecordedItems([buildRow({ status: 'expected' })], { time: '09:00' });
  expect(items).toMatchObject([{ type: 'short_post' }]);
});

test('a post that is staffed only later does not prevent opening', () => {
  const interval = buildInterval(DATE, '21:00', '23:00');
  const laterRow = buildRow({ postId: 'exit', status: 'expected', ...interval });
  expect(listRecordedItems([buildRow(), laterRow])).toEqual([]);
});

test('a person who is present and not briefed is named', () => {
  expect(listRecordedItems([buildRow()], { briefedUserIds: [] })).toEqual([
    { type: 'not_briefed', text: 'Asha Patel: Not briefed. Gate 4, North.' },
  ]);
});

test('a staffed post without its pre-check is named', () => {
  expect(listRecordedItems([buildRow()], { post: { needsPreCheck: true } })).toEqual([
    { type: 'pre_check', text: 'Gate 4: Pre-check not done.' },
  ]);
});

test('the longest names and descriptions give texts that a sign-off accepts', () => {
  const name = 'n'.repeat(LIMITS.nameLength);
  const rows = Array.from({ length: 100 }, (unused, index) =>
    buildRow({ name, licenceLapsed: true, status: index % 2 ? 'arrived' : 'expected' }),
  );
  const concerns = [{ postName: name, description: 'd'.repeat(LIMITS.textLength) }];
  const items = listRecordedItems(rows, { post: { postName: name }, concerns });
  expect(items.map(({ text }) => text.length <= LIMITS.textLength)).toEqual([true, true]);
});
