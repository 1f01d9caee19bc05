import { useState } from 'react';
import { mergeById } from '../../rules/collections';
import { createSearchMatcher } from '../../rules/search';
import { usePastRecords } from '../data/usePastRecords';

/** The archived `storedRecords`, then the `pastCount` others that `pastQuery` pages through. */
export function useArchivedRecords({ storedRecords, pastCount, pastQuery, pastArgs }) {
  const [searchText, setSearchText] = useState('');
  const past = usePastRecords(pastQuery, { ...pastArgs, searchText }, { enabled: pastCount > 0 });

  // A past record whose restore is queued is in no stored list yet, so it stays in this one.
  const pastArchived = past.records.filter((record) => record.archived || record.isPending);
  const matchesSearch = createSearchMatcher(searchText);
  return {
    records: mergeById(storedRecords, pastArchived).filter((record) =>
      matchesSearch(record.name ?? record.label),
    ),
    past,
    searchText,
    setSearchText,
  };
}
