import { useQueries } from '@tanstack/react-query';
import { getFileId } from '../../rules/files';
import { addDaysToDate, getLondonDate, HOUR_MS, MINUTE_MS } from '../../rules/time';
import { absencesQuery } from '../../services/api/absences';
import { boardQuery } from '../../services/api/board';
import { briefingsQuery } from '../../services/api/briefings';
import { badgeKeysQuery, ledEventsQuery } from '../../services/api/captains';
import { headcountsQuery } from '../../services/api/headcounts';
import { eventPreChecksQuery } from '../../services/api/preChecks';
import { useNow } from '../common/useNow';
import { useServerQuery } from '../data/useServerQuery';
import { useSession } from '../data/useSession';
import { usePrefetchFiles } from '../data/useStoredFile';
import { usePlanFileIds } from '../steward/usePlanFileIds';

// Bounds the storage and polling of a captain who is booked for a whole season.
const MAX_PREFETCHED_EVENTS = 10;
const EVENT_DAY_POLL_MS = MINUTE_MS;
const FUTURE_EVENT_POLL_MS = 10 * MINUTE_MS;

const combineItems = (results) => results.flatMap((result) => result.data?.body.items ?? []);

/** Keeps `query` cached for each of `events`, and returns the items of all its responses. */
function useEventItems(query, events, today) {
  const { queries } = useSession();
  return useQueries({
    queries: events.map((event) => ({
      ...queries.buildQueryOptions(query, { eventId: event.id }),
      refetchInterval: event.date <= today ? EVENT_DAY_POLL_MS : FUTURE_EVENT_POLL_MS,
    })),
    combine: combineItems,
  });
}

/** Keeps everything that the captain's tools read for upcoming events available offline. */
export function useCaptainPrefetch() {
  const today = getLondonDate(useNow(HOUR_MS));
  // Yesterday's event may have an overnight shift that is still running.
  const events = (useServerQuery(ledEventsQuery).data?.items ?? [])
    .filter((event) => event.date >= addDaysToDate(today, -1))
    .slice(0, MAX_PREFETCHED_EVENTS);

  const rows = useEventItems(boardQuery, events, today);
  useEventItems(badgeKeysQuery, events, today);
  useEventItems(briefingsQuery, events, today);
  useEventItems(headcountsQuery, events, today);
  useEventItems(eventPreChecksQuery, events, today);
  useEventItems(absencesQuery, events, today);

  const planFileIds = usePlanFileIds(events);
  usePrefetchFiles([
    ...events.map((event) => event.briefingFileId),
    ...planFileIds,
    ...rows.map((row) => getFileId(row.photoUrl)),
  ]);
}
