import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createHttpClient } from '../api/httpClient';
import { getPosition } from '../device/position';
import { ACTION_KINDS } from '../offline/actionKinds';
import { createActionOutbox } from '../offline/actionOutbox';
import { createFileManager } from '../offline/fileManager';
import { createFileStorage } from '../offline/fileStorage';
import { createPersistentQueue } from '../offline/persistentQueue';
import { createQueryStore } from '../offline/queryStore';
import { loadTimeSync } from '../offline/timeSync';
import { getScopeId } from './credentials';

async function loadDeviceId(storageKey) {
  const storedId = await AsyncStorage.getItem(storageKey);
  if (storedId) return storedId;
  const deviceId = randomUUID();
  // If storage is full, the app still opens, and the id lasts until it is closed.
  await AsyncStorage.setItem(storageKey, deviceId).catch(() => {});
  return deviceId;
}

async function loadQueue(keyPrefix, onChange) {
  const queue = createPersistentQueue({ storage: AsyncStorage, keyPrefix, onChange });
  await queue.reloadItems();
  return queue;
}

/** Creates one account's services and restores their stored state. Sends no request. */
export async function loadSessionServices({ account, token, onSyncChange, onUnauthorised }) {
  const scopeId = getScopeId(account);
  const [timeSync, deviceId, actionQueue, uploadQueue] = await Promise.all([
    loadTimeSync({ storage: AsyncStorage, storageKey: `${scopeId}.timeSync` }),
    loadDeviceId(`${scopeId}.deviceId`),
    loadQueue(`${scopeId}.actions`, (actions) => onSyncChange({ actions })),
    loadQueue(`${scopeId}.uploads`, (uploads) => onSyncChange({ uploads })),
  ]);
  onSyncChange({ lastSyncAt: timeSync.getState().lastServerTime });

  const sendRequest = createHttpClient({
    serverUrl: account.serverUrl,
    token,
    onUnauthorised,
    onUnreachable: () => onSyncChange({ isOnline: false }),
    onResponse(serverTime, sentAtMs) {
      timeSync.recordServerTime(serverTime, sentAtMs);
      onSyncChange({ isOnline: true, lastSyncAt: serverTime });
    },
  });

  const queries = createQueryStore({
    storage: AsyncStorage,
    keyPrefix: `${scopeId}.query.`,
    kinds: ACTION_KINDS,
    sendRequest,
    onStorageChange: onSyncChange,
  });
  await queries.restoreQueries();

  const outbox = createActionOutbox({
    queue: actionQueue,
    kinds: ACTION_KINDS,
    actor: { id: account.user.id, name: account.user.name },
    onSent: queries.commitAction,
    sendRequest,
    timeSync,
    deviceId,
    getPosition,
  });

  const files = createFileManager({
    fileStorage: createFileStorage(`${scopeId}.files`),
    queue: uploadQueue,
    sendRequest,
    outbox,
    onProgress: (uploadProgress) => onSyncChange({ uploadProgress }),
  });

  /** Resolves when neither queue can send anything now. */
  async function drainQueues() {
    await Promise.all([outbox.drainQueue(), files.drainQueue()]);
  }

  function stopReplay() {
    outbox.stopReplay();
    files.stopReplay();
  }

  const getQueuedItems = () => [...actionQueue.getItems(), ...uploadQueue.getItems()];

  /** Deletes each file that no queued item and none of `references` names. */
  async function deleteUnusedFiles(references) {
    // Another browser tab may have queued a photo since this one read the queues.
    await Promise.all([actionQueue.reloadItems(), uploadQueue.reloadItems()]);
    await files.deleteUnreferencedFiles([getQueuedItems(), references]);
  }

  return {
    scopeId,
    sendRequest,
    timeSync,
    queries,
    outbox,
    files,
    getQueuedItems,
    deleteUnusedFiles,
    drainQueues,
    stopReplay,
  };
}
