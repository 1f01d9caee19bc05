import { getLondonDate } from '../../../rules/time.js';
import { snapshotLocation, snapshotTeam, snapshotUser } from '../record/snapshots.js';

function getEntryAction({ before, after }) {
  if (after.cancelled) return 'cancelled';
  if (!before || before.cancelled) return after.userId ? 'booked' : 'opened';
  if (before.userId === after.userId) return 'changed';
  if (!after.userId) return 'unassigned';
  return before.userId ? 'reassigned' : 'booked';
}

const snapshotShift = (shift, { users, locations, teams }) => ({
  userId: shift.userId,
  user: shift.userId && snapshotUser(users.get(shift.userId)),
  location: snapshotLocation(locations.get(shift.postId)),
  team: snapshotTeam(teams.get(shift.teamId)),
  start: shift.start,
  end: shift.end,
});

/** Stores a full snapshot, so a shift's state at any instant is its latest entry up to then. */
export function buildShiftEntry(change, lookups) {
  const { before, after } = change;
  const { event, locations, getLicence } = lookups;
  const { userId, postId } = after;
  return {
    eventId: event.id,
    kind: 'shift',
    action: getEntryAction(change),
    shiftId: after.id,
    postId,
    userId,
    detail: {
      ...snapshotShift(after, lookups),
      eventName: event.name,
      version: after.version,
      licence: userId && getLicence(userId, locations.get(postId), getLondonDate(after.start)),
      before: before ? snapshotShift(before, lookups) : null,
    },
  };
}
