import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { syncAlerts } from '../notifications/incomingAlerts';
import { activateSession, getActiveSession } from './activeSession';
import { readCredentials } from './credentials';
import { loadSessionServices } from './sessionServices';

const TASK_NAME = 'sync';
const MINIMUM_INTERVAL_MINUTES = 15;

const ignoreEvent = () => {};

/** Unlike openSession, this deletes no file, because drafts are not loaded while the app is closed. */
async function loadHeadlessSession(account) {
  const credentials = account && (await readCredentials(account));
  if (!credentials) return null;
  // After a 401 the items stay queued, and the app signs out when it is next opened.
  const callbacks = { onSyncChange: ignoreEvent, onUnauthorised: ignoreEvent };
  const services = await loadSessionServices({ account, token: credentials.token, ...callbacks });
  return { ...account, ...services };
}

async function syncSession(session) {
  await session.drainQueues();
  if (session === getActiveSession()) await syncAlerts(session);
}

async function syncInBackground(loadAccount) {
  if (getActiveSession()) return syncSession(getActiveSession());

  const session = await loadHeadlessSession(await loadAccount());
  // If the app was opened in the meantime, it is already syncing.
  if (!session || getActiveSession()) return;
  const deactivateSession = activateSession(session);
  await syncSession(session).finally(deactivateSession);
}

/**
 * Asks the operating system to send queued items and fetch alerts while the app is suspended or
 * closed. Call it at the entry point's top level.
 * `loadAccount()` resolves to the signed-in account, or null.
 */
export function registerBackgroundSync(loadAccount) {
  TaskManager.defineTask(TASK_NAME, () =>
    syncInBackground(loadAccount).then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
  return BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
