import { AsyncLocalStorage } from 'node:async_hooks';
import { randomUUID } from 'node:crypto';
import {
  createActionOutbox,
  createHttpClient,
  createPersistentQueue,
  createUnreachableError,
  kinds,
  loadTimeSync,
} from './appModules.js';

const FAULT_PROBABILITY = 0.08;

// Gives each phone its own Date.now, across every callback that its code schedules.
const clockSkewStorage = new AsyncLocalStorage();
export const getTrueTime = Date.now;
Date.now = () => getTrueTime() + (clockSkewStorage.getStore() ?? 0);

/** AsyncStorage over `valuesByKey`. Once `isAlive()` is false, calls never settle, as after a crash. */
function createStorage(valuesByKey, isAlive) {
  const guardOperation =
    (operation) =>
    async (...args) =>
      isAlive() ? operation(...args) : new Promise(() => {});
  return {
    getItem: guardOperation((key) => valuesByKey.get(key) ?? null),
    setItem: guardOperation((key, value) => valuesByKey.set(key, value)),
    removeItem: guardOperation((key) => valuesByKey.delete(key)),
    getAllKeys: guardOperation(() => [...valuesByKey.keys()]),
    multiGet: guardOperation((keys) => keys.map((key) => [key, valuesByKey.get(key) ?? null])),
  };
}

function addNetworkFaults(sendRequest, getRandom, faultCounts) {
  function shouldInject(faultName) {
    if (getRandom() >= FAULT_PROBABILITY) return false;
    faultCounts[faultName] += 1;
    return true;
  }
  return async (request) => {
    if (shouldInject('droppedRequests')) throw createUnreachableError();
    if (shouldInject('duplicateRequests')) sendRequest(request).catch(() => {});
    const response = await sendRequest(request);
    if (shouldInject('lostResponses')) throw createUnreachableError();
    return response;
  };
}

/** The app's real queue, replayer and HTTP client, on a faulty network with a skewed clock. */
export async function createPhone({ serverUrl, user, clockSkewMs, getRandom, faultCounts }) {
  const valuesByKey = new Map();
  const deviceId = randomUUID();
  const runOnPhone = (task) => clockSkewStorage.run(clockSkewMs, task);
  let launchCount = 0;
  let queue;
  let outbox;

  async function launchApp() {
    outbox?.stopReplay();
    launchCount += 1;
    const launchNumber = launchCount;
    const storage = createStorage(valuesByKey, () => launchNumber === launchCount);
    const timeSync = await loadTimeSync({ storage, storageKey: 'timeSync' });
    const httpClient = createHttpClient({
      serverUrl,
      token: user.token,
      onResponse: timeSync.recordServerTime,
    });
    queue = createPersistentQueue({ storage, keyPrefix: 'actions', onChange: () => {} });
    await queue.reloadItems();
    outbox = createActionOutbox({
      queue,
      kinds,
      timeSync,
      deviceId,
      actor: { id: user.id, name: user.name },
      sendRequest: addNetworkFaults(httpClient, getRandom, faultCounts),
      getPosition: async () => ({ lat: 52.4862, lng: -1.8904 }),
      onSent: () => {},
    });
  }

  await runOnPhone(launchApp);
  return {
    restartApp: () => runOnPhone(launchApp),
    enqueueAction: (action) => runOnPhone(() => outbox.enqueueAction(action)),
    drainQueue: () => runOnPhone(() => outbox.drainQueue()),
    getQueuedItems: () => queue.getItems(),
  };
}
