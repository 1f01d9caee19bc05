import { isInCheckInWindow } from '../rules/attendance';

// A running open slot is excluded, because moving it would move its past gap to another post.
const canMoveShift = (row, now) =>
  row.userId === row.stored?.userId &&
  isInCheckInWindow(row, now) &&
  (Boolean(row.userId) || !row.hasStarted);

/**
 * The changes that swap the people in two rota rows. Attendance belongs to a shift, so people who
 * may have checked in keep their shifts, and exchange posts, teams and remaining times instead.
 */
export function buildSwapChanges([first, second], now) {
  const pairs = [
    [first, second],
    [second, first],
  ];
  const keepsShifts =
    canMoveShift(first, now) && canMoveShift(second, now) && first.hasStarted === second.hasStarted;

  if (!keepsShifts) return pairs.map(([row, other]) => ({ id: row.id, userId: other.userId }));
  return pairs.map(([row, other]) => ({
    id: row.id,
    postId: other.postId,
    teamId: other.teamId,
    start: row.hasStarted ? row.start : other.start,
    end: other.end,
  }));
}
