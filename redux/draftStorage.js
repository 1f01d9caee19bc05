import AsyncStorage from '@react-native-async-storage/async-storage';
import { readStoredEntries } from '../services/offline/storedEntries';

const KEY_PREFIX = 'draft.';

/** Every stored draft by key, including those that other browser tabs have written. */
export async function loadStoredDrafts() {
  const entries = await readStoredEntries(AsyncStorage, KEY_PREFIX);
  return Object.fromEntries(
    entries.map(([storageKey, json]) => [storageKey.slice(KEY_PREFIX.length), JSON.parse(json)]),
  );
}

/**
 * A redux-persist storage engine for unserialised state. It writes only the drafts that have
 * changed, each under its own key, so two browser tabs cannot overwrite each other's drafts.
 */
export function createDraftStorage() {
  let lastDrafts = {};
  return {
    async getItem() {
      lastDrafts = await loadStoredDrafts();
      return lastDrafts;
    },
    setItem(sliceKey, drafts) {
      const changedKeys = Object.keys({ ...lastDrafts, ...drafts }).filter(
        (key) => drafts[key] !== lastDrafts[key],
      );
      // Copied because redux-persist mutates `drafts`.
      lastDrafts = { ...drafts };
      return Promise.all(
        changedKeys.map((key) =>
          key in drafts
            ? AsyncStorage.setItem(KEY_PREFIX + key, JSON.stringify(drafts[key]))
            : AsyncStorage.removeItem(KEY_PREFIX + key),
        ),
      );
    },
  };
}
