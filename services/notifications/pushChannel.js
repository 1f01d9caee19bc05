import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

/**
 * The app's half of the PushChannel interface. See docs/push.md.
 *
 * @typedef {object} PushChannel
 * @property {(deviceToken: string) => Promise<void>} register Starts delivery to this device.
 * @property {(handler: (payload: object) => void) => () => void} onReceive Returns unsubscribe.
 */

// Keyed by server, not by user, so that the next user of a shared phone takes over the token.
async function loadDeviceToken(serverUrl) {
  const storageKey = `tabard.deviceToken.${serverUrl}`;
  const deviceToken = (await AsyncStorage.getItem(storageKey)) ?? randomUUID();
  await AsyncStorage.setItem(storageKey, deviceToken);
  return deviceToken;
}

/** Binds this device's token to the session on the server, then registers it with `pushChannel`. */
export async function registerForPush(pushChannel, { serverUrl, sendRequest }) {
  const deviceToken = await loadDeviceToken(serverUrl);
  await sendRequest({ method: 'POST', path: '/me/device-tokens', body: { deviceToken } });
  await pushChannel.register(deviceToken);
  return deviceToken;
}
