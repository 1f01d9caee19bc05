import { createEventFixture, toEventInstant } from '../../test-utils/server/fixtures.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

const server = setUpTestServer();

async function createLogFixture() {
  const fixture = await createEventFixture(server);
  const steward = await fixture.createUser('Siân Glyndŵr');
  const shift = await fixture.saveShift({ userId: steward.id });
  server.setTime(toEventInstant('17:50'));
  await steward.ok.postFieldWrite('/attendance', { shiftId: shift.id, action: 'check_in' });
  const getLog = (filter) =>
    fixture.admin.ok.get(`/events/${fixture.event.id}/log?${new URLSearchParams(filter)}`);
  return { ...fixture, getLog };
}

test('entries are described in words, latest first', async () => {
  const { getLog } = await createLogFixture();
  expect((await getLog()).items).toMatchObject([
    { action: 'Checked in', name: 'Siân Glyndŵr', postName: 'Gate 4' },
    { action: 'Shift booked', actorName: 'Sam Okafor' },
  ]);
});

test('`at` excludes later entries', async () => {
  const { getLog } = await createLogFixture();
  const { items } = await getLog({ at: toEventInstant('17:00') });
  expect(items).toMatchObject([{ action: 'Shift booked' }]);
});

test('a search ignores case, accents and word order', async () => {
  const { getLog } = await createLogFixture();
  const { items } = await getLog({ search: 'GLYNDWR checked sian' });
  expect(items).toMatchObject([{ action: 'Checked in' }]);
});

test('pages return each entry once when many share an instant', async () => {
  const { buildShift, postRota, getLog } = await createLogFixture();
  await postRota(Array.from({ length: 150 }, () => buildShift({ userId: null })));
  const firstPage = await getLog();
  const secondPage = await getLog({ beforeId: firstPage.nextBeforeId });

  const ids = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
  expect([ids.length, new Set(ids).size, secondPage.nextBeforeId]).toEqual([152, 152, null]);
});
