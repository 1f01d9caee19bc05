import { eventConcernsQuery, myConcernsQuery } from '../../services/api/concerns';
import { useCurrentUser } from '../data/useCurrentUser';
import { useServerQuery } from '../data/useServerQuery';

/** `concern` is undefined while loading, or if the user may not see it. */
export function useConcern({ eventId, concernId }) {
  const { role } = useCurrentUser();
  const findConcern = (query) => query.data?.items.find(({ id }) => id === concernId);
  const ownConcern = findConcern(useServerQuery(myConcernsQuery));
  const needsEventList = role !== 'steward' || !ownConcern;
  const query = useServerQuery(eventConcernsQuery, { eventId }, { enabled: needsEventList });
  return { query, concern: (needsEventList && findConcern(query)) || ownConcern };
}
