import { groupBy } from './collections.js';
import { toMillis } from './time.js';

const NEAR_CAPACITY_FRACTION = 0.9;

export const exceedsCapacity = ({ count, capacity }) => count > capacity;

/** `level` is "over", "near" or "under". `percent` is null when `capacity` is 0. */
export function computeOccupancy({ count, capacity }) {
  const excessCount = Math.max(0, count - capacity);
  // Rounding away from 100 means that only an exactly full zone reads 100%.
  const round = excessCount > 0 ? Math.ceil : Math.floor;
  const percent = capacity > 0 ? round((count * 100) / capacity) : null;
  if (excessCount > 0) return { level: 'over', percent, excessCount };
  const isNear = count > 0 && count >= capacity * NEAR_CAPACITY_FRACTION;
  return { level: isNear ? 'near' : 'under', percent, excessCount };
}

/**
 * Adds to each of `zones` its `headcounts` in `at` order, the `latest` of them, and the `occupancy`
 * of that count against the zone's current capacity. The last two are null for an uncounted zone.
 */
export function attachHeadcounts(zones, headcounts) {
  const sortedHeadcounts = [...headcounts].sort((a, b) => toMillis(a.at) - toMillis(b.at));
  const headcountsByZone = groupBy(sortedHeadcounts, (headcount) => headcount.zoneId);
  return zones.map((zone) => {
    const zoneHeadcounts = headcountsByZone.get(zone.id) ?? [];
    const latest = zoneHeadcounts.at(-1) ?? null;
    const occupancy = latest && computeOccupancy({ count: latest.count, capacity: zone.capacity });
    return { ...zone, headcounts: zoneHeadcounts, latest, occupancy };
  });
}

export const isOverCapacity = (zone) => zone.occupancy?.level === 'over';
