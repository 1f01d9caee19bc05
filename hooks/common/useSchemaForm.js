import { getIn, useFormik } from 'formik';
import { useEffect, useEffectEvent, useState } from 'react';
import { validateSchema } from '../../rules/schemas/validate';
import { useDraft } from '../data/useDraft';
import { useAsyncTask } from './useAsyncTask';

/**
 * Formik state validated by a Yup `schema`. `onSubmit(castValues)` may throw a RequestError, whose
 * `fields` are shown on the matching fields. With `draftKey`, values persist until submitted.
 */
export function useSchemaForm({ schema, initialValues, onSubmit, draftKey }) {
  const [draft, setDraft] = useDraft(draftKey);
  const formik = useFormik({ initialValues: { ...initialValues, ...draft }, onSubmit });
  const { values } = formik;
  // The values of the last submit attempt, or null before the first.
  const [submittedValues, setSubmittedValues] = useState(null);
  const isDirty = JSON.stringify(values) !== JSON.stringify(initialValues);

  const storeDraft = useEffectEvent(() => setDraft(isDirty ? values : null));
  useEffect(() => {
    if (draftKey) storeDraft();
  }, [draftKey, values]);

  function resetForm() {
    if (draftKey) setDraft(null);
    setSubmittedValues(null);
    formik.resetForm({ values: initialValues });
  }

  const submission = useAsyncTask(async (candidateValues) => {
    setSubmittedValues(candidateValues);
    const { value, errors } = validateSchema(schema, candidateValues);
    if (errors) return;
    await onSubmit(value);
    resetForm();
  });

  const validationErrors = (submittedValues && validateSchema(schema, values).errors) ?? {};
  const requestError = submittedValues && submission.error;
  const serverErrors = Object.entries(requestError?.fields ?? {}).filter(
    ([path]) => getIn(values, path) !== undefined,
  );
  // A server error stays on its field until that field is edited.
  const currentServerErrors = serverErrors.filter(
    ([path]) => getIn(values, path) === getIn(submittedValues, path),
  );
  const errors = { ...Object.fromEntries(currentServerErrors), ...validationErrors };
  const setValue = (path, value) => formik.setFieldValue(path, value, false);

  return {
    values,
    errors,
    isDirty,
    isSubmitting: submission.isRunning,
    formError: requestError && serverErrors.length === 0 ? requestError.message : null,
    setValue,
    resetForm,
    submitForm: () => submission.runTask(values),
    /** Submits without waiting for a render, for a field that submits as it changes. */
    submitWithChanges: (changes) => submission.runTask({ ...values, ...changes }),
    getFieldProps: (path) => ({
      value: getIn(values, path),
      error: errors[path],
      onChange: (value) => setValue(path, value),
    }),
  };
}
