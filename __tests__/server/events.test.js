import { buildInterval } from '../../rules/time.js';
import { bookStewardElsewhere, listShifts } from '../../test-utils/server/eventHelpers.js';
import {
  createEventFixture,
  EVENT_DATE,
  toEventInstant,
} from '../../test-utils/server/fixtures.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

const server = setUpTestServer();
const NEW_DATE = '2027-07-17';
let fixture, admin, steward, event;

beforeEach(async () => {
  fixture = await createEventFixture(server);
  ({ admin, steward, event } = fixture);
});

const patchEvent = (changes) => admin.patch(`/events/${event.id}`, changes);
const listEventEntries = () =>
  server.db('entries').where({ eventId: event.id, kind: 'event' }).orderBy('number');

async function checkIn(shift) {
  server.setTime(toEventInstant('17:50'));
  await steward.ok.postFieldWrite('/attendance', { shiftId: shift.id, action: 'check_in' });
}

describe('postponing', () => {
  test('keeps London clock times across the autumn clock change', async () => {
    await fixture.saveShift(buildInterval(EVENT_DATE, '22:00', '06:00'));
    await patchEvent({ date: '2027-10-30' });

    expect(await listShifts(admin, event)).toMatchObject([
      { userId: steward.id, start: '2027-10-30T21:00:00.000Z', end: '2027-10-31T06:00:00.000Z' },
    ]);
  });

  test('changes nothing if a time falls in the spring DST gap', async () => {
    await fixture.saveShift(buildInterval(EVENT_DATE, '20:00', '01:30'));
    const { body } = await patchEvent({ date: '2028-03-25' });

    expect(body.error.fields.date).toMatch(/clocks go forward/);
    expect((await admin.ok.get(`/events/${event.id}`)).date).toBe(EVENT_DATE);
  });

  test('with only startTime retimes the shifts on the same date', async () => {
    await fixture.saveShift();
    await patchEvent({ startTime: '18:30' });

    expect(await listShifts(admin, event)).toMatchObject([
      buildInterval(EVENT_DATE, '18:30', '22:30'),
    ]);
  });

  test('reopens the shift of someone who is booked elsewhere on the new date', async () => {
    await fixture.saveShift();
    await bookStewardElsewhere(fixture, NEW_DATE);
    const { body } = await patchEvent({ date: NEW_DATE });

    expect(body.reopenedCounts.overlap).toBe(1);
    expect(await listShifts(admin, event)).toMatchObject([{ userId: null }]);
  });

  test('deletes the availability answers that were given for the old date', async () => {
    await steward.ok.postFieldWrite('/availability', { eventId: event.id, state: 'available' });
    await patchEvent({ date: NEW_DATE });

    expect((await admin.ok.get(`/events/${event.id}/availability`)).items).toEqual([]);
  });

  test('is rejected once someone has checked in', async () => {
    await checkIn(await fixture.saveShift());
    const { status, body } = await patchEvent({ date: NEW_DATE });

    expect([status, body.error.message]).toEqual([409, expect.stringMatching(/Copy this event/)]);
  });

  test('is rejected for a cancelled event', async () => {
    await patchEvent({ cancelled: true });

    expect((await patchEvent({ date: NEW_DATE })).status).toBe(409);
  });
});

describe('cancelling', () => {
  test('shows the steward that the shift is removed', async () => {
    await fixture.saveShift();
    await patchEvent({ cancelled: true });

    expect((await steward.ok.get('/me/shifts')).items).toMatchObject([{ removed: true }]);
  });

  test('ends an attended shift in progress instead of cancelling it', async () => {
    await checkIn(await fixture.saveShift());
    server.setTime(toEventInstant('19:10'));
    await patchEvent({ cancelled: true });

    expect(await listShifts(admin, event)).toMatchObject([
      { cancelled: false, end: toEventInstant('19:10') },
    ]);
  });
});

describe('reinstating', () => {
  test('restores only the shifts that were cancelled with the event', async () => {
    const bookedShift = await fixture.saveShift();
    const openSlot = await fixture.saveShift({ userId: null });
    await fixture.saveShift({ ...openSlot, cancelled: true });
    await patchEvent({ cancelled: true });
    await patchEvent({ cancelled: false });

    const activeShifts = (await listShifts(admin, event)).filter((shift) => !shift.cancelled);
    expect(activeShifts).toMatchObject([{ id: bookedShift.id, userId: steward.id }]);
  });

  test('reopens the shift of someone who has since been deactivated', async () => {
    await fixture.saveShift();
    await patchEvent({ cancelled: true });
    await admin.ok.patch(`/users/${steward.id}`, { active: false });
    await patchEvent({ cancelled: false });

    expect(await listShifts(admin, event)).toMatchObject([{ cancelled: false, userId: null }]);
  });
});

describe('archiving', () => {
  test('is rejected while the event has unfinished shifts', async () => {
    await fixture.saveShift();

    expect((await patchEvent({ archived: true })).status).toBe(409);
  });

  test('is allowed once the shifts have ended', async () => {
    await fixture.saveShift();
    server.setTime(toEventInstant('23:00'));

    expect((await patchEvent({ archived: true })).body.archived).toBe(true);
  });
});

test.each([
  ['postponing', { date: NEW_DATE }, /Sat 17 Jul/],
  ['cancelling', { cancelled: true }, /cancelled/i],
])('%s e-mails a steward with two shifts once', async (description, changes, expectedText) => {
  await fixture.saveShift();
  await fixture.saveShift(buildInterval(EVENT_DATE, '13:00', '17:00'));
  await server.runJobs();
  server.sentMail = [];
  await patchEvent(changes);
  await server.runJobs();

  expect(server.sentMail).toMatchObject([{ text: expect.stringMatching(expectedText) }]);
});

test('each change to the event is appended to its record', async () => {
  await patchEvent({ name: 'Town v City' });
  await patchEvent({ date: NEW_DATE });
  await patchEvent({ cancelled: true });
  await patchEvent({ cancelled: false });

  expect(await listEventEntries()).toMatchObject([
    { action: 'renamed', detail: { name: 'Town v City', before: { name: 'Town v Rovers' } } },
    { action: 'postponed', detail: { date: NEW_DATE, before: { date: EVENT_DATE } } },
    { action: 'cancelled' },
    { action: 'reinstated' },
  ]);
});

test('an update with unchanged values alters neither shifts nor the record', async () => {
  await fixture.saveShift();
  await patchEvent({ name: event.name, date: event.date, startTime: '18:00', cancelled: false });

  expect(await listShifts(admin, event)).toMatchObject([{ version: 1 }]);
  expect(await listEventEntries()).toEqual([]);
});

test('another organisation cannot cancel the event', async () => {
  const otherAdmin = await server.createAdmin();

  expect((await otherAdmin.patch(`/events/${event.id}`, { cancelled: true })).status).toBe(404);
});
