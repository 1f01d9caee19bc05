import { useConcernWithdrawal } from '../../hooks/steward/useConcernWithdrawal';
import { isTransitionAllowed } from '../../rules/concerns';
import { Button, ConfirmSheet, Notice } from '../common';

function getUnsentMessage({ isPending, status, updates }) {
  if (isPending && status === 'open') {
    return 'Control has not got this yet. If it is urgent, use your radio.';
  }
  const isWithdrawalPending = status === 'withdrawn' && updates.at(-1).isPending;
  return isWithdrawalPending ? 'Control has not got your withdrawal yet.' : null;
}

/** What the author of `concern` sees: a warning while it is unsent, and Withdraw while it is open. */
export function AuthorActions({ concern }) {
  const { isConfirming, setIsConfirming, withdrawal } = useConcernWithdrawal(concern);
  const canWithdraw = isTransitionAllowed(concern, 'withdraw');
  return (
    <>
      <Notice tone="caution" icon="radio-outline" message={getUnsentMessage(concern)} />
      {canWithdraw && (
        <Button
          label="Withdraw"
          icon="arrow-undo-outline"
          tone="brand"
          onPress={() => setIsConfirming(true)}
        />
      )}
      {canWithdraw && isConfirming && (
        <ConfirmSheet
          title="Withdraw this report?"
          message="Control will see that you withdrew it, and won’t act on it."
          confirmLabel="Yes, withdraw"
          cancelLabel="Keep it open"
          tone="danger"
          isBusy={withdrawal.isRunning}
          error={withdrawal.error?.message}
          onConfirm={withdrawal.runTask}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
