import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

/** Makes the next document picker call return a file with `name` and `bytes`. */
export function stubPickedDocument({ name, bytes, size = bytes.length }) {
  const file = new File(Paths.cache, 'DocumentPicker', name);
  file.write(bytes);
  getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ name, size, uri: file.uri }],
  });
}
