import DataLoader from 'dataloader';
import { DAY_MS, HOUR_MS, toMillis } from '../../rules/time.js';
import { prepareStatement } from '../db/statements.js';
import { computeSha256 } from '../hashing.js';
import { limitConcurrency } from './concurrency.js';
import { ApiError } from './errors.js';
import { buildRevisionSql } from './revisions.js';

export const SESSION_TTL_MS = 90 * DAY_MS;

// Selecting the revision with the session lets an unchanged poll return 304 after one query.
// "limit 1" forces an index lookup per key, whatever number of keys the planner expects.
const selectSessions = prepareStatement(`
  select session.*
  from json_array_elements(:keys) with ordinality as key
  left join lateral (
    select u.id, u."orgId", u.name, u.role, u.active, s.id as "sessionId", s."lastUsedAt", s.revoked,
      case when key.value -> 'topics' is not null then ${buildRevisionSql(
        'u."orgId"',
        `array(select json_array_elements_text(key.value -> 'topics')) || u.id::text`,
      )} end as revision
    from sessions s
    join users u on u.id = s."userId"
    where s."tokenHash" = key.value ->> 'tokenHash'
    limit 1) session on true
  order by key.ordinality`);

/** Loads the sessions of all requests that arrive in one event loop turn with a single query. */
export function createSessionLoader(db) {
  const loadSessions = (keys) => selectSessions(db, { keys: JSON.stringify(keys) });
  return new DataLoader(limitConcurrency(loadSessions), {
    cache: false,
    maxBatchSize: 100,
    batchScheduleFn: setImmediate,
  });
}

/** Returns the user for the request's bearer token. With `topics`, adds their summed `revision`. */
export async function authenticateRequest({ db, now, services }, request, topics) {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization)?.[1];
  if (!token) throw new ApiError('signed_out');

  const actor = await services.sessionLoader.load({ tokenHash: computeSha256(token), topics });
  if (!actor.id) throw new ApiError('signed_out');
  if (!actor.active) throw new ApiError('account_deactivated');

  const idleMs = toMillis(now) - toMillis(actor.lastUsedAt);
  if (actor.revoked || idleMs > SESSION_TTL_MS) throw new ApiError('signed_out');
  if (idleMs > HOUR_MS) {
    await db('sessions').where({ id: actor.sessionId }).update({ lastUsedAt: now });
  }
  return actor;
}
