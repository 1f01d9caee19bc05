import { randomUUID } from 'node:crypto';
import { createEventFixture, toEventInstant } from '../../test-utils/server/fixtures.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

const server = setUpTestServer();

describe('clientId', () => {
  let admin;
  let body;
  beforeEach(async () => {
    admin = await server.createAdmin();
    body = { clientId: randomUUID(), name: 'The Oval' };
  });

  test('becomes the new record’s id', async () => {
    expect((await admin.ok.post('/venues', body)).id).toBe(body.clientId);
  });

  test('makes concurrent retries create one record', async () => {
    await Promise.all([1, 2, 3].map(() => admin.ok.post('/venues', body)));
    expect((await admin.ok.get('/venues')).items).toHaveLength(1);
  });

  test('cannot be reused with different content', async () => {
    await admin.ok.post('/venues', body);
    const response = await admin.post('/venues', { ...body, name: 'The Rec' });
    expect(response.body.error.code).toBe('client_id_reused');
  });

  test('cannot be reused by another account', async () => {
    await admin.ok.post('/venues', body);
    const otherAdmin = await server.createAdmin();
    expect((await otherAdmin.post('/venues', body)).body.error.code).toBe('client_id_reused');
  });
});

describe('an append-only write', () => {
  let fixture;
  let checkIn;
  const sendCheckIn = () => fixture.steward.postFieldWrite('/attendance', checkIn);
  const listEntries = () =>
    server.db('entries').where({ eventId: fixture.event.id, kind: 'attendance' });

  beforeEach(async () => {
    server.setTime(toEventInstant('17:30'));
    fixture = await createEventFixture(server);
    const shift = await fixture.saveShift();
    checkIn = { clientId: randomUUID(), shiftId: shift.id, action: 'check_in' };
  });

  test('answers concurrent retries with its one entry', async () => {
    const responses = await Promise.all([1, 2, 3].map(sendCheckIn));
    expect(responses.map(({ body }) => body.id)).toEqual(Array(3).fill(checkIn.clientId));
    expect(await listEntries()).toHaveLength(1);
  });

  test('stores no entry if another route has used its clientId', async () => {
    await fixture.admin.ok.post('/venues', { clientId: checkIn.clientId, name: 'The Oval' });
    expect((await sendCheckIn()).body.error.code).toBe('client_id_reused');
    expect(await listEntries()).toEqual([]);
  });
});

test('a failed write does not consume its clientId', async () => {
  const { admin, venue } = await createEventFixture(server);
  const body = { clientId: randomUUID(), label: 'Upper' };
  expect((await admin.post('/floors', { ...body, venueId: randomUUID() })).status).toBe(404);
  expect((await admin.post('/floors', { ...body, venueId: venue.id })).status).toBe(200);
});

test.each([
  ['blank', '  ', 'Enter the venue’s name.'],
  ['too long', 'x'.repeat(201), 'Use 200 characters or fewer.'],
  ['unstorable', 'a\0b', 'This has a character that can’t be saved. Type it again.'],
  ['an object', { a: 1 }, 'Enter this as text.'],
])(
  'a name that is %s returns 400 with a field error',
  async (description, name, expectedMessage) => {
    const admin = await server.createAdmin();
    const { status, body } = await admin.post('/venues', { name });
    expect(status).toBe(400);
    expect(body.error.fields).toEqual({ name: expectedMessage });
  },
);

test('malformed JSON returns a JSON error', async () => {
  const admin = await server.createAdmin();
  const { body } = await admin.createRequest('post', '/venues').type('json').send('{"name":');
  expect(body.error.code).toBe('invalid');
});

test.each(['/unknown', '/events/1/board'])('GET %s returns not_found', async (path) => {
  const admin = await server.createAdmin();
  expect((await admin.get(path)).body.error.code).toBe('not_found');
});
