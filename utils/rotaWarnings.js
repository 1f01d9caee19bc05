import { compareByName } from '../rules/collections';
import { isAdmin } from '../rules/roles';
import {
  getGapMs,
  getPeriodConflict,
  hasOfferedPeriod,
  isAbsentDuring,
  listLapsedLicences,
} from '../rules/staffing';
import { formatDuration, formatInterval } from '../rules/time';

// Most severe first. Only an overlap blocks a save.
const WARNING_TONES = {
  overlap: 'danger',
  absent: 'danger',
  unavailable: 'caution',
  licence: 'danger',
  partial: 'caution',
  short_rest: 'caution',
  past: 'caution',
  no_answer: 'neutral',
};
const TYPES_BY_SEVERITY = Object.keys(WARNING_TONES).reverse();
const LAPSED_WORDS = { expired: 'lapsed', rejected: 'rejected', missing: 'missing' };

export const createWarning = (type, label) => ({ type, label, tone: WARNING_TONES[type] });

function getAvailabilityWarning(person, period) {
  if (isAbsentDuring(person, period)) return createWarning('absent', 'Can’t make it');
  if (hasOfferedPeriod(person, period)) return null;
  if (!person.availability) return createWarning('no_answer', 'No answer');
  const { state, from, to } = person.availability;
  return createWarning(state, state === 'partial' ? `Only free ${from}–${to}` : 'Unavailable');
}

function getBookingWarning(booking, period) {
  const conflict = getPeriodConflict(booking, period);
  if (!conflict) return null;
  if (conflict === 'short_rest') {
    return createWarning(conflict, `Only ${formatDuration(getGapMs(booking, period))} of rest`);
  }
  const label = `Booked ${formatInterval(booking)} at ${booking.postName ?? booking.eventName}`;
  return { ...createWarning(conflict, label), booking };
}

/** `rotaBookings` are the other shifts that `person` holds on this rota. */
export function listPersonWarnings(person, { period, requiredTypes }, rotaBookings) {
  return [
    ...[...person.bookings, ...rotaBookings].map((booking) => getBookingWarning(booking, period)),
    getAvailabilityWarning(person, period),
    ...listLapsedLicences(person, requiredTypes, period.date).map(({ typeName, state }) =>
      createWarning('licence', `${typeName} ${LAPSED_WORDS[state]}`),
    ),
  ].filter(Boolean);
}

export const isOverlap = (warning) => warning.type === 'overlap';

/**
 * Returns `{ person, warnings, overlappingBookings }` for each active person who does not already
 * hold `row`, with those who are available, licensed and free first.
 */
export function rankCandidates({ peopleById, bookingsByUser }, row) {
  const slot = { period: row.handoverPeriod, requiredTypes: row.requiredTypes };
  return [...peopleById.values()]
    .filter((person) => person.active && person.id !== row.userId)
    .map((person) => {
      const warnings = listPersonWarnings(person, slot, bookingsByUser.get(person.id) ?? []);
      const severity = Math.max(-1, ...warnings.map(({ type }) => TYPES_BY_SEVERITY.indexOf(type)));
      const overlappingBookings = warnings.filter(isOverlap).map(({ booking }) => booking);
      return { id: person.id, person, warnings, severity, overlappingBookings };
    })
    .sort(
      (a, b) =>
        a.severity - b.severity ||
        isAdmin(a.person) - isAdmin(b.person) ||
        compareByName(a.person, b.person),
    );
}
