import { eventQuery, eventsQuery } from '../../services/api/events';
import { usersQuery } from '../../services/api/users';
import { useServerQuery } from '../data/useServerQuery';

export function useEventDetail(eventId) {
  const detailQuery = useServerQuery(eventQuery, { eventId });
  // The list's copy has no `teams`, but is available at once and offline.
  const listedEvent = useServerQuery(eventsQuery).data?.items.find(({ id }) => id === eventId);
  const users = useServerQuery(usersQuery, {}, { pollMs: 15_000 }).data?.items;
  const event = detailQuery.data ?? listedEvent;
  return { query: { ...detailQuery, data: event }, detailQuery, event, users };
}
