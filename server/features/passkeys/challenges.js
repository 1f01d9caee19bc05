import { randomUUID } from 'node:crypto';
import { MINUTE_MS, toIso, toMillis } from '../../../rules/time.js';
import { ApiError } from '../../http/errors.js';

export const CHALLENGE_TTL_MS = 5 * MINUTE_MS;

// A challenge belongs to `context.actor`, or to nobody on the public sign-in routes.

/** Returns the id under which `challenge` is stored. */
export async function storeChallenge({ db, now, actor }, challenge) {
  const id = randomUUID();
  const expiresAt = toIso(toMillis(now) + CHALLENGE_TTL_MS);
  // Anyone can request a challenge, so expired rows are deleted here instead of once a day.
  await db('passkey_challenges').where('expiresAt', '<', now).delete();
  await db('passkey_challenges').insert({ id, userId: actor?.id ?? null, challenge, expiresAt });
  return id;
}

/** Deletes and returns the challenge, so that a response cannot be replayed. */
export async function consumeChallenge({ db, now, actor }, id) {
  const [row] = await db('passkey_challenges')
    .where({ id, userId: actor?.id ?? null })
    .where('expiresAt', '>=', now)
    .delete(['challenge']);
  if (!row) throw new ApiError('code_expired', 'That took too long. Try the passkey again.');
  return row.challenge;
}
