import { randomBytes, randomUUID } from 'node:crypto';
import { computeSha256 } from '../../hashing.js';
import { serialiseUser } from '../users/serialise.js';

export async function getAccount(db, userId) {
  const account = await db('users')
    .join('organisations', 'organisations.id', 'users.orgId')
    .where('users.id', userId)
    .first('users.*', 'organisations.name as orgName');
  return { ...serialiseUser(account), orgName: account.orgName };
}

export async function createSession({ db, now }, userId) {
  const token = randomBytes(32).toString('base64url');
  const tokenHash = computeSha256(token);
  await db('sessions').insert({ id: randomUUID(), userId, tokenHash, lastUsedAt: now });
  return { token, user: await getAccount(db, userId) };
}

export async function revokeCurrentSession({ db, actor }) {
  await db('sessions').where({ id: actor.sessionId }).update({ revoked: true });
}

/** Keeps the rows, so a deactivated user's token still yields `account_deactivated`. */
export const revokeUserSessions = ({ db }, userId) =>
  db('sessions').where({ userId }).update({ revoked: true });

export async function registerBadgeKey({ db, actor, now, clientId, input, invalidateTopics }) {
  const key = { id: clientId, userId: actor.id, publicKey: input.publicKey };
  await db('badge_keys').insert({ ...key, sessionId: actor.sessionId });
  // Captains cache their team members' public keys per event.
  const upcomingShifts = db('shifts').where({ userId: actor.id }).where('end', '>', now);
  invalidateTopics(await upcomingShifts.pluck('eventId'));
  return key;
}
