import { FLAG_LABELS } from '../../../rules/attendance.js';
import { END_OF_EXPORT } from '../../../rules/exports.js';
import { OUTCOME_LABELS } from '../../../rules/hours.js';
import { formatDateWithYear, getLondonDate } from '../../../rules/time.js';
import { formatCsvTime } from '../exports/csv.js';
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

function listShiftNotes({ assignment, arrival, departure }) {
  const notes = [
    assignment.removed && FLAG_LABELS.not_booked,
    arrival && describeLateness(arrival, assignment),
    ...[arrival, departure].filter(Boolean).flatMap(listEntryNotes),
  ];
  return [...new Set(notes.filter(Boolean))];
}

const buildUserCells = ({ name, email, tabardNumber }) => ({ person: name, email, tabardNumber });

function buildShiftRow(user, shift) {
  const { assignment, outcome, arrival, departure, bookedHours, workedHours } = shift;
  return {
    status: OUTCOME_LABELS[outcome],
    date: getLondonDate(assignment.start),
    event: assignment.eventName,
    post: assignment.postName,
    start: formatCsvTime(assignment.start),
    end: formatCsvTime(assignment.end),
    checkIn: formatCsvTime(arrival?.occurredAt),
    checkOut: formatCsvTime(departure?.occurredAt),
    bookedHours,
    workedHours,
    checkInMethod: arrival && describeMethod(arrival),
    checkOutMethod: departure && describeMethod(departure),
    notes: listShiftNotes(shift).join('; '),
    ...buildUserCells(user),
  };
}

/** One row per shift of the timesheet, then the person's total. */
export function buildTimesheetRows({ user, shifts, bookedHours, workedHours }) {
  const uncountedCount = shifts.filter((shift) => shift.workedHours === null).length;
  const totalRow = {
    status: 'Total',
    totalBookedHours: bookedHours,
    totalWorkedHours: workedHours,
    notes: uncountedCount > 0 ? `Shifts left out of worked hours: ${uncountedCount}` : null,
    ...buildUserCells(user),
  };
  return [...shifts.map((shift) => buildShiftRow(user, shift)), totalRow];
}

export const buildEndRow = ({ actor, now, input }) => ({
  status: END_OF_EXPORT,
  notes: `Shifts starting ${formatDateWithYear(input.from)} to ${formatDateWithYear(input.to)}. Issued to ${actor.name} at ${formatCsvTime(now)}`,
});
