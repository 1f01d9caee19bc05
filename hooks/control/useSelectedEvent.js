import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { setSelectedEventId } from '../../redux/accountSlice';
import { indexById } from '../../rules/collections';
import { eventHistoryQuery, eventsQuery } from '../../services/api/events';
import { findDefaultEvent } from '../../utils/events';
import { useNow } from '../common/useNow';
import { useServerQuery } from '../data/useServerQuery';

/**
 * The event that a screen shows: its `eventId` param, otherwise the last one that the user
 * selected, otherwise the current or next event. Pass the result to EventSelector.
 */
export function useSelectedEvent() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const now = useNow(60_000);
  const paramEventId = useRoute().params?.eventId;
  const lastSelectedId = useSelector((state) => state.account.selectedEventId);
  const requestedId = paramEventId ?? lastSelectedId;

  const [isHistoryRequested, setIsHistoryRequested] = useState(false);
  const recentQuery = useServerQuery(eventsQuery);
  const recentEvents = recentQuery.data?.items ?? [];
  const isHistoric =
    Boolean(requestedId && recentQuery.data) && !recentEvents.some(({ id }) => id === requestedId);
  const includesHistory = isHistoryRequested || isHistoric;
  const historyQuery = useServerQuery(eventHistoryQuery, {}, { enabled: includesHistory });

  const eventsById = indexById([...(historyQuery.data?.items ?? []), ...recentEvents]);
  const event = requestedId ? eventsById.get(requestedId) : findDefaultEvent(recentEvents, now);

  // Pins the default in the URL, so that the screen does not switch events as time passes.
  const eventId = event?.id;
  useEffect(() => {
    if (eventId && !paramEventId) navigation.setParams({ eventId });
  }, [eventId, paramEventId, navigation]);

  function selectEvent(newEventId) {
    dispatch(setSelectedEventId(newEventId));
    navigation.setParams({ eventId: newEventId });
  }

  return {
    query: isHistoric ? historyQuery : recentQuery,
    event,
    events: [...eventsById.values()],
    selectEvent,
    loadHistory: includesHistory ? null : () => setIsHistoryRequested(true),
  };
}
