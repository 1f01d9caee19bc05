import { createEventFixture, toEventInstant } from '../../test-utils/server/fixtures.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

const server = setUpTestServer();

async function createFixture() {
  const fixture = await createEventFixture(server, { date: '2027-07-17' });
  const { admin, steward, event } = fixture;
  const answersPath = `/events/${event.id}/availability`;
  return {
    ...fixture,
    answersPath,
    postAnswer: (body) => steward.postFieldWrite('/availability', { eventId: event.id, ...body }),
    getAnswers: async () => (await admin.ok.get(answersPath)).items,
    postReminder: () => admin.post(`${answersPath}/reminders`),
  };
}

test('an event with no answer is listed with a null state', async () => {
  const { steward } = await createFixture();
  const { items } = await steward.ok.get('/me/availability');
  expect(items).toMatchObject([{ eventName: 'Town v Rovers', date: '2027-07-17', state: null }]);
});

test('a second answer replaces the first', async () => {
  const { steward, postAnswer, getAnswers } = await createFixture();
  await postAnswer({ state: 'available' });
  await postAnswer({ state: 'partial', from: '9.30', to: '1400', note: ' Lift home ' });
  expect(await getAnswers()).toEqual([
    { userId: steward.id, state: 'partial', from: '09:30', to: '14:00', note: 'Lift home' },
  ]);
});

test('an earlier answer that syncs late does not replace a later one', async () => {
  const { postAnswer, getAnswers } = await createFixture();
  await postAnswer({ state: 'unavailable' });
  await postAnswer({ state: 'available', deviceAt: toEventInstant('09:00') });
  expect(await getAnswers()).toMatchObject([{ state: 'unavailable' }]);
});

test('a device’s second answer replaces its first, even if its time is earlier', async () => {
  const { postAnswer, getAnswers } = await createFixture();
  await postAnswer({ state: 'available', sequenceNumber: 1 });
  await postAnswer({ state: 'unavailable', sequenceNumber: 2, deviceAt: toEventInstant('11:59') });
  expect(await getAnswers()).toMatchObject([{ state: 'unavailable' }]);
});

test.each([
  [{ state: 'partial', from: '09:00' }, 'to'],
  [{ state: 'partial', from: '25:00', to: '12:00' }, 'from'],
  [{ state: 'partial', from: '09:00', to: '09:00' }, 'to'],
  [{ state: 'maybe' }, 'state'],
])('the answer %j is refused at the field "%s"', async (answer, fieldName) => {
  const { postAnswer } = await createFixture();
  const { status, body } = await postAnswer(answer);
  expect([status, Object.keys(body.error.fields)]).toEqual([400, [fieldName]]);
});

test('a locked rota refuses an answer and keeps the stored one', async () => {
  const { admin, event, postAnswer, getAnswers } = await createFixture();
  await postAnswer({ state: 'available' });
  await admin.ok.patch(`/events/${event.id}`, { rotaLocked: true });
  const { body } = await postAnswer({ state: 'unavailable' });
  expect(body.error.code).toBe('rota_locked');
  expect(await getAnswers()).toMatchObject([{ state: 'available' }]);
});

test('an answer for a date that the event no longer has is refused', async () => {
  const { postAnswer } = await createFixture();
  const { body } = await postAnswer({ state: 'available', date: '2027-07-16' });
  expect(body.error.message).toContain('has moved to Sat 17 Jul');
});

test('an answer changes the ETag of the event’s answers', async () => {
  const { admin, answersPath, postAnswer } = await createFixture();
  const initialResponse = await admin.get(answersPath);
  await postAnswer({ state: 'available' });
  expect((await admin.get(answersPath)).headers.etag).not.toBe(initialResponse.headers.etag);
});

test('only the organisation’s admins can read the answers', async () => {
  const { captain, answersPath } = await createFixture();
  const otherAdmin = await server.createAdmin();
  expect((await captain.get(answersPath)).status).toBe(403);
  expect((await otherAdmin.get(answersPath)).status).toBe(404);
});

test('a reminder goes only to staff who have not answered', async () => {
  const { captain, postAnswer, postReminder } = await createFixture();
  await postAnswer({ state: 'unavailable' });
  await postReminder();
  await server.runJobs();
  const reminders = server.sentMail.filter(({ subject }) => subject.startsWith('Can you work'));
  expect(reminders).toMatchObject([{ to: captain.email }]);
});

test('a second reminder is refused for an hour', async () => {
  const { postReminder } = await createFixture();
  await postReminder();
  expect((await postReminder()).status).toBe(409);
  server.setTime(toEventInstant('13:00'));
  expect((await postReminder()).status).toBe(200);
});

test('a time that the spring clock change skips is refused', async () => {
  const { steward, event } = await createEventFixture(server, { date: '2028-03-25' });
  const answer = { eventId: event.id, state: 'partial', from: '18:00', to: '01:30' };
  const { body } = await steward.postFieldWrite('/availability', answer);
  expect(body.error.fields).toEqual({ to: expect.stringContaining('clocks go forward') });
});
