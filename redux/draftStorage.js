import AsyncStorage from '@react-native-async-storage/async-storage';
import { DAY_MS } from '../rules/time';
import { listStoredKeys } from '../services/offline/storedEntries';

const DRAFT_PREFIX = 'draft.';
const SAVED_AT_PREFIX = 'draftSavedAt.';
const MAX_AGE_MS = 90 * DAY_MS;
// The newest drafts never expire, so a device clock that jumps forward cannot delete current work.
const RETAINED_DRAFT_COUNT = 20;
const RETRY_DELAY_MS = 5000;

/** Reads each key separately, because on Android one value over 2 MB fails a whole multiGet. */
async function readValues(prefix) {
  const valuesByKey = {};
  async function readValue(storageKey) {
    const json = await AsyncStorage.getItem(storageKey);
    // Another browser tab may have removed the key since it was listed.
    if (json) valuesByKey[storageKey.slice(prefix.length)] = JSON.parse(json);
  }
  const storageKeys = await listStoredKeys(AsyncStorage, prefix);
  const results = await Promise.allSettled(storageKeys.map(readValue));
  return { valuesByKey, isComplete: results.every(({ status }) => status === 'fulfilled') };
}

/**
 * Resolves to `{ valuesByKey, isComplete }`, including drafts that other browser tabs have written.
 * An unreadable draft is omitted, stays in storage, and makes `isComplete` false.
 */
export const loadStoredDrafts = () => readValues(DRAFT_PREFIX);

const removeDraft = (key) => AsyncStorage.multiRemove([DRAFT_PREFIX + key, SAVED_AT_PREFIX + key]);

const listAbandonedKeys = (savedAtMsByKey) =>
  Object.keys(savedAtMsByKey)
    .sort((a, b) => savedAtMsByKey[b] - savedAtMsByKey[a])
    .slice(RETAINED_DRAFT_COUNT)
    .filter((key) => Date.now() - savedAtMsByKey[key] > MAX_AGE_MS);

/**
 * A redux-persist storage engine for unserialised state. It writes only the drafts that have
 * changed, each under its own key, so two browser tabs cannot overwrite each other's drafts.
 * Loading deletes abandoned drafts. A failed write is retried until it succeeds, and
 * `onWriteSettled({ hasUnstoredDraft })` runs after each attempt.
 */
export function createDraftStorage(onWriteSettled) {
  const failedKeys = new Set();
  let lastDrafts = {};
  let lastSavedAtMs = 0;
  let retryTimer;

  function writeSavedAt(key) {
    // Increases even if the device clock moves backwards.
    lastSavedAtMs = Math.max(lastSavedAtMs + 1, Date.now());
    return AsyncStorage.setItem(SAVED_AT_PREFIX + key, String(lastSavedAtMs));
  }

  const writeDraft = (key, draft) =>
    Promise.all([
      AsyncStorage.setItem(DRAFT_PREFIX + key, JSON.stringify(draft)),
      writeSavedAt(key),
    ]);

  async function persistDraft(key) {
    try {
      await (key in lastDrafts ? writeDraft(key, lastDrafts[key]) : removeDraft(key));
      failedKeys.delete(key);
    } catch {
      failedKeys.add(key);
    }
  }

  async function persistDrafts(keys) {
    await Promise.all(keys.map(persistDraft));
    const hasUnstoredDraft = failedKeys.size > 0;
    clearTimeout(retryTimer);
    if (hasUnstoredDraft) {
      retryTimer = setTimeout(() => persistDrafts([...failedKeys]), RETRY_DELAY_MS);
    }
    onWriteSettled?.({ hasUnstoredDraft });
  }

  return {
    async getItem() {
      const savedAtMsByKey = (await readValues(SAVED_AT_PREFIX)).valuesByKey;
      lastSavedAtMs = Math.max(0, ...Object.values(savedAtMsByKey));
      // Failed writes are ignored, so that drafts still load on a full device.
      await Promise.allSettled(listAbandonedKeys(savedAtMsByKey).map(removeDraft));
      lastDrafts = (await loadStoredDrafts()).valuesByKey;
      const undatedKeys = Object.keys(lastDrafts).filter((key) => !(key in savedAtMsByKey));
      await Promise.allSettled(undatedKeys.map(writeSavedAt));
      return lastDrafts;
    },
    setItem(sliceKey, drafts) {
      const changedKeys = Object.keys({ ...lastDrafts, ...drafts }).filter(
        (key) => drafts[key] !== lastDrafts[key],
      );
      // Copied because redux-persist mutates `drafts`.
      lastDrafts = { ...drafts };
      return persistDrafts(changedKeys);
    },
  };
}
