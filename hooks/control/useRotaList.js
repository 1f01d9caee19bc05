import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { buildRotaListItems, countRowsByState } from '../../utils/rotaList';
import { useFilters } from './useFilters';

const NO_SELECTION = new Set();

// A queued shift's next version is unknown until the server answers, so it cannot be edited.
const listEditableRows = (rows) => rows.filter((row) => !row.isPending);

/** What one checkbox over `rows` selects. It leaves out ended shifts, unless all have ended. */
export function listSelectableRows(rows) {
  const unfinishedRows = rows.filter((row) => !row.hasEnded);
  return listEditableRows(unfinishedRows.length > 0 ? unfinishedRows : rows);
}

function useRowSelection(listItems) {
  const [selectedIds, setSelectedIds] = useState(NO_SELECTION);

  /** Deselects `rows` if they are all selected, and otherwise selects them. */
  const toggleRows = useCallback((rows) => {
    const ids = new Set(listSelectableRows(rows).map((row) => row.id));
    setSelectedIds((current) =>
      [...ids].every((id) => current.has(id))
        ? new Set([...current].filter((id) => !ids.has(id)))
        : new Set([...current, ...ids]),
    );
  }, []);

  const listedRows = listItems.flatMap((item) => (item.type === 'zone' ? item.rows : []));
  return {
    selectedIds,
    // Excludes rows that a filter hides, so that an action changes only what is listed.
    selectedRows: listEditableRows(listedRows).filter((row) => selectedIds.has(row.id)),
    toggleRows,
    selectAllRows: () =>
      setSelectedIds(new Set(listSelectableRows(listedRows).map(({ id }) => id))),
    clearSelection: () => setSelectedIds(NO_SELECTION),
  };
}

/** Filters and selection. The route's `postId` param limits the list to one post. */
export function useRotaList(rota, chunkSize) {
  const navigation = useNavigation();
  const paramPostId = useRoute().params?.postId;
  const post = rota.postsById.get(paramPostId);
  const postId = post?.id;
  const { filters, appliedFilters, updateFilters, clearFilters } = useFilters();
  const listItems = useMemo(
    () => buildRotaListItems(rota, { ...appliedFilters, postId }, chunkSize),
    [rota, appliedFilters, postId, chunkSize],
  );

  return {
    ...useRowSelection(listItems),
    listItems,
    counts: useMemo(() => countRowsByState(rota.rows), [rota]),
    filters,
    filteredPostName: post?.name,
    updateFilters,
    clearFilters() {
      clearFilters();
      navigation.setParams({ postId: undefined });
    },
  };
}
