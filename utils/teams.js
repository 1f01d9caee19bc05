import { getEffectiveEntries, isBadgeAction } from '../rules/attendance';
import { compareByName, getDistinctValues, groupBy } from '../rules/collections';
import { formatInterval } from '../rules/time';
import { getRowStatus } from './board';
import { formatAttendanceTimes } from './shifts';
import { joinParts } from './text';
import { formatTabardNumber } from './users';

// A `row` is an item of the board query.

export const getIntervalKey = (row) => `${row.start} ${row.end}`;

const isBookedRow = (row) => Boolean(row.userId) && !row.removed;
export const canMarkArrived = (row) => isBookedRow(row) && row.status !== 'arrived';

/** The tabard number, then the recorded times or, before any, the booked ones. */
export const describeRowTimes = (row) =>
  joinParts(formatTabardNumber(row), formatAttendanceTimes(row) || formatInterval(row));

/** `(row, now) => boolean` by filter name. */
export const ROW_FILTERS = {
  all: () => true,
  onPost: (row, now) => getRowStatus(row, now) === 'arrived',
  notArrived: (row) => isBookedRow(row) && row.status === 'expected',
  late: (row, now) => isBookedRow(row) && getRowStatus(row, now) === 'late',
};

export function countRows(rows, now) {
  const countMatches = (matches) => rows.filter((row) => matches(row, now)).length;
  return {
    all: countMatches(isBookedRow),
    onPost: countMatches(ROW_FILTERS.onPost),
    notArrived: countMatches(ROW_FILTERS.notArrived),
    late: countMatches(ROW_FILTERS.late),
  };
}

export const listTeams = (rows) =>
  [...groupBy(rows, (row) => row.teamId)]
    .map(([id, teamRows]) => ({
      id,
      name: teamRows[0].teamName,
      memberCount: getDistinctValues(teamRows.filter(isBookedRow).map((row) => row.userId)).length,
    }))
    .sort(compareByName);

/** One item for each distinct start and end in `rows`, except those of slots that ended unfilled. */
export function listShiftIntervals(rows, now) {
  const shiftRows = rows.filter((row) => getRowStatus(row, now) !== 'unfilled');
  return [...groupBy(shiftRows, getIntervalKey)].map(([key, intervalRows]) => ({
    key,
    start: intervalRows[0].start,
    end: intervalRows[0].end,
    counts: countRows(intervalRows, now),
  }));
}

/**
 * Whether releasing the team marks `row` as left. It excludes a shift that a later one in `rows` has
 * relieved, because that steward left earlier than `now`.
 */
function isReleasable(row, rows, now) {
  const isRelief = (next) => next.postId === row.postId && next.start === row.end && next.checkInAt;
  return ROW_FILTERS.onPost(row, now) && !rows.some(isRelief);
}

export const listReleasableRows = (rows, now) => rows.filter((row) => isReleasable(row, rows, now));
export const hasReleasableRow = (rows, now) => rows.some((row) => isReleasable(row, rows, now));

/** The row's latest effective entry if it is a captain's mark, otherwise null. */
export function findUndoableEntry(row) {
  const entry = getEffectiveEntries(row.entries).at(-1);
  return entry && !isBadgeAction(entry) && !entry.flags.includes('correction') ? entry : null;
}

/** One item for each person booked in `rows`, unbriefed first. `briefedAt` is their first briefing. */
export function listBriefingMembers(rows, briefings) {
  const briefedAtByUser = new Map();
  for (const { attendeeIds, at } of briefings) {
    for (const userId of attendeeIds) {
      if (!briefedAtByUser.has(userId)) briefedAtByUser.set(userId, at);
    }
  }
  return [...groupBy(rows.filter(isBookedRow), (row) => row.userId)]
    .map(([id, userRows]) => {
      const { name, photoUrl, tabardNumber, postName } = userRows[0];
      const hasArrived = userRows.some((row) => row.status === 'arrived');
      const briefedAt = briefedAtByUser.get(id) ?? null;
      return { id, name, photoUrl, tabardNumber, postName, hasArrived, briefedAt };
    })
    .sort((a, b) => Number(!b.briefedAt) - Number(!a.briefedAt) || compareByName(a, b));
}

export const isAwaitingBriefing = (member) => member.hasArrived && !member.briefedAt;
