import { Platform } from 'react-native';
import * as Passkeys from 'react-native-passkeys';

export const arePasskeysSupported = () => Passkeys.isSupported();

export const createPasskey = (options) => Passkeys.create(options);

export const getPasskeyAssertion = (options) => Passkeys.get(options);

/** A user-facing name for a passkey that is created on this device. */
export function getDeviceLabel() {
  if (Platform.OS === 'android') return 'Android device';
  return Platform.isPad ? 'iPad' : 'iPhone';
}
