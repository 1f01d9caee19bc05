import { useCallback, useMemo, useState } from 'react';
import { compareText } from '../../rules/collections';
import { buildPostListItems, countRowsByStatus, getRowKey, getRowStatus } from '../../utils/board';
import { createSearchMatcher } from '../../rules/search';
import { useFilters } from './useFilters';

/** The booked post, and any other at which the user checked in while offline. */
const listPostNames = (row) => [
  row.postName,
  ...row.entries
    .filter(({ flags }) => flags.includes('other_post'))
    .map(({ postName }) => postName),
];

function filterRows(rows, { searchText, status, teamId, zoneId }, now) {
  const matchesSearch = createSearchMatcher(searchText);
  return rows.filter(
    (row) =>
      (!status || getRowStatus(row, now) === status) &&
      (!teamId || row.teamId === teamId) &&
      (!zoneId || row.zoneId === zoneId) &&
      // Matched separately, so that "Gate 4" does not find tabard 114 at Gate 1.
      (matchesSearch(row.name, ...listPostNames(row)) || matchesSearch(row.name, row.tabardNumber)),
  );
}

function listOptions(rows, valueField, labelField) {
  const labelsByValue = new Map(rows.map((row) => [row[valueField], row[labelField]]));
  return [...labelsByValue]
    .map(([value, label]) => ({ value, label }))
    .sort((a, b) => compareText(a.label, b.label));
}

function summariseRows(rows, now) {
  return {
    statusCounts: countRowsByStatus(rows, now),
    rowCount: rows.length,
    teamOptions: listOptions(rows, 'teamId', 'teamName'),
    zoneOptions: listOptions(rows, 'zoneId', 'zoneName'),
  };
}

/** Totals, filters and the selected row of a board. `rows` is undefined while loading. */
export function useBoardFilters(eventId, rows, now) {
  const { appliedFilters, ...filterState } = useFilters(eventId);
  const [selectedKey, setSelectedKey] = useState(null);
  const selectRow = useCallback((row) => setSelectedKey(getRowKey(row)), []);
  const summary = useMemo(() => summariseRows(rows ?? [], now), [rows, now]);
  const listItems = useMemo(
    () => buildPostListItems(filterRows(rows ?? [], appliedFilters, now)),
    [rows, appliedFilters, now],
  );

  return {
    ...summary,
    listItems,
    ...filterState,
    selectedRow: selectedKey && rows?.find((row) => getRowKey(row) === selectedKey),
    selectRow,
    deselectRow: () => setSelectedKey(null),
  };
}
