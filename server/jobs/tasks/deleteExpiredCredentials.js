import { toIso } from '../../../rules/time.js';
import { SESSION_TTL_MS } from '../../http/authenticate.js';

export const name = 'delete_expired_credentials';
export const schedule = '15 3 * * *';

export async function runTask(payload, { db, getTime }) {
  const nowMs = getTime();
  await db('sign_in_codes').where('expiresAt', '<', toIso(nowMs)).delete();
  await db('rate_limits').where('expire', '<', nowMs).delete();
  await db('sessions')
    .where('lastUsedAt', '<', toIso(nowMs - SESSION_TTL_MS))
    .delete();
}
