import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { ACTION_KINDS } from '../../services/offline/actionKinds';
import { applyActions } from '../../services/offline/queryStore';
import { useIsScreenFocused } from '../common/useIsScreenFocused';
import { usePendingActions } from './usePendingActions';
import { useSession } from './useSession';

// A query is also refetched when its screen opens, the app is foregrounded or a shift changes.
const DEFAULT_POLL_MS = 15 * 60_000;

/**
 * Returns the cached response of `query` with queued actions applied. Polls while the screen is
 * focused. `error` is set only when there is no data to show. `getInitialBody()` may return a body
 * to show until the first response.
 */
export function useServerQuery(query, args = {}, { enabled = true, pollMs, getInitialBody } = {}) {
  const { queries } = useSession();
  const isFocused = useIsScreenFocused();
  const options = queries.buildQueryOptions(query, args);
  const result = useQuery({
    ...options,
    enabled,
    subscribed: isFocused,
    refetchInterval: pollMs ?? query.pollMs ?? DEFAULT_POLL_MS,
    refetchIntervalInBackground: query.pollsInBackground,
    initialData() {
      const initialBody = getInitialBody?.();
      return initialBody && { etag: null, body: initialBody };
    },
    initialDataUpdatedAt: 0,
  });

  const pendingActions = usePendingActions(query, isFocused);

  const body = result.data?.body;
  const queryKeyJson = JSON.stringify(options.queryKey);
  const data = useMemo(
    () => body && applyActions(body, pendingActions, ACTION_KINDS, JSON.parse(queryKeyJson)),
    [body, pendingActions, queryKeyJson],
  );
  return { data, error: data ? null : result.error, refetch: result.refetch };
}

/** Merges useServerQuery results for QueryBoundary. `data` is truthy once all have loaded. */
export const combineQueries = (...results) => ({
  data: results.every((result) => result.data),
  error: results.find((result) => result.error)?.error ?? null,
  refetch: () => Promise.all(results.map((result) => result.refetch())),
});
