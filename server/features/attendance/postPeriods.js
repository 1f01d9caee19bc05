import { getDisplayStatus, getEffectiveEntries, isArrival } from '../../../rules/attendance.js';

// Derives where one person was during one shift. `bookings` are their shift entries in number order.

export const isMove = (entry) => entry.kind === 'shift';
export const isDeparture = (entry) => !isMove(entry) && !isArrival(entry);

const isBefore = (a, b) =>
  a.occurredAt === b.occurredAt ? a.number < b.number : a.occurredAt < b.occurredAt;

export const isCheckOutOverdue = ({ start, end }, instant) =>
  getDisplayStatus({ status: 'arrived', start, end }, instant) === 'no_check_out';

/** The bookings that changed the post, except those made long after the shift. */
const listMoves = (bookings) =>
  bookings.filter(
    (booking, index) =>
      index > 0 &&
      booking.postId !== bookings[index - 1].postId &&
      !isCheckOutOverdue(booking.detail, booking.occurredAt),
  );

/** Every arrival, and each departure that directly follows one. */
const listPresenceEntries = (attendanceEntries) =>
  getEffectiveEntries(attendanceEntries).filter(
    (entry, index, entries) => isArrival(entry) || (index > 0 && isArrival(entries[index - 1])),
  );

/**
 * The `moves` that took effect between `arrival` and `nextEntry`. They include an earlier move that
 * the phone had not received at `arrival`, if the person is next recorded at another post.
 */
function listMovesBetween(moves, arrival, nextEntry) {
  const laterMoves = moves.filter(
    (move) => isBefore(arrival, move) && (!nextEntry || isBefore(move, nextEntry)),
  );
  const earlierMove = moves.findLast((move) => isBefore(move, arrival));
  const wasMissed = earlierMove && earlierMove.postId !== arrival.postId;
  const hasStayed = (laterMoves[0] ?? nextEntry ?? arrival).postId === arrival.postId;
  return wasMissed && !hasStayed ? [earlierMove, ...laterMoves] : laterMoves;
}

/** Splits `entries` after each departure and at each change of post. */
function splitByPost(entries) {
  const groups = [];
  for (const [index, entry] of entries.entries()) {
    const previous = entries[index - 1];
    if (previous?.postId === entry.postId && !isDeparture(previous)) groups.at(-1).push(entry);
    else groups.push([entry]);
  }
  return groups;
}

/**
 * Returns `{ location, entries, startEntry, endEntry }` for each continuous period at a post.
 * `startEntry` and `endEntry` are an attendance entry or a move, or null if no entry gives the time.
 */
export function listPostPeriods(bookings, attendanceEntries) {
  const moves = listMoves(bookings);
  const timeline = listPresenceEntries(attendanceEntries).flatMap((entry, index, entries) =>
    isArrival(entry) ? [entry, ...listMovesBetween(moves, entry, entries[index + 1])] : [entry],
  );

  const periods = [];
  for (const entries of splitByPost(timeline)) {
    const [firstEntry] = entries;
    const previous = periods.at(-1);
    // A missed move predates the previous period, so it does not say when the person changed post.
    const isTimedMove = isMove(firstEntry) && isBefore(previous.entries.at(-1), firstEntry);
    if (isTimedMove) previous.endEntry = firstEntry;
    periods.push({
      location: firstEntry.detail.location,
      entries,
      startEntry: isTimedMove ? firstEntry : (entries.find(isArrival) ?? null),
      endEntry: entries.find(isDeparture) ?? null,
    });
  }
  return periods;
}

/** The latest arrival, if no move follows it. Its post may differ from the booked one. */
export function findArrivalAfterLastMove(bookings, attendanceEntries) {
  const arrival = getEffectiveEntries(attendanceEntries).findLast(isArrival);
  return arrival && listMoves(bookings).every((move) => isBefore(move, arrival)) ? arrival : null;
}

/** The final booking, if it predates `periods` and none of them is at its post. Otherwise null. */
export function findUnattendedBooking(bookings, periods) {
  const booking = listMoves(bookings).at(-1) ?? bookings[0];
  const isUnattended =
    isBefore(booking, periods[0].startEntry) &&
    periods.every(({ location }) => location.postId !== booking.postId);
  return isUnattended ? booking : null;
}
