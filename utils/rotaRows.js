import { groupBy, indexById, mergeById } from '../rules/collections';
import { getRequiredTypes } from '../rules/licences';
import { parsePerson, toPeriod } from '../rules/staffing';
import { formatInterval, getLondonDate } from '../rules/time';
import { createWarning, listPersonWarnings } from './rotaWarnings';
import { formatShiftTimes } from '../rules/shiftText';

const UNLISTED_POST = {
  name: 'Unlisted post',
  zoneId: 'unlisted',
  zoneName: 'Other posts',
  requiredTypeIds: [],
  archived: true,
};

const listPosts = (venue) =>
  venue.floors.flatMap((floor) =>
    floor.zones.flatMap((zone) =>
      zone.posts.map((post) => ({
        ...post,
        zoneName: zone.name,
        floorLabel: floor.label,
        archived: post.archived || zone.archived || floor.archived,
      })),
    ),
  );

/** Indexes the records that an event's shifts reference. `people` is a rotaPeopleQuery response. */
export const buildRotaLookups = ({ event, venue, people, absences }) => ({
  event,
  // `venue` omits archived posts, but existing shifts may still be on them.
  postsById: indexById(mergeById(listPosts(venue), event.archivedPosts ?? [])),
  teamsById: indexById(event.teams),
  peopleById: indexById(people.items.map((person) => parsePerson(person, event.date))),
  certificateTypes: people.certificateTypes,
  absencesByShift: new Map(absences.map((absence) => [absence.shiftId, absence])),
});

/** "18:00–22:00", prefixed with the date if that is not the date of `event`. */
export const formatSlotTimes = (shift, event) =>
  getLondonDate(shift.start) === event.date ? formatInterval(shift) : formatShiftTimes(shift);

/** "Gate 4, 18:00–22:00". */
export const describeSlot = (shift, { postsById, event }) =>
  `${postsById.get(shift.postId)?.name ?? 'New post'}, ${formatSlotTimes(shift, event)}`;

/** A shift can reference a new account shortly before the people query has been refetched. */
export const getAssigneeName = ({ userId }, { peopleById }) =>
  userId ? (peopleById.get(userId)?.name ?? 'New account') : 'Open slot';

function buildRow(shift, lookups, now) {
  const { stored } = shift;
  const post = lookups.postsById.get(shift.postId);
  const absence = lookups.absencesByShift.get(shift.id);
  const period = toPeriod(shift);
  // Filling or reassigning a shift in progress books the new assignee only from now.
  const isInProgress = Boolean(stored) && period.startMs < now && now < period.endMs;
  const handoverPeriod = isInProgress ? { ...period, startMs: now } : period;
  // Filling a running slot ends its first part at the time of the save. Its second part is counted.
  const isUnfilledPart = !shift.userId && shift.end === stored?.updatedAt;
  return {
    ...shift,
    name: isUnfilledPart ? 'Not filled' : getAssigneeName(shift, lookups),
    person: lookups.peopleById.get(shift.userId),
    postName: post?.name,
    teamName: lookups.teamsById.get(shift.teamId)?.name,
    requiredTypes: getRequiredTypes(lookups.certificateTypes, post),
    absence: absence?.userId === shift.userId && !shift.cancelled ? absence : null,
    // `now` is rounded down, so it can precede a split that a save has just made.
    hasEnded: period.endMs <= now || shift.end === stored?.updatedAt,
    hasStarted: period.startMs <= now || shift.start === stored?.updatedAt,
    isUnfilledPart,
    isHandover: isInProgress && stored.userId !== shift.userId,
    period: stored?.userId === shift.userId ? period : handoverPeriod,
    handoverPeriod,
  };
}

function listRowWarnings(row, bookingsByUser, now) {
  if (row.cancelled) return [];
  const otherBookings = (bookingsByUser.get(row.userId) ?? []).filter(({ id }) => id !== row.id);
  const warnings = row.person ? listPersonWarnings(row.person, row, otherBookings) : [];
  const hasNewPastStart = row.start !== row.stored?.start && row.period.startMs < now;
  if (row.isStaged && (row.hasEnded || hasNewPastStart)) {
    warnings.push(createWarning('past', row.hasEnded ? 'In the past' : 'Starts in the past'));
  }
  // Shown only until saved, or a rota made without asking for availability would be all warnings.
  const isNewAssignee = row.userId !== row.stored?.userId;
  return warnings.filter(({ type }) => type !== 'no_answer' || isNewAssignee);
}

const toBooking = ({ id, userId, postName, start, end, period, isPending }) => ({
  ...period,
  id,
  userId,
  postName,
  start,
  end,
  isEditable: !isPending,
});

/** No response names an archived post that only staged shifts use, but they must stay editable. */
function addUnlistedPosts(lookups, shifts) {
  const unlistedPosts = shifts
    .filter(({ postId }) => !lookups.postsById.has(postId))
    .map(({ postId }) => ({ ...UNLISTED_POST, id: postId }));
  if (unlistedPosts.length === 0) return lookups;
  return { ...lookups, postsById: indexById([...unlistedPosts, ...lookups.postsById.values()]) };
}

/**
 * Returns `loadedLookups` with `rows` and `bookingsByUser`. `shifts` come from applyEdits. A
 * cancelled shift has a row only until its cancellation is saved.
 */
export function buildRota(shifts, loadedLookups, now) {
  const listedShifts = shifts.filter((shift) => shift.isStaged || !shift.cancelled);
  const lookups = addUnlistedPosts(loadedLookups, listedShifts);
  const rows = listedShifts.map((shift) => buildRow(shift, lookups, now));
  const bookings = rows.filter((row) => row.userId && !row.cancelled).map(toBooking);
  const bookingsByUser = groupBy(bookings, (booking) => booking.userId);
  for (const row of rows) row.warnings = listRowWarnings(row, bookingsByUser, now);
  return { ...lookups, rows, bookingsByUser };
}
