import { toIso } from '../../../rules/time.js';
import { sealPastEvents } from '../../features/record/morningSeals.js';

export const name = 'seal_past_events';
export const schedule = '0 6 * * *';

export function runTask(payload, { db, settings, getTime }) {
  // A retry can overlap the next day's run, and both would e-mail the same seals. The transaction
  // only holds the lock: each organisation's seals commit separately.
  return db.transaction(async (transaction) => {
    await transaction.raw('select pg_advisory_xact_lock(hashtext(?))', [name]);
    await sealPastEvents({ db, settings, now: toIso(getTime()) });
  });
}
