import { randomUUID } from 'node:crypto';
import request from 'supertest';
import { toEventInstant } from '../../test-utils/server/fixtures.js';
import { createSoftwareAuthenticator } from '../../test-utils/server/softwareAuthenticator.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

const ORIGIN = 'https://tabard.example.org';
const FINGERPRINT = Array(32).fill('FF').join(':');
const ANDROID_ORIGIN = `android:apk-key-hash:${'_'.repeat(42)}8`;

const server = setUpTestServer({
  iosAppId: 'ABCDE12345.uk.tabard.app',
  androidPackage: 'uk.tabard.app',
  androidCertFingerprints: [FINGERPRINT],
});

let admin, steward, guest, authenticator, passkey;

async function buildRegistration(agent, device) {
  const { challengeId, options } = await agent.ok.post('/me/passkeys/options');
  return { challengeId, name: 'iPhone', credential: device.createCredential(options) };
}

beforeEach(async () => {
  admin = await server.createAdmin();
  const user = await admin.ok.post('/users', {
    name: 'Asha',
    email: `${randomUUID()}@example.org`,
  });
  steward = await server.signIn(user);
  guest = server.createAgent();
  authenticator = createSoftwareAuthenticator(ORIGIN);
  passkey = await steward.ok.post('/me/passkeys', await buildRegistration(steward, authenticator));
});

async function buildAssertion(overrides) {
  const { challengeId, options } = await guest.ok.post('/auth/passkey-options');
  return { challengeId, credential: authenticator.getAssertion(options, overrides) };
}

const postAssertion = (assertion) => guest.post('/auth/verify-passkey', assertion);
const signInWithPasskey = async (overrides) => postAssertion(await buildAssertion(overrides));

test('a passkey yields a session for its owner', async () => {
  const { body } = await signInWithPasskey();
  expect(await server.createAgent(body).ok.get('/me')).toMatchObject({ id: steward.id });
});

test('the Android app’s origin is accepted', async () => {
  expect((await signInWithPasskey({ origin: ANDROID_ORIGIN })).status).toBe(200);
});

test('an address’s rate limit does not block its passkey', async () => {
  const requestCode = () => guest.post('/auth/request-code', { email: steward.email });
  for (let count = 0; count < 10; count += 1) await requestCode();
  expect((await requestCode()).status).toBe(429);
  expect((await signInWithPasskey()).status).toBe(200);
});

test.each([{ origin: 'https://other.example.org' }, { isVerified: false }])(
  'an assertion with %j is rejected',
  async (overrides) => {
    expect((await signInWithPasskey(overrides)).status).toBe(400);
  },
);

test('an assertion with another message’s signature is rejected', async () => {
  const assertion = await buildAssertion();
  assertion.credential.response.signature = (await buildAssertion()).credential.response.signature;
  expect((await postAssertion(assertion)).status).toBe(400);
});

test('an assertion cannot be replayed', async () => {
  const assertion = await buildAssertion();
  await postAssertion(assertion);
  expect((await postAssertion(assertion)).body.error.code).toBe('code_expired');
});

test('a challenge expires after five minutes', async () => {
  const assertion = await buildAssertion();
  server.setTime(toEventInstant('12:06'));
  expect((await postAssertion(assertion)).body.error.code).toBe('code_expired');
});

test.each([undefined, null, 'text', { id: '\0' }])(
  'the credential %j is a 400',
  async (credential) => {
    expect((await postAssertion({ ...(await buildAssertion()), credential })).status).toBe(400);
  },
);

test('a deactivated account’s passkey is refused', async () => {
  await admin.ok.patch(`/users/${steward.id}`, { active: false });
  expect((await signInWithPasskey()).body.error.code).toBe('no_account');
});

test('signing out everywhere removes passkeys', async () => {
  await admin.ok.post(`/users/${steward.id}/sign-out`);
  expect((await signInWithPasskey()).status).toBe(400);
});

test('only its owner can remove a passkey', async () => {
  expect((await admin.post(`/me/passkeys/${passkey.id}/remove`)).status).toBe(404);
});

test('a registration challenge is valid only for the account that requested it', async () => {
  const registration = await buildRegistration(steward, createSoftwareAuthenticator(ORIGIN));
  expect((await admin.post('/me/passkeys', registration)).body.error.code).toBe('code_expired');
});

test('a registered credential cannot be moved to another account', async () => {
  const registration = await buildRegistration(admin, authenticator);
  expect((await admin.post('/me/passkeys', registration)).status).toBe(409);
});

test('the Apple association file names the configured app', async () => {
  const { body } = await request(server.httpServer).get('/.well-known/apple-app-site-association');
  expect(body).toEqual({ webcredentials: { apps: ['ABCDE12345.uk.tabard.app'] } });
});

test('the Android association file names the configured app', async () => {
  const { body } = await request(server.httpServer).get('/.well-known/assetlinks.json');
  expect(body).toMatchObject([
    { target: { package_name: 'uk.tabard.app', sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
});
