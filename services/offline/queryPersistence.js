import { hashKey } from '@tanstack/react-query';
import { DAY_MS } from '../../rules/time';

// Increment when a response's shape changes. Cached queries are then refetched; queues are kept.
const CACHE_VERSION = 1;
// AsyncStorage holds about 5 MB in total and 2 MB per entry. The remainder is for the queues.
const MAX_TOTAL_LENGTH = 2_500_000;
const MAX_ENTRY_LENGTH = 900_000;
const MAX_AGE_MS = 14 * DAY_MS;

/** Persists each react-query result under its own key, within a total size limit. */
export function createQueryPersistence({ storage, keyPrefix, queryClient }) {
  // { queryKey, length } by storage key, least recently written first.
  const index = new Map();
  let isCleared = false;

  const listKeys = async () =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));

  async function removeEntry(storageKey) {
    index.delete(storageKey);
    await storage.removeItem(storageKey);
  }

  async function restoreQueries() {
    const keys = await listKeys();
    const pairs = keys.length > 0 ? await storage.multiGet(keys) : [];
    const entries = pairs
      .filter(([, json]) => json)
      .map(([storageKey, json]) => ({ storageKey, length: json.length, ...JSON.parse(json) }))
      .sort((a, b) => a.savedAtMs - b.savedAtMs);

    for (const { storageKey, length, version, queryKey, data, savedAtMs } of entries) {
      // Age is measured from the newest entry, not from now, so nothing expires while offline.
      const isExpired = entries.at(-1).savedAtMs - savedAtMs > MAX_AGE_MS;
      if (version !== CACHE_VERSION || isExpired) {
        await removeEntry(storageKey);
      } else {
        index.set(storageKey, { queryKey, length });
        queryClient.setQueryData(queryKey, data, { updatedAt: 1 });
      }
    }
  }

  /** Evicts inactive queries until `length` fits. Returns false if it cannot fit. */
  async function reserveSpace(length) {
    let totalLength = [...index.values()].reduce((sum, entry) => sum + entry.length, length);
    for (const [storageKey, entry] of [...index]) {
      if (totalLength <= MAX_TOTAL_LENGTH) break;
      if (queryClient.getQueryCache().find({ queryKey: entry.queryKey })?.isActive()) continue;
      totalLength -= entry.length;
      await removeEntry(storageKey);
    }
    return totalLength <= MAX_TOTAL_LENGTH;
  }

  async function persistQuery(queryKey, data) {
    const storageKey = keyPrefix + hashKey(queryKey);
    const json = JSON.stringify({ version: CACHE_VERSION, queryKey, data, savedAtMs: Date.now() });
    index.delete(storageKey);
    const hasSpace = json.length <= MAX_ENTRY_LENGTH && (await reserveSpace(json.length));
    if (!hasSpace || isCleared) return removeEntry(storageKey);
    index.set(storageKey, { queryKey, length: json.length });
    return storage.setItem(storageKey, json);
  }

  async function clearQueries() {
    isCleared = true;
    await Promise.all((await listKeys()).map(removeEntry));
  }

  const isPersisted = (queryKey) => index.has(keyPrefix + hashKey(queryKey));

  return { restoreQueries, persistQuery, isPersisted, clearQueries };
}
