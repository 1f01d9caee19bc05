import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { getLondonDate } from '../../rules/time';
import { eventsQuery, pastEventsQuery } from '../../services/api/events';
import { findDefaultEvent, mergeEvents } from '../../utils/events';
import { useNow } from '../common/useNow';
import { useDraft } from '../data/useDraft';
import { useListRecord } from '../data/useListRecord';
import { useServerQuery } from '../data/useServerQuery';

const EVENT_QUERIES = { currentQuery: eventsQuery, pastQuery: pastEventsQuery };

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

  const { items: recentEvents = [], pastCount = 0 } = useServerQuery(eventsQuery).data ?? {};
  const { query, record: requestedEvent } = useListRecord(EVENT_QUERIES, requestedId);
  const defaultEvent =
    findPreferredEvent?.(recentEvents, now) ?? findDefaultEvent(recentEvents, now);
  const event = requestedId ? requestedEvent : defaultEvent;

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
    query,
    event,
    events: mergeEvents(recentEvents, event ? [event] : []),
    pastCount,
    selectEvent: (newEventId) => navigation.setParams({ eventId: newEventId }),
  };
}
