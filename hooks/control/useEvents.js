import { useState } from 'react';
import { eventsQuery, pastEventsQuery } from '../../services/api/events';
import { buildEventListItems } from '../../utils/eventPlanning';
import { mergeEvents } from '../../utils/events';
import { useNow } from '../common/useNow';
import { usePastRecords } from '../data/usePastRecords';
import { useServerQuery } from '../data/useServerQuery';

export function useEvents() {
  const now = useNow(60_000);
  // `period` is "upcoming", "earlier", "archived", or null for all.
  const [filters, setFilters] = useState({ searchText: '', period: 'upcoming' });
  const { searchText, period } = filters;
  const query = useServerQuery(eventsQuery, {}, { pollMs: 3000 });
  const past = usePastRecords(
    pastEventsQuery,
    { searchText, archived: period && period === 'archived' },
    { enabled: period !== 'upcoming' && query.data?.pastCount > 0 },
  );

  const events = mergeEvents(query.data?.items ?? [], past.records);
  return {
    query,
    past,
    listItems: buildEventListItems(events, { ...filters, now }),
    filters,
    updateFilters: (changes) => setFilters({ ...filters, ...changes }),
  };
}
