import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { startJobRunner } from './runner.js';

const RESTART_DELAY_MS = 2000;

/**
 * Keeps a job runner alive until the returned function is called. graphile-worker stops for good
 * if it loses its database connection while releasing a job.
 */
export function superviseJobRunner(services) {
  let isStopping = false;
  let resolveStopRequest;
  const stopRequest = new Promise((resolve) => {
    resolveStopRequest = resolve;
  });

  async function runUntilStopped() {
    while (!isStopping) {
      try {
        const runner = await startJobRunner(services);
        // A runner caches a failure of its first query, and could then never fetch a job.
        const fetchFailure = once(runner.events, 'worker:getJob:error');
        const hasStopped = await Promise.race([
          runner.promise.then(() => true),
          fetchFailure.then(() => false),
          stopRequest,
        ]);
        if (!hasStopped) await runner.stop();
      } catch (error) {
        services.log.error({ err: error }, 'Job runner failed');
      }
      if (!isStopping) await sleep(RESTART_DELAY_MS);
    }
  }
  const supervision = runUntilStopped();

  return function stopJobRunner() {
    isStopping = true;
    resolveStopRequest();
    return supervision;
  };
}
