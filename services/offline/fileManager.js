import { createStorageError, createUnreachableError } from '../api/RequestError';
import { createDelay, createReplayer } from './replayer';

// Allows the action that names a photo to be queued, and so sent, before the photo.
const PHOTO_DELAY_MS = 500;

/** One account's local files. Uploads use their own `queue`, so they never delay an action. */
export function createFileManager({ fileStorage, queue, sendRequest, outbox, onProgress }) {
  const activeDownloads = new Map();
  let isStopped = false;

  async function sendUpload({ clientId: fileId, payload }) {
    // On a weak signal, an upload in flight would take the bandwidth that the actions need.
    if (payload.fileKind === 'photo') await outbox.drainQueue();
    // The session may have closed during that wait. This error leaves the upload queued.
    if (isStopped) throw createUnreachableError();
    try {
      await sendRequest({
        method: 'PUT',
        path: `/files/${fileId}`,
        params: { kind: payload.fileKind },
        body: await fileStorage.readFile(fileId),
        onProgress: (fraction) => onProgress({ fileId, fraction }),
      });
      if (payload.followUpAction) await outbox.enqueueAction(payload.followUpAction);
    } finally {
      onProgress(null);
    }
  }

  const replayer = createReplayer({ queue, sendItem: sendUpload });
  const { drainQueue } = replayer;

  function stopReplay() {
    isStopped = true;
    replayer.stopReplay();
  }

  function throwStorageError() {
    throw createStorageError();
  }

  /** Stores `bytes` (a Uint8Array) locally without uploading them. */
  const storeFile = (fileId, bytes) =>
    fileStorage.writeFile(fileId, bytes).catch(throwStorageError);

  /**
   * Queues a stored file. `fileKind` is "photo", "plan" or "briefing". `followUpAction` is enqueued
   * in the outbox once the server has accepted the file.
   */
  async function enqueueUpload(fileId, { fileKind, summary, followUpAction }) {
    const delay = fileKind === 'photo' ? createDelay(PHOTO_DELAY_MS) : null;
    const payload = { fileKind, followUpAction };
    const item = { clientId: fileId, kind: 'uploadFile', payload, summary, delay };
    await queue.addItem(item).catch(throwStorageError);
    drainQueue();
  }

  async function downloadIfMissing(fileId) {
    if (await fileStorage.hasFile(fileId)) return;
    const { body } = await sendRequest({ path: `/files/${fileId}`, isBinary: true });
    // After a sign-out, nothing would delete the file.
    if (isStopped) throw createUnreachableError();
    await storeFile(fileId, body);
  }

  /** Concurrent calls for one `fileId` share a download. */
  function ensureFile(fileId) {
    if (!activeDownloads.has(fileId)) {
      const download = downloadIfMissing(fileId).finally(() => activeDownloads.delete(fileId));
      activeDownloads.set(fileId, download);
    }
    return activeDownloads.get(fileId);
  }

  async function getFileUri(fileId) {
    await ensureFile(fileId);
    return fileStorage.getFileUri(fileId);
  }

  /** Deletes each file whose id does not appear in the JSON of `references`. */
  async function deleteUnreferencedFiles(references) {
    const referenceText = JSON.stringify(references);
    for (const fileId of await fileStorage.listFileIds()) {
      if (!referenceText.includes(fileId)) await fileStorage.deleteFile(fileId);
    }
  }

  return {
    storeFile,
    enqueueUpload,
    dismissUpload: queue.removeItem,
    ensureFile,
    getFileUri,
    deleteUnreferencedFiles,
    drainQueue,
    stopReplay,
  };
}
