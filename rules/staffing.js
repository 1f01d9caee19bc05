import { evaluateLicence, isLapsed } from './licences.js';
import { buildInterval, getLondonDate, HOUR_MS, toMillis } from './time.js';

// Whether a person can take a shift. The rota screen's warnings and automatic filling share these
// rules. A `person` is an item of GET /events/:id/rota/people.

export const MIN_REST_HOURS = 11;
const MIN_REST_MS = MIN_REST_HOURS * HOUR_MS;
const UNBOUNDED_PERIOD = { startMs: -Infinity, endMs: Infinity };

/** An interval parsed once, because filling a rota compares millions of pairs. */
export const toPeriod = ({ start, end }) => ({
  startMs: toMillis(start),
  endMs: toMillis(end),
  date: getLondonDate(start),
});

/** Negative if periods `a` and `b` overlap. */
export const getGapMs = (a, b) => Math.max(a.startMs - b.endMs, b.startMs - a.endMs);

/** Returns "overlap", "short_rest" or null. Rest applies between shifts of different dates. */
export function getPeriodConflict(a, b) {
  const gapMs = getGapMs(a, b);
  if (gapMs < 0) return 'overlap';
  return gapMs < MIN_REST_MS && a.date !== b.date ? 'short_rest' : null;
}

/** The period that an `availability` answer offers, or null. No answer is not "available". */
function getOfferedPeriod(availability, eventDate) {
  if (availability?.state === 'available') return UNBOUNDED_PERIOD;
  if (availability?.state !== 'partial') return null;
  const interval = buildInterval(eventDate, availability.from, availability.to);
  return interval.start && interval.end ? toPeriod(interval) : null;
}

/** Adds `offeredPeriod` to `person`, and converts their `bookings` and `absences` to periods. */
export const parsePerson = (person, eventDate) => ({
  ...person,
  offeredPeriod: getOfferedPeriod(person.availability, eventDate),
  bookings: person.bookings.map((booking) => ({ ...booking, ...toPeriod(booking) })),
  absences: person.absences.map(toPeriod),
});

export const hasOfferedPeriod = ({ offeredPeriod }, { startMs, endMs }) =>
  offeredPeriod !== null && offeredPeriod.startMs <= startMs && endMs <= offeredPeriod.endMs;

export const isAbsentDuring = ({ absences }, period) =>
  absences.some((absence) => getGapMs(absence, period) < 0);

/** The `evaluateLicence` items of `requiredTypes` that `person` does not hold on `date`. */
export const listLapsedLicences = (person, requiredTypes, date) =>
  evaluateLicence(date, requiredTypes, person.certificates).items.filter(({ state }) =>
    isLapsed(state),
  );
