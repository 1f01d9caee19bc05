import { randomUUID } from 'node:crypto';
import { addDaysToDate, buildInterval } from '../../rules/time.js';
import { createEventFixture, EVENT_DATE } from '../../test-utils/server/fixtures.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

const server = setUpTestServer();
const NOBODY_AVAILABLE = 'Nobody has said they are available for the whole slot.';

/** An event with one open slot from 18:00 to 22:00. `answer` is the steward's availability. */
async function createPlanningFixture(answer = { state: 'available' }) {
  const fixture = await createEventFixture(server);
  const { admin, captain, steward, event, venue, buildShift } = fixture;
  const rotaPath = `/events/${event.id}/rota`;
  if (answer) await steward.ok.postFieldWrite('/availability', { eventId: event.id, ...answer });

  async function bookOtherEvent(dayOffset, startTime, endTime, overrides) {
    const date = addDaysToDate(EVENT_DATE, dayOffset);
    const { id: eventId } = await admin.ok.post('/events', {
      venueId: venue.id,
      name: 'Cup',
      date,
    });
    const team = await admin.ok.post('/teams', { eventId, name: 'South', captainId: captain.id });
    const interval = buildInterval(date, startTime, endTime);
    const shifts = [buildShift({ teamId: team.id, ...interval, ...overrides })];
    await admin.ok.post(`/events/${eventId}/rota`, { shifts });
  }

  const getSuggestion = () => admin.ok.get(`${rotaPath}/suggestion`);
  return {
    ...fixture,
    rotaPath,
    slot: await fixture.saveShift({ userId: null }),
    bookOtherEvent,
    getSuggestion,
    getReason: async () => (await getSuggestion()).unfilled[0]?.reason,
  };
}

test('an available person is suggested, and nothing is saved', async () => {
  const { slot, steward, getSuggestion, getBoardRows } = await createPlanningFixture();
  const items = [{ shiftId: slot.id, userId: steward.id }];
  expect(await getSuggestion()).toEqual({ items, unfilled: [] });
  expect(await getBoardRows()).toMatchObject([{ userId: null }]);
});

test.each([
  ['has not answered', null],
  ['is unavailable', { state: 'unavailable' }],
  ['is available for part of the slot', { state: 'partial', from: '18:00', to: '21:59' }],
])('a person who %s is not suggested', async (name, answer) => {
  const { getReason } = await createPlanningFixture(answer);
  expect(await getReason()).toBe(NOBODY_AVAILABLE);
});

test('partial availability that ends after midnight covers an evening slot', async () => {
  const answer = { state: 'partial', from: '18:00', to: '02:00' };
  const { getSuggestion } = await createPlanningFixture(answer);
  expect((await getSuggestion()).items).toHaveLength(1);
});

test('a deactivated person is not suggested', async () => {
  const { admin, steward, getReason } = await createPlanningFixture();
  await admin.ok.patch(`/users/${steward.id}`, { active: false });
  expect(await getReason()).toBe(NOBODY_AVAILABLE);
});

test('a person is not suggested for hours that they cannot make', async () => {
  const { steward, slot, saveShift, getReason } = await createPlanningFixture();
  const shift = await saveShift({ ...slot, userId: steward.id });
  await steward.ok.postFieldWrite('/absences', { shiftId: shift.id, reason: 'Unwell' });
  await saveShift({ ...shift, userId: null });
  expect(await getReason()).toBe(NOBODY_AVAILABLE);
});

test.each([
  ['on the day', '2026-07-10', undefined],
  ['the day before', '2026-07-09', 'Nobody who is available holds Fire Marshal on the day.'],
])('a licence that expires %s is judged on the day of the slot', async (name, issuedOn, reason) => {
  const { admin, steward, post, getReason } = await createPlanningFixture();
  server.setTime('2027-07-01T12:00:00Z');
  const fields = { name: 'Fire Marshal', validityMonths: 12 };
  const { id: typeId } = await admin.ok.post('/certificate-types', fields);
  await admin.ok.patch(`/posts/${post.id}`, { requiredTypeIds: [typeId] });
  await steward.ok.postFieldWrite('/certificates', { typeId, number: '1', issuedOn });
  expect(await getReason()).toBe(reason);
});

test.each([
  ['an overlap', [0, '12:00', '18:01'], 0],
  ['a back-to-back shift', [0, '12:00', '18:00'], 1],
  ['10 h 59 of rest before', [-1, '22:00', '07:01'], 0],
  ['11 h of rest before', [-1, '22:00', '07:00'], 1],
  ['10 h 59 of rest after', [1, '08:59', '12:00'], 0],
])('with %s at another event, %j, %i people are suggested', async (name, booking, count) => {
  const { bookOtherEvent, getSuggestion } = await createPlanningFixture();
  await bookOtherEvent(...booking);
  expect((await getSuggestion()).items).toHaveLength(count);
});

test('a slot that has ended is left open', async () => {
  const { slot, getReason } = await createPlanningFixture();
  server.setTime(slot.end);
  expect(await getReason()).toBe('This slot has already ended.');
});

test('the usual post is derived from earlier events', async () => {
  const { otherPost, saveShift, bookOtherEvent, getSuggestion } = await createPlanningFixture();
  const interval = buildInterval(EVENT_DATE, '19:00', '22:00');
  const usualSlot = await saveShift({ userId: null, postId: otherPost.id, ...interval });
  await bookOtherEvent(-7, '13:00', '18:00', { postId: otherPost.id });
  expect((await getSuggestion()).items).toMatchObject([{ shiftId: usualSlot.id }]);
});

test('staged shifts override stored ones', async () => {
  const { admin, steward, slot, rotaPath, buildShift } = await createPlanningFixture();
  const newSlot = buildShift({ userId: null });
  const shifts = [{ ...slot, cancelled: true }, newSlot];
  expect(await admin.ok.post(`${rotaPath}/suggestion`, { shifts })).toEqual({
    items: [{ shiftId: newSlot.id, userId: steward.id }],
    unfilled: [],
  });
});

test.each(['postId', 'userId'])('a staged shift with an unknown %s is a 404', async (field) => {
  const { admin, rotaPath, buildShift } = await createPlanningFixture();
  const shifts = [buildShift({ [field]: randomUUID() })];
  expect((await admin.post(`${rotaPath}/suggestion`, { shifts })).status).toBe(404);
});

test.each(['people', 'unseen-removals', 'suggestion'])(
  'only the organisation’s admins can read %s',
  async (resource) => {
    const { captain, rotaPath } = await createPlanningFixture();
    const otherAdmin = await server.createAdmin();
    expect((await captain.get(`${rotaPath}/${resource}`)).status).toBe(403);
    expect((await otherAdmin.get(`${rotaPath}/${resource}`)).status).toBe(404);
  },
);

test('a booking at another event changes the ETag of the people list', async () => {
  const { admin, steward, rotaPath, bookOtherEvent } = await createPlanningFixture();
  const { headers } = await admin.get(`${rotaPath}/people`);
  await bookOtherEvent(1, '08:00', '12:00');
  const { body } = await admin.get(`${rotaPath}/people`).set('If-None-Match', headers.etag);
  const { bookings } = body.items.find(({ id }) => id === steward.id);
  expect(bookings).toMatchObject([{ eventName: 'Cup' }]);
});

test('a removal is listed until the person has seen it', async () => {
  const { admin, steward, rotaPath, saveShift } = await createPlanningFixture();
  const { id, version } = await saveShift({ ...(await saveShift()), userId: null });
  const listRemovals = async () => (await admin.ok.get(`${rotaPath}/unseen-removals`)).items;
  expect(await listRemovals()).toMatchObject([{ shiftId: id, userId: steward.id }]);
  await steward.ok.post(`/me/shifts/${id}/seen`, { version });
  expect(await listRemovals()).toEqual([]);
});
