import { addDaysToDate, getLondonDate, HOUR_MS, toIso } from '../../rules/time.js';
import { createEventFixture } from '../server/fixtures.js';
import { createSeededRandom } from '../server/random.js';
import { createPhone } from './phone.js';

const GROUP_ROLES = ['captain', 'steward', 'steward', 'steward', 'admin'];
export const PHONES_PER_GROUP = GROUP_ROLES.length;

async function createFixture(server) {
  const interval = { start: toIso(Date.now() - HOUR_MS), end: toIso(Date.now() + 4 * HOUR_MS) };
  const date = getLondonDate(interval.start);
  const fixture = await createEventFixture(server, { date, interval });
  const createRecord = fixture.admin.ok.post;
  const nextEvent = {
    venueId: fixture.venue.id,
    name: 'Town v City',
    date: addDaysToDate(date, 7),
  };
  return {
    ...fixture,
    nextEvent: await createRecord('/events', nextEvent),
    certificateType: await createRecord('/certificate-types', { name: 'Door licence' }),
  };
}

/** One user per GROUP_ROLES, with their own team and zone. */
async function createGroup(fixture, groupIndex) {
  const { admin, event, floor } = fixture;
  const name = `Group ${groupIndex}`;
  const users = await Promise.all(GROUP_ROLES.map((role) => fixture.createUser(name, role)));
  const team = await admin.ok.post('/teams', { eventId: event.id, name, captainId: users[0].id });
  const zone = await admin.ok.post('/zones', { floorId: floor.id, name, capacity: 500 });
  const shifts = users
    .filter(({ role }) => role === 'steward')
    .map(({ id }) => fixture.buildShift({ userId: id, teamId: team.id }));
  await admin.ok.post(`/events/${event.id}/rota`, { shifts });

  // The captain never marks the first steward, so that no race decides whether they have arrived.
  const markedShifts = shifts.slice(1);
  return users.map((user) => {
    const shift = shifts.find(({ userId }) => userId === user.id);
    return { fixture, user, team, zone, shift, markedShifts };
  });
}

/** An actor is a user with their `phone` and the `savedActions` that they have made on it. */
export async function createActors(server, { groupCount, seed, faultCounts }) {
  const fixture = await createFixture(server);
  const members = [];
  for (let groupIndex = 0; groupIndex < groupCount; groupIndex += 1) {
    members.push(...(await createGroup(fixture, groupIndex)));
  }

  async function createActor(member, index) {
    const getRandom = createSeededRandom(`${seed} actions ${index}`);
    const phone = await createPhone({
      serverUrl: server.url,
      user: member.user,
      clockSkewMs: index % 3 === 0 ? Math.round((getRandom() - 0.5) * 48 * HOUR_MS) : 0,
      seed: `${seed} network ${index}`,
      faultCounts,
    });
    return { ...member, index, phone, getRandom, savedActions: [], photoCount: 0 };
  }
  return Promise.all(members.map(createActor));
}
