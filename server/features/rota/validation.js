import { groupBy } from '../../../rules/collections.js';
import {
  areIntervalsOverlapping,
  formatDate,
  formatInterval,
  getLondonDate,
  toMillis,
} from '../../../rules/time.js';
import { createFieldError } from '../../http/errors.js';
import { selectStoredOverlaps } from './queries.js';

/** The error's `fields` are keyed by shift id, so the rota screen can highlight the shift. */
const createShiftError = (code, shift, message) => createFieldError(shift.id, message, code);

function describeShift(shift, locations) {
  const { postName } = locations.get(shift.postId);
  return `${postName}, ${formatDate(getLondonDate(shift.start))} ${formatInterval(shift)}`;
}

/** Archived and deactivated references are rejected only when the edit introduces them. */
function getInactiveReferenceError(stored, requested, { event, locations, teams, users }) {
  const isNewValue = (field) => !stored || stored.cancelled || stored[field] !== requested[field];
  const location = locations.get(requested.postId);
  const team = teams.get(requested.teamId);
  const user = users.get(requested.userId);

  if (event.cancelled) return `${event.name} is cancelled.`;
  if (isNewValue('postId') && location.archived) return `${location.postName} is archived.`;
  if (isNewValue('teamId') && team.archived) return `${team.name} is archived.`;
  if (isNewValue('userId') && user && !user.active) return `${user.name}’s account is deactivated.`;
  return null;
}

export function assertShiftValid(stored, requested, lookups) {
  const { locations, teams } = lookups;
  if (!locations.has(requested.postId)) {
    throw createShiftError('not_found', requested, 'That post isn’t at this event’s venue.');
  }
  if (!teams.has(requested.teamId)) {
    throw createShiftError('not_found', requested, 'That team isn’t part of this event.');
  }
  if (stored && stored.version !== requested.version) {
    const message = `Someone else has changed ${describeShift(stored, locations)} since you opened it.`;
    throw createShiftError('stale_version', requested, message);
  }
  if (requested.cancelled) return;

  const message = getInactiveReferenceError(stored, requested, lookups);
  if (message) throw createShiftError('rule_violation', requested, message);
}

/** Duplicates the shifts_no_overlap constraint in order to name the user and both shifts. */
export async function assertNoOverlaps({ db }, shifts, { event, locations, users }) {
  function createOverlapError(shift, otherShift, otherEventName) {
    const { name } = users.get(shift.userId);
    const booking = `${formatInterval(otherShift)} at ${otherEventName}`;
    const message = `${name} can’t take ${describeShift(shift, locations)}: they are booked ${booking}.`;
    return createShiftError('shift_overlap', shift, message);
  }

  const assignedShifts = shifts.filter((shift) => shift.userId && !shift.cancelled);
  for (const userShifts of groupBy(assignedShifts, (shift) => shift.userId).values()) {
    userShifts.sort((a, b) => toMillis(a.start) - toMillis(b.start));
    for (let index = 1; index < userShifts.length; index += 1) {
      if (areIntervalsOverlapping(userShifts[index - 1], userShifts[index])) {
        throw createOverlapError(userShifts[index], userShifts[index - 1], event.name);
      }
    }
  }

  const [overlap] = await selectStoredOverlaps(db, {
    requested: JSON.stringify(assignedShifts, ['id', 'userId', 'start', 'end']),
    changedIds: shifts.map((shift) => shift.id),
  });
  if (overlap) {
    const shift = assignedShifts.find(({ id }) => id === overlap.id);
    throw createOverlapError(shift, overlap, overlap.eventName);
  }
}
