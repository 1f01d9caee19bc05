import { AsyncLocalStorage } from 'node:async_hooks';
import { randomUUID } from 'node:crypto';
import { createSeededRandom } from '../server/random.js';
import {
  ACTION_KINDS,
  createActionOutbox,
  createFileManager,
  createHttpClient,
  createPersistentQueue,
  loadTimeSync,
} from './appModules.js';
import { createDeviceStorage } from './deviceStorage.js';
import { addNetworkFaults } from './network.js';

// Gives each phone its own Date.now, across every callback that its code schedules.
const clockSkewStorage = new AsyncLocalStorage();
export const getTrueTime = Date.now;
Date.now = () => getTrueTime() + (clockSkewStorage.getStore() ?? 0);

const ignoreEvent = () => {};

async function loadQueue(storage, keyPrefix) {
  const queue = createPersistentQueue({ storage, keyPrefix, onChange: ignoreEvent });
  await queue.reloadItems();
  return queue;
}

/** The app's real queues, file manager and HTTP client, on a faulty network with a skewed clock. */
export async function createPhone({ serverUrl, user, clockSkewMs, seed, faultCounts }) {
  const { token } = user;
  const deviceId = randomUUID();
  const { openStorage, countFiles } = createDeviceStorage();
  const [requestLink, uploadLink] = ['requests', 'uploads'].map((name) => ({
    serverUrl,
    token,
    getRandom: createSeededRandom(`${seed} ${name}`),
    faultCounts: faultCounts[name],
  }));
  let actionQueue;
  let uploadQueue;
  let outbox;
  let files;

  const getQueuedItems = () => [...actionQueue.getItems(), ...uploadQueue.getItems()];

  function stopApp() {
    outbox?.stopReplay();
    files?.stopReplay();
  }

  /** Follows openSession. `draftFileIds` are the photos of a form that has not been submitted. */
  async function launchApp(draftFileIds = []) {
    stopApp();
    const { storage, fileStorage } = openStorage();
    const timeSync = await loadTimeSync({ storage, storageKey: 'timeSync' });
    const onResponse = timeSync.recordServerTime;
    const sendRequest = createHttpClient({ serverUrl, token, onResponse });
    actionQueue = await loadQueue(storage, 'actions');
    uploadQueue = await loadQueue(storage, 'uploads');
    outbox = createActionOutbox({
      queue: actionQueue,
      kinds: ACTION_KINDS,
      timeSync,
      deviceId,
      actor: { id: user.id, name: user.name },
      sendRequest: addNetworkFaults(sendRequest, requestLink),
      getPosition: async () => ({ lat: 52.4862, lng: -1.8904 }),
      onSent: ignoreEvent,
    });
    files = createFileManager({
      fileStorage,
      queue: uploadQueue,
      sendRequest: addNetworkFaults(sendRequest, uploadLink),
      outbox,
      onProgress: ignoreEvent,
    });
    await files.deleteUnreferencedFiles([getQueuedItems(), draftFileIds]);
    drainQueues();
  }

  const drainQueues = () => Promise.all([outbox.drainQueue(), files.drainQueue()]);

  const bindToPhone =
    (task) =>
    (...args) =>
      clockSkewStorage.run(clockSkewMs, task, ...args);

  const restartApp = bindToPhone(launchApp);
  await restartApp();
  return {
    restartApp,
    stopApp,
    storePhoto: bindToPhone((fileId, bytes) => files.storeFile(fileId, bytes)),
    enqueuePhoto: bindToPhone((fileId) => files.enqueueUpload(fileId, { fileKind: 'photo' })),
    enqueueAction: bindToPhone((action) => outbox.enqueueAction(action)),
    dismissAction: bindToPhone((clientId) => outbox.dismissAction(clientId)),
    drainActions: bindToPhone(() => outbox.drainQueue()),
    drainQueues: bindToPhone(drainQueues),
    getQueuedItems,
    countFiles,
  };
}
