import { createEventFixture, toEventInstant } from '../../test-utils/server/fixtures.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

const server = setUpTestServer();

/** Fetches `path` once, and returns a function that repeats the request with its ETag. */
async function createPoller(agent, path) {
  const { headers } = await agent.get(path);
  return () => agent.get(path).set('If-None-Match', headers.etag);
}

test('an unchanged poll returns 304 after one query', async () => {
  const { admin, event, saveShift } = await createEventFixture(server);
  await saveShift();
  const pollBoard = await createPoller(admin, `/events/${event.id}/board`);

  const queries = [];
  server.db.on('query', (query) => queries.push(query));
  expect((await pollBoard()).status).toBe(304);
  expect(queries).toHaveLength(1);
});

test('a 304 carries the server time and no-store', async () => {
  const pollShifts = await createPoller(await server.createAdmin(), '/me/shifts');
  expect((await pollShifts()).headers).toMatchObject({
    'x-server-time': toEventInstant('12:00'),
    'cache-control': 'no-store',
  });
});

test('renaming a post invalidates the ETag of shifts at that post', async () => {
  const { admin, steward, post, saveShift } = await createEventFixture(server);
  await saveShift();
  const pollShifts = await createPoller(steward, '/me/shifts');
  await admin.ok.patch(`/posts/${post.id}`, { name: 'Gate 4a' });
  expect((await pollShifts()).body.items[0].postName).toBe('Gate 4a');
});

test('a new London date invalidates the ETag', async () => {
  const pollShifts = await createPoller(await server.createAdmin(), '/me/shifts');
  server.setTime(toEventInstant('00:01', 1));
  expect((await pollShifts()).status).toBe(200);
});

test('a check-in invalidates the board and the steward’s shifts, but not other users’', async () => {
  const { admin, captain, steward, event, saveShift } = await createEventFixture(server);
  const shift = await saveShift();
  const pollers = [
    await createPoller(admin, `/events/${event.id}/board`),
    await createPoller(steward, '/me/shifts'),
    await createPoller(captain, '/me/shifts'),
  ];
  server.setTime(toEventInstant('17:00'));
  await steward.ok.postFieldWrite('/attendance', { shiftId: shift.id, action: 'check_in' });
  const responses = await Promise.all(pollers.map((poll) => poll()));
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 304]);
});

test('concurrent requests are each answered for their own session', async () => {
  const { admin, captain, steward } = await createEventFixture(server);
  const unknownAgent = server.createAgent({ token: 'unknown' });
  const agents = Array(5).fill([admin, unknownAgent, captain, steward]).flat();
  const responses = await Promise.all(agents.map((agent) => agent.get('/me')));
  expect(responses.map(({ body }) => body.id)).toEqual(agents.map((agent) => agent.id));
});
