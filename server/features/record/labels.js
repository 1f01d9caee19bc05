import {
  FLAG_LABELS,
  isArrival,
  isBadgeAction,
  isLateForShift,
} from '../../../rules/attendance.js';
import { CLOCK_FLAG_LABELS, wasSentLate } from '../../../rules/clockSkew.js';
import { formatDuration, toMillis } from '../../../rules/time.js';

// Wording that the evidence CSV, the event report and the hours CSV share.

const METHOD_FLAGS = ['correction', 'scanned'];
const REFERENCE_LENGTH = 8;

/** The prefix stops a spreadsheet from rounding a 16-digit `number` or dropping leading zeros. */
export const formatLicenceNumber = (number) => (number ? `No. ${number}` : 'No number');

/** A short form of the UUID `id`, by which a reader can match rows about one shift or concern. */
export const formatReference = (id) => `#${id.slice(0, REFERENCE_LENGTH)}`;

/** How the attendance or refused `entry` was made. */
export function describeMethod(entry) {
  const methodFlag = METHOD_FLAGS.find((flag) => entry.flags.includes(flag));
  if (methodFlag) return FLAG_LABELS[methodFlag];
  return isBadgeAction(entry) ? 'Own badge' : 'Marked by hand';
}

/** "25 min after shift start" if the attendance `entry` is a late arrival, otherwise null. */
export function describeLateness(entry, { start }) {
  if (!isArrival(entry) || !isLateForShift({ start }, entry.occurredAt)) return null;
  return `${formatDuration(toMillis(entry.occurredAt) - toMillis(start))} after shift start`;
}

/** The circumstances that qualify `entry`, such as a wrong clock or a late sync. */
export function listEntryNotes(entry) {
  const { flags, clockFlag, occurredAt, receivedAt } = entry;
  const notes = flags
    .filter((flag) => !METHOD_FLAGS.includes(flag))
    .map((flag) => FLAG_LABELS[flag]);
  if (clockFlag) notes.push(CLOCK_FLAG_LABELS[clockFlag]);
  if (wasSentLate(entry) && !flags.includes('correction')) {
    notes.push(`Sent ${formatDuration(toMillis(receivedAt) - toMillis(occurredAt))} later`);
  }
  return notes;
}
