import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createObjectSchema, textField } from '../rules/schemas/fields';

/** The page's origin on the web, or the build's TABARD_SERVER_URL. Null if the user must choose. */
export function getFixedServerUrl() {
  if (Platform.OS === 'web') return window.location.origin;
  const { serverUrl } = Constants.expoConfig.extra;
  return serverUrl ? new URL(serverUrl).origin : null;
}

/** Adds a missing scheme and drops the path. Returns `address` unchanged if it does not parse. */
function toOrigin(address) {
  try {
    return new URL(address.includes('://') ? address : `https://${address}`).origin;
  } catch {
    return address;
  }
}

export const serverAddressSchema = createObjectSchema({
  address: textField
    .transform(toOrigin)
    .matches(/^https:\/\/[^\s/]+$/, 'Enter a secure address, like https://tabard.example.org.')
    .required('Enter the address from your invitation e-mail.'),
});
