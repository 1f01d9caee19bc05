import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { getAssignmentKey } from '../../rules/attendance';
import { groupBy } from '../../rules/collections';
import { createSearchMatcher } from '../../rules/search';
import { buildPostListItems } from '../../utils/board';
import {
  countRows,
  getIntervalKey,
  listShiftIntervals,
  listTeams,
  ROW_FILTERS,
} from '../../utils/teams';

/** Narrows `rows` by team and shift to `scopedRows`, then by status and search to `listItems`. */
export function useTeamFilters(rows, now, teamId) {
  const navigation = useNavigation();
  const [intervalKey, setIntervalKey] = useState(null);
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState({ filterName: 'all', retainedKeys: new Set() });

  const scoped = useMemo(() => {
    const teams = listTeams(rows);
    const team = teams.find(({ id }) => id === teamId);
    const teamRows = team ? rows.filter((row) => row.teamId === team.id) : rows;
    const intervals = listShiftIntervals(teamRows, now);
    const interval = intervals.find(({ key }) => key === intervalKey);
    const scopedRows = interval
      ? teamRows.filter((row) => getIntervalKey(row) === interval.key)
      : teamRows;
    const rowsByPost = groupBy(scopedRows, (row) => row.postId);
    const counts = countRows(scopedRows, now);
    return { teams, team, intervals, interval, scopedRows, rowsByPost, counts };
  }, [rows, teamId, intervalKey, now]);
  const { scopedRows } = scoped;

  const listItems = useMemo(() => {
    const matchesSearch = createSearchMatcher(searchText);
    const matchesStatus = (row) =>
      ROW_FILTERS[status.filterName](row, now) || status.retainedKeys.has(getAssignmentKey(row));
    const isListed = (row) =>
      matchesStatus(row) && matchesSearch(row.name, row.postName, row.tabardNumber);
    return buildPostListItems(scopedRows.filter(isListed));
  }, [scopedRows, searchText, status, now]);

  // Rows that match now stay listed once marked, so the list never moves under a thumb.
  function selectStatusFilter(filterName) {
    const matchingRows = rows.filter((row) => ROW_FILTERS[filterName](row, now));
    setStatus({ filterName, retainedKeys: new Set(matchingRows.map(getAssignmentKey)) });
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
    listsEveryoneOnPost: searchText === '' && ['all', 'onPost'].includes(status.filterName),
    setSearchText,
    selectStatusFilter,
    selectTeam: (id) => navigation.setParams({ teamId: id ?? undefined }),
    toggleInterval: (key) => setIntervalKey(key === intervalKey ? null : key),
    clearFilters,
  };
}
