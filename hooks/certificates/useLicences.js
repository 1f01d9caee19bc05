import { useMemo, useState } from 'react';
import { getLondonDate } from '../../rules/time';
import { licencesQuery } from '../../services/api/certificates';
import { certificateTypesQuery } from '../../services/api/certificateTypes';
import { buildLicenceRows, LICENCE_FILTERS } from '../../utils/licenceList';
import { createSearchMatcher, toOptions } from '../../utils/text';
import { useDebouncedValue } from '../common/useDebouncedValue';
import { useNow } from '../common/useNow';
import { combineQueries, useServerQuery } from '../data/useServerQuery';

const NO_FILTERS = { searchText: '', status: null, typeId: null };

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

export function useLicences() {
  const holders = useServerQuery(licencesQuery);
  const types = useServerQuery(certificateTypesQuery, {}, { pollMs: licencesQuery.pollMs });
  const [filters, setFilters] = useState(NO_FILTERS);
  const [selectedRow, selectRow] = useState(null);
  const searchText = useDebouncedValue(filters.searchText);
  const { status, typeId } = filters;

  const allRows = useMemo(
    () => buildLicenceRows(holders.data?.items, types.data?.items),
    [holders.data, types.data],
  );
  const { rows, counts } = useMemo(
    () => filterRows(allRows, { searchText, status, typeId }),
    [allRows, searchText, status, typeId],
  );

  return {
    query: combineQueries(holders, types),
    today: getLondonDate(useNow(60_000)),
    hasRows: allRows.length > 0,
    rows,
    counts,
    typeOptions: toOptions((types.data?.items ?? []).filter((type) => !type.archived)),
    filters,
    updateFilters: (changes) => setFilters({ ...filters, ...changes }),
    clearFilters: () => setFilters(NO_FILTERS),
    selectedRow,
    selectRow,
  };
}
