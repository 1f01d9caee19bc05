import { Button } from './Button';
import { Notice } from './Notice';

/** Submits a useSchemaForm `form`, below its `error`. `blockedLabel` disables it and says why. */
export function FormSubmit({ form, label, blockedLabel, error = form.formError }) {
  return (
    <>
      <Notice tone="danger" message={error} />
      <Button
        label={blockedLabel || label}
        size="large"
        disabled={Boolean(blockedLabel)}
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}
