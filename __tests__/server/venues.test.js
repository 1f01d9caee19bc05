import sharp from 'sharp';
import {
  createEventFixture,
  createSolidImage,
  toEventInstant,
} from '../../test-utils/server/fixtures.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

const server = setUpTestServer();

/** A 1200 x 1800 JPEG with EXIF orientation 6. Displayed upright, its top right corner is red. */
async function createSidewaysJpeg() {
  const marker = { create: { width: 200, height: 200, channels: 3, background: 'red' } };
  const pixels = await createSolidImage(1200, 1800)
    .composite([{ input: marker, gravity: 'northwest' }])
    .png()
    .toBuffer();
  return sharp(pixels).withMetadata({ orientation: 6 }).jpeg().toBuffer();
}

test('a sideways photo becomes an upright plan', async () => {
  const { admin, floor } = await createEventFixture(server);
  const plan = await admin.ok.uploadFile(await createSidewaysJpeg(), { kind: 'plan' });
  const savedFloor = await admin.ok.patch(`/floors/${floor.id}`, { planFileId: plan.id });

  const [topRightRed] = await sharp(await admin.ok.get(`/files/${plan.id}`))
    .extract({ left: 1700, top: 100, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect(savedFloor).toMatchObject({ widthPx: 1800, heightPx: 1200 });
  expect(topRightRed).toBeGreaterThan(240);
});

describe.each(['venue', 'floor', 'zone', 'post', 'team'])('archiving a %s', (entityName) => {
  let admin, path;

  beforeEach(async () => {
    const fixture = await createEventFixture(server);
    await fixture.saveShift();
    admin = fixture.admin;
    path = `/${entityName}s/${fixture[entityName].id}`;
  });

  test('is rejected, naming the event, while an unfinished shift uses it', async () => {
    const { body } = await admin.patch(path, { archived: true });

    expect(body.error.message).toMatch(/^Town v Rovers on Sat 10 Jul still has shifts/);
  });

  test('is allowed, and reversible, once the shift has ended', async () => {
    server.setTime(toEventInstant('22:00'));

    expect(await admin.ok.patch(path, { archived: true })).toMatchObject({ archived: true });
    expect(await admin.ok.patch(path, { archived: false })).toMatchObject({ archived: false });
  });
});

test('an event cannot be created at an archived venue', async () => {
  const { admin, venue } = await createEventFixture(server);
  await admin.ok.patch(`/venues/${venue.id}`, { archived: true });
  const response = await admin.post('/events', {
    venueId: venue.id,
    name: 'Gala',
    date: '2027-08-01',
  });

  expect(response.status).toBe(409);
});

test.each([
  ['/checklist-templates', (id) => ({ checklistTemplateId: id })],
  ['/certificate-types', (id) => ({ requiredTypeIds: [id] })],
])('a post cannot reference another organisation’s %s', async (listPath, buildChanges) => {
  const { admin, post } = await createEventFixture(server);
  const { items } = await (await server.createAdmin()).ok.get(listPath);

  expect((await admin.patch(`/posts/${post.id}`, buildChanges(items[0].id))).status).toBe(404);
});

describe('a PATCH that changes a record’s parent', () => {
  let fixture, otherVenue;
  beforeEach(async () => {
    fixture = await createEventFixture(server);
    otherVenue = await fixture.admin.ok.post('/venues', { name: 'The Oval' });
  });

  const createFloor = (venue) =>
    fixture.admin.ok.post('/floors', { venueId: venue.id, label: 'Upper' });
  const getStatus = async (path, changes) => (await fixture.admin.patch(path, changes)).status;

  test('moves a zone to another floor of its venue', async () => {
    const { admin, venue, zone } = fixture;
    const changes = { floorId: (await createFloor(venue)).id };
    expect(await admin.ok.patch(`/zones/${zone.id}`, changes)).toMatchObject(changes);
  });

  test('cannot move a zone to another venue', async () => {
    const changes = { floorId: (await createFloor(otherVenue)).id };
    expect(await getStatus(`/zones/${fixture.zone.id}`, changes)).toBe(409);
  });

  test('cannot move a floor to another venue', async () => {
    expect(await getStatus(`/floors/${fixture.floor.id}`, { venueId: otherVenue.id })).toBe(409);
  });

  test('moves an event with no shifts to another venue', async () => {
    const { admin, event } = fixture;
    const changes = { venueId: otherVenue.id };
    expect(await admin.ok.patch(`/events/${event.id}`, changes)).toMatchObject(changes);
  });

  test('cannot move an event that has shifts', async () => {
    await fixture.saveShift();
    expect(await getStatus(`/events/${fixture.event.id}`, { venueId: otherVenue.id })).toBe(409);
  });

  test('cannot move a team to another event', async () => {
    const input = { venueId: otherVenue.id, name: 'Gala', date: '2027-08-01' };
    const { id: eventId } = await fixture.admin.ok.post('/events', input);
    expect(await getStatus(`/teams/${fixture.team.id}`, { eventId })).toBe(409);
  });
});
