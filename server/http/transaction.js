import { INSERT_ENTRIES_SQL } from '../db/entries.js';
import { prepareStatement } from '../db/statements.js';
import { ApiError } from './errors.js';
import { INCREMENT_REVISIONS_SQL } from './revisions.js';

const DEADLOCK_DETECTED = '40P01';
const MAX_ATTEMPTS = 3;

// Claiming the clientId last, together with its response, saves every write a round trip. The
// insert blocks while a concurrent transaction holds the same clientId, and fails if that commits.
const CLAIM_CLIENT_ID_SQL = `
  insert into idempotency_keys ("clientId", "requestHash", "responseBody")
  values (:clientId, :requestHash, :responseBody)`;

const insertEntryRows = prepareStatement(INSERT_ENTRIES_SQL);
const incrementRevisions = prepareStatement(INCREMENT_REVISIONS_SQL);
const claimClientId = prepareStatement(`
  with incremented as (${INCREMENT_REVISIONS_SQL}) ${CLAIM_CLIENT_ID_SQL}`);
const claimClientIdWithEntries = prepareStatement(`
  with incremented as (${INCREMENT_REVISIONS_SQL}), inserted as (${INSERT_ENTRIES_SQL})
  ${CLAIM_CLIENT_ID_SQL}`);

/** Returns the bindings of the write's final statement. */
async function runHandler(context, { requestHash, topics }, handler) {
  const invalidatedTopics = new Set(topics);
  function invalidateTopics(moreTopics) {
    for (const topic of moreTopics) if (topic) invalidatedTopics.add(topic);
  }
  const result = await handler({ ...context, invalidateTopics });
  return {
    clientId: context.clientId,
    requestHash,
    responseBody: JSON.stringify(result ?? {}),
    orgId: context.actor.orgId,
    topics: [...invalidatedTopics],
  };
}

function commitInTransaction(context, options, handler) {
  return context.db.transaction(async (db) => {
    const insertEntries = (entries) => insertEntryRows(db, { rows: JSON.stringify(entries) });
    const bindings = await runHandler({ ...context, db, insertEntries }, options, handler);
    if (options.requestHash) await claimClientId(db, bindings);
    else await incrementRevisions(db, bindings);
    return bindings.responseBody;
  });
}

/** One statement is atomic, so an append-only write needs no round trips for BEGIN and COMMIT. */
async function commitInOneStatement(context, options, handler) {
  const bufferedEntries = [];
  const insertEntries = (entries) => bufferedEntries.push(...entries);
  const bindings = await runHandler({ ...context, insertEntries }, options, handler);
  const rows = JSON.stringify(bufferedEntries);
  await claimClientIdWithEntries(context.db, { ...bindings, rows });
  return bindings.responseBody;
}

/**
 * Commits the writes of `handler` atomically and returns its result as JSON text. With
 * `options.requestHash`, a repeat of `context.clientId` is rolled back and gets the first response.
 * `options.isAppendOnly` declares that `handler` takes no lock and writes nothing but entries.
 */
export async function commitWrite(context, options, handler, attemptNumber = 1) {
  const { db, clientId } = context;
  const commit = options.isAppendOnly ? commitInOneStatement : commitInTransaction;
  try {
    return await commit(context, options, handler);
  } catch (error) {
    if (error.code === DEADLOCK_DETECTED && attemptNumber < MAX_ATTEMPTS) {
      return commitWrite(context, options, handler, attemptNumber + 1);
    }
    if (error.name === 'KnexTimeoutError') throw error;
    // A repeat can also fail inside the handler, for example on its own record's primary key.
    const firstWrite =
      options.requestHash && (await db('idempotency_keys').where({ clientId }).first());
    if (firstWrite) {
      if (firstWrite.requestHash !== options.requestHash) throw new ApiError('client_id_reused');
      return firstWrite.responseBody;
    }
    if (error.afterRollback)
      await commitInTransaction(context, { topics: [] }, error.afterRollback);
    throw error;
  }
}
