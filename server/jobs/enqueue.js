import { prepareStatement } from '../db/statements.js';

const insertJobs = prepareStatement(`
  select count(*) from graphile_worker.add_jobs(array(
    select json_populate_recordset(null::graphile_worker.job_spec, :jobs)))`);

/** Adds one job per payload in the transaction `context.db`, so a rollback discards the jobs. */
export async function enqueueJobs({ db }, taskName, payloads) {
  if (payloads.length === 0) return;
  const jobs = payloads.map((payload) => ({ identifier: taskName, payload }));
  await insertJobs(db, { jobs: JSON.stringify(jobs) });
}

/** Each message is `{ to, subject, text }`. Delivery is retried with exponential back-off. */
export const enqueueMail = (context, messages) => enqueueJobs(context, 'send_mail', messages);
