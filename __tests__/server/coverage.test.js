import { createEventFixture, toEventInstant } from '../../test-utils/server/fixtures.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

const server = setUpTestServer();

async function createStaffedPost() {
  const fixture = await createEventFixture(server);
  const colleague = await fixture.createUser('Ben Hughes');
  const ownShift = await fixture.saveShift();
  const colleagueShift = await fixture.saveShift({ userId: colleague.id });
  await fixture.saveShift({ userId: null });
  server.setTime(toEventInstant('17:30'));
  await colleague.ok.postFieldWrite('/attendance', {
    shiftId: colleagueShift.id,
    action: 'check_in',
  });
  return { ...fixture, ownShift, colleagueShift, path: `/events/${fixture.event.id}/coverage` };
}

test('a steward gets anonymous counts, and the id of their own shift only', async () => {
  const { steward, ownShift, path } = await createStaffedPost();
  const { postId, start, end } = ownShift;
  expect((await steward.ok.get(path)).items).toEqual([
    { postId, start, end, shiftId: ownShift.id, neededCount: 1, presentCount: 0 },
    { postId, start, end, shiftId: null, neededCount: 2, presentCount: 1 },
  ]);
});

test('a captain gets the id of every shift in their team', async () => {
  const { captain, path } = await createStaffedPost();
  const { items } = await captain.ok.get(path);
  expect(items.map(({ shiftId }) => shiftId)).toEqual(Array(3).fill(expect.any(String)));
});

test('a replacement is not counted as present because the former assignee was', async () => {
  const { captain, steward, colleagueShift, saveShift, path } = await createStaffedPost();
  await saveShift({ ...colleagueShift, userId: captain.id });
  const { items } = await steward.ok.get(path);
  expect(items.map(({ presentCount }) => presentCount)).toEqual([0, 0]);
});

test('a steward who is not booked on the event gets 403', async () => {
  const { createUser, path } = await createStaffedPost();
  const unbookedSteward = await createUser('Chloe Barker');
  expect((await unbookedSteward.get(path)).status).toBe(403);
});

test.each(['coverage', 'log', 'readiness', `board?at=${toEventInstant('12:00')}`])(
  'an admin of another organisation gets 404 from %s',
  async (resource) => {
    const { event } = await createEventFixture(server);
    const otherAdmin = await server.createAdmin();
    expect((await otherAdmin.get(`/events/${event.id}/${resource}`)).status).toBe(404);
  },
);
