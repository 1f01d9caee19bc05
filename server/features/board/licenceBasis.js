import {
  deriveAttendance,
  getAssignmentKey,
  getEffectiveEntries,
} from '../../../rules/attendance.js';
import { getDistinctValues, groupBy } from '../../../rules/collections.js';
import { getLondonDate } from '../../../rules/time.js';
import { findArrivalAfterLastMove, isCheckOutOverdue } from '../attendance/postPeriods.js';
import { findFinalLicenceEntry, isLicenceCounted } from '../attendance/recordedLicences.js';
import { selectPostHistory } from './queries.js';

/** The basis from `assignment.entries` alone. If `needsHistory`, applyHistory must complete it. */
function getInitialBasis(assignment, now) {
  const { start, end, bookedAt, entries } = assignment;
  const { arrival, departure, checkInAt } = deriveAttendance(entries);
  if (!arrival) return { date: getLondonDate(start), needsHistory: false };

  const hasOtherPost = entries.some((entry) => entry.flags.includes('other_post'));
  // Until `end` the user may return, and their captain may be offline when they do.
  const isOver = now >= end && (departure || isCheckOutOverdue(assignment, now));
  if (isOver) {
    const finalEntry = departure ?? getEffectiveEntries(entries).at(-1);
    // Without a departure, a booking change after the arrival may be a move with a later licence.
    const isFinal = departure ? isLicenceCounted(departure, end) : bookedAt < checkInAt;
    return { finalEntry, needsHistory: hasOtherPost || !isFinal };
  }
  // A certificate can expire at midnight, between `start` and a late arrival.
  return { date: getLondonDate(checkInAt > start ? checkInAt : start), needsHistory: hasOtherPost };
}

/** `history` is the assignment's rows of selectPostHistory. */
function applyHistory({ date }, { end, entries }, history) {
  const bookings = history.filter((entry) => entry.kind === 'shift');
  const attendance = history.filter(({ id }) => entries.some((entry) => entry.id === id));
  if (date) return { date, arrival: findArrivalAfterLastMove(bookings, attendance) };
  return { finalEntry: findFinalLicenceEntry(bookings, attendance, end) };
}

/**
 * Returns how the licence of each of `assignments`, which carry their `entries`, is determined at
 * `now`. Bookings after `bookedBy` are ignored. Each basis is one of:
 * - `{ finalEntry }` once the shift is over: the entry whose recorded licence the row keeps.
 * - `{ date, arrival }`: evaluate on `date` the types of the booked post and of `arrival`'s, if any.
 */
export async function loadLicenceBases(db, assignments, { eventId, now, bookedBy = 'infinity' }) {
  const bases = assignments.map((assignment) => getInitialBasis(assignment, now));
  const userIds = getDistinctValues(
    assignments
      .filter((assignment, index) => bases[index].needsHistory)
      .map(({ userId }) => userId),
  );
  if (userIds.length === 0) return bases;

  const history = await selectPostHistory(db, { eventId, userIds, bookedBy });
  const historyByAssignment = groupBy(history, getAssignmentKey);
  return assignments.map((assignment, index) =>
    bases[index].needsHistory
      ? applyHistory(
          bases[index],
          assignment,
          historyByAssignment.get(getAssignmentKey(assignment)),
        )
      : bases[index],
  );
}
