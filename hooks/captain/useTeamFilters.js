import { useMemo, useState } from 'react';
import { buildPostListItems } from '../../utils/board';
import {
  compareRows,
  countRows,
  getIntervalKey,
  getRowKey,
  listShiftIntervals,
  listTeams,
  ROW_FILTERS,
} from '../../utils/teams';
import { createSearchMatcher } from '../../utils/text';

/** Narrows `rows` by team and shift to `scopedRows`, then by status and search to `listItems`. */
export function useTeamFilters(rows, now, initialTeamId = null) {
  const [scope, setScope] = useState({ teamId: initialTeamId, intervalKey: null });
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState({ filterName: 'all', retainedKeys: new Set() });

  const scoped = useMemo(() => {
    const teams = listTeams(rows);
    const team = teams.find(({ id }) => id === scope.teamId);
    const teamRows = team ? rows.filter((row) => row.teamId === team.id) : rows;
    const intervals = listShiftIntervals(teamRows, now);
    const interval = intervals.find(({ key }) => key === scope.intervalKey);
    const scopedRows = interval
      ? teamRows.filter((row) => getIntervalKey(row) === interval.key)
      : teamRows;
    return { teams, team, intervals, interval, scopedRows, counts: countRows(scopedRows, now) };
  }, [rows, scope, now]);
  const { scopedRows } = scoped;

  const listItems = useMemo(() => {
    const matchesSearch = createSearchMatcher(searchText);
    const matchesStatus = (row) =>
      ROW_FILTERS[status.filterName](row, now) || status.retainedKeys.has(getRowKey(row));
    const listedRows = scopedRows.filter(
      (row) => matchesStatus(row) && matchesSearch(row.name, row.postName, row.tabardNumber),
    );
    return buildPostListItems(listedRows.sort(compareRows));
  }, [scopedRows, searchText, status, now]);

  // Rows that match now stay listed once marked, so the list never moves under a thumb.
  function selectStatusFilter(filterName) {
    const matchingRows = rows.filter((row) => ROW_FILTERS[filterName](row, now));
    setStatus({ filterName, retainedKeys: new Set(matchingRows.map(getRowKey)) });
  }

  function clearFilters() {
    setSearchText('');
    selectStatusFilter('all');
  }

  return {
    ...scoped,
    listItems,
    searchText,
    statusFilterName: status.filterName,
    setSearchText,
    selectStatusFilter,
    selectTeam: (teamId) => setScope({ teamId, intervalKey: null }),
    toggleInterval: (key) =>
      setScope({ ...scope, intervalKey: key === scope.intervalKey ? null : key }),
    clearFilters,
  };
}
