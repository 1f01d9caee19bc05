import { describeShiftChanges, formatShiftTimes } from '../../../rules/shiftText.js';
import { getLondonTime } from '../../../rules/time.js';

const getBookedUserId = (shift) => (shift && !shift.cancelled ? shift.userId : null);

const addNames = (shift, { locations, teams }) => ({
  ...shift,
  postName: locations.get(shift.postId).postName,
  teamName: teams.get(shift.teamId).name,
});

const describeBooking = (shift) => `${shift.postName} on ${formatShiftTimes(shift)}`;

/** Returns a `raiseAlerts` item for each user whose booking differs between `before` and `after`. */
export function buildAlertItems({ before, after, isEndedByHandover }, lookups) {
  const { event } = lookups;
  const previousUserId = getBookedUserId(before);
  const currentUserId = isEndedByHandover ? null : getBookedUserId(after);
  const previous = before && addNames(before, lookups);
  const current = addNames(after, lookups);
  const buildItem = (userId, heading, text) => ({
    userId,
    title: `${heading}: ${event.name}`,
    text,
    shiftId: after.id,
    version: after.version,
  });

  if (currentUserId && currentUserId === previousUserId) {
    const changes = describeShiftChanges({ ...current, previous });
    const text = [...changes, `You are at ${describeBooking(current)}.`].join(' ');
    return [buildItem(currentUserId, 'Shift changed', text)];
  }

  const items = [];
  if (previousUserId) {
    const cancellationHeading = event.cancelled ? 'Event cancelled' : 'Shift cancelled';
    const heading = after.cancelled ? cancellationHeading : 'Taken off';
    const handoverText = isEndedByHandover
      ? ` Your shift ended at ${getLondonTime(after.end)}.`
      : '';
    const text = `You are no longer needed at ${describeBooking(previous)}.${handoverText}`;
    items.push(buildItem(previousUserId, heading, text));
  }
  if (currentUserId) {
    const text = `You are booked at ${describeBooking(current)}.`;
    items.push(buildItem(currentUserId, 'New shift', text));
  }
  return items;
}
