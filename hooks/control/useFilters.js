import { useMemo, useState } from 'react';
import { useDebouncedValue } from '../common/useDebouncedValue';

const NO_FILTERS = { searchText: '', choices: {} };

/**
 * List filters: `searchText` and any named choices. They reset when `resetKey` changes.
 * `appliedFilters` has the search text debounced, so that typing stays responsive on a long list.
 */
export function useFilters(resetKey) {
  const [state, setState] = useState(NO_FILTERS);
  const { searchText, choices } = state.resetKey === resetKey ? state : NO_FILTERS;
  // Not useDeferredValue: FlashList mutates its layout while rendering, so an interruption breaks it.
  const debouncedText = useDebouncedValue(searchText);

  const updateFilters = ({ searchText: newText = searchText, ...newChoices }) =>
    setState({ resetKey, searchText: newText, choices: { ...choices, ...newChoices } });

  return {
    filters: { ...choices, searchText },
    appliedFilters: useMemo(
      () => ({ ...choices, searchText: debouncedText }),
      [choices, debouncedText],
    ),
    updateFilters,
    clearFilters: () => setState(NO_FILTERS),
  };
}
