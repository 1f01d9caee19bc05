import { createStore, del, get, keys, set } from 'idb-keyval';

/** Stores bytes by file id in IndexedDB. */
export function createFileStorage(storeName) {
  const store = createStore(storeName, 'files');
  const objectUrls = new Map();

  return {
    writeFile: (fileId, bytes) => set(fileId, bytes, store),
    readFile: (fileId) => get(fileId, store),
    hasFile: async (fileId) => (await keys(store)).includes(fileId),
    async getFileUri(fileId) {
      if (!objectUrls.has(fileId)) {
        objectUrls.set(fileId, URL.createObjectURL(new Blob([await get(fileId, store)])));
      }
      return objectUrls.get(fileId);
    },
    async deleteFile(fileId) {
      await del(fileId, store);
      URL.revokeObjectURL(objectUrls.get(fileId));
      objectUrls.delete(fileId);
    },
    listFileIds: () => keys(store),
  };
}
