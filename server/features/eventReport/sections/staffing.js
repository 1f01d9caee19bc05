import { compareText } from '../../../../rules/collections.js';
import { OUTCOME_LABELS } from '../../../../rules/hours.js';
import { isLapsed, LICENCE_LABELS } from '../../../../rules/licences.js';
import { formatShiftTimes } from '../../../../rules/shiftText.js';
import { formatDateWithYear, formatInterval, getLondonDate } from '../../../../rules/time.js';
import {
  describeLateness,
  describeMethod,
  formatLicenceNumber,
  listEntryNotes,
} from '../../record/labels.js';
import { drawHeading } from '../pdf/document.js';
import { drawTable } from '../pdf/table.js';

const COLUMNS = { Person: 18, Shift: 12, Arrived: 17, Left: 14, Briefed: 8, Licence: 36 };

const toLine = (text, colour = 'second') => text && { text, colour };

/** The type, number and expiry of `item`, an element of a licence snapshot's `items`. */
export function describeLicenceItem({ typeName, state, number, expiresOn }) {
  if (state === 'missing') return `${typeName}: none held`;
  const certificate = `${typeName}\n${formatLicenceNumber(number)}`;
  if (state === 'rejected') return `${certificate}, rejected`;
  if (!expiresOn) return `${certificate}, never expires`;
  return `${certificate}, ${state === 'expired' ? 'expired' : 'to'} ${formatDateWithYear(expiresOn)}`;
}

function buildLicenceCell({ state, items }, rejectedCertificateIds) {
  const wasRejectedLater = items.some(
    (item) => item.state !== 'rejected' && rejectedCertificateIds.has(item.certificateId),
  );
  return [
    toLine(LICENCE_LABELS[state], isLapsed(state) ? 'danger' : 'strong'),
    toLine(wasRejectedLater && 'Certificate rejected afterwards', 'danger'),
    ...items.map((item) => toLine(describeLicenceItem(item))),
  ];
}

const buildEntryCell = (entry, assignment, formatTime) => [
  formatTime(entry.occurredAt),
  toLine(entry.action === 'stood_down' && OUTCOME_LABELS.stood_down, 'caution'),
  toLine(describeMethod(entry)),
  toLine(entry.actorId !== entry.userId && `(${entry.actorName})`),
  toLine(describeLateness(entry, assignment), 'caution'),
  ...listEntryNotes(entry).map((note) => toLine(note)),
  toLine(entry.clockFlag && `Phone said ${formatTime(entry.deviceAt)}`),
];

function buildAttendanceCells(assignment, formatTime) {
  const { arrival, departure, outcome } = assignment;
  const colour = { never_arrived: 'danger', expected: 'second', on_shift: 'second' }[outcome];
  const outcomeCell = toLine(OUTCOME_LABELS[outcome], colour ?? 'caution');
  const departureCell = departure && buildEntryCell(departure, assignment, formatTime);
  if (!arrival) return [outcome !== 'stood_down' && outcomeCell, departureCell];
  return [buildEntryCell(arrival, assignment, formatTime), departureCell ?? outcomeCell];
}

/** One row for each post that the person stood at during the shift. */
function buildAssignmentRows(assignment, report) {
  const { event, briefedUserIds, rejectedCertificateIds, formatTime } = report;
  const { userId, user, licence, start, moves } = assignment;
  const startsOnEventDate = getLondonDate(start) === event.date;
  const shiftCell = startsOnEventDate ? formatInterval(assignment) : formatShiftTimes(assignment);
  if (!userId) {
    const cells = [toLine('Open slot', 'caution'), shiftCell];
    return [{ location: assignment.location, sortKey: `${start} 1`, cells }];
  }

  const [arrivalCell, departureCell] = buildAttendanceCells(assignment, formatTime);
  const locations = [assignment.location, ...moves.map((move) => move.detail.location)];
  const buildMoveCell = (move, text) => [formatTime(move.occurredAt), toLine(text)];
  return locations.map((location, index) => ({
    location,
    sortKey: `${start} 0 ${user.name}`,
    cells: [
      [user.name, toLine(user.tabardNumber && `Tabard ${user.tabardNumber}`)],
      shiftCell,
      index === 0
        ? arrivalCell
        : buildMoveCell(moves[index - 1], `Moved from ${locations[index - 1].postName}`),
      index === moves.length
        ? departureCell
        : buildMoveCell(moves[index], `Moved to ${locations[index + 1].postName}`),
      briefedUserIds.has(userId) ? 'Yes' : 'No',
      buildLicenceCell(licence, rejectedCertificateIds),
    ],
  }));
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
      ? 'Licences are as recorded on arrival, or at booking for anyone who did not arrive.'
      : 'No shifts were booked.';
  drawHeading(doc, 'Staffing by post', description);
  drawTable(doc, COLUMNS, rows);
}
