import { useSchemaForm } from '../common/useSchemaForm';
import { useSubmitAction } from './useSubmitAction';

/** A form for a `defineSaveAction` kind. It edits if `initialValues` has an `id`, or else creates. */
export function useRecordForm({ kind, entityLabel, schema, initialValues, onSaved }) {
  const submitAction = useSubmitAction();

  async function saveRecord(values) {
    const { id } = await submitAction(
      kind,
      { ...values, id: initialValues.id },
      {
        summary: { title: `${entityLabel}: ${values.name ?? values.label}` },
        successMessage: `${entityLabel} saved`,
      },
    );
    onSaved(id);
  }

  return useSchemaForm({ schema, initialValues, onSubmit: saveRecord });
}
