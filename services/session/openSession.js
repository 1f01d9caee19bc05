import { deleteExportedFiles } from '../device/fileExport';
import { subscribeToSyncTriggers } from '../offline/syncTriggers';
import { activateSession } from './activeSession';
import {
  deleteCredentials,
  readCredentials,
  subscribeToCredentialsDeletion,
  storeCredentials,
} from './credentials';
import { loadSessionServices } from './sessionServices';

async function enqueueBadgeKey(account, credentials, outbox) {
  if (credentials.isBadgeKeyQueued) return;
  const { keyId, publicKey } = credentials.badgeKey;
  await outbox.enqueueAction({ clientId: keyId, kind: 'registerBadgeKey', payload: { publicKey } });
  await storeCredentials(account, { ...credentials, isBadgeKeyQueued: true });
}

/**
 * Opens `account` ({ serverUrl, user }) and starts syncing. Resolves to null if it has no stored
 * credentials. `loadDrafts()` resolves to `{ drafts, isComplete }`: unsubmitted form values, whose
 * files must be retained, and whether all of them could be read.
 * `onSignedOut(message)` runs on a 401, or with null when another browser tab signs out.
 */
export async function openSession({ account, loadDrafts, onSyncChange, onSignedOut }) {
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
    onUnauthorised: (error) => !isClosed && onSignedOut(error.message),
  });
  const { queries, outbox, deleteUnusedFiles, drainQueues } = services;

  function syncNow() {
    const refetch = queries.queryClient.refetchQueries(
      { type: 'active' },
      { cancelRefetch: false },
    );
    return Promise.all([drainQueues(), refetch]);
  }

  const { drafts, isComplete } = await loadDrafts();
  // An unreadable draft may name a photo, and may be readable at the next launch.
  if (isComplete) await deleteUnusedFiles([queries.queryClient.getQueriesData({}), drafts]);
  deleteExportedFiles();
  try {
    await enqueueBadgeKey(account, credentials, outbox);
  } catch {
    // Stored shifts must open on a full device. The next launch enqueues the key.
    onSyncChange({ isStorageFull: true });
  }
  const deactivateSession = activateSession({ ...account, ...services });
  const unsubscribeFromCredentials = subscribeToCredentialsDeletion(account, () =>
    onSignedOut(null),
  );
  const unsubscribeFromTriggers = subscribeToSyncTriggers({
    serverUrl: account.serverUrl,
    onSyncNeeded: syncNow,
    onDisconnected: () => handleSyncChange({ isOnline: false }),
  });
  drainQueues();

  function closeSession() {
    isClosed = true;
    unsubscribeFromCredentials();
    unsubscribeFromTriggers();
    deactivateSession();
  }

  /** Deletes the token, cache and downloads. Queued items, drafts and their files are retained. */
  async function clearSession() {
    closeSession();
    await deleteCredentials(account);
    await queries.clearQueries();
    await deleteUnusedFiles((await loadDrafts()).drafts);
    deleteExportedFiles();
  }

  const { badgeKey } = credentials;
  return { ...account, ...services, badgeKey, syncNow, closeSession, clearSession };
}
