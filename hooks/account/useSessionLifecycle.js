import { useEffect, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { clearAccount } from '../../redux/accountSlice';
import { loadStoredDrafts } from '../../redux/draftStorage';
import { updateSyncState } from '../../redux/syncSlice';
import { openSession } from '../../services/session/openSession';

/** Opens the stored account's session. `status` is signed_out, opening, failed or open. */
export function useSessionLifecycle() {
  const store = useStore();
  const account = useSelector((state) => state.account.current);
  const [result, setResult] = useState(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (!account) return undefined;

    async function endSession(message) {
      const session = await sessionPromise;
      try {
        await session.clearSession();
      } finally {
        const unsentCount = session.getQueuedItems().filter((item) => !item.isSilent).length;
        store.dispatch(clearAccount({ message, unsentCount }));
      }
    }

    async function signOut() {
      const session = await sessionPromise;
      // Best effort. If offline, the token is deleted locally and expires on the server.
      session.sendRequest({ method: 'POST', path: '/auth/sign-out', body: {} }).catch(() => {});
      await endSession(null);
    }

    async function loadDrafts() {
      const { valuesByKey, isComplete } = await loadStoredDrafts();
      return { drafts: [store.getState().drafts, valuesByKey], isComplete };
    }

    function handleOpened(session) {
      if (session) setResult({ account, session: { ...session, signOut } });
      else store.dispatch(clearAccount(null));
      return session;
    }

    const sessionPromise = openSession({
      account,
      loadDrafts,
      onSyncChange: (changes) => store.dispatch(updateSyncState(changes)),
      onSignedOut: endSession,
    }).then(handleOpened, () => setResult({ account, session: null }));

    return () => {
      sessionPromise.then((session) => session?.closeSession());
    };
  }, [account, attemptCount, store]);

  if (!account) return { status: 'signed_out' };
  if (result?.account !== account) return { status: 'opening' };
  if (result.session) return { status: 'open', session: result.session };
  return { status: 'failed', retryOpen: () => setAttemptCount(attemptCount + 1) };
}
