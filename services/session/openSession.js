import { subscribeToSyncTriggers } from '../offline/syncTriggers';
import { activateSession } from './activeSession';
import { deleteCredentials, readCredentials, writeCredentials } from './credentials';
import { loadSessionServices } from './sessionServices';

async function enqueueBadgeKey(account, credentials, outbox) {
  if (credentials.isBadgeKeyQueued) return;
  const { keyId, publicKey } = credentials.badgeKey;
  await outbox.enqueueAction({ clientId: keyId, kind: 'registerBadgeKey', payload: { publicKey } });
  await writeCredentials(account, { ...credentials, isBadgeKeyQueued: true });
}

/**
 * Opens `account` ({ serverUrl, user }) and starts syncing. Resolves to null if it has no stored
 * credentials. `getDrafts()` returns unsubmitted form values, whose files must be retained.
 */
export async function openSession({ account, getDrafts, onSyncChange, onUnauthorised }) {
  const credentials = await readCredentials(account);
  if (!credentials) return null;

  let isClosed = false;
  let isOnline = true;

  function handleSyncChange(changes) {
    if (isClosed) return;
    const hasReconnected = changes.isOnline && !isOnline;
    isOnline = changes.isOnline ?? isOnline;
    onSyncChange(changes);
    if (hasReconnected) drainQueues();
  }

  const services = await loadSessionServices({
    account,
    token: credentials.token,
    onSyncChange: handleSyncChange,
    onUnauthorised: (error) => !isClosed && onUnauthorised(error),
  });
  const { queries, outbox, files, getQueuedItems, drainQueues } = services;

  function syncNow() {
    const refetch = queries.queryClient.refetchQueries(
      { type: 'active' },
      { cancelRefetch: false },
    );
    return Promise.all([drainQueues(), refetch]);
  }

  const cachedData = queries.queryClient.getQueriesData({});
  await files.deleteUnreferencedFiles([cachedData, getQueuedItems(), getDrafts()]);
  await enqueueBadgeKey(account, credentials, outbox);
  const deactivateSession = activateSession({ ...account, ...services });
  const unsubscribe = subscribeToSyncTriggers({
    serverUrl: account.serverUrl,
    onSyncNeeded: syncNow,
    onDisconnected: () => handleSyncChange({ isOnline: false }),
  });
  drainQueues();

  function closeSession() {
    isClosed = true;
    unsubscribe();
    deactivateSession();
  }

  /** Deletes the token, cache and downloads. Queued items, drafts and their files are retained. */
  async function clearSession() {
    closeSession();
    await deleteCredentials(account);
    await queries.clearQueries();
    await files.deleteUnreferencedFiles([getQueuedItems(), getDrafts()]);
  }

  const { badgeKey } = credentials;
  return { ...account, ...services, badgeKey, syncNow, closeSession, clearSession };
}
