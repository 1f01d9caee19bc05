import { Directory, File, Paths } from 'expo-file-system';
import { excludeFromBackup } from '../device/backupExclusion';

// React Native's iOS image loader appends ".png" to a file URI that has no extension.
const EXTENSION = '.bin';

/** Stores bytes by file id. URIs are not persisted, as the iOS container path changes on update. */
export function createFileStorage(storeName) {
  const directory = new Directory(Paths.document, storeName);
  const getFile = (fileId) => new File(directory, fileId + EXTENSION);
  const getTemporaryFile = (fileId) => new File(directory, `${fileId}.tmp`);
  // A failure must not lose a photo, and the next launch tries again.
  const excludeDirectory = () => excludeFromBackup(directory.uri).catch(() => {});

  if (directory.exists) excludeDirectory();

  return {
    async writeFile(fileId, bytes) {
      if (!directory.exists) {
        directory.create({ idempotent: true });
        excludeDirectory();
      }
      // Writing then renaming means that a crash cannot leave a truncated file under `fileId`.
      const temporaryFile = getTemporaryFile(fileId);
      temporaryFile.create({ overwrite: true });
      temporaryFile.write(bytes);
      await temporaryFile.move(getFile(fileId), { overwrite: true });
    },
    readFile: (fileId) => getFile(fileId).bytes(),
    hasFile: async (fileId) => getFile(fileId).exists,
    getFileUri: async (fileId) => getFile(fileId).uri,
    async deleteFile(fileId) {
      for (const file of [getFile(fileId), getTemporaryFile(fileId)]) {
        if (file.exists) file.delete();
      }
    },
    /** Includes the id of a temporary file that a failed write left behind. */
    async listFileIds() {
      const names = directory.exists ? directory.list().map((entry) => entry.name) : [];
      return names.map((name) => name.split('.')[0]);
    },
  };
}
