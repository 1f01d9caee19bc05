import { randomUUID } from 'expo-crypto';
import { useSelector } from 'react-redux';
import { ENTITY_TYPES } from '../../constants/entityTypes';
import { IMAGE_MIME_TYPES } from '../../constants/mimeTypes';
import { LIMITS } from '../../rules/limits';
import { pickDocument } from '../../services/device/documentPicker';
import { useAsyncTask } from '../common/useAsyncTask';
import { useSession } from '../data/useSession';
import { buildUpdateAction } from './useRecordUpdate';

export const DOCUMENT_TYPES = {
  plan: {
    entityType: ENTITY_TYPES.floor,
    fieldName: 'planFileId',
    mimeTypes: IMAGE_MIME_TYPES,
    maxBytes: LIMITS.imageBytes,
  },
  briefing: {
    entityType: ENTITY_TYPES.event,
    fieldName: 'briefingFileId',
    mimeTypes: ['application/pdf'],
    maxBytes: LIMITS.pdfBytes,
  },
};

/**
 * Uploads the "plan" of a floor or the "briefing" of an event. `record` is updated by a follow-up
 * action, so it never references a file that the server refused.
 */
export function useDocumentUpload(fileKind, record) {
  const { entityType, fieldName, mimeTypes, maxBytes } = DOCUMENT_TYPES[fileKind];
  const { files } = useSession();
  const upload = useSelector((state) =>
    state.sync.uploads.findLast(({ payload }) => payload.followUpAction?.payload.id === record.id),
  );
  const fraction = useSelector(({ sync: { uploadProgress } }) =>
    upload && uploadProgress?.fileId === upload.clientId ? uploadProgress.fraction : 0,
  );
  const isRefused = upload?.state === 'refused';

  const selection = useAsyncTask(async () => {
    const file = await pickDocument({ mimeTypes, maxBytes });
    if (!file) return;
    if (isRefused) await files.dismissUpload(upload.clientId);
    const fileId = randomUUID();
    const action = buildUpdateAction(entityType, record, { [fieldName]: fileId });
    await files.storeFile(fileId, file.bytes);
    await files.enqueueUpload(fileId, {
      fileKind,
      summary: { title: file.name, detail: action.summary.title },
      followUpAction: { ...action, clientId: randomUUID() },
    });
  });

  return {
    pendingUpload: isRefused ? null : upload,
    refusedUpload: isRefused ? upload : null,
    fraction,
    selectionError: selection.error,
    selectFile: selection.runTask,
    dismissRefusal: () => files.dismissUpload(upload.clientId),
  };
}
