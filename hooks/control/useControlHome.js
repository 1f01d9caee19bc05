import { getLondonDate } from '../../rules/time';
import { boardQuery } from '../../services/api/board';
import { eventsQuery } from '../../services/api/events';
import { setupProgressQuery } from '../../services/api/organisation';
import { countRowsByStatus } from '../../utils/board';
import { isUpcomingEvent } from '../../utils/eventPlanning';
import { findDefaultEvent } from '../../utils/events';
import { excludeArchived } from '../../utils/venues';
import { useNow } from '../common/useNow';
import { useCurrentUser } from '../data/useCurrentUser';
import { useServerQuery } from '../data/useServerQuery';

const LATER_EVENT_COUNT = 3;

/** `event` is the current or next one. `statusCounts` is set only once its date has come. */
export function useControlHome() {
  const now = useNow();
  const { orgName } = useCurrentUser();
  const progress = useServerQuery(setupProgressQuery).data;
  const query = useServerQuery(eventsQuery);
  const events = query.data?.items ?? [];
  const upcomingEvents = events.filter((candidate) => isUpcomingEvent(candidate, now));
  const event = findDefaultEvent(upcomingEvents, now);
  const laterEvents = excludeArchived(upcomingEvents)
    .filter((candidate) => candidate !== event)
    .slice(0, LATER_EVENT_COUNT);

  const isToday = Boolean(event) && event.date <= getLondonDate(now);
  const board = useServerQuery(boardQuery, { eventId: event?.id }, { enabled: isToday }).data;
  const statusCounts = isToday && board ? countRowsByStatus(board.items, now) : null;
  return { query, orgName, progress, event, isToday, statusCounts, laterEvents };
}
