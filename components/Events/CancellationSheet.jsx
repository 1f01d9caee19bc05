import { ENTITY_TYPES } from '../../constants/entityTypes';
import { useRecordUpdate } from '../../hooks/control/useRecordUpdate';
import { showReopenedToast } from '../../utils/eventPlanning';
import { ConfirmSheet } from '../common';

const CANCEL_TEXT = {
  title: 'Cancel this event?',
  message:
    'Its shifts are cancelled and everyone booked is told. Shifts being worked end now. The record is kept.',
  confirmLabel: 'Yes, cancel event',
  cancelLabel: 'Keep event',
  tone: 'danger',
  successMessage: 'Event cancelled',
};

const REINSTATE_TEXT = {
  title: 'Reinstate this event?',
  message:
    'Its cancelled shifts come back and everyone booked is told. Anyone who has since left or been booked elsewhere leaves an open slot.',
  confirmLabel: 'Yes, reinstate event',
  cancelLabel: 'Leave it cancelled',
  successMessage: 'Event reinstated',
};

/** Cancels `event`, or reinstates it if it is cancelled. */
export function CancellationSheet({ event, onClose }) {
  const { successMessage, ...sheetProps } = event.cancelled ? REINSTATE_TEXT : CANCEL_TEXT;
  const update = useRecordUpdate(ENTITY_TYPES.event, event, (savedEvent) => {
    showReopenedToast(savedEvent);
    onClose();
  });
  return (
    <ConfirmSheet
      {...sheetProps}
      isBusy={update.isRunning}
      error={update.error?.message}
      onConfirm={() => update.runTask({ cancelled: !event.cancelled }, successMessage)}
      onCancel={onClose}
    />
  );
}
