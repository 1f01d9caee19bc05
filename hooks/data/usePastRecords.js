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
 */
export function usePastRecords(query, { searchText = '', ...filters }, { enabled }) {
  const { buildQueryOptions, queryClient } = useSession().queries;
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
  const records = useMemo(
    () => applyActions({ items }, pendingActions, ACTION_KINDS, JSON.parse(queryKeyJson)).items,
    [items, pendingActions, queryKeyJson],
  );

  return {
    records,
    isLoading,
    error,
    isLoaded: !isLoading && !error,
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
