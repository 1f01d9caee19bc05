import { useState } from 'react';
import { indexById } from '../../rules/collections';
import { eventHistoryQuery, eventsQuery } from '../../services/api/events';
import { buildEventListItems } from '../../utils/eventPlanning';
import { useNow } from '../common/useNow';
import { useServerQuery } from '../data/useServerQuery';

export function useEvents() {
  const now = useNow(60_000);
  // `period` is "upcoming", "earlier", "archived", or null for all.
  const [filters, setFilters] = useState({ searchText: '', period: 'upcoming' });
  const needsHistory = filters.period !== 'upcoming';
  const query = useServerQuery(eventsQuery, {}, { pollMs: 3000 });
  const historyQuery = useServerQuery(eventHistoryQuery, {}, { enabled: needsHistory });

  const historicEvents = (needsHistory && historyQuery.data?.items) || [];
  const events = [...indexById([...historicEvents, ...(query.data?.items ?? [])]).values()];
  return {
    // If the history fails to load, the recent events are shown with `historyError`.
    query: needsHistory && !historyQuery.error ? historyQuery : query,
    historyError: needsHistory ? historyQuery.error : null,
    listItems: buildEventListItems(events, { ...filters, now }),
    filters,
    updateFilters: (changes) => setFilters({ ...filters, ...changes }),
  };
}
