import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '../../../rules/time.js';
import { prepareStatement } from '../../db/statements.js';
import { ApiError } from '../../http/errors.js';

const POLL_INTERVAL_MS = 10;
const WAIT_TIMEOUT_MS = 10 * SECOND_MS;

// An insert takes this table lock before it draws an entry number, and holds it until commit.
const selectAppendingTransactions = prepareStatement(`
  select virtualtransaction as id from pg_locks
  where relation = 'entries'::regclass and mode = 'RowExclusiveLock'
    and database = (select oid from pg_database where datname = current_database())`);

/** Polls instead of requesting a conflicting lock, which would make new appends queue behind it. */
async function waitForAppendsInFlight(db) {
  const timeoutSignal = AbortSignal.timeout(WAIT_TIMEOUT_MS);
  let transactions = await selectAppendingTransactions(db);
  const initialIds = new Set(transactions.map(({ id }) => id));
  while (transactions.some(({ id }) => initialIds.has(id))) {
    if (timeoutSignal.aborted) {
      const message = 'A change to the record is still being saved. Try again shortly.';
      throw new ApiError('database_unavailable', message);
    }
    await sleep(POLL_INTERVAL_MS);
    transactions = await selectAppendingTransactions(db);
  }
}

/**
 * Returns `{ eventId, lastEntryNumber }`. Entries can commit out of number order, but once this
 * resolves, no further entry of `eventId` can appear at or below `lastEntryNumber`. That range can
 * therefore be read in separate queries, with no transaction held open.
 */
export async function getRecordBoundary(db, eventId) {
  const [{ max }] = await db('entries').where({ eventId }).max('number');
  await waitForAppendsInFlight(db);
  return { eventId, lastEntryNumber: max ?? 0 };
}
