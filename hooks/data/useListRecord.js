import { useServerQuery } from './useServerQuery';

/**
 * The `record` with `id` from the stored `currentQuery`, or else requested alone with `pastQuery`.
 * `query` is the useServerQuery result that it comes from. `id` may be undefined.
 */
export function useListRecord({ currentQuery, pastQuery }, id, { pollMs } = {}) {
  const findRecord = (result) => result.data?.items.find((record) => record.id === id);
  const currentResult = useServerQuery(currentQuery, {}, { pollMs });
  const isPast = Boolean(id && currentResult.data) && !findRecord(currentResult);
  const pastResult = useServerQuery(pastQuery, { id }, { enabled: isPast, pollMs });
  const query = isPast ? pastResult : currentResult;
  return { query, record: findRecord(query) };
}
