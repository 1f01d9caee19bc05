import { compareText } from '../../../../rules/collections.js';
import { OUTCOME_LABELS } from '../../../../rules/hours.js';
import { formatShiftTimes } from '../../../../rules/shiftText.js';
import { formatInterval, getLondonDate } from '../../../../rules/time.js';
import { isMove } from '../../attendance/postPeriods.js';
import { isLicenceCounted } from '../../attendance/recordedLicences.js';
import { describeLateness, describeMethod, listEntryNotes } from '../../record/labels.js';
import { drawHeading } from '../pdf/document.js';
import { drawTable, toLine } from '../pdf/table.js';
import { buildLicenceCell } from './licenceCells.js';

const COLUMNS = { Person: 18, Shift: 12, Arrived: 17, Left: 16.5, Briefed: 8, Licence: 33.5 };
const OUTCOME_COLOURS = { never_arrived: 'danger', expected: 'second', on_shift: 'second' };
const UNKNOWN_TIME_LINE = toLine('Time not recorded', 'caution');

const buildEntryCell = (entry, assignment, formatTime) => [
  formatTime(entry.occurredAt),
  toLine(entry.action === 'stood_down' && OUTCOME_LABELS.stood_down, 'caution'),
  toLine(describeMethod(entry)),
  toLine(entry.actorId !== entry.userId && `(${entry.actorName})`),
  toLine(entry === assignment.arrival && describeLateness(entry, assignment), 'caution'),
  ...listEntryNotes(entry).map((note) => toLine(note)),
  toLine(entry.clockFlag && `Phone said ${formatTime(entry.deviceAt)}`),
];

const buildOutcomeCell = ({ outcome }) =>
  toLine(OUTCOME_LABELS[outcome], OUTCOME_COLOURS[outcome] ?? 'caution');

function buildArrivedCell(assignment, periodIndex, formatTime) {
  const { startEntry, entries } = assignment.periods[periodIndex];
  if (startEntry && !isMove(startEntry)) return buildEntryCell(startEntry, assignment, formatTime);
  const originLine = toLine(`Moved from ${assignment.periods[periodIndex - 1].location.postName}`);
  if (startEntry) return [formatTime(startEntry.occurredAt), originLine];
  const rotaNote = isMove(entries[0]) && `Rota changed ${formatTime(entries[0].occurredAt)}`;
  return [UNKNOWN_TIME_LINE, originLine, toLine(rotaNote)];
}

function buildLeftCell(assignment, periodIndex, formatTime) {
  const { endEntry } = assignment.periods[periodIndex];
  if (endEntry && !isMove(endEntry)) return buildEntryCell(endEntry, assignment, formatTime);
  const nextPeriod = assignment.periods[periodIndex + 1];
  if (!nextPeriod) return buildOutcomeCell(assignment);
  return [
    endEntry ? formatTime(endEntry.occurredAt) : UNKNOWN_TIME_LINE,
    toLine(`Moved to ${nextPeriod.location.postName}`),
  ];
}

/** The Arrived and Left cells at the post of `assignment.unattendedBooking`. */
function buildUnattendedCells(assignment, formatTime) {
  const { arrival, departure, outcome } = assignment;
  if (arrival) {
    const postLine = toLine(`Arrived at ${arrival.detail.location.postName}`);
    return [[toLine('Not recorded here', 'caution'), postLine], null];
  }
  return [
    outcome !== 'stood_down' && buildOutcomeCell(assignment),
    departure && buildEntryCell(departure, assignment, formatTime),
  ];
}

/** One row for each period at a post, and one for a booked post that has no period. */
function buildAssignmentRows(assignment, report) {
  const { event, briefedUserIds, formatTime } = report;
  const { userId, user, start, end, periods, unattendedBooking } = assignment;
  const startsOnEventDate = getLondonDate(start) === event.date;
  const shiftCell = startsOnEventDate ? formatInterval(assignment) : formatShiftTimes(assignment);
  if (!userId) {
    const cells = [toLine('Open slot', 'caution'), shiftCell];
    return [{ location: unattendedBooking.detail.location, sortKey: `${start} 1`, cells }];
  }

  const buildRow = (entries, attendanceCells) => ({
    location: entries[0].detail.location,
    sortKey: `${start} 0 ${user.name}`,
    cells: [
      [user.name, toLine(user.tabardNumber && `Tabard ${user.tabardNumber}`)],
      shiftCell,
      ...attendanceCells,
      briefedUserIds.has(userId) ? 'Yes' : 'No',
      buildLicenceCell(
        entries.filter((entry) => isLicenceCounted(entry, end)),
        report,
      ),
    ],
  });
  const rows = periods.map(({ entries }, index) =>
    buildRow(entries, [
      buildArrivedCell(assignment, index, formatTime),
      buildLeftCell(assignment, index, formatTime),
    ]),
  );
  if (!unattendedBooking) return rows;
  return [...rows, buildRow([unattendedBooking], buildUnattendedCells(assignment, formatTime))];
}

const describePost = ({ postName, zoneName, floorLabel, critical }) =>
  `${postName} · ${zoneName} · ${floorLabel}${critical ? ' · Critical post' : ''}`;

export function drawStaffing(doc, report) {
  const rows = report.assignments
    .flatMap((assignment) => buildAssignmentRows(assignment, report))
    .map((row) => ({ ...row, group: describePost(row.location) }))
    .sort((a, b) => compareText(a.group, b.group) || compareText(a.sortKey, b.sortKey));
  const description =
    rows.length > 0
      ? 'Licences are as recorded at check-in, a move or check-out, or at booking for anyone not recorded at the post.'
      : 'No shifts were booked.';
  drawHeading(doc, 'Staffing by post', description);
  drawTable(doc, COLUMNS, rows);
}
