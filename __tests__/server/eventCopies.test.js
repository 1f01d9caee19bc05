import { randomUUID } from 'node:crypto';
import { buildInterval } from '../../rules/time.js';
import {
  bookStewardElsewhere,
  createOtherEvent,
  listShifts,
} from '../../test-utils/server/eventHelpers.js';
import {
  createEventFixture,
  EVENT_DATE,
  toEventInstant,
} from '../../test-utils/server/fixtures.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

const server = setUpTestServer();
const COPY_DATE = '2027-07-17';
let fixture, admin, steward, event;

beforeEach(async () => {
  fixture = await createEventFixture(server);
  ({ admin, steward, event } = fixture);
});

const postCopies = (overrides) =>
  admin.post(`/events/${event.id}/copies`, { copies: [{ date: COPY_DATE }], ...overrides });

/** Resolves to the first copy, with its `shifts`. */
async function createCopy(overrides) {
  const [copy] = (await postCopies(overrides)).body.items;
  return { ...copy, shifts: await listShifts(admin, copy) };
}

const countEvents = async () => (await admin.ok.get('/events')).items.length;

test('a copy has the teams and briefing, and an unlocked rota', async () => {
  const briefingFileId = randomUUID();
  await admin.ok.patch(`/events/${event.id}`, { briefingFileId, rotaLocked: true });
  const { id } = await createCopy({ copies: [{ date: COPY_DATE, name: 'Town v City' }] });

  expect(await admin.ok.get(`/events/${id}`)).toMatchObject({
    name: 'Town v City',
    briefingFileId,
    rotaLocked: false,
    teams: [{ name: 'North', captainId: fixture.captain.id }],
  });
});

test('shifts are copied as open slots by default', async () => {
  await fixture.saveShift();

  expect((await createCopy()).shifts).toMatchObject([
    { userId: null, postId: fixture.post.id, ...buildInterval(COPY_DATE, '18:00', '22:00') },
  ]);
});

test('a shift that changed hands twice is copied as one open slot', async () => {
  const shift = await fixture.saveShift();
  server.setTime(toEventInstant('18:17'));
  await fixture.saveShift({ ...shift, userId: null });
  server.setTime(toEventInstant('18:40'));
  await fixture.saveShift({
    ...(await listShifts(admin, event)).at(-1),
    userId: fixture.captain.id,
  });

  expect(await listShifts(admin, event)).toHaveLength(3);
  expect((await createCopy({ includesPeople: true })).shifts).toMatchObject([
    { userId: null, ...buildInterval(COPY_DATE, '18:00', '22:00') },
  ]);
});

test('a slot that was filled and then moved is copied whole, at its last post', async () => {
  const slot = await fixture.saveShift({ userId: null });
  server.setTime(toEventInstant('18:20'));
  await fixture.saveShift({ ...slot, userId: steward.id });
  server.setTime(toEventInstant('20:00'));
  const postId = fixture.otherPost.id;
  await fixture.saveShift({ ...(await listShifts(admin, event)).at(-1), postId });

  expect((await createCopy()).shifts).toMatchObject([
    { postId, ...buildInterval(COPY_DATE, '18:00', '22:00') },
  ]);
});

test('includesPeople books the same people', async () => {
  await fixture.saveShift();

  expect((await createCopy({ includesPeople: true })).shifts).toMatchObject([
    { userId: steward.id },
  ]);
});

test('clock times hold across both clock changes', async () => {
  await fixture.saveShift(buildInterval(EVENT_DATE, '22:00', '06:00'));
  const { body } = await postCopies({ copies: [{ date: '2027-03-27' }, { date: '2027-10-30' }] });

  expect(await Promise.all(body.items.map((copy) => listShifts(admin, copy)))).toMatchObject([
    [{ start: '2027-03-27T22:00:00.000Z', end: '2027-03-28T05:00:00.000Z' }],
    [{ start: '2027-10-30T21:00:00.000Z', end: '2027-10-31T06:00:00.000Z' }],
  ]);
});

test('startTime moves the copied shifts', async () => {
  await fixture.saveShift();
  const { shifts } = await createCopy({ copies: [{ date: COPY_DATE, startTime: '12:30' }] });

  expect(shifts).toMatchObject([buildInterval(COPY_DATE, '12:30', '16:30')]);
});

describe('a copied shift becomes an open slot', () => {
  beforeEach(() => fixture.saveShift());

  async function submitAnswer(answer) {
    const { id: eventId } = await createOtherEvent(fixture, COPY_DATE);
    await steward.ok.postFieldWrite('/availability', { eventId, ...answer });
  }

  async function deactivateAfterEvent() {
    server.setTime(toEventInstant('23:00'));
    await admin.ok.patch(`/users/${steward.id}`, { active: false });
  }

  test.each([
    ['is booked elsewhere', 'overlap', () => bookStewardElsewhere(fixture, COPY_DATE)],
    ['is unavailable that day', 'unavailable', () => submitAnswer({ state: 'unavailable' })],
    [
      'is available for only part of it',
      'unavailable',
      () => submitAnswer({ state: 'partial', from: '09:00', to: '20:00' }),
    ],
    ['has been deactivated', 'deactivated', deactivateAfterEvent],
  ])('if its assignee %s', async (description, reason, createConflict) => {
    await createConflict();

    expect(await createCopy({ includesPeople: true })).toMatchObject({
      reopenedCounts: { [reason]: 1 },
      shifts: [{ userId: null }],
    });
  });
});

test('the caller leads a copied team whose captain has been deactivated', async () => {
  server.setTime(toEventInstant('12:00', 2));
  await admin.ok.patch(`/users/${fixture.captain.id}`, { active: false });
  const { body } = await postCopies();

  expect(body.captainlessTeamNames).toEqual(['North']);
  expect((await admin.ok.get(`/events/${body.items[0].id}`)).teams).toMatchObject([
    { captainId: admin.id },
  ]);
});

test('shifts at an archived post are skipped and counted', async () => {
  await fixture.saveShift();
  server.setTime(toEventInstant('23:00'));
  await admin.ok.patch(`/posts/${fixture.post.id}`, { archived: true });

  expect((await postCopies()).body).toMatchObject({
    skippedShiftCount: 1,
    items: [{ shiftCount: 0 }],
  });
});

test('a cancelled event is copied with the shifts that it had', async () => {
  await fixture.saveShift();
  await admin.ok.patch(`/events/${event.id}`, { cancelled: true });

  expect(await createCopy()).toMatchObject({ cancelled: false, shifts: [{ cancelled: false }] });
});

test('one invalid date creates no copies, and the error names it', async () => {
  await fixture.saveShift(buildInterval(EVENT_DATE, '20:00', '01:30'));
  const { body } = await postCopies({ copies: [{ date: COPY_DATE }, { date: '2028-03-25' }] });

  expect(Object.keys(body.error.fields)).toEqual(['copies[1].date']);
  expect(await countEvents()).toBe(1);
});

test('a repeated request creates the copies once', async () => {
  const request = { clientId: randomUUID(), copies: [{ date: COPY_DATE }, { date: '2027-07-24' }] };
  await Promise.all([postCopies(request), postCopies(request)]);

  expect(await countEvents()).toBe(3);
});

test.each([
  ['no dates', []],
  ['a null item', [null]],
  ['an impossible date', [{ date: '2027-02-30' }]],
  ['the same date twice', [{ date: COPY_DATE }, { date: COPY_DATE }]],
])('%s is a 400', async (description, copies) => {
  expect((await postCopies({ copies })).status).toBe(400);
});

test('a request for over 20,000 shifts is rejected with the limit', async () => {
  await fixture.postRota(Array.from({ length: 401 }, () => fixture.buildShift({ userId: null })));
  const copies = Array.from({ length: 50 }, (unused, index) => ({ date: `${2030 + index}-01-01` }));

  expect((await postCopies({ copies })).body.error.message).toMatch(/limit of 20,000/);
});

test('another organisation cannot copy the event', async () => {
  admin = await server.createAdmin();

  expect((await postCopies()).status).toBe(404);
});
