import * as SecureStore from 'expo-secure-store';

// The default accessibility makes reads throw while an iPhone is locked, as in a background task.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = (key) => SecureStore.getItemAsync(key, OPTIONS);
export const writeSecret = (key, value) => SecureStore.setItemAsync(key, value, OPTIONS);
export const deleteSecret = (key) => SecureStore.deleteItemAsync(key, OPTIONS);

/** No other process shares this app's keychain, so there is nothing to observe. */
export const subscribeToSecretDeletion = () => () => {};
