import { useState } from 'react';
import { pastEventsQuery } from '../../services/api/events';
import { mergeEvents } from '../../utils/events';
import { useLazyPastRecords } from '../data/usePastRecords';

/** The events of `selection`, the result of useSelectedEvent, and any past ones requested since. */
export function useEventOptions(selection) {
  const [searchText, setSearchText] = useState('');
  const past = useLazyPastRecords(pastEventsQuery, { searchText }, selection.pastCount);
  return { events: mergeEvents(selection.events, past.records), past, setSearchText };
}
