import { COVERAGE_LABELS, isPresent } from '../rules/coverage';
import { formatConcernHeadline, getConcernChip } from './concerns';
import { joinParts } from './text';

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

export const describePost = ({ isOwn, zoneName, critical }) =>
  joinParts(isOwn && 'Your post', zoneName, critical && 'Critical');

export function buildPostPin({ id, name, x, y, coverage, isOwn }) {
  const { tone, text, label } = describeCoverage(coverage);
  const postLabel = isOwn ? `Your post, ${name}` : name;
  const icon = isOwn ? 'person' : null;
  return { id, x, y, tone, text, title: name, label: `${postLabel}: ${label}`, icon };
}

/** Whether the concern's position refers to a plan other than the one that `floor` has. */
export const hasDifferentPlan = ({ planFileId }, floor) =>
  planFileId !== undefined && planFileId !== floor.planFileId;

function describeConcernPin(concern, floor) {
  const label = `Concern: ${formatConcernHeadline(concern)}, ${getConcernChip(concern).label}`;
  return hasDifferentPlan(concern, floor) ? `${label}. Pinned on a different plan` : label;
}

/** Inverted, because a concern is often at exactly the position of a post. */
export const buildConcernPin = (concern, floor) => ({
  id: concern.id,
  x: concern.x,
  y: concern.y,
  label: describeConcernPin(concern, floor),
  text: hasDifferentPlan(concern, floor) ? '?' : null,
  icon: 'warning',
  // Not the status tone, because amber on the map means a post that is short.
  tone: concern.urgent ? 'danger' : 'info',
  isInverted: true,
});
