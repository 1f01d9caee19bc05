import { prepareStatement } from '../db/statements.js';
import { ApiError } from './errors.js';
import { INCREMENT_REVISIONS_SQL } from './revisions.js';

const DEADLOCK_DETECTED = '40P01';
const MAX_ATTEMPTS = 3;

const incrementRevisions = prepareStatement(INCREMENT_REVISIONS_SQL);

// Claiming the clientId last, together with its response, saves every write a round trip. The
// insert blocks while a concurrent transaction holds the same clientId.
const claimClientId = prepareStatement(`
  with incremented as (${INCREMENT_REVISIONS_SQL})
  insert into idempotency_keys ("clientId", "requestHash", "responseBody")
  values (:clientId, :requestHash, :responseBody) on conflict do nothing returning 1`);

function runTransaction(context, { requestHash, topics }, handler) {
  return context.db.transaction(async (db) => {
    const invalidatedTopics = new Set(topics);
    function invalidateTopics(moreTopics) {
      for (const topic of moreTopics) if (topic) invalidatedTopics.add(topic);
    }
    const result = await handler({ ...context, db, invalidateTopics });
    const responseBody = JSON.stringify(result ?? {});

    const revisions = { orgId: context.actor.orgId, topics: [...invalidatedTopics] };
    if (requestHash) {
      const claimedRows = await claimClientId(db, {
        clientId: context.clientId,
        requestHash,
        responseBody,
        ...revisions,
      });
      if (claimedRows.length === 0) throw new ApiError('client_id_reused');
    } else {
      await incrementRevisions(db, revisions);
    }
    return responseBody;
  });
}

/**
 * Runs `handler` in one transaction and returns its result as JSON text after commit. With
 * `options.requestHash`, a repeat of `context.clientId` is rolled back and gets the first response.
 */
export async function commitWrite(context, options, handler, attemptNumber = 1) {
  const { db, clientId } = context;
  try {
    return await runTransaction(context, options, handler);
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
    if (error.afterRollback) await runTransaction(context, { topics: [] }, error.afterRollback);
    throw error;
  }
}
