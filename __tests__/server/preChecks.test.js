import { randomUUID } from 'node:crypto';
import { assignChecklist } from '../../test-utils/server/concernFixtures.js';
import { createEventFixture, toEventInstant } from '../../test-utils/server/fixtures.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

const OK_RESULT = { itemId: 'item-0', text: 'Exit route is clear', result: 'OK' };
const ISSUE_RESULT = { itemId: 'item-1', text: 'Gate opens', result: 'Issue', note: 'Bolt seized' };

const server = setUpTestServer();
let fixture;
let shift;
beforeEach(async () => {
  fixture = await createEventFixture(server);
  shift = await fixture.saveShift();
});

const postPreCheck = (overrides, agent = fixture.steward) =>
  agent.postFieldWrite('/pre-checks', {
    shiftId: shift.id,
    postId: fixture.post.id,
    results: [OK_RESULT, ISSUE_RESULT],
    ...overrides,
  });
const getListPath = () => `/events/${fixture.event.id}/pre-checks`;
const listConcerns = async () =>
  (await fixture.admin.ok.get(`/events/${fixture.event.id}/concerns`)).items;

test('a check is stamped with its time and position', async () => {
  const { body } = await postPreCheck({ lat: 52.4862, lng: -1.8904 });
  expect(body).toMatchObject({ at: toEventInstant('12:00'), lat: 52.4862, lng: -1.8904 });
});

test('each Issue raises a concern at the post, with its photo', async () => {
  const photoFileId = randomUUID();
  const { body } = await postPreCheck({ results: [OK_RESULT, { ...ISSUE_RESULT, photoFileId }] });
  expect(await listConcerns()).toMatchObject([
    {
      id: body.results[1].concernId,
      source: 'pre_check',
      description: 'Bolt seized\nChecklist item: Gate opens',
      postName: 'Gate 4',
      x: 0.25,
      photoFileId,
    },
  ]);
});

test('a retried check raises its concern once', async () => {
  const clientId = randomUUID();
  await Promise.all([postPreCheck({ clientId }), postPreCheck({ clientId })]);
  expect(await listConcerns()).toHaveLength(1);
});

test.each([
  ['an Issue with a blank note', [OK_RESULT, { ...ISSUE_RESULT, note: ' ' }], 'results[1].note'],
  ['an unmarked item', [{ ...OK_RESULT, result: null }], 'results[0].result'],
  ['a repeated item', [ISSUE_RESULT, ISSUE_RESULT], 'results'],
  ['a null item', [null], 'results[0]'],
  ['no items', [], 'results'],
])('a check with %s is refused on that field', async (name, results, path) => {
  const { status, body } = await postPreCheck({ results });
  expect([status, Object.keys(body.error.fields)]).toEqual([400, [path]]);
});

test('a check keeps the wording that the steward saw', async () => {
  await assignChecklist(fixture, ['Reworded since the phone last synced']);
  const { body } = await postPreCheck();
  const { results } = await fixture.admin.ok.get(`/pre-checks/${body.id}`);
  expect(results.map(({ text }) => text)).toEqual(['Exit route is clear', 'Gate opens']);
});

test('a check queued before a move keeps the post that was checked', async () => {
  await fixture.saveShift({ id: shift.id, version: shift.version, postId: fixture.otherPost.id });
  const { body } = await postPreCheck();
  expect(body).toMatchObject({ postName: 'Gate 4', flags: ['other_post'] });
});

test('a check on someone else’s shift is refused', async () => {
  const otherSteward = await fixture.createUser('Ben Carter');
  expect((await postPreCheck({}, otherSteward)).status).toBe(403);
});

test('a repeated check is listed after the first', async () => {
  await postPreCheck();
  server.setTime(toEventInstant('21:00'));
  await postPreCheck({ results: [OK_RESULT] });
  const { items } = await fixture.captain.ok.get(getListPath());
  expect(items.map(({ issueCount }) => issueCount)).toEqual([1, 0]);
});

test('resolving an issue’s concern updates the polled list', async () => {
  const { body } = await postPreCheck();
  const { headers } = await fixture.captain.get(getListPath());
  await fixture.admin.ok.post(`/concerns/${body.results[1].concernId}/resolve`);
  const response = await fixture.captain.get(getListPath()).set('If-None-Match', headers.etag);
  expect(response.body.items).toMatchObject([{ issueCount: 1, unresolvedCount: 0 }]);
});

test('a newly staffed post appears in the polled list', async () => {
  const { headers } = await fixture.captain.get(getListPath());
  await fixture.saveShift({ postId: fixture.otherPost.id, userId: null });
  const response = await fixture.captain.get(getListPath()).set('If-None-Match', headers.etag);
  expect(response.body.posts.map(({ postName }) => postName)).toEqual(['Gate 4', 'Gate 5']);
});

test('a captain does not see another team’s checks or posts', async () => {
  await postPreCheck();
  const otherCaptain = await fixture.createUser('Dev Shah', 'captain');
  expect(await otherCaptain.ok.get(getListPath())).toEqual({ items: [], posts: [] });
});

test.each([
  ['steward', () => fixture.createUser('Ben Carter')],
  ['organisation', () => server.createAdmin()],
])('another %s cannot read a check', async (name, createReader) => {
  const { body } = await postPreCheck();
  const reader = await createReader();
  expect((await reader.get(`/pre-checks/${body.id}`)).status).toBe(404);
});
