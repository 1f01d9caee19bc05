import { DAY_MS, HOUR_MS, toMillis } from '../../rules/time.js';
import { prepareStatement } from '../db/statements.js';
import { computeSha256 } from '../hashing.js';
import { ApiError } from './errors.js';
import { buildRevisionSql } from './revisions.js';

export const SESSION_TTL_MS = 90 * DAY_MS;

const prepareSessionQuery = (extraColumnsSql = '') =>
  prepareStatement(`
    select u.id, u."orgId", u.name, u.role, u.active,
      s.id as "sessionId", s."lastUsedAt", s.revoked ${extraColumnsSql}
    from sessions s
    join users u on u.id = s."userId"
    where s."tokenHash" = :tokenHash`);

const selectSession = prepareSessionQuery();
// Selecting the revision with the session lets an unchanged poll return 304 after one query.
const selectSessionWithRevision = prepareSessionQuery(
  `, ${buildRevisionSql('u."orgId"', 'cast(:topics as text[]) || u.id::text')} as revision`,
);

/** Returns the user for the request's bearer token. With `topics`, adds their summed `revision`. */
export async function authenticateRequest({ db, now }, request, topics) {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization)?.[1];
  if (!token) throw new ApiError('signed_out');

  const tokenHash = computeSha256(token);
  const [actor] = topics
    ? await selectSessionWithRevision(db, { tokenHash, topics })
    : await selectSession(db, { tokenHash });
  if (!actor) throw new ApiError('signed_out');
  if (!actor.active) throw new ApiError('account_deactivated');

  const idleMs = toMillis(now) - toMillis(actor.lastUsedAt);
  if (actor.revoked || idleMs > SESSION_TTL_MS) throw new ApiError('signed_out');
  if (idleMs > HOUR_MS) {
    await db('sessions').where({ id: actor.sessionId }).update({ lastUsedAt: now });
  }
  return actor;
}
