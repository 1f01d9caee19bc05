import AsyncStorage from '@react-native-async-storage/async-storage';
import { DAY_MS } from '../rules/time';
import { readStoredEntries } from '../services/offline/storedEntries';

const DRAFT_PREFIX = 'draft.';
const SAVED_AT_PREFIX = 'draftSavedAt.';
const MAX_AGE_MS = 90 * DAY_MS;
// The newest drafts never expire, so a device clock that jumps forward cannot delete current work.
const RETAINED_DRAFT_COUNT = 20;

async function readValuesByKey(prefix) {
  const entries = await readStoredEntries(AsyncStorage, prefix);
  return Object.fromEntries(
    entries.map(([storageKey, json]) => [storageKey.slice(prefix.length), JSON.parse(json)]),
  );
}

/** Every stored draft by key, including those that other browser tabs have written. */
export const loadStoredDrafts = () => readValuesByKey(DRAFT_PREFIX);

const removeDraft = (key) => AsyncStorage.multiRemove([DRAFT_PREFIX + key, SAVED_AT_PREFIX + key]);

const listAbandonedKeys = (savedAtMsByKey) =>
  Object.keys(savedAtMsByKey)
    .sort((a, b) => savedAtMsByKey[b] - savedAtMsByKey[a])
    .slice(RETAINED_DRAFT_COUNT)
    .filter((key) => Date.now() - savedAtMsByKey[key] > MAX_AGE_MS);

/**
 * A redux-persist storage engine for unserialised state. It writes only the drafts that have
 * changed, each under its own key, so two browser tabs cannot overwrite each other's drafts.
 * Loading deletes abandoned drafts.
 */
export function createDraftStorage() {
  let lastDrafts = {};
  let lastSavedAtMs = 0;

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

  return {
    async getItem() {
      const savedAtMsByKey = await readValuesByKey(SAVED_AT_PREFIX);
      lastSavedAtMs = Math.max(0, ...Object.values(savedAtMsByKey));
      // Failed writes are ignored, so that drafts still load on a full device.
      await Promise.allSettled(listAbandonedKeys(savedAtMsByKey).map(removeDraft));
      lastDrafts = await loadStoredDrafts();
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
      return Promise.all(
        changedKeys.map((key) => (key in drafts ? writeDraft(key, drafts[key]) : removeDraft(key))),
      );
    },
  };
}
