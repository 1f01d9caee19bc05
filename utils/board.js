import {
  deriveAttendance,
  FLAG_LABELS,
  getAssignmentKey,
  getDisplayStatus,
  isBadgeAction,
  STATUS_LABELS,
} from '../rules/attendance';
import { CLOCK_FLAG_LABELS, wasSentLate } from '../rules/clockSkew';
import { compareText, getDistinctValues, groupBy } from '../rules/collections';
import { formatTimeRelativeTo, toMillis } from '../rules/time';

const STATUS_FIGURES = [
  { status: 'arrived', label: 'On post', tone: 'good' },
  { status: 'expected', label: STATUS_LABELS.expected },
  { status: 'late', label: STATUS_LABELS.late, tone: 'danger' },
  { status: 'never_arrived', label: STATUS_LABELS.never_arrived, tone: 'danger' },
  { status: 'open', label: 'Open slots', tone: 'caution' },
];

/** The display status of a board row. A slot with no assignee is "open", then "unfilled" once over. */
export function getRowStatus(row, now) {
  if (row.userId) return getDisplayStatus(row, now);
  return toMillis(now) < toMillis(row.end) ? 'open' : 'unfilled';
}

/** The `rows` that count towards a post's total. */
export const listCountedRows = (rows, now) =>
  rows.filter((row) => !row.removed && getRowStatus(row, now) !== 'unfilled');

export function countRowsByStatus(rows, now) {
  const statusCounts = { arrived: 0, expected: 0, late: 0, never_arrived: 0, open: 0 };
  for (const row of rows) {
    const status = getRowStatus(row, now);
    if (status in statusCounts) statusCounts[status] += 1;
  }
  return statusCounts;
}

/** Converts the result of countRowsByStatus to Figures props, each with the `status` it counts. */
export const buildStatusFigures = (statusCounts) =>
  STATUS_FIGURES.map((figure) => ({ ...figure, value: statusCounts[figure.status] })).filter(
    ({ status, value }) => status !== 'never_arrived' || value > 0,
  );

/** Orders by start, then by name, with open slots last. */
const compareRows = (a, b) =>
  toMillis(a.start) - toMillis(b.start) ||
  Number(!a.userId) - Number(!b.userId) ||
  compareText(a.name ?? '', b.name ?? '');

/** Flattens `rows` for a virtualised list: a "post" item, then that post's "row" items. */
export function buildPostListItems(rows) {
  const postGroups = [...groupBy(rows, (row) => row.postId).values()].sort(
    ([a], [b]) => compareText(a.zoneName, b.zoneName) || compareText(a.postName, b.postName),
  );
  for (const postRows of postGroups) postRows.sort(compareRows);
  return postGroups.flatMap((postRows) => [
    { type: 'post', key: postRows[0].postId, rows: postRows },
    ...postRows.map((row, index) => ({
      type: 'row',
      key: getAssignmentKey(row),
      row,
      isFirst: index === 0,
      isLast: index === postRows.length - 1,
    })),
  ]);
}

export function describeSource(entry) {
  if (entry.flags.includes('correction')) return `Entered by ${entry.actorName}`;
  if (isBadgeAction(entry)) return entry.action === 'check_in' ? 'Self check-in' : 'Self check-out';
  return `${entry.flags.includes('scanned') ? 'Badge scanned' : 'Marked'} by ${entry.actorName}`;
}

/** Labels for the anomalies of an attendance `entry`: late sync, clock skew and flags. */
export function getEntryWarnings(entry) {
  const formatTime = (instant) => formatTimeRelativeTo(instant, entry.occurredAt);
  const flagLabels = entry.flags
    .filter((flag) => flag !== 'scanned')
    .map((flag) => (flag === 'other_post' ? `At ${entry.postName}` : FLAG_LABELS[flag]));
  return [
    wasSentLate(entry) && entry.deviceAt && `Sent late, at ${formatTime(entry.receivedAt)}`,
    entry.clockFlag &&
      `${CLOCK_FLAG_LABELS[entry.clockFlag]}: it said ${formatTime(entry.deviceAt)}`,
    ...flagLabels,
  ].filter(Boolean);
}

/** Who recorded the row's arrival and departure, and the warnings on those entries. */
export function describeAttendance(row) {
  const { arrival, departure } = deriveAttendance(row.entries);
  const entries = [arrival, departure].filter(Boolean);
  const removalWarning = row.removed ? FLAG_LABELS.not_booked : null;
  return {
    source: getDistinctValues(entries.map(describeSource)).join(', '),
    warnings: getDistinctValues([removalWarning, ...entries.flatMap(getEntryWarnings)]),
  };
}
