import { isAdmin } from '../../rules/roles';
import { formatDate } from '../../rules/time';
import { ledEventsQuery } from '../../services/api/captains';
import { eventQuery } from '../../services/api/events';
import { joinParts } from '../../utils/text';
import { useCurrentUser } from '../data/useCurrentUser';
import { useServerQuery } from '../data/useServerQuery';

/** `event` is undefined while loading, or if the user is a captain with no team at `eventId`. */
export function useLedEvent(eventId) {
  const leadsEveryTeam = isAdmin(useCurrentUser());
  const adminQuery = useServerQuery(eventQuery, { eventId }, { enabled: leadsEveryTeam });
  const captainQuery = useServerQuery(ledEventsQuery, {}, { enabled: !leadsEveryTeam });
  const event = leadsEveryTeam
    ? adminQuery.data
    : captainQuery.data?.items.find(({ id }) => id === eventId);
  return {
    query: leadsEveryTeam ? adminQuery : captainQuery,
    event,
    leadsEveryTeam,
    eventLabel: event && joinParts(event.name, formatDate(event.date)),
  };
}
