import { useMemo, useState } from 'react';
import { getLondonDate } from '../../rules/time';
import { licencesQuery } from '../../services/api/certificates';
import { certificateTypesQuery } from '../../services/api/certificateTypes';
import { buildLicenceRows, LICENCE_FILTERS } from '../../utils/licenceList';
import { createSearchMatcher } from '../../rules/search';
import { toOptions } from '../../utils/text';
import { useNow } from '../common/useNow';
import { useFilters } from './useFilters';
import { combineQueries, useServerQuery } from '../data/useServerQuery';

/** `counts` follow the search and type filters, and `rows` also the status filter. */
function filterRows(allRows, { searchText, status, typeId }) {
  const matchesSearch = createSearchMatcher(searchText);
  const rows = allRows.filter(
    (row) =>
      (!typeId || row.typeId === typeId) &&
      matchesSearch(row.holder.name, row.holder.tabardNumber, row.number),
  );
  const counts = {};
  for (const [key, { matchesRow }] of Object.entries(LICENCE_FILTERS)) {
    counts[key] = rows.filter(matchesRow).length;
  }
  return { counts, rows: status ? rows.filter(LICENCE_FILTERS[status].matchesRow) : rows };
}

/** `userId` optionally limits the list to one person. */
export function useLicences(userId) {
  const holders = useServerQuery(licencesQuery);
  const types = useServerQuery(certificateTypesQuery, {}, { pollMs: licencesQuery.pollMs });
  const { appliedFilters, ...filterState } = useFilters();
  const [selectedRow, selectRow] = useState(null);

  const filteredHolder = holders.data?.items.find(({ id }) => id === userId);
  const allRows = useMemo(
    () =>
      buildLicenceRows(filteredHolder ? [filteredHolder] : holders.data?.items, types.data?.items),
    [filteredHolder, holders.data, types.data],
  );
  const { rows, counts } = useMemo(
    () => filterRows(allRows, appliedFilters),
    [allRows, appliedFilters],
  );

  return {
    query: combineQueries(holders, types),
    today: getLondonDate(useNow(60_000)),
    filteredHolder,
    hasRows: allRows.length > 0,
    rows,
    counts,
    typeOptions: toOptions((types.data?.items ?? []).filter((type) => !type.archived)),
    ...filterState,
    selectedRow,
    selectRow,
  };
}
