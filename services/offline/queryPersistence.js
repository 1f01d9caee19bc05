import { hashKey } from '@tanstack/react-query';
import { DAY_MS } from '../../rules/time';
import { listStoredKeys, readStoredEntries } from './storedEntries';

// Increment when a response's shape changes. Cached queries are then refetched; queues are kept.
const CACHE_VERSION = 1;
// AsyncStorage holds about 5 MB in total and 2 MB per entry. The remainder is for the queues.
const MAX_TOTAL_LENGTH = 2_500_000;
const MAX_ENTRY_LENGTH = 900_000;
const MAX_AGE_MS = 14 * DAY_MS;
const RENEWAL_INTERVAL_MS = DAY_MS;

// A query with no arguments has one entry, so only those with arguments accumulate.
const canExpire = ({ queryKey: [, args] }) => Object.keys(args).length > 0;

/** Age is measured from the newest expirable entry, not from now, so nothing expires offline. */
function getExpiryThresholdMs(entries) {
  const newestMs = Math.max(...entries.filter(canExpire).map((entry) => entry.savedAtMs));
  return Math.min(newestMs, Date.now()) - MAX_AGE_MS;
}

/** Persists each react-query result under its own key, within a total size limit. */
export function createQueryPersistence({ storage, keyPrefix, queryClient }) {
  // { queryKey, length, savedAtMs } by storage key, least recently written first. A result that did
  // not fit has a `length` of 0.
  const index = new Map();
  let isCleared = false;

  const getStorageKey = (queryKey) => keyPrefix + hashKey(queryKey);
  const isActive = ({ queryKey }) => queryClient.getQueryCache().find({ queryKey })?.isActive();

  async function removeEntry(storageKey) {
    index.delete(storageKey);
    await storage.removeItem(storageKey);
  }

  async function restoreQueries() {
    const entries = (await readStoredEntries(storage, keyPrefix))
      .map(([storageKey, json]) => ({ storageKey, length: json.length, ...JSON.parse(json) }))
      .sort((a, b) => a.savedAtMs - b.savedAtMs);
    const thresholdMs = getExpiryThresholdMs(entries);

    for (const { storageKey, version, data, ...entry } of entries) {
      if (version !== CACHE_VERSION || (canExpire(entry) && entry.savedAtMs < thresholdMs)) {
        await removeEntry(storageKey);
      } else {
        index.set(storageKey, entry);
        queryClient.setQueryData(entry.queryKey, data, { updatedAt: 1 });
      }
    }
  }

  /**
   * Evicts entries until `length` fits, and returns false if it cannot. Inactive queries go first,
   * then larger active ones, so an organisation-wide list never displaces the user's own shifts.
   */
  async function reserveSpace(length) {
    const entries = [...index];
    let totalLength = entries.reduce((sum, [, entry]) => sum + entry.length, length);
    if (totalLength <= MAX_TOTAL_LENGTH) return true;

    for (const [storageKey, entry] of [
      ...entries.filter(([, candidate]) => !isActive(candidate)),
      ...entries
        .filter(([, candidate]) => isActive(candidate) && candidate.length > length)
        .sort(([, a], [, b]) => b.length - a.length),
    ]) {
      await removeEntry(storageKey);
      totalLength -= entry.length;
      if (totalLength <= MAX_TOTAL_LENGTH) return true;
    }
    return false;
  }

  /** `bodyLength` is the response's length, if known. An oversized one is not serialised. */
  async function persistQuery(queryKey, data, bodyLength = 0) {
    const storageKey = getStorageKey(queryKey);
    const savedAtMs = Date.now();
    const json =
      bodyLength > MAX_ENTRY_LENGTH
        ? null
        : JSON.stringify({ version: CACHE_VERSION, queryKey, data, savedAtMs });
    index.delete(storageKey);
    const hasSpace =
      json !== null && json.length <= MAX_ENTRY_LENGTH && (await reserveSpace(json.length));
    const entry = { queryKey, length: hasSpace ? json.length : 0, savedAtMs: 0 };
    index.set(storageKey, entry);
    if (hasSpace && !isCleared) await storage.setItem(storageKey, json);
    else await storage.removeItem(storageKey);
    // Set last, so that a failed write is due for renewal.
    entry.savedAtMs = savedAtMs;
  }

  /** True if an unchanged result must be written again, because it is missing or would expire. */
  function isRenewalDue(queryKey) {
    const savedAtMs = index.get(getStorageKey(queryKey))?.savedAtMs ?? 0;
    return Date.now() - savedAtMs > RENEWAL_INTERVAL_MS;
  }

  async function clearQueries() {
    isCleared = true;
    await Promise.all((await listStoredKeys(storage, keyPrefix)).map(removeEntry));
  }

  const isPersisted = (queryKey) => index.get(getStorageKey(queryKey))?.length > 0;

  return { restoreQueries, persistQuery, isPersisted, isRenewalDue, clearQueries };
}
