import { createEventFixture } from '../../test-utils/server/fixtures.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

const server = setUpTestServer();

test('an invitation is e-mailed with the app’s URL', async () => {
  const admin = await server.createAdmin();
  await admin.ok.post('/users', { name: 'Ben Hughes', email: 'ben@example.org' });
  await server.runJobs();
  expect(server.sentMail).toMatchObject([
    { to: 'ben@example.org', text: expect.stringContaining('https://tabard.example.org') },
  ]);
});

test('a PATCH changes only the fields that it contains', async () => {
  const { admin, captain } = await createEventFixture(server);
  const updated = await admin.ok.patch(`/users/${captain.id}`, { phone: '07700 900123' });
  expect(updated).toMatchObject({ name: 'Carys Morgan', role: 'captain', phone: '07700 900123' });
});

test('a PATCH cannot blank a required field', async () => {
  const admin = await server.createAdmin();
  expect((await admin.patch(`/users/${admin.id}`, { name: '' })).status).toBe(400);
});

test('deactivation turns the user’s future shifts into open slots', async () => {
  const { admin, steward, saveShift, getBoardRows } = await createEventFixture(server);
  await saveShift();
  await admin.ok.patch(`/users/${steward.id}`, { active: false });
  expect(await getBoardRows()).toMatchObject([{ userId: null }]);
});

test.each([{ active: false }, { role: 'steward' }])(
  'the change %j is rejected for the last active admin',
  async (change) => {
    const admin = await server.createAdmin();
    expect((await admin.patch(`/users/${admin.id}`, change)).body.error.code).toBe('last_admin');
  },
);

test('an invitation can be sent again', async () => {
  const admin = await server.createAdmin();
  const user = await admin.ok.post('/users', { name: 'Ben Hughes', email: 'ben@example.org' });
  await admin.ok.post(`/users/${user.id}/invite`);
  await server.runJobs();
  expect(server.sentMail).toMatchObject([{ to: user.email }, { to: user.email }]);
});

test('a first sign-in refreshes the polled list of accounts', async () => {
  const admin = await server.createAdmin();
  const user = await admin.ok.post('/users', { name: 'Ben Hughes', email: 'ben@example.org' });
  const { headers } = await admin.get('/users');
  await server.signIn(user);

  const { body } = await admin.get('/users').set('If-None-Match', headers.etag);
  expect(body.items[0]).toMatchObject({ id: user.id, firstSignInAt: expect.any(String) });
});

test('signing out everywhere revokes every session of that user only', async () => {
  const { admin, captain, steward } = await createEventFixture(server);
  const agents = [steward, await server.signIn(steward), captain];
  await admin.ok.post(`/users/${steward.id}/sign-out`);

  const responses = await Promise.all(agents.map((agent) => agent.get('/me')));
  expect(responses.map(({ status }) => status)).toEqual([401, 401, 200]);
});

test('reactivation does not restore an earlier session', async () => {
  const { admin, steward } = await createEventFixture(server);
  await admin.ok.patch(`/users/${steward.id}`, { active: false });
  await admin.ok.patch(`/users/${steward.id}`, { active: true });
  expect((await steward.get('/me')).body.error.code).toBe('signed_out');
});

test.each(['invite', 'sign-out', 'portrait'])(
  'POST /users/:id/%s does not find another organisation’s user',
  async (operation) => {
    const [admin, otherAdmin] = [await server.createAdmin(), await server.createAdmin()];
    const path = `/users/${otherAdmin.id}/${operation}`;
    expect((await admin.post(path, { photoFileId: null })).status).toBe(404);
  },
);
