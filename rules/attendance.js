import { groupBy } from './collections.js';
import { formatTimeRelativeTo, HOUR_MS, MINUTE_MS, toMillis } from './time.js';

export const BADGE_ACTIONS = ['check_in', 'check_out'];
export const CAPTAIN_ACTIONS = ['arrived', 'stood_down', 'left', 'undo'];

export const STATUS_LABELS = {
  expected: 'Expected',
  late: 'Late',
  never_arrived: 'Never arrived',
  arrived: 'Arrived',
  stood_down: 'Stood down',
  left: 'Left',
  no_check_out: 'No check-out recorded',
};

export const ACTION_LABELS = {
  check_in: 'Checked in',
  check_out: 'Checked out',
  arrived: 'Marked arrived',
  stood_down: 'Stood down',
  left: 'Marked left',
  undo: 'Mark undone',
};

export const FLAG_LABELS = {
  outside_window: 'Outside check-in window',
  not_booked: 'No longer booked',
  other_post: 'Different post',
  scanned: 'Badge scanned',
  correction: 'Entered by control',
};

const STATUS_BY_ACTION = {
  check_in: 'arrived',
  arrived: 'arrived',
  check_out: 'left',
  left: 'left',
  stood_down: 'stood_down',
};
const CHECK_IN_LEAD_MS = 2 * HOUR_MS;
const LATE_AFTER_MS = 10 * MINUTE_MS;
// Shifts routinely overrun, so a check-out counts as missing only after this grace period.
export const CHECK_OUT_GRACE_MS = 2 * HOUR_MS;

/** Attendance belongs to a shift and the person named in it. */
export const getAssignmentKey = ({ shiftId, userId }) => `${shiftId} ${userId}`;

export const isArrival = (entry) => STATUS_BY_ACTION[entry.action] === 'arrived';
export const isBadgeAction = (entry) => BADGE_ACTIONS.includes(entry.action);

export const getCheckInOpenTime = (shift) => toMillis(shift.start) - CHECK_IN_LEAD_MS;
export const isInCheckInWindow = (shift, instant) =>
  toMillis(instant) >= getCheckInOpenTime(shift) && toMillis(instant) <= toMillis(shift.end);
export const isLateForShift = (shift, instant) =>
  toMillis(instant) >= toMillis(shift.start) + LATE_AFTER_MS;

function compareSortKeys(a, b) {
  if (a.timeMs !== b.timeMs) return a.timeMs - b.timeMs;
  if (a.deviceId === b.deviceId) return a.sequenceNumber - b.sequenceNumber;
  return a.deviceId < b.deviceId ? -1 : 1;
}

/**
 * Sorts `entries`, given in received order, by `occurredAt`. Entries from one device keep their
 * `sequenceNumber` order even if that device's clock moved backwards between them.
 */
export function sortEntries(entries) {
  if (entries.length < 2) return entries;
  const sortKeys = entries.map((entry, index) => ({
    entry,
    deviceId: entry.deviceId ?? entry.id,
    sequenceNumber: entry.sequenceNumber ?? index,
    timeMs: toMillis(entry.occurredAt),
  }));
  for (const deviceKeys of groupBy(sortKeys, (key) => key.deviceId).values()) {
    deviceKeys.sort((a, b) => a.sequenceNumber - b.sequenceNumber);
    for (let index = 1; index < deviceKeys.length; index += 1) {
      deviceKeys[index].timeMs = Math.max(deviceKeys[index].timeMs, deviceKeys[index - 1].timeMs);
    }
  }
  return sortKeys.sort(compareSortKeys).map((key) => key.entry);
}

/** Sorted entries that affect status: excludes undos and any entry named by a `voidedEntryId`. */
export function getEffectiveEntries(entries) {
  const voidedIds = entries.map((entry) => entry.voidedEntryId);
  return sortEntries(
    entries.filter((entry) => entry.action in STATUS_BY_ACTION && !voidedIds.includes(entry.id)),
  );
}

/** Derives one user's attendance on one shift from their attendance `entries`. */
export function deriveAttendance(entries) {
  const effectiveEntries = getEffectiveEntries(entries);
  const arrival = effectiveEntries.find(isArrival) ?? null;
  // If several entries follow the last arrival, the first of them is the departure.
  const departure = effectiveEntries[effectiveEntries.findLastIndex(isArrival) + 1] ?? null;
  return {
    status: STATUS_BY_ACTION[effectiveEntries.at(-1)?.action] ?? 'expected',
    checkInAt: arrival?.occurredAt ?? null,
    checkOutAt: arrival && departure ? departure.occurredAt : null,
    markedBy: (departure ?? arrival)?.actorId ?? null,
    arrival,
    departure,
  };
}

/** Returns a user-facing error if the badge may not append `entry`, otherwise null. */
export function getBadgeActionError(shift, existingEntries, entry) {
  const { action, occurredAt } = entry;
  if (action === 'check_in' && !isInCheckInWindow(shift, occurredAt)) {
    if (toMillis(occurredAt) > toMillis(shift.end)) {
      return `Check-in closed when your shift ended at ${formatTimeRelativeTo(shift.end, occurredAt)}.`;
    }
    const openTime = formatTimeRelativeTo(getCheckInOpenTime(shift), occurredAt);
    return `Check-in opens at ${openTime}, 2 hours before your shift.`;
  }
  if (action === 'check_out') {
    const effectiveEntries = getEffectiveEntries([...existingEntries, entry]);
    const precedingEntries = effectiveEntries.slice(0, effectiveEntries.indexOf(entry));
    if (!precedingEntries.some(isArrival)) return 'You need to check in before you can check out.';
  }
  return null;
}

/** Returns `status`, or whichever of "late", "never_arrived" and "no_check_out" applies at `now`. */
export function getDisplayStatus({ status, start, end }, now) {
  if (status === 'expected') {
    if (toMillis(now) >= toMillis(end)) return 'never_arrived';
    if (isLateForShift({ start }, now)) return 'late';
  }
  if (status === 'arrived' && toMillis(now) > toMillis(end) + CHECK_OUT_GRACE_MS) {
    return 'no_check_out';
  }
  return status;
}
