import { formatNumber } from '../rules/schemas/fields';
import { DAY_MS, formatDuration, MINUTE_MS, toMillis } from '../rules/time';
import { formatCount } from './text';

export const OCCUPANCY_TONES = { under: 'good', near: 'caution', over: 'danger' };

/** The unarchived zones of `venue`, each with its `floorLabel`. */
export const listCountableZones = (venue) =>
  (venue?.floors ?? [])
    .filter((floor) => !floor.archived)
    .flatMap((floor) => floor.zones.map((zone) => ({ ...zone, floorLabel: floor.label })))
    .filter((zone) => !zone.archived);

export const formatCapacity = ({ capacity }) => `Capacity ${formatNumber(capacity)}`;

export const formatExcess = ({ excessCount }) => `${formatNumber(excessCount)} over capacity`;

export const formatPercent = ({ percent }) =>
  percent === null ? null : `${formatNumber(percent)}%`;

/** "just now", "12 min ago" or "6 days ago". */
export function formatHeadcountAge({ at }, now) {
  const ageMs = now - toMillis(at);
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < DAY_MS) return `${formatDuration(ageMs)} ago`;
  return `${formatCount(Math.floor(ageMs / DAY_MS), 'day')} ago`;
}
