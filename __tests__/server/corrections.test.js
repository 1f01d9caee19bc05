import { createEventFixture, toEventInstant } from '../../test-utils/server/fixtures.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

const server = setUpTestServer();

async function createCorrectionFixture() {
  const fixture = await createEventFixture(server);
  const { admin, steward, event } = fixture;
  const shift = await fixture.saveShift();

  function checkIn(time) {
    server.setTime(toEventInstant(time));
    return steward.ok.postFieldWrite('/attendance', { shiftId: shift.id, action: 'check_in' });
  }

  function postCorrection(overrides, agent = admin) {
    server.setTime(toEventInstant('09:00', 2));
    return agent.post('/corrections', {
      shiftId: shift.id,
      userId: steward.id,
      action: 'arrived',
      occurredAt: toEventInstant('18:30'),
      reason: 'Paper sheet',
      ...overrides,
    });
  }

  const getPastBoard = (time) =>
    admin.ok.get(`/events/${event.id}/board?at=${toEventInstant(time)}`);

  return { ...fixture, shift, checkIn, postCorrection, getPastBoard };
}

test('an added time is on the board with its author, reason and flag', async () => {
  const { postCorrection, getBoardRows } = await createCorrectionFixture();
  await postCorrection();
  expect(await getBoardRows()).toMatchObject([
    {
      checkInAt: toEventInstant('18:30'),
      entries: [{ actorName: 'Sam Okafor', reason: 'Paper sheet', flags: ['correction'] }],
    },
  ]);
});

test('a corrected time takes effect, and the original entry stays', async () => {
  const { checkIn, postCorrection, getBoardRows } = await createCorrectionFixture();
  const original = await checkIn('17:40');
  await postCorrection({ voidedEntryId: original.id });
  expect(await getBoardRows()).toMatchObject([
    {
      checkInAt: toEventInstant('18:30'),
      entries: [{ occurredAt: toEventInstant('17:40') }, { voidedEntryId: original.id }],
    },
  ]);
});

test('looking back between the original and the corrected time ignores the original', async () => {
  const { checkIn, postCorrection, getPastBoard } = await createCorrectionFixture();
  const original = await checkIn('17:40');
  const { body: firstCorrection } = await postCorrection({
    voidedEntryId: original.id,
    occurredAt: toEventInstant('17:50'),
  });
  await postCorrection({ voidedEntryId: firstCorrection.id });
  expect(await getPastBoard('18:00')).toMatchObject({
    items: [{ status: 'expected' }],
    itemDetails: [{ wasCorrectedLater: true }],
  });
});

test('an entry can be struck out', async () => {
  const { checkIn, postCorrection, getBoardRows } = await createCorrectionFixture();
  const original = await checkIn('17:40');
  await postCorrection({ action: 'undo', voidedEntryId: original.id });
  expect(await getBoardRows()).toMatchObject([{ status: 'expected', checkInAt: null }]);
});

test('an added time takes the post that was booked at that time', async () => {
  const { shift, otherPost, saveShift, postCorrection } = await createCorrectionFixture();
  server.setTime(toEventInstant('20:00'));
  await saveShift({ ...shift, postId: otherPost.id });
  expect((await postCorrection()).body).toMatchObject({
    postName: 'Gate 4',
    flags: ['correction'],
  });
});

test('a person who is booked and entered afterwards appears when looking back', async () => {
  const { captain, saveShift, postCorrection, getPastBoard } = await createCorrectionFixture();
  const openSlot = await saveShift({ userId: null });
  server.setTime(toEventInstant('08:00', 2));
  await saveShift({ ...openSlot, userId: captain.id });
  await postCorrection({ shiftId: openSlot.id, userId: captain.id });

  const rows = (await getPastBoard('19:00')).items.filter((row) => row.shiftId === openSlot.id);
  expect(rows).toMatchObject([{ name: 'Carys Morgan', status: 'arrived', removed: false }]);
});

test('one of two concurrent corrections of an entry is refused', async () => {
  const { checkIn, postCorrection } = await createCorrectionFixture();
  const { id: voidedEntryId } = await checkIn('17:40');
  const responses = await Promise.all([
    postCorrection({ voidedEntryId }),
    postCorrection({ voidedEntryId }),
  ]);
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test.each([
  ['a blank reason', { reason: '  ' }, { reason: 'Give a reason. It is kept in the record.' }],
  ['no time', { occurredAt: null }, { occurredAt: 'Enter the time.' }],
  [
    'a future time',
    { occurredAt: toEventInstant('09:01', 2) },
    { occurredAt: 'That time hasn’t happened yet.' },
  ],
  [
    'a date a week before the shift',
    { occurredAt: toEventInstant('18:00', -7) },
    { occurredAt: 'That is more than a day from this shift. Check the date.' },
  ],
])('a correction with %s is refused', async (description, overrides, expectedFields) => {
  const { postCorrection } = await createCorrectionFixture();
  expect((await postCorrection(overrides)).body.error.fields).toEqual(expectedFields);
});

test('an entry of another shift cannot be voided', async () => {
  const otherEntry = await (await createCorrectionFixture()).checkIn('17:40');
  const { postCorrection } = await createCorrectionFixture();
  expect((await postCorrection({ voidedEntryId: otherEntry.id })).status).toBe(404);
});

test('a captain cannot correct a time', async () => {
  const { captain, postCorrection } = await createCorrectionFixture();
  expect((await postCorrection({}, captain)).status).toBe(403);
});

test('an admin of another organisation cannot correct a time', async () => {
  const { postCorrection } = await createCorrectionFixture();
  expect((await postCorrection({}, await server.createAdmin())).status).toBe(404);
});
