import { useState } from 'react';
import { useSchemaForm } from '../common/useSchemaForm';
import { useSubmitAction } from './useSubmitAction';

/** A form for a `defineSaveAction` kind. It edits if `initialValues` has an `id`, or else creates. */
export function useRecordForm({
  kind,
  entityLabel,
  parentKey,
  schema,
  initialValues,
  successMessage = `${entityLabel} saved`,
  onSaved,
}) {
  const submitAction = useSubmitAction();
  // Captured once, because a poll may update the record while the form is open.
  const [record] = useState(initialValues);

  /** An edit sends only the changed fields, so that it cannot revert another admin's edit. */
  function buildPayload(values) {
    if (!record.id) return values;
    const changedEntries = Object.entries(values).filter(
      ([key, value]) => key === parentKey || JSON.stringify(value) !== JSON.stringify(record[key]),
    );
    return { ...Object.fromEntries(changedEntries), id: record.id };
  }

  async function saveRecord(values) {
    const { id } = await submitAction(kind, buildPayload(values), {
      summary: { title: `${entityLabel}: ${values.name ?? values.label}` },
      successMessage,
    });
    onSaved(id);
  }

  return useSchemaForm({ schema, initialValues: record, onSubmit: saveRecord });
}
