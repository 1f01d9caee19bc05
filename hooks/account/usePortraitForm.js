import { createObjectSchema, uuidField } from '../../rules/schemas/fields';
import { useAsyncTask } from '../common/useAsyncTask';
import { useSchemaForm } from '../common/useSchemaForm';
import { useEnqueueUpload } from '../data/useEnqueueUpload';
import { useSubmitAction } from '../data/useSubmitAction';

const schema = createObjectSchema({ photoFileId: uuidField.required('Add a photo first.') });

export function usePortraitForm({ user, onSaved }) {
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

  const removal = useAsyncTask(() => savePortrait({ photoFileId: null }));
  return { form, removal };
}
