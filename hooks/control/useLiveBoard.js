import { useDeferredValue, useMemo, useState } from 'react';
import { compareText } from '../../rules/collections';
import { boardQuery } from '../../services/api/board';
import { buildPostListItems, getRowStatus } from '../../utils/board';
import { createSearchMatcher } from '../../utils/text';
import { useNow } from '../common/useNow';
import { useServerQuery } from '../data/useServerQuery';
import { useSelectedEvent } from './useSelectedEvent';

const NO_FILTERS = { searchText: '', status: null, teamId: null, zoneId: null };

function filterRows(rows, { searchText, status, teamId, zoneId }, now) {
  const matchesSearch = createSearchMatcher(searchText);
  return rows.filter(
    (row) =>
      (!status || getRowStatus(row, now) === status) &&
      (!teamId || row.teamId === teamId) &&
      (!zoneId || row.zoneId === zoneId) &&
      matchesSearch(row.name, row.postName, row.tabardNumber),
  );
}

function listOptions(rows, valueField, labelField) {
  const labelsByValue = new Map(rows.map((row) => [row[valueField], row[labelField]]));
  return [...labelsByValue]
    .map(([value, label]) => ({ value, label }))
    .sort((a, b) => compareText(a.label, b.label));
}

function summariseRows(rows, now) {
  const statusCounts = { arrived: 0, expected: 0, late: 0, open: 0 };
  for (const row of rows) {
    const status = getRowStatus(row, now);
    if (status in statusCounts) statusCounts[status] += 1;
  }
  return {
    statusCounts,
    rowCount: rows.length,
    teamOptions: listOptions(rows, 'teamId', 'teamName'),
    zoneOptions: listOptions(rows, 'zoneId', 'zoneName'),
  };
}

export function useLiveBoard() {
  const now = useNow();
  const selection = useSelectedEvent();
  const eventId = selection.event?.id;
  const query = useServerQuery(boardQuery, { eventId }, { enabled: Boolean(eventId) });
  const rows = query.data?.items;

  const [filtersByEvent, setFiltersByEvent] = useState({});
  const filters = filtersByEvent[eventId] ?? NO_FILTERS;
  const deferredFilters = useDeferredValue(filters);
  const summary = useMemo(() => summariseRows(rows ?? [], now), [rows, now]);
  const listItems = useMemo(
    () => buildPostListItems(filterRows(rows ?? [], deferredFilters, now)),
    [rows, deferredFilters, now],
  );

  return {
    ...summary,
    query: eventId ? query : selection.query,
    selection,
    now,
    listItems,
    filters,
    updateFilters: (changes) => setFiltersByEvent({ [eventId]: { ...filters, ...changes } }),
    clearFilters: () => setFiltersByEvent({}),
  };
}
