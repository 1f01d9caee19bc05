import { groupBy } from '../../rules/collections';
import { getLondonDate } from '../../rules/time';
import { boardQuery } from '../../services/api/board';
import { eventsQuery } from '../../services/api/events';
import { setupProgressQuery } from '../../services/api/organisation';
import { getRowStatus } from '../../utils/board';
import { isUpcomingEvent } from '../../utils/eventPlanning';
import { findDefaultEvent } from '../../utils/events';
import { useNow } from '../common/useNow';
import { useCurrentUser } from '../data/useCurrentUser';
import { useServerQuery } from '../data/useServerQuery';

function countByStatus(rows, now) {
  const groups = [...groupBy(rows, (row) => getRowStatus(row, now))];
  return Object.fromEntries(groups.map(([status, statusRows]) => [status, statusRows.length]));
}

/** `event` is the current or next one. `statusCounts` is set only once its date has come. */
export function useControlHome() {
  const now = useNow();
  const { orgName } = useCurrentUser();
  const progress = useServerQuery(setupProgressQuery).data;
  const events = useServerQuery(eventsQuery).data?.items ?? [];
  const upcomingEvents = events.filter((candidate) => isUpcomingEvent(candidate, now));
  const event = findDefaultEvent(upcomingEvents, now);

  const isToday = Boolean(event) && event.date <= getLondonDate(now);
  const board = useServerQuery(boardQuery, { eventId: event?.id }, { enabled: isToday }).data;
  const statusCounts = isToday && board ? countByStatus(board.items, now) : null;
  return { orgName, progress, event, isToday, statusCounts };
}
