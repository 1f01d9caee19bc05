import { randomUUID } from 'expo-crypto';
import { IMAGE_MIME_TYPES } from '../../constants/mimeTypes';
import { LIMITS } from '../../rules/limits';
import { pickDocument } from '../../services/device/documentPicker';
import { useAsyncTask } from '../common/useAsyncTask';
import { useSession } from '../data/useSession';

const PICKER_OPTIONS = {
  mimeTypes: IMAGE_MIME_TYPES,
  maxBytes: LIMITS.imageBytes,
};

/** A useAsyncTask that stores an image from the document picker and calls `onPicked(fileId)`. */
export function usePhotoPicker(onPicked) {
  const { files } = useSession();
  return useAsyncTask(async () => {
    const file = await pickDocument(PICKER_OPTIONS);
    if (!file) return;
    const fileId = randomUUID();
    await files.storeFile(fileId, file.bytes);
    onPicked(fileId);
  });
}
