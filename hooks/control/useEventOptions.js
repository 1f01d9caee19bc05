import { useState } from 'react';
import { pastEventsQuery } from '../../services/api/events';
import { isUpcomingEvent } from '../../utils/eventPlanning';
import { mergeEvents } from '../../utils/events';
import { useNow } from '../common/useNow';
import { useLazyPastRecords } from '../data/usePastRecords';

/**
 * The events of `selection`, the result of useSelectedEvent. Once past events have been requested,
 * `events` holds only those, newest first, so that each further page is appended.
 */
export function useEventOptions(selection) {
  const now = useNow(60_000);
  const [searchText, setSearchText] = useState('');
  const past = useLazyPastRecords(pastEventsQuery, { searchText }, selection.pastCount);
  const earlierEvents = mergeEvents(selection.events, past.records)
    .filter((event) => !isUpcomingEvent(event, now))
    .reverse();
  return { events: past.isRequested ? earlierEvents : selection.events, past, setSearchText };
}
