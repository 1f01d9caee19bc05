import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

/** Opens the share sheet for `bytes`. The file stays cached, as the receiver may read it later. */
export async function exportFile({ fileName, mimeType, bytes }) {
  const directory = getExportDirectory();
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  file.create({ overwrite: true });
  file.write(bytes);
  await Sharing.shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}

export function deleteExportedFiles() {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}
