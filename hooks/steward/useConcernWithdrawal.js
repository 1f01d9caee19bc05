import { useState } from 'react';
import { useAsyncTask } from '../common/useAsyncTask';
import { useSubmitAction } from '../data/useSubmitAction';

export function useConcernWithdrawal(concern) {
  const submitAction = useSubmitAction();
  const [isConfirming, setIsConfirming] = useState(false);

  const withdrawal = useAsyncTask(async () => {
    const summary = { title: `Withdraw concern: ${concern.category}`, detail: concern.description };
    const payload = { concernId: concern.id, transition: 'withdraw' };
    await submitAction('withdrawConcern', payload, { summary, successMessage: 'Withdrawal saved' });
    setIsConfirming(false);
  });

  return { isConfirming, setIsConfirming, withdrawal };
}
