import { QueryClient, replaceEqualDeep } from '@tanstack/react-query';
import { createQueryPersistence } from './queryPersistence';

const DEFAULT_OPTIONS = {
  // Requests are attempted regardless of NetInfo, and polling takes the place of retries.
  queries: { networkMode: 'always', retry: false, gcTime: Infinity, staleTime: 1000 },
};
const UNPERSISTED_GC_TIME_MS = 60_000;

/** Returns `body` with each of `actions` applied by its kind's reducer for `queryName`. */
export const applyActions = (body, actions, kinds, [queryName, args]) =>
  actions.reduce(
    (result, action) => kinds[action.kind].applyTo[queryName](result, action, args),
    body,
  );

/** One account's server data. Each cached value is `{ etag, body }` under `[query.name, args]`. */
export function createQueryStore({ storage, keyPrefix, kinds, sendRequest, onStorageChange }) {
  const queryClient = new QueryClient({ defaultOptions: DEFAULT_OPTIONS });
  const persistence = createQueryPersistence({ storage, keyPrefix, queryClient });
  const persistQuery = (...args) =>
    persistence.persistQuery(...args).then(
      () => onStorageChange({ isStorageFull: false }),
      () => onStorageChange({ isStorageFull: true }),
    );

  function buildQueryOptions({ name, getPath, isPersisted = true }, args = {}) {
    const queryKey = [name, args];
    async function fetchQuery({ signal }) {
      const cached = queryClient.getQueryData(queryKey);
      const headers = cached?.etag ? { 'If-None-Match': cached.etag } : {};
      const response = await sendRequest({ path: getPath(args), headers });
      const isModified = response.status !== 304;
      const data = isModified
        ? { etag: response.headers.etag ?? null, body: response.body }
        : cached;
      const needsWrite = isPersisted && (isModified || persistence.isRenewalDue(queryKey));
      if (needsWrite && !signal.aborted) persistQuery(queryKey, data, response.jsonLength);
      return data;
    }
    return {
      queryKey,
      queryFn: fetchQuery,
      gcTime: isPersisted ? Infinity : UNPERSISTED_GC_TIME_MS,
    };
  }

  /** The `items` of each cached response of the list `query` whose arguments include `args`. */
  const listCachedItems = (query, args = {}) =>
    queryClient
      .getQueriesData({ queryKey: [query.name, args] })
      .flatMap(([, cached]) => cached?.body.items ?? []);

  /** Writes a sent `action` into the cache, so that dequeuing it does not revert the screen. */
  async function commitAction(action) {
    const { applyTo = {}, invalidates = [] } = kinds[action.kind];
    for (const queryName of Object.keys(applyTo)) {
      // A response that is in flight may predate the action.
      await queryClient.cancelQueries({ queryKey: [queryName] });
      for (const [queryKey, cached] of queryClient.getQueriesData({ queryKey: [queryName] })) {
        if (!cached) continue;
        const body = applyActions(cached.body, [action], kinds, queryKey);
        // An unaffected result, such as another event's, keeps its ETag.
        if (replaceEqualDeep(cached.body, body) === cached.body) continue;
        const data = { etag: null, body };
        queryClient.setQueryData(queryKey, data);
        if (persistence.isPersisted(queryKey)) await persistQuery(queryKey, data);
      }
    }
    for (const queryName of [...Object.keys(applyTo), ...invalidates]) {
      queryClient.invalidateQueries({ queryKey: [queryName] });
    }
  }

  async function clearQueries() {
    queryClient.clear();
    await persistence.clearQueries();
  }

  const { restoreQueries } = persistence;
  return {
    queryClient,
    buildQueryOptions,
    listCachedItems,
    commitAction,
    restoreQueries,
    clearQueries,
  };
}
