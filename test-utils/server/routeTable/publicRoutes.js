import { createSoftwareAuthenticator } from '../softwareAuthenticator.js';

export async function buildPasskeyRegistration({ server, steward }) {
  const authenticator = createSoftwareAuthenticator(server.services.settings.publicUrl);
  const { challengeId, options } = await steward.ok.post('/me/passkeys/options');
  const credential = authenticator.createCredential(options);
  return { authenticator, input: { challengeId, credential, name: 'iPhone' } };
}

export async function createPasskey(fixture) {
  const { authenticator, input } = await buildPasskeyRegistration(fixture);
  return { authenticator, passkey: await fixture.steward.ok.post('/me/passkeys', input) };
}

export const PUBLIC_ROWS = {
  'GET /health': {},
  'GET /.well-known/apple-app-site-association': {},
  'GET /.well-known/assetlinks.json': {},
  'GET /calendar/:token/shifts.ics': {
    buildRequest: async ({ steward }) => ({ params: await steward.ok.post('/me/calendar/reset') }),
  },
  'POST /auth/request-code': {
    buildRequest: ({ captain }) => ({ input: { email: captain.email } }),
  },
  'POST /auth/verify-code': {
    async buildRequest({ server, steward: { email, orgId } }) {
      const { requestId } = await server.createAgent().ok.post('/auth/request-code', { email });
      const [code] = /\d{8}/.exec(server.sentMail.at(-1).text);
      return { input: { requestId, code, orgId } };
    },
  },
  'POST /auth/passkey-options': {},
  'POST /auth/verify-passkey': {
    async buildRequest(fixture) {
      const { authenticator } = await createPasskey(fixture);
      const guest = fixture.server.createAgent();
      const { challengeId, options } = await guest.ok.post('/auth/passkey-options');
      return { input: { challengeId, credential: authenticator.getAssertion(options) } };
    },
  },
};

/** The settings without which the association files return 404. */
export const PHONE_APP_SETTINGS = {
  iosAppId: 'ABCDE12345.uk.tabard.app',
  androidPackage: 'uk.tabard.app',
  androidCertFingerprints: [Array(32).fill('FF').join(':')],
};
