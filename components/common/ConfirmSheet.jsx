import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { StyledText } from './StyledText';

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  tone,
  isBusy,
  error,
  onConfirm,
  onCancel,
  children,
}) {
  const footer = (
    <>
      <Notice tone="danger" message={error} />
      <Button label={confirmLabel} tone={tone} size="large" isBusy={isBusy} onPress={onConfirm} />
      <Button label={cancelLabel} tone="brand" isPlain onPress={onCancel} />
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={onCancel}>
      <StyledText color="second">{message}</StyledText>
      {children}
    </Sheet>
  );
}
