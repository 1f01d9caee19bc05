import { createEventFixture, toEventInstant } from '../../test-utils/server/fixtures.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

const server = setUpTestServer();

let fixture, shift, token;
beforeEach(async () => {
  fixture = await createEventFixture(server);
  shift = await fixture.saveShift();
  ({ token } = await fixture.steward.ok.post('/me/calendar/reset'));
});

const fetchFeed = (feedToken = token) =>
  server.createAgent().get(`/calendar/${feedToken}/shifts.ics`);

async function readProperty(name) {
  const { text, headers } = await fetchFeed().expect(200);
  expect(headers['content-type']).toMatch(/^text\/calendar/);
  const lines = text.replaceAll('\r\n ', '').split('\r\n');
  return lines
    .filter((line) => line.startsWith(`${name}:`))
    .map((line) => line.slice(name.length + 1));
}

const editShift = (changes) =>
  fixture.saveShift({ id: shift.id, version: shift.version, ...changes });

test('Calendar: a shift at 18:00 on 10 July 2027 starts at 17:00Z', async () => {
  expect(await readProperty('DTSTART')).toEqual(['20270710T170000Z']);
});

test('Calendar: the UID survives an edit', async () => {
  const [uid] = await readProperty('UID');
  await editShift({ start: toEventInstant('19:00'), postId: fixture.otherPost.id });
  expect(await readProperty('DTSTART')).toEqual(['20270710T180000Z']);
  expect(await readProperty('UID')).toEqual([uid]);
});

test('an edit increments SEQUENCE', async () => {
  await editShift({ start: toEventInstant('19:00') });
  expect(await readProperty('SEQUENCE')).toEqual(['2']);
});

test('a cancelled shift leaves the feed', async () => {
  await editShift({ cancelled: true });
  expect(await readProperty('UID')).toEqual([]);
});

test('a shift that is given to someone else leaves the feed', async () => {
  await editShift({ userId: fixture.captain.id });
  expect(await readProperty('UID')).toEqual([]);
});

test('delimiters in a name are escaped', async () => {
  await fixture.admin.ok.patch(`/events/${fixture.event.id}`, { name: 'Cup; final, replay' });
  expect(await readProperty('SUMMARY')).toEqual(['Cup\\; final\\, replay: Gate 4']);
});

test.each(['reset', 'stop'])('a %s invalidates the old address', async (operation) => {
  await fixture.steward.ok.post(`/me/calendar/${operation}`);
  expect((await fetchFeed()).status).toBe(404);
});

test('deactivation stops the feed', async () => {
  await fixture.admin.ok.patch(`/users/${fixture.steward.id}`, { active: false });
  expect((await fetchFeed()).status).toBe(404);
});

test('a malformed token is not found', async () => {
  expect((await fetchFeed('%00')).status).toBe(404);
});

test('a rejected request is logged without its token', async () => {
  await fetchFeed(`${token}x`);
  expect(server.logLines.join()).toContain('/calendar/:token/');
  expect(server.logLines.join()).not.toContain(token);
});
