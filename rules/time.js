import { tzOffset } from '@date-fns/tz/tzOffset';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

// An `instant` is an ISO 8601 string, a Date or epoch milliseconds. A `date` is YYYY-MM-DD and a
// `time` is HH:mm, both in Europe/London regardless of the system time zone.

export const TIME_ZONE = 'Europe/London';
export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const toMillis = (instant) =>
  typeof instant === 'string' ? Date.parse(instant) : Number(instant);
export const toIso = (instant) => new Date(instant).toISOString();

// Memoised because Intl and Date formatting are slow. London's UTC offset changes only on the hour.
const londonHours = new Map();

function getLondonHour(instant) {
  const hourMs = Math.floor(toMillis(instant) / HOUR_MS) * HOUR_MS;
  if (!londonHours.has(hourMs)) {
    const offsetMs = tzOffset(TIME_ZONE, new Date(hourMs)) * MINUTE_MS;
    const [date, hours] = toIso(hourMs + offsetMs).split(/[T:]/);
    londonHours.set(hourMs, { offsetMs, date, hours });
  }
  return londonHours.get(hourMs);
}

export const getLondonOffsetMs = (instant) => getLondonHour(instant).offsetMs;
export const getLondonDate = (instant) => getLondonHour(instant).date;

export function getLondonTime(instant) {
  const utcDate = new Date(toMillis(instant));
  return `${getLondonHour(utcDate).hours}:${String(utcDate.getUTCMinutes()).padStart(2, '0')}`;
}

/** Returns null for a `time` in the spring DST gap, and the earlier instant in the autumn overlap. */
export function toInstant(date, time) {
  const localMs = Date.parse(`${date}T${time}:00Z`);
  const offsetMs = [HOUR_MS, 0].find(
    (candidate) => getLondonOffsetMs(localMs - candidate) === candidate,
  );
  return offsetMs === undefined ? null : toIso(localMs - offsetMs);
}

export const getStartOfDay = (date) => toInstant(date, '00:00');

/** An `endTime` before `startTime` falls on the day after `date`. */
export const buildInterval = (date, startTime, endTime) => ({
  start: toInstant(date, startTime),
  end: toInstant(endTime < startTime ? addDaysToDate(date, 1) : date, endTime),
});

export const getDurationMs = ({ start, end }) => toMillis(end) - toMillis(start);

export const areIntervalsOverlapping = (a, b) =>
  toMillis(a.start) < toMillis(b.end) && toMillis(b.start) < toMillis(a.end);

// date-fns uses the system time zone. Noon avoids that zone's DST transitions.
export const toLocalNoon = (date) => new Date(`${date}T12:00:00`);
export const toDateString = (localDate) => format(localDate, 'yyyy-MM-dd');

export const addDaysToDate = (date, dayCount) => toDateString(addDays(toLocalNoon(date), dayCount));
export const addMonthsToDate = (date, monthCount) =>
  toDateString(addMonths(toLocalNoon(date), monthCount));
export const countDaysBetween = (fromDate, toDate) =>
  differenceInCalendarDays(toLocalNoon(toDate), toLocalNoon(fromDate));

export function isValidDate(date) {
  const noon = new Date(`${date}T12:00:00Z`);
  return /^(19|20|21)\d\d-\d\d-\d\d$/.test(date) && noon.getUTCDate() === Number(date.slice(8));
}

/** "Sat 10 Jul", or `date` in another date-fns `pattern`. */
export const formatDate = (date, pattern = 'EEE d MMM') => format(toLocalNoon(date), pattern);
export const formatDateWithYear = (date) => formatDate(date, 'd MMM yyyy');
export const formatDateTime = (instant) =>
  `${formatDate(getLondonDate(instant))}, ${getLondonTime(instant)}`;
export const formatInterval = ({ start, end }) => `${getLondonTime(start)}–${getLondonTime(end)}`;

/** "18:00", or "18:00 on Sat 10 Jul" if `referenceInstant` is on another date. */
export const formatTimeRelativeTo = (instant, referenceInstant) =>
  getLondonDate(instant) === getLondonDate(referenceInstant)
    ? getLondonTime(instant)
    : `${getLondonTime(instant)} on ${formatDate(getLondonDate(instant))}`;

export function formatDuration(durationMs) {
  const totalMinutes = Math.round(durationMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${String(minutes).padStart(2, '0')}`;
}
