import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { indexById } from '../../rules/collections';
import { getLondonDate } from '../../rules/time';
import { eventHistoryQuery, eventsQuery } from '../../services/api/events';
import { findDefaultEvent } from '../../utils/events';
import { useNow } from '../common/useNow';
import { useDraft } from '../data/useDraft';
import { useServerQuery } from '../data/useServerQuery';

/** The id of the event last selected in `group`. It expires at midnight, London time. */
function useGroupEventId(group, now) {
  const [selection, setSelection] = useDraft(`selectedEvent.${group}`);
  const date = getLondonDate(now);
  return [
    selection?.date === date ? selection.eventId : undefined,
    (eventId) => setSelection({ eventId, date }),
  ];
}

/**
 * The event that a screen shows: its `eventId` param, otherwise today's selection in `group`,
 * otherwise `findPreferredEvent(events, now)`, otherwise the current or next event. Groups keep the
 * Live Board on today's event while a later rota is edited. Pass the result to EventSelector.
 */
export function useSelectedEvent({ group = 'live', findPreferredEvent } = {}) {
  const navigation = useNavigation();
  const now = useNow(60_000);
  const paramEventId = useRoute().params?.eventId;
  const [groupEventId, setGroupEventId] = useGroupEventId(group, now);
  const requestedId = paramEventId ?? groupEventId;

  const [isHistoryRequested, setIsHistoryRequested] = useState(false);
  const recentQuery = useServerQuery(eventsQuery);
  const recentEvents = recentQuery.data?.items ?? [];
  const hasRecentMatch = recentEvents.some(({ id }) => !requestedId || id === requestedId);
  const needsHistory = Boolean(recentQuery.data) && !hasRecentMatch;
  const includesHistory = isHistoryRequested || needsHistory;
  const historyQuery = useServerQuery(eventHistoryQuery, {}, { enabled: includesHistory });

  const eventsById = indexById([...(historyQuery.data?.items ?? []), ...recentEvents]);
  const defaultEvent =
    findPreferredEvent?.(recentEvents, now) ?? findDefaultEvent(recentEvents, now);
  const event = requestedId ? eventsById.get(requestedId) : defaultEvent;

  // Pins the default in the URL, so that the screen does not switch events as time passes.
  const eventId = event?.id;
  useEffect(() => {
    if (eventId && !paramEventId) navigation.setParams({ eventId });
  }, [eventId, paramEventId, navigation]);

  // An event that a link opened counts as selected. A default does not.
  const storeSelection = useEffectEvent(() => {
    if (eventId !== (groupEventId ?? defaultEvent?.id)) setGroupEventId(eventId);
  });
  useEffect(() => {
    if (eventId) storeSelection();
  }, [eventId]);

  return {
    query: needsHistory ? historyQuery : recentQuery,
    event,
    events: [...eventsById.values()],
    selectEvent: (newEventId) => navigation.setParams({ eventId: newEventId }),
    loadHistory: includesHistory ? null : () => setIsHistoryRequested(true),
  };
}
