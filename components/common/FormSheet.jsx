import { useState } from 'react';
import { Button } from './Button';
import { Column, Row } from './Layout';
import { Notice } from './Notice';
import { Sheet } from './Sheet';

/** A Sheet for a useSchemaForm `form`. It asks before discarding edits. */
export function FormSheet({ form, submitLabel = 'Save', onClose, children, ...sheetProps }) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const submitFooter = (
    <>
      <Notice tone="danger" message={form.formError} />
      <Button
        label={submitLabel}
        size="large"
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
  const discardFooter = (
    <>
      <Notice tone="caution" message="Your changes haven’t been saved. Discard them?" />
      <Row gap="sm">
        <Column flex={1}>
          <Button label="Keep editing" tone="brand" onPress={() => setIsConfirmingDiscard(false)} />
        </Column>
        <Column flex={1}>
          <Button label="Discard" tone="danger" onPress={onClose} />
        </Column>
      </Row>
    </>
  );

  return (
    <Sheet
      {...sheetProps}
      footer={isConfirmingDiscard ? discardFooter : submitFooter}
      onClose={form.isDirty ? () => setIsConfirmingDiscard(true) : onClose}
    >
      {children}
    </Sheet>
  );
}
