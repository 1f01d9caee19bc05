import { preCheckSchema } from '../../rules/schemas/preChecks';
import { validateSchema } from '../../rules/schemas/validate';
import { playSuccessHaptic } from '../../services/device/haptics';
import { usePreparePosition } from '../common/usePreparePosition';
import { useSchemaForm } from '../common/useSchemaForm';
import { useEnqueueUpload } from '../data/useEnqueueUpload';
import { useSubmitAction } from '../data/useSubmitAction';

const toUnmarkedResult = ({ id, text }) => ({
  itemId: id,
  text,
  result: null,
  note: '',
  photoFileId: null,
});

function findInvalidItemIndex(values) {
  const paths = Object.keys(validateSchema(preCheckSchema, values).errors ?? {});
  return values.results.findIndex((result, index) =>
    paths.some((path) => path.startsWith(`results[${index}]`)),
  );
}

function describeIssues(results) {
  const issues = results.filter(({ result }) => result === 'Issue');
  return issues.map(({ text, note }) => `${text}: ${note}`).join('\n') || 'Everything OK';
}

/** `onInvalidItem(index)` runs when a submit is blocked, with the first item that has an error. */
export function usePreCheckForm({ shift, template, draftKey, onInvalidItem, onSubmitted }) {
  const submitAction = useSubmitAction();
  const enqueueUpload = useEnqueueUpload();
  usePreparePosition();

  async function submitPreCheck(values) {
    const title = `Pre-check: ${shift.postName}`;
    for (const { photoFileId } of values.results) {
      await enqueueUpload(photoFileId, { summary: { title: 'Photo', detail: title } });
    }
    const summary = { title, detail: describeIssues(values.results) };
    await submitAction('submitPreCheck', values, { summary, successMessage: 'Pre-check saved' });
    playSuccessHaptic();
    onSubmitted();
  }

  const results = template.items.map(toUnmarkedResult);
  const form = useSchemaForm({
    schema: preCheckSchema,
    initialValues: { shiftId: shift.id, postId: shift.postId, results },
    draftKey,
    onSubmit: submitPreCheck,
  });

  function submitForm() {
    const invalidIndex = findInvalidItemIndex(form.values);
    if (invalidIndex >= 0) onInvalidItem(invalidIndex);
    return form.submitForm();
  }

  return { ...form, submitForm };
}
