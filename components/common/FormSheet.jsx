import { useState } from 'react';
import { ConfirmFooter } from './ConfirmFooter';
import { FormSubmit } from './FormSubmit';
import { Sheet } from './Sheet';

/** A Sheet for a useSchemaForm `form`. It asks before discarding edits. */
export function FormSheet({ form, submitLabel = 'Save', onClose, children, ...sheetProps }) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  // An invalid field may be scrolled out of view.
  const errorSummary = Object.keys(form.errors).length > 0 ? 'Check the marked fields.' : null;
  const footer = isConfirmingDiscard ? (
    <ConfirmFooter
      message="Your changes haven’t been saved. Discard them?"
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onClose}
      onCancel={() => setIsConfirmingDiscard(false)}
    />
  ) : (
    <FormSubmit form={form} label={submitLabel} error={form.formError ?? errorSummary} />
  );
  return (
    <Sheet
      {...sheetProps}
      footer={footer}
      onClose={form.isDirty ? () => setIsConfirmingDiscard(true) : onClose}
    >
      {children}
    </Sheet>
  );
}
