import { postPublicRequest } from './auth';

export const passkeysQuery = { name: 'passkeys', getPath: () => '/me/passkeys' };

export const passkeyActions = {
  removePasskey: {
    buildRequest: ({ id }) => ({ method: 'POST', path: `/me/passkeys/${id}/remove`, body: {} }),
    applyTo: {
      passkeys: ({ items }, { payload }) => ({
        items: items.filter(({ id }) => id !== payload.id),
      }),
    },
  },
};

// These requests bypass the queue, because a challenge expires within minutes.

export async function fetchRegistrationOptions(sendRequest) {
  return (await sendRequest({ method: 'POST', path: '/me/passkeys/options', body: {} })).body;
}

export const postRegistration = (sendRequest, body) =>
  sendRequest({ method: 'POST', path: '/me/passkeys', body });

export const fetchSignInOptions = (serverUrl) =>
  postPublicRequest(serverUrl, '/auth/passkey-options', {});

export const postAssertion = (serverUrl, body) =>
  postPublicRequest(serverUrl, '/auth/verify-passkey', body);
