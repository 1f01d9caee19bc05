import { CONCERN_STATUS_LABELS } from '../rules/concerns';
import { COVERAGE_LABELS, isPresent } from '../rules/coverage';

export const COVERAGE_TONES = {
  full: 'good',
  partial: 'caution',
  empty: 'danger',
  not_due: 'neutral',
};

/** Overrides the server's counts with the status of `rows`, which includes queued marks. */
export function applyRowStatuses(slotGroups, rows) {
  const bookedRows = rows.filter((row) => !row.removed);
  const rowsByShift = new Map(bookedRows.map((row) => [row.shiftId ?? row.id, row]));
  return slotGroups.map((group) => {
    const row = rowsByShift.get(group.shiftId);
    return row ? { ...group, presentCount: Number(isPresent(row)) } : group;
  });
}

/** The `tone`, short `text` and spoken `label` of a post's `coverage`, which is null if unknown. */
export function describeCoverage(coverage) {
  if (!coverage) return { tone: 'brand', text: null, label: 'Staffing not known' };
  const { level, presentCount, neededCount } = coverage;
  const tone = COVERAGE_TONES[level];
  if (neededCount === 0) return { tone, text: null, label: COVERAGE_LABELS[level] };
  const label = `${COVERAGE_LABELS[level]}, ${presentCount} of ${neededCount}`;
  return { tone, text: `${presentCount}/${neededCount}`, label };
}

export function buildPostPin({ id, name, x, y, coverage, isOwn }) {
  const { tone, text, label } = describeCoverage(coverage);
  const postLabel = isOwn ? `Your post, ${name}` : name;
  return { id, x, y, tone, text, label: `${postLabel}: ${label}`, isHighlighted: isOwn };
}

/** Inverted, because a concern is often at exactly the position of a post. */
export const buildConcernPin = ({ id, x, y, category, status, urgent }) => ({
  id,
  x,
  y,
  label: `${urgent ? 'Urgent concern' : 'Concern'}: ${category}, ${CONCERN_STATUS_LABELS[status]}`,
  icon: 'warning',
  tone: urgent ? 'danger' : 'info',
  isInverted: true,
});
