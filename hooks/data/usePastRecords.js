import { useQueries } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { mergeById } from '../../rules/collections';
import { ACTION_KINDS } from '../../services/offline/actionKinds';
import { applyActions } from '../../services/offline/queryStore';
import { useDebouncedValue } from '../common/useDebouncedValue';
import { useIsScreenFocused } from '../common/useIsScreenFocused';
import { usePendingActions } from './usePendingActions';
import { useSession } from './useSession';

const POLL_MS = 30_000;

function combinePages(results) {
  const unloadedResult = results.find((result) => !result.data);
  return {
    items: mergeById(...results.map((result) => result.data?.body.items ?? [])),
    nextOffset: results.at(-1)?.data?.body.nextOffset,
    isLoading: Boolean(unloadedResult) && !unloadedResult.error,
    error: unloadedResult?.error ?? null,
  };
}

/**
 * The pages of `query`, a list's "past" scope, that have been requested, with queued actions applied.
 * `loadMore` is null unless there is another page. Pass the result to PastRecordsFooter.
 * Until a search is answered, `records` are those already loaded, so callers must filter them too.
 */
export function usePastRecords(query, { searchText = '', ...filters }, { enabled }) {
  const { buildQueryOptions, listCachedItems, queryClient } = useSession().queries;
  const isFocused = useIsScreenFocused();
  const args = { ...filters, search: useDebouncedValue(searchText.trim()) };
  const queryKeyJson = JSON.stringify([query.name, args]);
  const [offsetsByKey, setOffsetsByKey] = useState({});
  const offsets = enabled ? (offsetsByKey[queryKeyJson] ?? [0]) : [];

  const { items, nextOffset, isLoading, error } = useQueries({
    queries: offsets.map((offset) => ({
      ...buildQueryOptions(query, { ...args, offset }),
      refetchInterval: POLL_MS,
    })),
    subscribed: isFocused,
    combine: combinePages,
  });
  const pendingActions = usePendingActions(query, isFocused);
  const isLoaded = !isLoading && !error;
  const records = useMemo(() => {
    const queryKey = JSON.parse(queryKeyJson);
    const [, { search, ...filterArgs }] = queryKey;
    const cachedItems = search && !isLoaded ? listCachedItems(query, filterArgs) : [];
    const body = { items: mergeById(items, cachedItems) };
    return applyActions(body, pendingActions, ACTION_KINDS, queryKey).items;
  }, [items, isLoaded, listCachedItems, pendingActions, query, queryKeyJson]);

  return {
    records,
    isLoading,
    error,
    isLoaded,
    refetch: () => queryClient.refetchQueries({ queryKey: [query.name], type: 'active' }),
    loadMore: nextOffset
      ? () => setOffsetsByKey({ [queryKeyJson]: [...offsets, nextOffset] })
      : null,
  };
}

/** A usePastRecords that requests nothing before `loadMore`. `pastCount` is the current scope's. */
export function useLazyPastRecords(query, filters, pastCount) {
  const [isRequested, setIsRequested] = useState(false);
  const past = usePastRecords(query, filters, { enabled: isRequested });
  const loadFirstPage = pastCount > 0 ? () => setIsRequested(true) : null;
  return { ...past, isRequested, loadMore: isRequested ? past.loadMore : loadFirstPage };
}
