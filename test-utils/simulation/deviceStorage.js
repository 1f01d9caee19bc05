/** Once `isAlive()` is false, calls to `operations` never settle, as after a crash. */
function guardOperations(operations, isAlive) {
  const entries = Object.entries(operations).map(([name, operation]) => [
    name,
    async (...args) => (isAlive() ? operation(...args) : new Promise(() => {})),
  ]);
  return Object.fromEntries(entries);
}

/** A phone's AsyncStorage and files. Each `openStorage()` invalidates the previous one's result. */
export function createDeviceStorage() {
  const valuesByKey = new Map();
  const bytesByFileId = new Map();
  let openCount = 0;

  const storage = {
    getItem: (key) => valuesByKey.get(key) ?? null,
    setItem: (key, value) => valuesByKey.set(key, value),
    removeItem: (key) => valuesByKey.delete(key),
    getAllKeys: () => [...valuesByKey.keys()],
    multiGet: (keys) => keys.map((key) => [key, valuesByKey.get(key) ?? null]),
  };
  const fileStorage = {
    writeFile: (fileId, bytes) => bytesByFileId.set(fileId, bytes),
    readFile: (fileId) => bytesByFileId.get(fileId),
    deleteFile: (fileId) => bytesByFileId.delete(fileId),
    listFileIds: () => [...bytesByFileId.keys()],
  };

  function openStorage() {
    openCount += 1;
    const openNumber = openCount;
    const isAlive = () => openNumber === openCount;
    return {
      storage: guardOperations(storage, isAlive),
      fileStorage: guardOperations(fileStorage, isAlive),
    };
  }

  return { openStorage, countFiles: () => bytesByFileId.size };
}
