import {
  deriveAttendance,
  getDisplayStatus,
  getEffectiveEntries,
  isArrival,
  STATUS_LABELS,
} from './attendance.js';
import { HOUR_MS, toMillis } from './time.js';

export const OUTCOME_LABELS = {
  worked: 'Worked',
  stood_down: STATUS_LABELS.stood_down,
  on_shift: 'Still on shift',
  no_check_out: STATUS_LABELS.no_check_out,
  no_check_in: 'No check-in recorded',
  never_arrived: STATUS_LABELS.never_arrived,
  expected: 'Not arrived yet',
};

/** Whether a time is missing that only a correction can supply. */
export const isTimeMissing = (outcome) => ['no_check_out', 'no_check_in'].includes(outcome);

/** Sums each period from an arrival to the next departure, so time away is not counted. */
function sumPresenceMs(entries) {
  let totalMs = 0;
  let arrival = null;
  for (const entry of getEffectiveEntries(entries)) {
    if (isArrival(entry)) {
      arrival ??= entry;
    } else if (arrival) {
      // A device clock that moved backwards can date a departure before its arrival.
      totalMs += Math.max(0, toMillis(entry.occurredAt) - toMillis(arrival.occurredAt));
      arrival = null;
    }
  }
  return totalMs;
}

function getOutcome({ start, end }, { status, arrival }, now) {
  if (status === 'left') return arrival ? 'worked' : 'no_check_in';
  const displayStatus = getDisplayStatus({ status, start, end }, now);
  if (displayStatus === 'late') return 'expected';
  return displayStatus === 'arrived' ? 'on_shift' : displayStatus;
}

/**
 * Extends deriveAttendance with `outcome`, a key of OUTCOME_LABELS, and `workedMs`, which is null
 * unless `entries` settle it.
 */
export function deriveShiftOutcome(shift, entries, now) {
  const attendance = deriveAttendance(entries);
  const outcome = getOutcome(shift, attendance, now);
  const isSettled = ['worked', 'stood_down', 'never_arrived'].includes(outcome);
  return { outcome, workedMs: isSettled ? sumPresenceMs(entries) : null, ...attendance };
}

const roundHours = (hours) => Math.round(hours * 100) / 100;

export const toDecimalHours = (durationMs) => roundHours(durationMs / HOUR_MS);

/** Sums `field` over `items`, ignoring null. */
export const sumHours = (items, field) =>
  roundHours(items.reduce((total, item) => total + (item[field] ?? 0), 0));
