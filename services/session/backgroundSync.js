import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { readCredentials } from './credentials';
import { claimQueues, getQueueOwner } from './queueOwner';
import { loadSessionServices } from './sessionServices';

const TASK_NAME = 'drain-queues';
const MINIMUM_INTERVAL_MINUTES = 15;

const ignoreEvent = () => {};

/** Unlike openSession, this deletes no file, because drafts are not loaded while the app is closed. */
async function loadHeadlessServices(account) {
  const credentials = account && (await readCredentials(account));
  if (!credentials) return null;
  // After a 401 the items stay queued, and the app signs out when it is next opened.
  const callbacks = { onSyncChange: ignoreEvent, onUnauthorised: ignoreEvent };
  return loadSessionServices({ account, token: credentials.token, ...callbacks });
}

async function drainQueuesInBackground(loadAccount) {
  const services = getQueueOwner() ? null : await loadHeadlessServices(await loadAccount());
  // Read again, because a session may have opened while the services were loading.
  const owner = getQueueOwner();
  if (owner || !services) return owner?.drainQueues();

  const { drainQueues, stopReplay } = services;
  const releaseQueues = claimQueues({ drainQueues, onReplaced: stopReplay });
  await drainQueues();
  stopReplay();
  releaseQueues();
}

/**
 * Asks the operating system to send queued items while the app is suspended or closed. Call it at
 * the entry point's top level. `loadAccount()` resolves to the signed-in account, or null.
 */
export function registerBackgroundSync(loadAccount) {
  TaskManager.defineTask(TASK_NAME, () =>
    drainQueuesInBackground(loadAccount).then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
  return BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
