import { randomUUID } from 'node:crypto';
import { createEventFixture, toEventInstant } from '../../test-utils/server/fixtures.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

const server = setUpTestServer();
let fixture;
let listPath;

beforeEach(async () => {
  fixture = await createEventFixture(server);
  listPath = `/events/${fixture.event.id}/headcounts`;
});

const postHeadcount = (overrides, agent = fixture.captain) =>
  agent.postFieldWrite('/headcounts', {
    eventId: fixture.event.id,
    zoneId: fixture.zone.id,
    count: 100,
    ...overrides,
  });

const listHeadcounts = async () => (await fixture.admin.ok.get(listPath)).items;

test('a count above capacity is saved with its time and flagged', async () => {
  const { body } = await postHeadcount({ count: 520 });
  expect(body).toMatchObject({
    count: 520,
    capacity: 500,
    overCapacity: true,
    userId: fixture.captain.id,
    at: toEventInstant('12:00'),
  });
});

test.each([0, 100_000])('a count of %d is accepted', async (count) => {
  expect((await postHeadcount({ count })).body.count).toBe(count);
});

test.each([-1, 100_001, 12.5, 'many', '', null])('a count of %j is refused', async (count) => {
  const { status, body } = await postHeadcount({ count });
  expect(status).toBe(400);
  expect(body.error.fields).toHaveProperty('count');
});

test('a count that syncs late is listed before a more recent one', async () => {
  server.setTime(toEventInstant('19:00'));
  await postHeadcount({ count: 400 });
  await postHeadcount({ count: 150, deviceAt: toEventInstant('18:00') });
  expect((await listHeadcounts()).map(({ count }) => count)).toEqual([150, 400]);
});

test('a device’s second count is listed after its first, even if its time is earlier', async () => {
  await postHeadcount({ count: 250, sequenceNumber: 1 });
  await postHeadcount({ count: 520, sequenceNumber: 2, deviceAt: toEventInstant('11:59') });
  expect((await listHeadcounts()).map(({ count }) => count)).toEqual([250, 520]);
});

test('a count keeps its time if the later count came from another device', async () => {
  await postHeadcount({ sequenceNumber: 1, deviceId: randomUUID() });
  const { body } = await postHeadcount({ sequenceNumber: 2, deviceAt: toEventInstant('11:59') });
  expect(body.at).toBe(toEventInstant('11:59'));
});

test('a retried count is stored once', async () => {
  const clientId = randomUUID();
  await postHeadcount({ clientId });
  await postHeadcount({ clientId });
  expect(await listHeadcounts()).toMatchObject([{ id: clientId }]);
});

test('a count keeps the capacity that the zone had at the time', async () => {
  await postHeadcount({ count: 520 });
  await fixture.admin.ok.patch(`/zones/${fixture.zone.id}`, { capacity: 900 });
  expect(await listHeadcounts()).toMatchObject([{ capacity: 500, overCapacity: true }]);
});

test('a new count changes the ETag of the list', async () => {
  const before = await fixture.admin.get(listPath);
  await postHeadcount();
  expect((await fixture.admin.get(listPath)).headers.etag).not.toBe(before.headers.etag);
});

test('a steward cannot record a count', async () => {
  await fixture.saveShift();
  expect((await postHeadcount({}, fixture.steward)).status).toBe(403);
});

test('a captain who does not work the event cannot record or list counts', async () => {
  const otherCaptain = await fixture.createUser('Dev Sandhu', 'captain');
  expect((await postHeadcount({}, otherCaptain)).status).toBe(403);
  expect((await otherCaptain.get(listPath)).status).toBe(403);
});

test('a zone at another venue is refused', async () => {
  const { post } = fixture.admin.ok;
  const venue = await post('/venues', { name: 'Training ground' });
  const floor = await post('/floors', { venueId: venue.id, label: 'Pitch' });
  const zone = await post('/zones', { floorId: floor.id, name: 'Touchline', capacity: 50 });
  expect((await postHeadcount({ zoneId: zone.id })).status).toBe(404);
});

test('another organisation cannot record or list counts', async () => {
  const otherAdmin = await server.createAdmin();
  expect((await postHeadcount({}, otherAdmin)).status).toBe(404);
  expect((await otherAdmin.get(listPath)).status).toBe(404);
});
