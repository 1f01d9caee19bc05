import { toMillis } from '../../rules/time';

/** Tracks the last server time seen and `clockOffset`, which is server time minus device time. */
export async function loadTimeSync({ storage, storageKey }) {
  const storedState = JSON.parse(await storage.getItem(storageKey));
  let state = storedState ?? { lastServerTime: null, clockOffset: null };

  return {
    getState: () => state,
    getCorrectedTime: () => Date.now() + (state.clockOffset ?? 0),
    recordServerTime(serverTime, requestSentAtMs) {
      state = { lastServerTime: serverTime, clockOffset: toMillis(serverTime) - requestSentAtMs };
      // A failed write is harmless: the next response writes the state again.
      storage.setItem(storageKey, JSON.stringify(state)).catch(() => {});
    },
  };
}
