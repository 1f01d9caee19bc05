import { FLAG_LABELS } from '../../../rules/attendance.js';
import { END_OF_EXPORT } from '../../../rules/exports.js';
import { OUTCOME_LABELS } from '../../../rules/hours.js';
import { formatDateWithYear, getLondonDate } from '../../../rules/time.js';
import { formatTimestamp, protectText } from '../exports/csv.js';
import { describeLateness, describeMethod, listEntryNotes } from '../record/labels.js';

// Totals have their own columns, so that summing a column never counts an hour twice.
export const HOURS_HEADINGS = {
  person: 'Person',
  email: 'E-mail',
  tabardNumber: 'Tabard number',
  status: 'Status',
  date: 'Date',
  event: 'Event',
  post: 'Post',
  start: 'Booked start',
  end: 'Booked end',
  checkIn: 'Checked in',
  checkOut: 'Checked out',
  bookedHours: 'Booked hours',
  workedHours: 'Worked hours',
  totalBookedHours: 'Total booked hours',
  totalWorkedHours: 'Total worked hours',
  checkInMethod: 'How checked in',
  checkOutMethod: 'How checked out',
  notes: 'Notes',
};

function listShiftNotes(shift) {
  const { arrival, departure, removed } = shift;
  const notes = [
    removed && FLAG_LABELS.not_booked,
    arrival && describeLateness(arrival, shift),
    ...[arrival, departure].filter(Boolean).flatMap(listEntryNotes),
  ];
  return [...new Set(notes.filter(Boolean))];
}

const buildShiftCells = (shift) => ({
  status: OUTCOME_LABELS[shift.outcome],
  date: getLondonDate(shift.start),
  event: protectText(shift.eventName),
  post: protectText(shift.postName),
  start: formatTimestamp(shift.start),
  end: formatTimestamp(shift.end),
  checkIn: formatTimestamp(shift.arrival?.occurredAt),
  checkOut: formatTimestamp(shift.departure?.occurredAt),
  bookedHours: shift.bookedHours,
  workedHours: shift.workedHours,
  checkInMethod: shift.arrival && describeMethod(shift.arrival),
  checkOutMethod: shift.departure && describeMethod(shift.departure),
  notes: listShiftNotes(shift).join('; '),
});

/** One row per shift of `timesheet`, then the person's total. */
export function buildTimesheetRows({ user, shifts, bookedHours, workedHours }) {
  const uncountedCount = shifts.filter((shift) => shift.workedHours === null).length;
  const totalCells = {
    status: 'Total',
    totalBookedHours: bookedHours,
    totalWorkedHours: workedHours,
    notes: uncountedCount > 0 ? `Shifts left out of worked hours: ${uncountedCount}` : null,
  };
  const userCells = {
    person: protectText(user.name),
    email: user.email,
    tabardNumber: protectText(user.tabardNumber),
  };
  return [...shifts.map(buildShiftCells), totalCells].map((cells) => ({ ...cells, ...userCells }));
}

export const buildEndRow = ({ actor, now, input }) => ({
  status: END_OF_EXPORT,
  notes: `Shifts starting ${formatDateWithYear(input.from)} to ${formatDateWithYear(input.to)}. Issued to ${actor.name} at ${formatTimestamp(now)}`,
});
