import { MINUTE_MS } from '../../../rules/time.js';

// graphile-worker keeps a killed process's jobs locked for 4 hours, which is too late for an alert.
// A delivery times out within a minute, so an older lock on one means that its process has gone.
const DELIVERY_TASK_NAMES = ['mail_alert', 'push_alert', 'send_mail'];

export const name = 'unlock_abandoned_jobs';
export const schedule = '*/10 * * * *';
export const backfillMs = 10 * MINUTE_MS;

export async function runTask(payload, { db }) {
  await db.raw(
    `select graphile_worker.force_unlock_workers(array(
      select distinct locked_by from graphile_worker.jobs
      where task_identifier = any(?) and locked_at < now() - interval '5 minutes'))`,
    [DELIVERY_TASK_NAMES],
  );
}
