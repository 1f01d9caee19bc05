import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The page's origin on the web, or the build's TABARD_SERVER_URL. Null if the user must choose. */
export function getFixedServerUrl() {
  if (Platform.OS === 'web') return window.location.origin;
  const { serverUrl } = Constants.expoConfig.extra;
  return serverUrl ? new URL(serverUrl).origin : null;
}
