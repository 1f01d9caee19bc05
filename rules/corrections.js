import { DAY_MS, toMillis } from './time.js';

export const getFutureTimeError = (instant, now) =>
  toMillis(instant) > toMillis(now) ? 'That time hasn’t happened yet.' : null;

/** Returns a user-facing error if control may not enter `occurredAt` for `shift`, otherwise null. */
export function getCorrectionTimeError(shift, occurredAt, now) {
  const occurredMs = toMillis(occurredAt);
  const isNearShift =
    occurredMs >= toMillis(shift.start) - DAY_MS && occurredMs <= toMillis(shift.end) + DAY_MS;
  const dateError = isNearShift ? null : 'That is more than a day from this shift. Check the date.';
  return getFutureTimeError(occurredAt, now) ?? dateError;
}
