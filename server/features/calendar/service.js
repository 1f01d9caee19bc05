import { randomBytes } from 'node:crypto';

export const TOKEN_PATTERN = /^[\w-]{32}$/;

export async function getOwnFeed({ db, actor }) {
  const feed = await db('calendar_feeds').where({ userId: actor.id }).first();
  return { token: feed?.token ?? null };
}

/** Creates the caller's feed, or replaces its token. */
export async function resetOwnFeed({ db, actor }) {
  const token = randomBytes(24).toString('base64url');
  await db('calendar_feeds').insert({ userId: actor.id, token }).onConflict('userId').merge();
  return { token };
}

export const deleteUserFeed = ({ db }, userId) => db('calendar_feeds').where({ userId }).delete();

export async function stopOwnFeed(context) {
  await deleteUserFeed(context, context.actor.id);
  return { token: null };
}
