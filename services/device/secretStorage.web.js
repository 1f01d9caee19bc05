// Browsers have no keychain. The Content-Security-Policy blocks third-party and inline scripts.

export const readSecret = async (key) => localStorage.getItem(key);
export const deleteSecret = async (key) => localStorage.removeItem(key);

export async function writeSecret(key, value) {
  localStorage.setItem(key, value);
  // Asks the browser not to evict this origin's storage, which also holds the queues.
  navigator.storage?.persist?.();
}

/** Calls `onDeleted` when another tab deletes `key`. Returns the unsubscribe function. */
export function subscribeToSecretDeletion(key, onDeleted) {
  function handleStorageEvent() {
    if (localStorage.getItem(key) === null) onDeleted();
  }
  window.addEventListener('storage', handleStorageEvent);
  return () => window.removeEventListener('storage', handleStorageEvent);
}
