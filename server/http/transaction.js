import { prepareStatement } from '../db/statements.js';
import { ApiError } from './errors.js';
import { INCREMENT_REVISIONS_SQL } from './revisions.js';

const DEADLOCK_DETECTED = '40P01';
const MAX_ATTEMPTS = 3;

// Blocks while a concurrent transaction holds the same clientId, until it commits or rolls back.
const insertIdempotencyKey = prepareStatement(`
  insert into idempotency_keys ("clientId", "requestHash") values (:clientId, :requestHash)
  on conflict do nothing returning 1`);

const finaliseWrite = prepareStatement(`
  with incremented as (${INCREMENT_REVISIONS_SQL})
  update idempotency_keys set "responseBody" = :responseBody where "clientId" = :clientId`);

async function getStoredResponse(db, clientId, requestHash) {
  const stored = await db('idempotency_keys').where({ clientId }).first();
  if (stored.requestHash !== requestHash) throw new ApiError('client_id_reused');
  return stored.responseBody;
}

function runTransaction(context, { requestHash, topics }, handler) {
  return context.db.transaction(async (db) => {
    const clientId = requestHash ? context.clientId : null;
    if (clientId) {
      const insertedRows = await insertIdempotencyKey(db, { clientId, requestHash });
      if (insertedRows.length === 0) return getStoredResponse(db, clientId, requestHash);
    }

    const invalidatedTopics = new Set(topics);
    function invalidateTopics(moreTopics) {
      for (const topic of moreTopics) if (topic) invalidatedTopics.add(topic);
    }
    const result = await handler({ ...context, db, invalidateTopics });
    const responseBody = JSON.stringify(result ?? {});
    const { orgId } = context.actor;
    await finaliseWrite(db, { clientId, responseBody, orgId, topics: [...invalidatedTopics] });
    return responseBody;
  });
}

/**
 * Runs `handler` in one transaction and returns its result as JSON text after commit.
 * With `options.requestHash`, the handler commits at most once per `context.clientId`.
 */
export async function commitWrite(context, options, handler, attemptNumber = 1) {
  try {
    return await runTransaction(context, options, handler);
  } catch (error) {
    if (error.code === DEADLOCK_DETECTED && attemptNumber < MAX_ATTEMPTS) {
      return commitWrite(context, options, handler, attemptNumber + 1);
    }
    if (error.afterRollback) await runTransaction(context, { topics: [] }, error.afterRollback);
    throw error;
  }
}
