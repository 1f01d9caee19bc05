import { createEventFixture } from '../../test-utils/server/fixtures.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

const server = setUpTestServer();
const ITEM = { id: 'gates', text: 'Gates open freely' };

test('a new organisation has three certificate types, none required', async () => {
  const admin = await server.createAdmin();

  expect((await admin.ok.get('/certificate-types')).items).toMatchObject([
    { name: 'First Aid at Work', validityMonths: 36, requiredForRole: false },
    { name: 'Level 2 Spectator Safety', validityMonths: null, requiredForRole: false },
    {
      name: 'SIA Door Supervisor',
      validityMonths: 36,
      requiredForRole: false,
      allowOverride: true,
    },
  ]);
});

test('a steward reads the starter checklist as the admin edited it', async () => {
  const { admin, steward } = await createEventFixture(server);
  const [starter] = (await admin.ok.get('/checklist-templates')).items;
  await admin.ok.patch(`/checklist-templates/${starter.id}`, { items: [ITEM] });

  expect((await steward.ok.get('/checklist-templates')).items).toMatchObject([
    { name: 'Pre-event check', items: [ITEM] },
  ]);
});

test.each([
  ['no items', []],
  ['a blank item', [{ id: 'gates', text: ' ' }]],
  ['a repeated item id', [ITEM, ITEM]],
])('a checklist with %s is a 400', async (description, items) => {
  const admin = await server.createAdmin();

  expect((await admin.post('/checklist-templates', { name: 'Gates', items })).status).toBe(400);
});

test('a captain cannot create a checklist', async () => {
  const { captain } = await createEventFixture(server);
  const response = await captain.post('/checklist-templates', { name: 'Gates', items: [ITEM] });

  expect(response.status).toBe(403);
});

test('set-up progress counts only the caller’s organisation', async () => {
  const fixture = await createEventFixture(server);
  await fixture.saveShift();
  const newAdmin = await server.createAdmin();

  expect(Object.values(await fixture.admin.ok.get('/setup-progress'))).toEqual(Array(5).fill(true));
  expect(Object.values(await newAdmin.ok.get('/setup-progress'))).toEqual(Array(5).fill(false));
});
