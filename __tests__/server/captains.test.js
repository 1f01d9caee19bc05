import { createEventFixture, toEventInstant } from '../../test-utils/server/fixtures.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

const server = setUpTestServer();
const publicKey = 'ab'.repeat(32);
let fixture;

beforeEach(async () => {
  fixture = await createEventFixture(server);
  await fixture.saveShift();
});

describe('led events', () => {
  const listLedEvents = async (agent) => (await agent.ok.get('/me/led-events')).items;

  test('include an event where the captain holds no shift', async () => {
    expect(await listLedEvents(fixture.captain)).toMatchObject([
      { id: fixture.event.id, teamNames: ['North'], start: toEventInstant('18:00') },
    ]);
  });

  test('exclude other captains’ events', async () => {
    expect(await listLedEvents(await fixture.createUser('Dev Sandhu', 'captain'))).toEqual([]);
  });

  test('exclude events over a week old', async () => {
    server.setTime(toEventInstant('12:00', 8));
    expect(await listLedEvents(fixture.captain)).toEqual([]);
  });
});

describe('badge keys', () => {
  const getBadgeKeys = (agent) => agent.get(`/events/${fixture.event.id}/badge-keys`);

  beforeEach(() => fixture.steward.ok.post('/me/badge-keys', { publicKey }));

  test('of a team’s stewards are listed for its captain', async () => {
    const { body } = await getBadgeKeys(fixture.captain);
    expect(body.items).toEqual([{ id: expect.any(String), userId: fixture.steward.id, publicKey }]);
  });

  test('are not listed for another captain', async () => {
    const { body } = await getBadgeKeys(await fixture.createUser('Dev Sandhu', 'captain'));
    expect(body.items).toEqual([]);
  });

  test('are not listed for another organisation', async () => {
    expect((await getBadgeKeys(await server.createAdmin())).status).toBe(404);
  });

  test('are withdrawn when the steward signs out', async () => {
    await fixture.steward.ok.post('/auth/sign-out');
    expect((await getBadgeKeys(fixture.captain)).body.items).toEqual([]);
  });
});
