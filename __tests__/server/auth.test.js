import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { jest } from '@jest/globals';
import { createEventFixture, toEventInstant } from '../../test-utils/server/fixtures.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

const server = setUpTestServer();

const postCodeRequest = (email) => server.createAgent().post('/auth/request-code', { email });
const verifyCode = (credentials) => server.createAgent().post('/auth/verify-code', credentials);
const getErrorCode = async (request) => (await request).body.error?.code;

async function requestCode(email) {
  const { body } = await postCodeRequest(email);
  const { text } = server.sentMail.findLast(({ to }) => to === email.trim().toLowerCase());
  return { requestId: body.requestId, code: /\d{8}/.exec(text)[0] };
}

const alterCode = ({ requestId, code }) => ({
  requestId,
  code: code.replace(/^\d/, (digit) => (Number(digit) + 1) % 10),
});

test('an e-mailed code signs in, ignoring case and spaces in the input', async () => {
  const admin = await server.createAdmin();
  const { requestId, code } = await requestCode(`  ${admin.email.toUpperCase()} `);
  const { body } = await verifyCode({ requestId, code: `${code.slice(0, 4)} ${code.slice(4)}` });
  expect(await server.createAgent(body).ok.get('/me')).toMatchObject({ id: admin.id });
});

test('a code cannot be used twice', async () => {
  const { email } = await server.createAdmin();
  const credentials = await requestCode(email);
  await verifyCode(credentials);
  expect(await getErrorCode(verifyCode(credentials))).toBe('code_expired');
});

test('an unknown address gets 404 and no e-mail', async () => {
  const { status, body } = await postCodeRequest('stranger@example.org');
  expect(status).toBe(404);
  expect(body.error).toEqual({
    code: 'no_account',
    message: 'No account found. Ask your overseer for access.',
  });
  expect(server.sentMail).toEqual([]);
});

test('a code allows five attempts, even when they are concurrent', async () => {
  const { email } = await server.createAdmin();
  const credentials = await requestCode(email);
  const errorCodes = await Promise.all(
    Array.from({ length: 8 }, () => getErrorCode(verifyCode(alterCode(credentials)))),
  );
  expect(errorCodes.filter((code) => code === 'wrong_code')).toHaveLength(5);
  expect(await getErrorCode(verifyCode(credentials))).toBe('code_expired');
});

test('failed attempts on one request do not affect another for the same address', async () => {
  const { email } = await server.createAdmin();
  const first = await requestCode(email);
  const second = await requestCode(email);
  for (let attempt = 0; attempt < 6; attempt += 1) await verifyCode(alterCode(second));
  expect((await verifyCode(first)).status).toBe(200);
});

test('a code expires after ten minutes', async () => {
  const { email } = await server.createAdmin();
  const credentials = await requestCode(email);
  server.setTime(toEventInstant('12:11'));
  expect(await getErrorCode(verifyCode(credentials))).toBe('code_expired');
});

test('the eleventh code request for one address is rate limited', async () => {
  const { email } = await server.createAdmin();
  for (let count = 0; count < 10; count += 1) await requestCode(email);
  expect((await postCodeRequest(email)).status).toBe(429);
});

test('an address with two accounts selects an organisation after verification', async () => {
  const email = `${randomUUID()}@example.org`;
  await server.createAdmin({ orgName: 'Arena', email });
  const secondAccount = await server.createAdmin({ orgName: 'Racecourse', email });
  const credentials = await requestCode(email);

  const { organisations } = (await verifyCode(credentials)).body;
  expect(organisations.map(({ name }) => name)).toEqual(['Arena', 'Racecourse']);
  const { body } = await verifyCode({ ...credentials, orgId: organisations[1].id });
  expect(body.user.id).toBe(secondAccount.id);
});

test('an SMTP failure returns mail_unavailable', async () => {
  const { email } = await server.createAdmin();
  jest.spyOn(server.services.mailer, 'send').mockRejectedValueOnce(new Error('ECONNREFUSED'));
  expect(await getErrorCode(postCodeRequest(email))).toBe('mail_unavailable');
});

test('requests during an SMTP outage do not count against the address', async () => {
  const { email } = await server.createAdmin();
  const send = jest
    .spyOn(server.services.mailer, 'send')
    .mockRejectedValue(new Error('ECONNREFUSED'));
  for (let count = 0; count < 10; count += 1) await postCodeRequest(email);
  send.mockRestore();
  expect((await postCodeRequest(email)).status).toBe(200);
});

describe('one IP address', () => {
  const CONCURRENT_SIGN_IN_COUNT = 25;

  afterEach(() => server.db('rate_limits').delete());

  async function signInWithTypos({ email }) {
    await postCodeRequest(`x${email}`).expect(404);
    const credentials = await requestCode(email);
    await verifyCode(alterCode(credentials)).expect(400);
    return (await verifyCode(credentials)).body.user?.id;
  }

  test('signs in 500 stewards who each mistype their address and their code', async () => {
    const { orgId } = await server.createAdmin();
    const users = Array.from({ length: 500 }, () => ({
      id: randomUUID(),
      orgId,
      name: 'Asha Patel',
      email: `${randomUUID()}@example.org`,
      role: 'steward',
    }));
    await server.db('users').insert(users);
    const signedInIds = await Readable.from(users)
      .map(signInWithTypos, { concurrency: CONCURRENT_SIGN_IN_COUNT })
      .toArray();
    expect([...signedInIds]).toEqual(users.map((user) => user.id));
  });

  test.each([
    [4999, 404],
    [5000, 429],
  ])('after %i failures gets %i', async (failureCount, expectedStatus) => {
    await postCodeRequest('stranger@example.org');
    await server.db('rate_limits').whereLike('key', 'failure:%').update({ points: failureCount });
    expect((await postCodeRequest('stranger@example.org')).status).toBe(expectedStatus);
  });
});

test('a token expires 90 days after its last use', async () => {
  const admin = await server.createAdmin();
  const statuses = [];
  for (const dayOffset of [89, 178, 269]) {
    server.setTime(toEventInstant('12:00', dayOffset));
    statuses.push((await admin.get('/me')).status);
  }
  expect(statuses).toEqual([200, 200, 401]);
});

test('signing out revokes the token', async () => {
  const admin = await server.createAdmin();
  await admin.ok.post('/auth/sign-out');
  expect(await getErrorCode(admin.get('/me'))).toBe('signed_out');
});

test('a deactivated user’s token returns account_deactivated', async () => {
  const { admin, steward } = await createEventFixture(server);
  await admin.ok.patch(`/users/${steward.id}`, { active: false });
  expect(await getErrorCode(steward.get('/me/shifts'))).toBe('account_deactivated');
});

test('reactivation does not restore old tokens', async () => {
  const { admin, steward } = await createEventFixture(server);
  await admin.ok.patch(`/users/${steward.id}`, { active: false });
  await admin.ok.patch(`/users/${steward.id}`, { active: true });
  expect(await getErrorCode(steward.get('/me/shifts'))).toBe('signed_out');
});

test('codes and tokens appear in neither the database nor the log', async () => {
  const { email } = await server.createAdmin();
  const credentials = await requestCode(email);
  const codeRows = await server.db('sign_in_codes');
  await verifyCode(alterCode(credentials));
  const { token } = (await verifyCode(credentials)).body;

  const storedText = JSON.stringify([codeRows, await server.db('sessions'), server.logLines]);
  for (const secret of [credentials.code, credentials.requestId, token]) {
    expect(storedText).not.toContain(secret);
  }
});
