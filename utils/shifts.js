import { getDisplayStatus, isInCheckInWindow } from '../rules/attendance';
import { groupBy } from '../rules/collections';
import {
  addDaysToDate,
  formatDate,
  formatTimeRelativeTo,
  getLondonDate,
  toMillis,
} from '../rules/time';
import { joinParts } from './text';

/** "Today, Sat 10 Jul", "Tomorrow, Sun 11 Jul" or "Mon 12 Jul". */
export function formatRelativeDate(date, now) {
  const today = getLondonDate(now);
  if (date === today) return `Today, ${formatDate(date)}`;
  if (date === addDaysToDate(today, 1)) return `Tomorrow, ${formatDate(date)}`;
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? undefined : 'EEE d MMM yyyy');
}

export const formatAttendanceTimes = ({ checkInAt, checkOutAt, start }) =>
  joinParts(
    checkInAt && `In ${formatTimeRelativeTo(checkInAt, start)}`,
    checkOutAt && `Out ${formatTimeRelativeTo(checkOutAt, start)}`,
  );

export const formatBriefingStatus = ({ briefedAt, start }) =>
  briefedAt ? `Briefed ${formatTimeRelativeTo(briefedAt, start)}` : 'Not briefed yet';

export const hasShiftEnded = (shift, now) => toMillis(shift.end) < now;

/** The shift that the user is most likely to act on at `now`, or undefined. */
export function findCurrentShift(shifts, now) {
  const bookedShifts = shifts.filter((shift) => !shift.removed);
  const hasEnded = (shift) => hasShiftEnded(shift, now);
  const arrivedShifts = bookedShifts.filter((shift) => getDisplayStatus(shift, now) === 'arrived');
  const nextShift = bookedShifts.find((shift) => shift.status === 'expected' && !hasEnded(shift));

  const activeShift = arrivedShifts.find((shift) => !hasEnded(shift));
  if (activeShift) return activeShift;
  if (nextShift && isInCheckInWindow(nextShift, now)) return nextShift;
  return arrivedShifts.at(-1) ?? nextShift;
}

/** A shift is past from the day after it ends, so an overnight shift stays listed. */
export const isPastShift = (shift, now) => getLondonDate(shift.end) < getLondonDate(now);

export const groupShiftsByDate = (shifts) =>
  [...groupBy(shifts, (shift) => getLondonDate(shift.start))].map(([date, dateShifts]) => ({
    date,
    shifts: dateShifts,
  }));

/** The `{ label, tone }` that marks an unseen booking, change or removal, or null. */
export function getChangeTag(shift) {
  if (shift.removed) return { label: shift.cancelled ? 'Cancelled' : 'Taken off', tone: 'danger' };
  if (shift.seenByUser) return null;
  return shift.previous ? { label: 'Changed', tone: 'caution' } : { label: 'New', tone: 'info' };
}
