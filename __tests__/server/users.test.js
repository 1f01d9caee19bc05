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
