import { prepareStatement } from '../db/statements.js';

// Jobs with a lower number run first.
const DEFAULT_PRIORITY = 0;
export const HIGH_PRIORITY = -1;

const insertJobs = prepareStatement(`
  select count(*) from graphile_worker.add_jobs(array(
    select json_populate_recordset(null::graphile_worker.job_spec, :jobs)))`);

/** Adds one job per payload in the transaction `context.db`, so a rollback discards the jobs. */
export async function enqueueJobs({ db }, taskName, payloads, priority = DEFAULT_PRIORITY) {
  if (payloads.length === 0) return;
  const jobs = payloads.map((payload) => ({ identifier: taskName, payload, priority }));
  await insertJobs(db, { jobs: JSON.stringify(jobs) });
}

/** Each message is `{ to, subject, text }`. Delivery is retried with exponential back-off. */
export const enqueueMail = (context, messages) => enqueueJobs(context, 'send_mail', messages);
