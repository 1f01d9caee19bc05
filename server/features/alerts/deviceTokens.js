/** A device token belongs to the last session that registered it, so a shared phone has one user. */
export async function registerDeviceToken({ db, actor, input }) {
  const { deviceToken } = input;
  await db('device_tokens')
    .insert({ deviceToken, sessionId: actor.sessionId })
    .onConflict('deviceToken')
    .merge();
  return { deviceToken };
}

/** The tokens of the devices on which `userIds` are signed in. A push channel's `send` calls this. */
export const listDeviceTokens = (db, userIds) =>
  db('device_tokens')
    .join('sessions', 'sessions.id', 'device_tokens.sessionId')
    .whereIn('userId', userIds)
    .where({ revoked: false })
    .pluck('deviceToken');
