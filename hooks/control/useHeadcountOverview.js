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
    query,
    selection,
    now: useNow(),
    zones: [...zones].sort((a, b) => Number(isOverCapacity(b)) - Number(isOverCapacity(a))),
    overCount: countZones('over'),
    nearCount: countZones('near'),
    uncountedCount: zones.filter((zone) => !zone.latest).length,
  };
}

/** Summarises the event with `eventId`, or else the current or next event. */
export function useHeadcountOverviewSummary({ eventId }) {
  const events = useServerQuery(eventsQuery).data?.items ?? [];
  const now = useNow(60_000);
  const event = eventId ? events.find(({ id }) => id === eventId) : findDefaultEvent(events, now);
  return useOverCapacitySummary(event);
}
