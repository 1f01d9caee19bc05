import { getCheckInOpenTime } from './attendance.js';
import { groupBy } from './collections.js';
import { toMillis } from './time.js';

// A "slot group" is `{ postId, start, end, neededCount, presentCount }`: one shift, or several
// that share a post and interval.

export const COVERAGE_LABELS = {
  full: 'All arrived',
  partial: 'Some arrived',
  empty: 'None arrived',
  not_due: 'Nobody due',
};

export const isPresent = ({ status }) => status === 'arrived';

/** One slot group per booked board row. An open slot is needed and absent. */
export const toSlotGroups = (rows) =>
  rows
    .filter((row) => !row.removed)
    .map((row) => ({ ...row, neededCount: 1, presentCount: Number(isPresent(row)) }));

/** One post's running shifts or, if none is running, those whose check-in window has opened. */
function getDueShifts(postShifts, now) {
  const nowMs = toMillis(now);
  const unfinishedShifts = postShifts.filter((shift) => nowMs < toMillis(shift.end));
  const runningShifts = unfinishedShifts.filter((shift) => toMillis(shift.start) <= nowMs);
  if (runningShifts.length > 0) return runningShifts;
  return unfinishedShifts.filter((shift) => getCheckInOpenTime(shift) <= nowMs);
}

function getCoverageLevel(presentCount, neededCount) {
  if (neededCount === 0) return 'not_due';
  if (presentCount === 0) return 'empty';
  return presentCount < neededCount ? 'partial' : 'full';
}

/** Returns `(postId) => { level, presentCount, neededCount, dueGroups }` at `now`. */
export function createCoverageLookup(slotGroups, now) {
  const groupsByPost = groupBy(slotGroups, (group) => group.postId);
  return (postId) => {
    const dueGroups = getDueShifts(groupsByPost.get(postId) ?? [], now);
    const presentCount = dueGroups.reduce((sum, group) => sum + group.presentCount, 0);
    const neededCount = dueGroups.reduce((sum, group) => sum + group.neededCount, 0);
    const level = getCoverageLevel(presentCount, neededCount);
    return { level, presentCount, neededCount, dueGroups };
  };
}
