import { randomUUID } from 'node:crypto';
import { buildInterval } from '../../rules/time.js';

export async function listShifts(admin, event) {
  return (await admin.ok.get(`/events/${event.id}/rota`)).items;
}

/** Creates a second event at the venue of `fixture` (a createEventFixture result). */
export const createOtherEvent = ({ admin, venue }, date) =>
  admin.ok.post('/events', { venueId: venue.id, name: 'Summer concert', date });

/** Books the steward of `fixture` from 17:00 to 23:00 at a second event on `date`. */
export async function bookStewardElsewhere(fixture, date) {
  const { admin, captain, steward, post } = fixture;
  const { id: eventId } = await createOtherEvent(fixture, date);
  const team = await admin.ok.post('/teams', { eventId, name: 'Stage', captainId: captain.id });
  const assignment = { id: randomUUID(), postId: post.id, teamId: team.id, userId: steward.id };
  const shifts = [{ ...assignment, ...buildInterval(date, '17:00', '23:00') }];
  await admin.ok.post(`/events/${eventId}/rota`, { shifts });
}
