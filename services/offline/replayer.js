import { RequestError } from '../api/RequestError';

const MIN_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;
const MAX_CONSECUTIVE_FAULTS = 5;
const DEFERRAL_MS = 5 * 60_000;

/** A remainder above `delay.durationMs` means that the device clock moved back, so it is ignored. */
function getRemainingDelayMs({ delay }) {
  const remainingMs = delay ? delay.startMs + delay.durationMs - Date.now() : 0;
  return remainingMs > 0 && remainingMs <= delay.durationMs ? remainingMs : 0;
}

export const createDelay = (durationMs) => ({ startMs: Date.now(), durationMs });

const isDeferred = (item) => item.state === 'deferred' && getRemainingDelayMs(item) > 0;

const dependsOn = (item, earlierItem) =>
  (item.orderingKey != null && item.orderingKey === earlierItem.orderingKey) ||
  JSON.stringify(item.payload).includes(earlierItem.clientId);

/** Skips refused items, deferred items and the items that depend on a skipped one. */
function findNextItem(items) {
  const skippedItems = [];
  for (const item of items) {
    if (item.state === 'refused') continue;
    const isBlocked = isDeferred(item) || skippedItems.some((skipped) => dependsOn(item, skipped));
    if (!isBlocked) return item;
    skippedItems.push(item);
  }
  return null;
}

/** The fields to store on `item` after an attempt that threw `error`. */
function getFailureChanges(item, error) {
  const tries = item.tries + 1;
  if (error.isRefusal) {
    const { status, code, message, fields } = error;
    return { tries, state: 'refused', error: { status, code, message, fields } };
  }
  // A fault is specific to this item. Other errors (network, 429, 503) affect every item equally.
  const isFault = error.status === 500 || !(error instanceof RequestError);
  const faultCount = isFault ? (item.faultCount ?? 0) + 1 : 0;
  if (faultCount < MAX_CONSECUTIVE_FAULTS) return { tries, faultCount, state: 'pending' };
  return { tries, faultCount, state: 'deferred', delay: createDelay(DEFERRAL_MS) };
}

/** Sends the items of `queue` in order, one at a time, and removes each once `sendItem` resolves. */
export function createReplayer({ queue, sendItem }) {
  let activeDrain = null;
  let isDrainRequested = false;
  let isStopped = false;
  let backoffMs = MIN_BACKOFF_MS;
  let timer;

  function scheduleDrain(delayMs) {
    if (!isStopped) timer = setTimeout(drainQueue, delayMs);
  }

  /** Throws if the item must be retried before any later item is sent. */
  async function attemptItem(item) {
    try {
      await sendItem(item);
    } catch (error) {
      // A silent item is never listed, so the user could not dismiss its refusal.
      if (item.isSilent && error.isRefusal) return queue.removeItem(item.clientId);
      const changes = getFailureChanges(item, error);
      await queue.updateItem(item.clientId, changes);
      if (changes.state === 'pending') throw error;
      return;
    }
    await queue.removeItem(item.clientId);
    backoffMs = MIN_BACKOFF_MS;
  }

  async function sendReadyItems() {
    await queue.reloadItems();
    while (!isStopped) {
      const item = findNextItem(queue.getItems());
      const waitingItem = item ?? queue.getItems().find(isDeferred);
      if (!waitingItem) return;
      const delayMs = getRemainingDelayMs(waitingItem);
      if (delayMs > 0) return scheduleDrain(delayMs);
      await attemptItem(waitingItem);
    }
  }

  async function runDrainLoop() {
    while (isDrainRequested) {
      isDrainRequested = false;
      clearTimeout(timer);
      try {
        await sendReadyItems();
      } catch {
        // Jitter spreads out the retries of devices that lost the network at the same moment.
        scheduleDrain(backoffMs * (0.5 + Math.random()));
        backoffMs = Math.min(backoffMs * 2, MAX_BACKOFF_MS);
      }
    }
    activeDrain = null;
  }

  /** Resolves when no item can be sent now. Never rejects. */
  function drainQueue() {
    isDrainRequested = true;
    activeDrain ??= runDrainLoop();
    return activeDrain;
  }

  function stopReplay() {
    isStopped = true;
    clearTimeout(timer);
  }

  return { drainQueue, stopReplay };
}
