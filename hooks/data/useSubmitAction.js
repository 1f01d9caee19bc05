import { randomUUID } from 'expo-crypto';
import { useCallback } from 'react';
import { useStore } from 'react-redux';
import { ACTION_KINDS } from '../../services/offline/actionKinds';
import { showToast } from '../../utils/toast';
import { useSession } from './useSession';

export const QUEUED_MESSAGE = 'Saved, will sync.';

/**
 * Returns `submitAction(kind, payload, { summary, successMessage })`, the only way to write.
 * `summary` is the `{ title, detail }` shown in the unsent list. Without `successMessage`, no toast
 * is shown. Field writes resolve once stored. Other writes wait for the server while online, and
 * throw its refusal. Resolves to `{ id, record }`, where `record` is null if not yet sent.
 */
export function useSubmitAction() {
  const { outbox } = useSession();
  const store = useStore();

  return useCallback(
    async (kind, payload, { summary, successMessage } = {}) => {
      const { isFieldWrite, isSilent } = ACTION_KINDS[kind];
      const { isOnline } = store.getState().sync;
      const action = { clientId: randomUUID(), kind, payload, summary };

      let record = null;
      if (isFieldWrite || isSilent || !isOnline) await outbox.enqueueAction(action);
      else record = await outbox.submitAndWait(action);

      if (successMessage) {
        if (record || (isFieldWrite && isOnline)) showToast(successMessage);
        else if (isFieldWrite) showToast(QUEUED_MESSAGE, { tone: 'info' });
        else showToast(`${QUEUED_MESSAGE} Nobody has been told yet.`, { tone: 'caution' });
      }
      return { id: payload.id ?? action.clientId, record };
    },
    [outbox, store],
  );
}
