import { useState } from 'react';
import { eventLogQuery } from '../../services/api/board';
import { useDebouncedValue } from '../common/useDebouncedValue';
import { useServerQuery } from '../data/useServerQuery';

/** A page of the entries up to `at`. A search covers the whole event instead. */
export function useEventLog({ eventId, at }) {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const filter = search ? { search } : { at };

  const [cursorsByFilter, setCursorsByFilter] = useState({});
  const filterKey = JSON.stringify(filter);
  const cursors = cursorsByFilter[filterKey] ?? [];
  const setCursors = (newCursors) => setCursorsByFilter({ [filterKey]: newCursors });
  const query = useServerQuery(eventLogQuery, { eventId, ...filter, beforeId: cursors.at(-1) });
  const nextBeforeId = query.data?.nextBeforeId;

  return {
    query,
    searchText,
    setSearchText,
    pageKey: `${filterKey} ${cursors.length}`,
    showEarlier: nextBeforeId ? () => setCursors([...cursors, nextBeforeId]) : null,
    showLater: cursors.length > 0 ? () => setCursors(cursors.slice(0, -1)) : null,
  };
}
