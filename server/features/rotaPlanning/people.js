import { groupBy, indexById } from '../../../rules/collections.js';
import { addDaysToDate, getLondonDate, getStartOfDay } from '../../../rules/time.js';
import {
  selectAbsenceIntervals,
  selectCertificates,
  selectOtherBookings,
  selectPeople,
  selectWorkHistory,
} from './queries.js';

// Covers the rest period around a day-long shift that starts on a neighbouring date.
const BOOKING_MARGIN_DAYS = 3;
const HISTORY_DAYS_BEFORE = 180;
const HISTORY_DAYS_AFTER = 30;

const buildDateRange = (firstDate, lastDate) => ({
  start: getStartOfDay(firstDate),
  end: getStartOfDay(addDaysToDate(lastDate, 1)),
});

/** Returns `(userId) => rows`, with `userId` removed from each row. */
function createUserLookup(rows) {
  const rowsByUser = groupBy(rows, (row) => row.userId);
  return (id) => (rowsByUser.get(id) ?? []).map(({ userId, ...fields }) => fields);
}

/** Loads each person with what rules/staffing.js needs to check them against `shifts`. */
export async function loadPeople({ db, input }, event, shifts) {
  const starts = [getStartOfDay(event.date), ...shifts.map((shift) => shift.start)].sort();
  const fromDate = addDaysToDate(getLondonDate(starts[0]), -BOOKING_MARGIN_DAYS);
  const toDate = addDaysToDate(getLondonDate(starts.at(-1)), BOOKING_MARGIN_DAYS);
  const range = buildDateRange(fromDate, toDate);
  const isCurrentScope = input.scope === 'current';
  const bindings = {
    orgId: event.orgId,
    eventId: event.id,
    fromDate,
    toDate,
    isCurrentScope,
    ...range,
  };

  const people = await selectPeople(db, bindings);
  const getCertificates = createUserLookup(await selectCertificates(db, bindings));
  const getBookings = createUserLookup(await selectOtherBookings(db, bindings));
  const getAbsences = createUserLookup(await selectAbsenceIntervals(db, bindings));
  return people.map((person) =>
    Object.assign(person, {
      certificates: getCertificates(person.id),
      bookings: getBookings(person.id),
      absences: getAbsences(person.id),
    }),
  );
}

/** Returns `{ shiftCount, eventShiftCount, usualPostId }` by user id. */
export async function loadWorkHistory({ db }, event, postIds) {
  const range = buildDateRange(
    addDaysToDate(event.date, -HISTORY_DAYS_BEFORE),
    addDaysToDate(event.date, HISTORY_DAYS_AFTER),
  );
  const bindings = { orgId: event.orgId, eventId: event.id, postIds, ...range };
  return indexById(await selectWorkHistory(db, bindings));
}
