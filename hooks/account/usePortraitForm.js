import { randomUUID } from 'expo-crypto';
import { LIMITS } from '../../rules/limits';
import { createObjectSchema, uuidField } from '../../rules/schemas/fields';
import { pickDocument } from '../../services/device/documentPicker';
import { useAsyncTask } from '../common/useAsyncTask';
import { useSchemaForm } from '../common/useSchemaForm';
import { useEnqueueUpload } from '../data/useEnqueueUpload';
import { useSession } from '../data/useSession';
import { useSubmitAction } from '../data/useSubmitAction';

const PICKER_OPTIONS = {
  mimeTypes: ['image/jpeg', 'image/png', 'image/webp'],
  maxBytes: LIMITS.imageBytes,
};
const schema = createObjectSchema({ photoFileId: uuidField.required('Add a photo first.') });

export function usePortraitForm({ user, onSaved }) {
  const { files } = useSession();
  const enqueueUpload = useEnqueueUpload();
  const submitAction = useSubmitAction();

  async function savePortrait({ photoFileId }) {
    const summary = { title: `Portrait: ${user.name}` };
    const successMessage = photoFileId ? 'Portrait saved' : 'Portrait removed';
    await enqueueUpload(photoFileId, { summary });
    await submitAction('setPortrait', { id: user.id, photoFileId }, { summary, successMessage });
    onSaved();
  }

  const form = useSchemaForm({
    schema,
    initialValues: { photoFileId: null },
    onSubmit: savePortrait,
  });

  const filePicking = useAsyncTask(async () => {
    const file = await pickDocument(PICKER_OPTIONS);
    if (!file) return;
    const fileId = randomUUID();
    await files.storeFile(fileId, file.bytes);
    form.setValue('photoFileId', fileId);
  });

  const removal = useAsyncTask(() => savePortrait({ photoFileId: null }));
  return { form, filePicking, removal };
}
