import { getDisplayStatus } from '../../rules/attendance.js';
import { createEventFixture, toEventInstant } from '../../test-utils/server/fixtures.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

const server = setUpTestServer();
const getOwnShifts = async (agent) => (await agent.ok.get('/me/shifts')).items;
const markSeen = (agent, { id, version }) => agent.ok.post(`/me/shifts/${id}/seen`, { version });
const getSortedStatuses = (responses) => responses.map(({ status }) => status).sort();

test('a booking appears in the steward’s shifts with its names', async () => {
  const { steward, saveShift } = await createEventFixture(server);
  await saveShift();
  await saveShift({ userId: null });
  expect(await getOwnShifts(steward)).toMatchObject([
    {
      eventName: 'Town v Rovers',
      venueName: 'Aldermoor Park',
      postName: 'Gate 4',
      captainName: 'Carys Morgan',
      start: toEventInstant('18:00'),
      version: 1,
      seenByUser: false,
    },
  ]);
});

test('an overlap rejects the whole save and names the user', async () => {
  const { buildShift, postRota, saveShift, getBoardRows } = await createEventFixture(server);
  await saveShift();
  const { status, body } = await postRota([
    buildShift({ userId: null }),
    buildShift({ start: toEventInstant('21:00'), end: toEventInstant('23:00') }),
  ]);
  expect(status).toBe(409);
  expect(body.error.message).toMatch(/^Asha Patel can’t/);
  expect(await getBoardRows()).toHaveLength(1);
});

test('back-to-back shifts are allowed', async () => {
  const { buildShift, postRota, saveShift } = await createEventFixture(server);
  const { end } = await saveShift();
  const response = await postRota([buildShift({ start: end, end: toEventInstant('23:00') })]);
  expect(response.status).toBe(200);
});

test('two users can swap shifts in one save', async () => {
  const { captain, steward, postRota, saveShift } = await createEventFixture(server);
  const first = await saveShift({ userId: steward.id });
  const second = await saveShift({ userId: captain.id });
  const { body } = await postRota([
    { ...first, userId: captain.id },
    { ...second, userId: steward.id },
  ]);
  expect(body.items.map(({ userId }) => userId)).toEqual([captain.id, steward.id]);
});

test('concurrent saves cannot double-book a user', async () => {
  const { buildShift, postRota } = await createEventFixture(server);
  const responses = await Promise.all([postRota([buildShift()]), postRota([buildShift()])]);
  expect(getSortedStatuses(responses)).toEqual([200, 409]);
});

test('concurrent edits of one shift cannot overwrite each other', async () => {
  const { otherPost, saveShift, postRota } = await createEventFixture(server);
  const shift = await saveShift();
  const responses = await Promise.all([
    postRota([{ ...shift, postId: otherPost.id }]),
    postRota([{ ...shift, end: toEventInstant('23:00') }]),
  ]);
  expect(getSortedStatuses(responses)).toEqual([200, 409]);
  const { error } = responses.find(({ ok }) => !ok).body;
  expect(error.message).toMatch(/Someone else has changed Gate/);
});

test('marking an old version as seen leaves the newer change unseen', async () => {
  const { steward, otherPost, saveShift } = await createEventFixture(server);
  const original = await saveShift();
  await saveShift({ ...original, postId: otherPost.id });
  await markSeen(steward, original);
  expect(await getOwnShifts(steward)).toMatchObject([{ seenByUser: false }]);
});

test('consecutive changes keep the values that the steward last saw', async () => {
  const { steward, otherPost, saveShift } = await createEventFixture(server);
  const original = await saveShift();
  await markSeen(steward, original);
  const moved = await saveShift({ ...original, postId: otherPost.id });
  await saveShift({ ...moved, start: toEventInstant('17:00') });
  expect(await getOwnShifts(steward)).toMatchObject([
    { previous: { postName: 'Gate 4', start: original.start } },
  ]);
});

test('saving an unchanged shift keeps its version and seen state', async () => {
  const { steward, saveShift } = await createEventFixture(server);
  const shift = await saveShift();
  await markSeen(steward, shift);
  await saveShift(shift);
  expect(await getOwnShifts(steward)).toMatchObject([{ seenByUser: true, version: 1 }]);
});

test.each([{ cancelled: true }, { userId: null }])(
  'a shift removed with %j is listed until the steward has seen it',
  async (change) => {
    const { steward, saveShift } = await createEventFixture(server);
    await saveShift({ ...(await saveShift()), ...change });
    const [shift] = await getOwnShifts(steward);
    expect(shift.removed).toBe(true);
    await markSeen(steward, shift);
    expect(await getOwnShifts(steward)).toEqual([]);
  },
);

test('Relief: reassigning a shift in progress splits it, and the replacement is not late', async () => {
  const { steward, createUser, saveShift, getBoardRows } = await createEventFixture(server);
  const replacement = await createUser('Ben Hughes');
  const shift = await saveShift();
  const checkInAt = toEventInstant('17:55');
  const handoverAt = toEventInstant('20:00');
  const checkOutAt = toEventInstant('20:05');

  server.setTime(checkInAt);
  await steward.ok.postFieldWrite('/attendance', { shiftId: shift.id, action: 'check_in' });
  server.setTime(handoverAt);
  await saveShift({ ...shift, userId: replacement.id });
  server.setTime(checkOutAt);
  await steward.ok.postFieldWrite('/attendance', { shiftId: shift.id, action: 'check_out' });

  const rows = await getBoardRows();
  expect(rows).toMatchObject([
    { name: 'Asha Patel', end: handoverAt, checkInAt, checkOutAt },
    { name: 'Ben Hughes', start: handoverAt, end: shift.end, checkInAt: null },
  ]);
  expect(getDisplayStatus(rows[1], checkOutAt)).toBe('expected');
});

test('filling an open slot in progress books only the rest of it', async () => {
  const { steward, saveShift, getBoardRows } = await createEventFixture(server);
  const slot = await saveShift({ userId: null });
  const filledAt = toEventInstant('20:00');

  server.setTime(filledAt);
  await saveShift({ ...slot, userId: steward.id });

  expect(await getBoardRows()).toMatchObject([
    { userId: null, start: slot.start, end: filledAt },
    { userId: steward.id, start: filledAt, end: slot.end },
  ]);
});

test('a slot that is filled in progress counts as one filled shift', async () => {
  const { admin, event, steward, saveShift } = await createEventFixture(server);
  const slot = await saveShift({ userId: null });
  server.setTime(toEventInstant('20:00'));
  await saveShift({ ...slot, userId: steward.id });

  const totals = { shiftCount: 1, filledCount: 1 };
  expect(await admin.ok.get(`/events/${event.id}`)).toMatchObject({ ...totals, teams: [totals] });
});

test.each(['postId', 'teamId', 'userId', 'id'])(
  'a %s from another organisation returns 404',
  async (field) => {
    const { buildShift, postRota } = await createEventFixture(server);
    const otherOrganisation = await createEventFixture(server);
    const foreignShift = await otherOrganisation.saveShift();
    const response = await postRota([buildShift({ [field]: foreignShift[field] })]);
    expect(response.status).toBe(404);
  },
);
