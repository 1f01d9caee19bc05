import { createEventFixture, toEventInstant } from '../../test-utils/server/fixtures.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

const server = setUpTestServer();

async function createAbsenceFixture() {
  const fixture = await createEventFixture(server);
  const shift = await fixture.saveShift();
  const path = `/events/${fixture.event.id}/absences`;
  return {
    ...fixture,
    shift,
    path,
    reportAbsence: (overrides, agent = fixture.steward) =>
      agent.postFieldWrite('/absences', { shiftId: shift.id, reason: 'Unwell', ...overrides }),
    listAbsences: async (agent = fixture.admin) => (await agent.ok.get(path)).items,
  };
}

test('an absence reaches control after the rota is locked', async () => {
  const { admin, event, shift, reportAbsence, listAbsences } = await createAbsenceFixture();
  await admin.ok.patch(`/events/${event.id}`, { rotaLocked: true });
  await reportAbsence();
  expect(await listAbsences()).toMatchObject([
    { shiftId: shift.id, userId: shift.userId, reason: 'Unwell' },
  ]);
});

test('an absence queued offline keeps its device time', async () => {
  const { reportAbsence } = await createAbsenceFixture();
  const { body } = await reportAbsence({ deviceAt: toEventInstant('09:15') });
  expect(body.reportedAt).toBe(toEventInstant('09:15'));
});

test('a captain sees only the absences of their own teams', async () => {
  const { captain, createUser, reportAbsence, listAbsences } = await createAbsenceFixture();
  await reportAbsence();
  expect(await listAbsences(captain)).toHaveLength(1);
  expect(await listAbsences(await createUser('Dev Sandhu', 'captain'))).toEqual([]);
});

test('another organisation cannot list the absences', async () => {
  const { path } = await createAbsenceFixture();
  expect((await (await server.createAdmin()).get(path)).status).toBe(404);
});

test('a report changes the ETag of the list', async () => {
  const { admin, path, reportAbsence } = await createAbsenceFixture();
  const { headers } = await admin.get(path);
  await reportAbsence();
  expect((await admin.get(path).set('If-None-Match', headers.etag)).status).toBe(200);
});

test('a blank reason is rejected', async () => {
  const { reportAbsence } = await createAbsenceFixture();
  const { body } = await reportAbsence({ reason: '  ' });
  expect(body.error.fields).toEqual({ reason: 'Say why you can’t make it.' });
});

test('only the assignee can report an absence', async () => {
  const { captain, reportAbsence } = await createAbsenceFixture();
  expect((await reportAbsence({}, captain)).status).toBe(404);
});

test('an absence is rejected once the shift has ended', async () => {
  const { shift, reportAbsence } = await createAbsenceFixture();
  server.setTime(shift.end);
  expect((await reportAbsence()).status).toBe(409);
});

test('a second report replaces the first', async () => {
  const { reportAbsence, listAbsences } = await createAbsenceFixture();
  await reportAbsence();
  await reportAbsence({ reason: 'Train cancelled' });
  expect(await listAbsences()).toMatchObject([{ reason: 'Train cancelled' }]);
});

test.each([
  ['unassigning', { userId: null }],
  ['cancelling', { cancelled: true }],
  ['postponing', { start: toEventInstant('18:00', 7), end: toEventInstant('22:00', 7) }],
])('%s the shift resolves the absence', async (name, changes) => {
  const { shift, saveShift, reportAbsence, listAbsences } = await createAbsenceFixture();
  await reportAbsence();
  await saveShift({ ...shift, ...changes });
  expect(await listAbsences()).toEqual([]);
});

test('a withdrawal removes the absence and keeps both entries in the record', async () => {
  const { steward, shift, reportAbsence, listAbsences } = await createAbsenceFixture();
  const { body: absence } = await reportAbsence();
  await steward.ok.postFieldWrite(`/absences/${absence.id}/withdraw`);
  const entries = server.db('entries').where({ shiftId: shift.id, kind: 'absence' });
  expect(await listAbsences()).toEqual([]);
  expect(await entries.orderBy('number')).toMatchObject([
    { action: 'reported', detail: { reason: 'Unwell', user: { name: 'Asha Patel' } } },
    { action: 'withdrawn', detail: { location: { postName: 'Gate 4' } } },
  ]);
});

test('a withdrawal is rejected once the assignee has been replaced', async () => {
  const { steward, captain, shift, saveShift, reportAbsence } = await createAbsenceFixture();
  const { body: absence } = await reportAbsence();
  await saveShift({ ...shift, userId: captain.id });
  const { body } = await steward.postFieldWrite(`/absences/${absence.id}/withdraw`);
  expect(body.error.message).toBe('Control has already taken you off this shift.');
});
