import { deriveAttendance } from '../../../rules/attendance.js';
import { getLondonDate } from '../../../rules/time.js';

/**
 * How a board row's licence is determined at `now`. Returns `{ departure }`, the entry whose
 * recorded licence is final, or `{ date }`, the day on which to evaluate the booked post's types.
 */
export function getLicenceBasis({ start, end }, entries, now) {
  const { arrival, departure, checkInAt } = deriveAttendance(entries);
  // Until `end` the user may return, and their captain may be offline when they do.
  if (arrival && departure && now >= end) return { departure };
  // A certificate can expire at midnight, between `start` and a late arrival.
  return { date: getLondonDate(arrival && checkInAt > start ? checkInAt : start) };
}
