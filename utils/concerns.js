import { CONCERN_STATUS_LABELS, isUnresolved, PRE_CHECK_CATEGORY } from '../rules/concerns';
import { DAY_MS, formatDuration, MINUTE_MS, toMillis } from '../rules/time';
import { createSearchMatcher } from '../rules/search';
import { formatCount } from './text';

const CATEGORY_ICONS = new Map([
  ['Medical', 'medkit-outline'],
  ['Crowding', 'people-outline'],
  ['Disorder', 'hand-left-outline'],
  ['Fire or smoke', 'flame-outline'],
  ['Suspicious item', 'briefcase-outline'],
  ['Blocked exit', 'exit-outline'],
  ['Hazard or damage', 'construct-outline'],
  ['Welfare or lost child', 'heart-outline'],
  [PRE_CHECK_CATEGORY, 'clipboard-outline'],
]);

export const CONCERN_STATUS_TONES = {
  open: 'caution',
  acknowledged: 'info',
  resolved: 'good',
  withdrawn: 'neutral',
};

export const getCategoryIcon = (category) => CATEGORY_ICONS.get(category) ?? 'flag-outline';

export const isUrgentAndUnresolved = (concern) => Boolean(concern.urgent) && isUnresolved(concern);

export const getConcernTone = (concern) =>
  isUrgentAndUnresolved(concern) ? 'danger' : CONCERN_STATUS_TONES[concern.status];

/** Chip props for the concern's status. */
export function getConcernChip({ status, isPending }) {
  if (isPending && status === 'open') {
    return { label: 'Not sent', tone: 'danger', icon: 'cloud-offline-outline' };
  }
  return { label: CONCERN_STATUS_LABELS[status], tone: CONCERN_STATUS_TONES[status] };
}

export const formatConcernPlace = ({ postName, floorLabel }) =>
  postName ? `Near ${postName}, ${floorLabel}` : floorLabel;

/** "Urgent: Medical near Gate 4". */
export function formatConcernHeadline({ urgent, category, postName, floorLabel }) {
  const headline = postName ? `${category} near ${postName}` : `${category}, ${floorLabel}`;
  return urgent ? `Urgent: ${headline}` : headline;
}

export function formatAge(instant, now) {
  const ageMs = now - toMillis(instant);
  if (ageMs < MINUTE_MS) return 'Just now';
  if (ageMs < DAY_MS) return `${formatDuration(ageMs)} ago`;
  return `${formatCount(Math.floor(ageMs / DAY_MS), 'day')} ago`;
}

export const formatPosition = ({ lat, lng }) =>
  lat == null ? 'Not recorded' : `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

export const compareOldestFirst = (a, b) => toMillis(a.createdAt) - toMillis(b.createdAt);

const STATUS_RANKS = { open: 0, acknowledged: 1, resolved: 2, withdrawn: 2 };

/** Open, then acknowledged, each with urgent and oldest first. Closed ones follow, newest first. */
export const compareByPriority = (a, b) =>
  STATUS_RANKS[a.status] - STATUS_RANKS[b.status] ||
  Number(isUrgentAndUnresolved(b)) - Number(isUrgentAndUnresolved(a)) ||
  (isUnresolved(a) ? compareOldestFirst(a, b) : compareOldestFirst(b, a));

/** `status` is a concern status, "urgent" or null. */
export function filterConcerns(concerns, { searchText, status, category, floorLabel }) {
  const matchesSearch = createSearchMatcher(searchText);
  const matchesStatus = (concern) =>
    status === 'urgent' ? isUrgentAndUnresolved(concern) : concern.status === status;
  return concerns.filter(
    (concern) =>
      (!status || matchesStatus(concern)) &&
      (!category || concern.category === category) &&
      (!floorLabel || concern.floorLabel === floorLabel) &&
      matchesSearch(concern.category, concern.description, concern.postName, concern.reporterName),
  );
}
