export const listStoredKeys = async (storage, keyPrefix) =>
  (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));

/** Resolves to the `[key, json]` pairs under `keyPrefix` in an AsyncStorage-compatible `storage`. */
export async function readStoredEntries(storage, keyPrefix) {
  const keys = await listStoredKeys(storage, keyPrefix);
  const entries = keys.length > 0 ? await storage.multiGet(keys) : [];
  // Another browser tab may have removed a key since it was listed.
  return entries.filter(([, json]) => json);
}
