import { useQueries } from '@tanstack/react-query';
import { indexById } from '../../rules/collections';
import { LEADER_ROLES } from '../../rules/roles';
import { MINUTE_MS, toMillis } from '../../rules/time';
import { coverageQuery } from '../../services/api/board';
import { ledEventsQuery } from '../../services/api/captains';
import { eventConcernsQuery } from '../../services/api/concerns';
import { myShiftsQuery } from '../../services/api/myShifts';
import { useNow } from '../common/useNow';
import { useCurrentUser } from '../data/useCurrentUser';
import { useServerQuery } from '../data/useServerQuery';
import { useSession } from '../data/useSession';

// Plans and posts are stored for every coming shift. Staffing matters only on the day.
const PREFETCHED_EVENT_COUNT = 3;
const PREFETCH_POLL_MS = 10 * MINUTE_MS;

const toEvent = ({ eventId, eventName, venueId, venueName, end }) => ({
  id: eventId,
  name: eventName,
  venueId,
  venueName,
  end,
});

/** The events at which the user is booked or leads a team. */
function useWorkedEvents() {
  const now = useNow(60_000);
  const isLeader = LEADER_ROLES.includes(useCurrentUser().role);
  const query = useServerQuery(myShiftsQuery);
  const ledEvents = useServerQuery(ledEventsQuery, {}, { enabled: isLeader }).data?.items ?? [];
  const shifts = query.data?.items.filter((shift) => !shift.removed) ?? [];
  const events = [...indexById([...shifts.map(toEvent), ...ledEvents]).values()];
  const upcomingEvents = events
    .filter((event) => toMillis(event.end) > now)
    .sort((a, b) => toMillis(a.end) - toMillis(b.end));
  return { query, shifts, events, upcomingEvents };
}

/** The worked event named by `shiftId` or `eventId`, or the next one if neither is given. */
export function useWorkedEvent({ eventId, shiftId }) {
  const { query, shifts, events, upcomingEvents } = useWorkedEvents();
  const shiftEventId = shifts.find(({ id }) => id === shiftId)?.eventId;
  const selectedId = shiftId ? shiftEventId : (eventId ?? upcomingEvents[0]?.id);
  return { query, event: events.find(({ id }) => id === selectedId) };
}

/** Keeps the map's staffing, and a captain's concerns, available offline. */
export function useMapPrefetch() {
  const isCaptain = useCurrentUser().role === 'captain';
  const events = useWorkedEvents().upcomingEvents.slice(0, PREFETCHED_EVENT_COUNT);
  const mapQueries = isCaptain ? [coverageQuery, eventConcernsQuery] : [coverageQuery];
  const { buildQueryOptions } = useSession().queries;
  useQueries({
    queries: events.flatMap(({ id }) =>
      mapQueries.map((query) => ({
        ...buildQueryOptions(query, { eventId: id }),
        refetchInterval: PREFETCH_POLL_MS,
      })),
    ),
  });
}
