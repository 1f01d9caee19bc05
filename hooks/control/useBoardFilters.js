import { useCallback, useMemo, useState } from 'react';
import { getAssignmentKey } from '../../rules/attendance';
import { groupBy } from '../../rules/collections';
import { createSearchMatcher } from '../../rules/search';
import { buildPostListItems, countRowsByStatus, getRowStatus } from '../../utils/board';
import { listDistinctOptions } from '../../utils/filterOptions';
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

function summariseRows(rows, now) {
  return {
    statusCounts: countRowsByStatus(rows, now),
    rowCount: rows.length,
    rowsByPost: groupBy(rows, (row) => row.postId),
    teamOptions: listDistinctOptions(rows, 'teamId', 'teamName'),
    zoneOptions: listDistinctOptions(rows, 'zoneId', 'zoneName'),
  };
}

/** Totals, filters and the selected row of a board. `rows` is undefined while loading. */
export function useBoardFilters(eventId, rows, now) {
  const { appliedFilters, ...filterState } = useFilters(eventId);
  const [selectedKey, setSelectedKey] = useState(null);
  const selectRow = useCallback((row) => setSelectedKey(getAssignmentKey(row)), []);
  const summary = useMemo(() => summariseRows(rows ?? [], now), [rows, now]);
  const listItems = useMemo(
    () => buildPostListItems(filterRows(rows ?? [], appliedFilters, now)),
    [rows, appliedFilters, now],
  );

  return {
    ...summary,
    listItems,
    ...filterState,
    selectedRow: selectedKey && rows?.find((row) => getAssignmentKey(row) === selectedKey),
    selectRow,
    deselectRow: () => setSelectedKey(null),
  };
}
