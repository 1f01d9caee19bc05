import { randomBytes, randomUUID } from 'node:crypto';
import { computeSha256 } from '../../hashing.js';
import { INCREMENT_REVISIONS_SQL } from '../../http/revisions.js';
import { serialiseUser } from '../users/serialise.js';

export const FIRST_SIGN_IN_TOPIC = 'first_sign_in';

export async function getAccount(db, userId) {
  const account = await db('users')
    .join('organisations', 'organisations.id', 'users.orgId')
    .where('users.id', userId)
    .first('users.*', 'organisations.name as orgName');
  return { ...serialiseUser(account), orgName: account.orgName };
}

async function recordFirstSignIn({ db, now }, userId) {
  const [user] = await db('users')
    .where({ id: userId, firstSignInAt: null })
    .update({ firstSignInAt: now }, ['orgId']);
  if (!user) return;
  // Sign-in routes are public, so no write wrapper increments the revision.
  await db.raw(INCREMENT_REVISIONS_SQL, { orgId: user.orgId, topics: [FIRST_SIGN_IN_TOPIC] });
}

export async function createSession({ db, now }, userId) {
  await recordFirstSignIn({ db, now }, userId);
  const token = randomBytes(32).toString('base64url');
  const tokenHash = computeSha256(token);
  await db('sessions').insert({ id: randomUUID(), userId, tokenHash, lastUsedAt: now });
  return { token, user: await getAccount(db, userId) };
}

/** Captains cache the public keys of their team members' unrevoked sessions per event. */
async function invalidateBadgeKeys({ db, actor, now, invalidateTopics }) {
  const upcomingShifts = db('shifts').where({ userId: actor.id }).where('end', '>', now);
  invalidateTopics(await upcomingShifts.pluck('eventId'));
}

export async function revokeCurrentSession(context) {
  await context.db('sessions').where({ id: context.actor.sessionId }).update({ revoked: true });
  await invalidateBadgeKeys(context);
}

/** Keeps the rows, so a deactivated user's token still yields `account_deactivated`. */
export const revokeUserSessions = ({ db }, userId) =>
  db('sessions').where({ userId }).update({ revoked: true });

export async function registerBadgeKey(context) {
  const { db, actor, clientId, input } = context;
  const key = { id: clientId, userId: actor.id, publicKey: input.publicKey };
  await db('badge_keys').insert({ ...key, sessionId: actor.sessionId });
  await invalidateBadgeKeys(context);
  return key;
}
