import { getStateRank } from '../../../rules/licences.js';
import { getLondonDate, toMillis } from '../../../rules/time.js';
import { isDeparture, listPostPeriods } from './postPeriods.js';

// Decides which recorded licences of one person's shift count, for the boards and the event report.

/** False for a departure on a later London date than the shift, when a licence may have expired. */
export function isLicenceCounted(entry, shiftEnd) {
  if (entry.occurredAt < shiftEnd || !isDeparture(entry)) return true;
  // `shiftEnd` is exclusive, so a shift that ends at midnight has no part in the next day.
  return getLondonDate(entry.occurredAt) === getLondonDate(toMillis(shiftEnd) - 1);
}

/**
 * The last counted entry of someone who arrived. If no entry says when they changed post, they may
 * have been at either, so it is the worse of the last entries at each.
 */
export function findFinalLicenceEntry(bookings, attendanceEntries, shiftEnd) {
  const periods = listPostPeriods(bookings, attendanceEntries);
  return periods
    .slice(periods.findLastIndex((period) => period.startEntry))
    .flatMap(({ entries }) => entries.findLast((entry) => isLicenceCounted(entry, shiftEnd)) ?? [])
    .sort((a, b) => getStateRank(a.licenceState) - getStateRank(b.licenceState))
    .at(-1);
}
