import { isInCheckInWindow } from '../rules/attendance';
import { toMillis } from '../rules/time';

const mayHaveCheckedIn = (row, now) =>
  Boolean(row.userId) && row.userId === row.stored?.userId && isInCheckInWindow(row, now);

/**
 * The changes that swap the people in two rota rows. Attendance belongs to a shift, so people who
 * may have checked in keep their shifts, and exchange posts, teams and remaining times instead.
 */
export function buildSwapChanges([first, second], now) {
  const pairs = [
    [first, second],
    [second, first],
  ];
  const hasStarted = (row) => toMillis(row.start) <= now;
  const keepsShifts =
    mayHaveCheckedIn(first, now) &&
    mayHaveCheckedIn(second, now) &&
    hasStarted(first) === hasStarted(second);

  if (!keepsShifts) return pairs.map(([row, other]) => ({ id: row.id, userId: other.userId }));
  return pairs.map(([row, other]) => ({
    id: row.id,
    postId: other.postId,
    teamId: other.teamId,
    start: hasStarted(row) ? row.start : other.start,
    end: other.end,
  }));
}
