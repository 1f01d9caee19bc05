import { groupBy } from '../../../rules/collections.js';
import { loadLicenceBases } from './licenceBasis.js';
import { loadPastLicenceEvaluator } from './pastLicences.js';
import {
  selectPastAttendance,
  selectPastBookings,
  selectPastBriefings,
  selectPastUsers,
} from './pastQueries.js';
import { serialiseBoardRow } from './serialise.js';

/** Ids of the entries after `at`, and of those that they void: a voided entry was never true. */
function findExcludedIds(entries, at) {
  const excludedIds = new Set();
  for (const { id, occurredAt, voidedEntryId } of entries.toReversed()) {
    if (occurredAt > at || excludedIds.has(id)) excludedIds.add(id).add(voidedEntryId);
  }
  return excludedIds;
}

/** One shift's current booking, and every other assignee who has attendance `entries` on it. */
function listAssignments(bookings = [], entries = []) {
  const entriesByUser = groupBy(entries, (entry) => entry.userId);
  const bookedAssignments = bookings.map((booking) => ({
    ...booking,
    former: booking !== bookings.at(-1),
    removed: booking.cancelled || booking !== bookings.at(-1),
    entries: entriesByUser.get(booking.userId) ?? [],
  }));
  // These users were booked after the event, such as from a paper sheet. They fill an open slot.
  const retrospectiveAssignments = [...entriesByUser.values()]
    .filter(([{ userId }]) => !bookings.some((booking) => booking.userId === userId))
    .map((userEntries) => {
      const [{ shiftId, userId, occurredAt: bookedAt, detail }] = userEntries;
      return { ...detail, shiftId, userId, bookedAt, removed: false, entries: userEntries };
    });

  return [...bookedAssignments, ...retrospectiveAssignments]
    .filter((assignment) => !assignment.removed || assignment.entries.length > 0)
    .filter((assignment) => assignment.userId || retrospectiveAssignments.length === 0);
}

// The live board's order.
const getSortKey = ({ start, shiftId, former, userId }) =>
  `${start} ${shiftId} ${former} ${userId}`;
const compareAssignments = (a, b) => (getSortKey(a) < getSortKey(b) ? -1 : 1);

/** `{ row, details }` for each board row at `bindings.at`. `locations` are snapshots by post id. */
export async function loadPastRows(db, bindings, locations) {
  const [bookings, attendance, users, briefings] = await Promise.all([
    selectPastBookings(db, bindings),
    selectPastAttendance(db, bindings),
    selectPastUsers(db, bindings),
    selectPastBriefings(db, bindings),
  ]);
  const usersById = new Map(users.map(({ id, snapshot }) => [id, snapshot]));
  const pastAttendance = attendance.filter((entry) => entry.occurredAt <= bindings.at);
  const getLicence = await loadPastLicenceEvaluator(db, {
    ...bindings,
    userIds: [...usersById.keys()],
    postIds: [...locations.keys()],
    attendance: pastAttendance,
  });
  const briefingTimes = new Map(briefings.map(({ userId, briefedAt }) => [userId, briefedAt]));
  const excludedIds = findExcludedIds(attendance, bindings.at);

  function removeExcludedEntries(assignment) {
    const entries = assignment.entries.filter((entry) => !excludedIds.has(entry.id));
    return {
      ...assignment,
      entries,
      wasCorrectedLater: entries.length < assignment.entries.length,
    };
  }

  function serialisePastRow(assignment, licenceBasis) {
    const { userId, postId, team, entries, wasCorrectedLater } = assignment;
    const { name = null, tabardNumber = null } = usersById.get(userId) ?? {};
    const licence = userId && getLicence(assignment, licenceBasis);
    const row = serialiseBoardRow({
      assignment: { ...assignment, name, tabardNumber, phone: null },
      location: locations.get(postId),
      team,
      licenceState: licence?.state ?? null,
      entries: entries.map(({ detail, ...entry }) => entry),
    });
    const details = {
      licences: licence?.items ?? [],
      briefedAt: briefingTimes.get(userId) ?? null,
      wasCorrectedLater,
    };
    return { row, details };
  }

  const bookingsByShift = groupBy(bookings, (booking) => booking.shiftId);
  const entriesByShift = groupBy(pastAttendance, (entry) => entry.shiftId);
  const assignments = [...new Set([...bookingsByShift.keys(), ...entriesByShift.keys()])]
    .flatMap((id) => listAssignments(bookingsByShift.get(id), entriesByShift.get(id)))
    .sort(compareAssignments)
    .map(removeExcludedEntries);
  const { eventId, at } = bindings;
  const bases = await loadLicenceBases(db, assignments, { eventId, now: at, bookedBy: at });
  return assignments.map((assignment, index) => serialisePastRow(assignment, bases[index]));
}
