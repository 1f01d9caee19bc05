import { randomUUID } from 'node:crypto';
import { getLondonDate } from '../../rules/time.js';

const TEAM_NAMES = ['Alpha', 'Bravo', 'Charlie', 'Delta'];
const SLOTS_PER_POST = 4;

/** Creates an event with one team per captain. Each team takes an equal share of posts and stewards. */
export async function createEvent({ admin, users, venue, posts }, { name, interval, isUnstaffed }) {
  const event = await admin.ok.post('/events', {
    venueId: venue.id,
    name,
    date: getLondonDate(interval.start),
  });
  const captains = users.filter((user) => user.role === 'captain').slice(0, TEAM_NAMES.length);
  const stewards = users.filter((user) => user.role === 'steward');
  const postsPerTeam = Math.ceil(posts.length / captains.length);
  const teams = [];
  const shifts = [];

  for (const [teamIndex, captain] of captains.entries()) {
    const team = await admin.ok.post('/teams', {
      eventId: event.id,
      name: TEAM_NAMES[teamIndex],
      captainId: captain.id,
    });
    const teamPosts = posts.slice(teamIndex * postsPerTeam, (teamIndex + 1) * postsPerTeam);
    const members = [
      captain,
      ...stewards.filter((steward, index) => index % captains.length === teamIndex),
    ];
    teams.push(team);
    for (let slotIndex = 0; slotIndex < teamPosts.length * SLOTS_PER_POST; slotIndex += 1) {
      const userId = isUnstaffed ? null : members[slotIndex]?.id;
      const postId = teamPosts[slotIndex % teamPosts.length].id;
      shifts.push({ id: randomUUID(), teamId: team.id, postId, userId, ...interval });
    }
  }

  const { items } = await admin.ok.post(`/events/${event.id}/rota`, { shifts });
  return { event, teams, shifts: items };
}
