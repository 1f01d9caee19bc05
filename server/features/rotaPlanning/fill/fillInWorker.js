import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { ApiError } from '../../../http/errors.js';

const WORKER_URL = new URL('./worker.js', import.meta.url);
// Each fill occupies a core, and may hold a database connection.
export const MAX_CONCURRENT_FILLS = 3;

let activeFillCount = 0;

/**
 * Runs fillRota on a worker thread, so that it cannot block other requests. The thread starts up
 * while the async `loadProblem()` runs.
 */
export async function fillRotaInWorker(loadProblem) {
  if (activeFillCount >= MAX_CONCURRENT_FILLS) {
    const message = 'Other rotas are being filled just now. Try again in a few seconds.';
    throw new ApiError('rate_limited', message, { retryAfterSeconds: 5 });
  }
  const worker = new Worker(WORKER_URL);
  activeFillCount += 1;
  try {
    const [[suggestion]] = await Promise.all([
      once(worker, 'message'),
      loadProblem().then((problem) => worker.postMessage(problem)),
    ]);
    return suggestion;
  } finally {
    activeFillCount -= 1;
    worker.terminate();
  }
}
