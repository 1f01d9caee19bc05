import { isOverCapacity } from '../../rules/headcounts';
import { eventsQuery } from '../../services/api/events';
import { findDefaultEvent } from '../../utils/events';
import { useOverCapacitySummary } from '../captain/useCaptainSummaries';
import { useZoneHeadcounts } from '../captain/useZoneHeadcounts';
import { useNow } from '../common/useNow';
import { useServerQuery } from '../data/useServerQuery';
import { useSelectedEvent } from './useSelectedEvent';

const OVERVIEW_POLL_MS = 3000;

export function useHeadcountOverview() {
  const selection = useSelectedEvent();
  const { query, zones } = useZoneHeadcounts(selection.event, { pollMs: OVERVIEW_POLL_MS });
  const countZones = (level) => zones.filter((zone) => zone.occupancy?.level === level).length;
  return {
    query: selection.event ? query : selection.query,
    selection,
    now: useNow(),
    zones: [...zones].sort((a, b) => Number(isOverCapacity(b)) - Number(isOverCapacity(a))),
    overCount: countZones('over'),
    nearCount: countZones('near'),
    uncountedCount: zones.filter((zone) => !zone.latest).length,
  };
}

/** Summarises the current or next event. */
export function useHeadcountOverviewSummary() {
  const events = useServerQuery(eventsQuery).data?.items ?? [];
  return useOverCapacitySummary(findDefaultEvent(events, useNow(60_000)));
}
