import { Button } from './Button';
import { Column, Row } from './Layout';
import { Notice } from './Notice';

/**
 * Confirms a destructive action in the footer of an open Sheet. Use it instead of a nested
 * ConfirmSheet when confirming closes both, because iOS dismisses only one modal at a time.
 */
export function ConfirmFooter({
  message,
  confirmLabel,
  cancelLabel,
  isBusy,
  error,
  onConfirm,
  onCancel,
}) {
  return (
    <>
      <Notice tone={error ? 'danger' : 'caution'} message={error ?? message} />
      <Row gap="sm">
        <Column flex={1}>
          <Button label={cancelLabel} tone="brand" onPress={onCancel} />
        </Column>
        <Column flex={1}>
          <Button label={confirmLabel} tone="danger" isBusy={isBusy} onPress={onConfirm} />
        </Column>
      </Row>
    </>
  );
}
