// A runner stops at its first failure to delete a job, so only its latest jobs can be undeleted.
const MAX_TRACKED_JOBS = 1000;

/**
 * Follows a job runner's `events`. Returns `releaseJobs(db)`, to call once that runner has stopped.
 * It deletes the jobs that succeeded, so that they do not run again, and unlocks the others.
 */
export function trackJobs(events) {
  let poolId = null;
  const succeededJobIds = [];

  events.on('pool:create', ({ workerPool }) => {
    poolId = workerPool.id;
  });
  events.on('job:success', ({ job }) => {
    succeededJobIds.push(job.id);
    if (succeededJobIds.length > MAX_TRACKED_JOBS) succeededJobIds.shift();
  });

  return function releaseJobs(db) {
    // complete_jobs skips locked jobs. The transaction stops another process from taking them.
    return db.transaction(async (transaction) => {
      await transaction.raw('select graphile_worker.force_unlock_workers(?)', [[poolId]]);
      await transaction.raw('select from graphile_worker.complete_jobs(?)', [succeededJobIds]);
    });
  };
}
