import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

/**
 * Keeps an existing directory and its files out of iOS backups. On Android, `allowBackup` in
 * app.config.js does this for the whole app.
 */
export async function excludeFromBackup(directoryUri) {
  if (Platform.OS !== 'ios') return;
  // The library prepends the scheme and parses the result as a URL, so it stays percent-encoded.
  await ReactNativeBlobUtil.ios.excludeFromBackupKey(directoryUri.replace('file://', ''));
}
