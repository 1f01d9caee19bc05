import { definePostAction } from './actionHelpers';
import { createHttpClient } from './httpClient';

export const currentUserQuery = { name: 'currentUser', getPath: () => '/me', pollMs: 5 * 60_000 };

export const authActions = {
  registerBadgeKey: definePostAction('/me/badge-keys', { isSilent: true }),
};

/** Sends an unauthenticated POST and returns the response body. */
export async function postPublicRequest(serverUrl, path, body) {
  const response = await createHttpClient({ serverUrl })({ method: 'POST', path, body });
  return response.body;
}

/** Throws a RequestError unless a Tabard server responds at `serverUrl`. */
export const checkServerHealth = (serverUrl) =>
  createHttpClient({ serverUrl })({ path: '/health' });
