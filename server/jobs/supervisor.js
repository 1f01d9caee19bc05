import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { isConnectionError } from '../connectionErrors.js';
import { createJobPool } from './connection.js';
import { trackJobs } from './jobTracker.js';
import { startJobRunner } from './runner.js';

const RESTART_DELAY_MS = 2000;

/**
 * Keeps a job runner alive until the returned function is called. graphile-worker does not recover
 * a job if it loses its database connection while fetching or releasing it, so the runner is then
 * stopped, its jobs are released, and a new one is started.
 */
export function superviseJobRunner(services) {
  let isStopping = false;
  let interruptRunner;
  let releaseJobs = null;

  const logFailure = (error) => services.log.error({ err: error }, 'Job runner failed');

  // graphile-worker does not await the query that releases a job, so its failure arrives here.
  function handleRejection(error) {
    if (!(error instanceof Error && isConnectionError(error))) throw error;
    logFailure(error);
    interruptRunner();
  }

  async function runUntilInterrupted() {
    const interruption = new Promise((resolve) => {
      interruptRunner = () => resolve(false);
    });
    const events = new EventEmitter();
    // A runner caches a failure of its first query, and could then never fetch a job.
    events.on('worker:getJob:error', interruptRunner);
    releaseJobs = trackJobs(events);
    const pgPool = createJobPool(services.settings.databaseUrl, services.log);
    try {
      const runner = await startJobRunner(services, { pgPool, events });
      const hasStopped = await Promise.race([runner.promise.then(() => true), interruption]);
      if (!hasStopped) await runner.stop();
    } finally {
      // Not awaited, because a query on a dead connection can block it indefinitely.
      pgPool.end();
    }
  }

  async function releaseStoppedRunner() {
    await releaseJobs(services.db);
    releaseJobs = null;
  }

  async function runUntilStopped() {
    process.on('unhandledRejection', handleRejection);
    while (!isStopping) {
      if (!releaseJobs) await runUntilInterrupted().catch(logFailure);
      await releaseStoppedRunner().catch(logFailure);
      if (!isStopping) await sleep(RESTART_DELAY_MS);
    }
    process.off('unhandledRejection', handleRejection);
  }
  const supervision = runUntilStopped();

  return function stopJobRunner() {
    isStopping = true;
    interruptRunner();
    return supervision;
  };
}
