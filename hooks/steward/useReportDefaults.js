import { MINUTE_MS } from '../../rules/time';
import { myConcernsQuery } from '../../services/api/concerns';
import { eventsQuery } from '../../services/api/events';
import { myShiftsQuery } from '../../services/api/myShifts';
import { venuesQuery } from '../../services/api/venues';
import { findReportEventId, getOwnPostPin } from '../../utils/concernLocation';
import { excludeArchived } from '../../utils/venues';
import { useNow } from '../common/useNow';
import { combineQueries, useServerQuery } from '../data/useServerQuery';
import { usePrefetchFiles } from '../data/useStoredFile';

const SLOW_POLL = { pollMs: 5 * MINUTE_MS };

/** The events that a concern can be reported at, and where a new report starts. */
export function useReportDefaults() {
  const now = useNow(MINUTE_MS);
  const eventList = useServerQuery(eventsQuery, {}, SLOW_POLL);
  const venueList = useServerQuery(venuesQuery);
  const shiftList = useServerQuery(myShiftsQuery);
  const events = excludeArchived(eventList.data?.items ?? []);
  const shifts = (shiftList.data?.items ?? []).filter((shift) => !shift.removed);

  function getFloors(eventId) {
    const venueId = events.find(({ id }) => id === eventId)?.venueId;
    return excludeArchived(venueList.data?.items.find(({ id }) => id === venueId)?.floors ?? []);
  }

  return {
    query: combineQueries(eventList, venueList, shiftList),
    events,
    eventId: findReportEventId(events, shifts, now),
    getFloors,
    getInitialPin: (eventId) => getOwnPostPin(shifts, eventId, now),
  };
}

/** Keeps what Report Concern and My Reports need available offline, even without a shift. */
export function useReportPrefetch() {
  const { eventId, getFloors } = useReportDefaults();
  useServerQuery(myConcernsQuery, {}, SLOW_POLL);
  usePrefetchFiles(getFloors(eventId).map((floor) => floor.planFileId));
}
