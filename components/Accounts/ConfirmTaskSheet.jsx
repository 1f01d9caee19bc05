import { useAsyncTask } from '../../hooks/common/useAsyncTask';
import { ConfirmSheet } from '../common';

/** A ConfirmSheet that awaits `onConfirm`, then closes or shows the error. */
export function ConfirmTaskSheet({ onConfirm, onClose, ...sheetProps }) {
  const { isRunning, error, runTask } = useAsyncTask(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <ConfirmSheet
      {...sheetProps}
      isBusy={isRunning}
      error={error?.message}
      onConfirm={runTask}
      onCancel={onClose}
    />
  );
}
