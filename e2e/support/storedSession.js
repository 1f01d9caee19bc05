import { randomBytes, randomUUID } from 'node:crypto';
import { deriveBadgeKeyPair } from '../../rules/badgeCode.js';
import { toIso } from '../../rules/time.js';
import { createSession } from '../../server/features/auth/sessions.js';
import { computeSha256 } from '../../server/hashing.js';

/** What the introduction and sign-in leave in localStorage. Every release must read this format. */
function buildStoredValues(serverUrl, { token, user }) {
  const scopeId = `tabard.${computeSha256(`${serverUrl} ${user.id}`).slice(0, 24)}`;
  const badgeKey = { keyId: randomUUID(), ...deriveBadgeKeyPair(randomBytes(32)) };
  return {
    'persist:preferences': { hasSeenIntroduction: 'true' },
    'persist:account': { current: JSON.stringify({ serverUrl, user }) },
    [`${scopeId}.credentials`]: { token, badgeKey, isBadgeKeyQueued: false },
  };
}

/** Makes the first load of `page` start with a new session of `user`. */
export async function storeSession(page, server, user) {
  const session = await createSession({ db: server.db, now: toIso(Date.now()) }, user.id);
  await page.addInitScript(
    ({ origin, valuesByKey }) => {
      if (location.origin !== origin || localStorage.length > 0) return;
      for (const [key, value] of Object.entries(valuesByKey)) {
        localStorage.setItem(key, JSON.stringify(value));
      }
    },
    { origin: server.url, valuesByKey: buildStoredValues(server.url, session) },
  );
}
