import { useServerQuery } from './useServerQuery';
import { useSession } from './useSession';

/**
 * The `record` with `id` from the stored `currentQuery`, or else requested alone with `pastQuery`.
 * `query` is the useServerQuery result that it comes from. `id` may be undefined.
 */
export function useListRecord({ currentQuery, pastQuery }, id, { pollMs } = {}) {
  const { listCachedItems } = useSession().queries;
  const hasId = (record) => record.id === id;

  // Shows a record that a page lists, or that leaves the current scope, until its request succeeds.
  function getInitialBody() {
    if (!id) return undefined;
    const record =
      listCachedItems(currentQuery).find(hasId) ?? listCachedItems(pastQuery).find(hasId);
    return record && { items: [record] };
  }

  const currentResult = useServerQuery(currentQuery, {}, { pollMs });
  const isPast = Boolean(id && currentResult.data) && !currentResult.data.items.some(hasId);
  const pastResult = useServerQuery(pastQuery, { id }, { enabled: isPast, pollMs, getInitialBody });
  const query = isPast ? pastResult : currentResult;
  return { query, record: query.data?.items.find(hasId) };
}
