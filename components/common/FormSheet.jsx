import { useState } from 'react';
import { ConfirmFooter } from './ConfirmFooter';
import { Sheet } from './Sheet';
import { FormSubmit } from './FormSubmit';

/** A Sheet for a useSchemaForm `form`. It asks before discarding edits. */
export function FormSheet({ form, submitLabel = 'Save', onClose, children, ...sheetProps }) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const footer = isConfirmingDiscard ? (
    <ConfirmFooter
      message="Your changes haven’t been saved. Discard them?"
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onClose}
      onCancel={() => setIsConfirmingDiscard(false)}
    />
  ) : (
    <FormSubmit form={form} label={submitLabel} />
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
