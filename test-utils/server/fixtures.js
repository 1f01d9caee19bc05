import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { addDaysToDate, buildInterval, toInstant } from '../../rules/time.js';

export const EVENT_DATE = '2027-07-10';

/** The instant of a London `time` on EVENT_DATE plus `dayOffset` days. */
export const toEventInstant = (time, dayOffset = 0) =>
  toInstant(addDaysToDate(EVENT_DATE, dayOffset), time);

export const createSolidImage = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

/**
 * Creates, through the API, an organisation with a venue, two posts, an event, a team, a captain
 * and a steward. `server` must provide `createAdmin()` and `signIn(user)`.
 */
export async function createEventFixture(server, options = {}) {
  const { date = EVENT_DATE, interval = buildInterval(date, '18:00', '22:00') } = options;
  const admin = await server.createAdmin();
  const createRecord = admin.ok.post;

  async function createUser(name, role = 'steward', overrides = {}) {
    const email = `${randomUUID()}@example.org`;
    return server.signIn(await createRecord('/users', { name, role, email, ...overrides }));
  }

  const captain = await createUser('Carys Morgan', 'captain');
  const steward = await createUser('Asha Patel', 'steward', { tabardNumber: '114' });
  const venue = await createRecord('/venues', { name: 'Aldermoor Park' });
  const floor = await createRecord('/floors', { venueId: venue.id, label: 'Ground level' });
  const zone = await createRecord('/zones', {
    floorId: floor.id,
    name: 'North Stand',
    capacity: 500,
  });
  const zoneId = zone.id;
  const post = await createRecord('/posts', { zoneId, name: 'Gate 4', x: 0.25, y: 0.25 });
  const otherPost = await createRecord('/posts', { zoneId, name: 'Gate 5', x: 0.75, y: 0.25 });
  const event = await createRecord('/events', { venueId: venue.id, name: 'Town v Rovers', date });
  const eventId = event.id;
  const team = await createRecord('/teams', { eventId, name: 'North', captainId: captain.id });

  /** Defaults to `steward` on `post` for `interval`. */
  const buildShift = (overrides) => ({
    id: randomUUID(),
    postId: post.id,
    teamId: team.id,
    userId: steward.id,
    ...interval,
    ...overrides,
  });

  const postRota = (shifts) => admin.post(`/events/${eventId}/rota`, { shifts });

  /** Creates a shift, or updates one if `overrides` has its `id` and `version`. */
  async function saveShift(overrides) {
    const shifts = [buildShift(overrides)];
    const { items } = await admin.ok.post(`/events/${eventId}/rota`, { shifts });
    return items.at(-1);
  }

  async function getBoardRows(agent = admin) {
    const { items } = await agent.ok.get(`/events/${eventId}/board`);
    return items;
  }

  const records = { admin, captain, steward, venue, floor, zone, post, otherPost, event, team };
  return { ...records, createUser, buildShift, postRota, saveShift, getBoardRows };
}
