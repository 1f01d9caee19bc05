import { getAssignmentKey } from '../../../rules/attendance.js';
import { groupBy } from '../../../rules/collections.js';
import { deriveShiftOutcome } from '../../../rules/hours.js';
import { isLapsed } from '../../../rules/licences.js';
import { formatTimeRelativeTo, getStartOfDay, toMillis } from '../../../rules/time.js';
import { findUnattendedBooking, listPostPeriods } from '../attendance/postPeriods.js';
import { isLicenceCounted } from '../attendance/recordedLicences.js';

/** Whether `booking`, its user's last entry in `shiftHistory`, still stood when the shift ended. */
function isBookingInForce(booking, shiftHistory) {
  const nextEntry = shiftHistory[shiftHistory.indexOf(booking) + 1];
  if (!nextEntry) return true;
  return Boolean(booking.userId) && toMillis(nextEntry.occurredAt) >= toMillis(booking.detail.end);
}

/** One item per open shift, and per person who was booked until the end or who arrived. */
function buildAssignments(shiftEntries, attendanceEntries, now) {
  const historyByShift = groupBy(shiftEntries, (entry) => entry.shiftId);
  const attendanceByAssignment = groupBy(attendanceEntries, getAssignmentKey);
  const allBookings = shiftEntries.filter((entry) => entry.action !== 'cancelled');

  return [...groupBy(allBookings, getAssignmentKey)].flatMap(([key, bookings]) => {
    const booking = bookings.at(-1);
    const entries = attendanceByAssignment.get(key) ?? [];
    const attendance = deriveShiftOutcome(booking.detail, entries, now);
    const { arrival } = attendance;
    if (!arrival && !isBookingInForce(booking, historyByShift.get(booking.shiftId))) return [];

    const { user } = (arrival ?? booking).detail;
    const { userId, start, end } = booking.detail;
    const periods = listPostPeriods(bookings, entries);
    const unattendedBooking = arrival ? findUnattendedBooking(bookings, periods) : booking;
    return { ...attendance, userId, user, start, end, periods, unattendedBooking };
  });
}

/** For each post of `periods`, the first entry there that recorded a lapsed licence. */
function listLicenceExceptions({ periods, end }) {
  const lapsedEntries = periods
    .flatMap((period) => period.entries)
    .filter((entry) => isLapsed(entry.licenceState) && isLicenceCounted(entry, end));
  return [...groupBy(lapsedEntries, (entry) => entry.postId).values()].map(([entry]) => entry);
}

/** Derives what the report's sections show from `entries`, given in number order. */
export function buildReportModel(event, entries, now) {
  const entriesByKind = groupBy(entries, (entry) => entry.kind);
  const getEntries = (kind) => entriesByKind.get(kind) ?? [];
  const assignments = buildAssignments(getEntries('shift'), getEntries('attendance'), now);
  return {
    assignments,
    arrivals: assignments.filter((assignment) => assignment.arrival),
    licenceExceptions: assignments.flatMap(listLicenceExceptions),
    briefedUserIds: new Set(getEntries('briefed').map((entry) => entry.userId)),
    rejectedCertificateIds: new Set(getEntries('licence_note').map((entry) => entry.subjectId)),
    /** The entries of `kinds`, in time order. */
    listEntries: (...kinds) =>
      kinds.flatMap(getEntries).sort((a, b) => toMillis(a.occurredAt) - toMillis(b.occurredAt)),
    /** HH:mm, with the date if `instant` is not on the day of the event. */
    formatTime: (instant) => formatTimeRelativeTo(instant, getStartOfDay(event.date)),
  };
}
