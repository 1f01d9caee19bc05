import { randomUUID } from 'node:crypto';
import { getDisplayStatus } from '../../rules/attendance.js';
import { formatDuration, toMillis } from '../../rules/time.js';
import { createEventFixture, toEventInstant } from '../../test-utils/server/fixtures.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

const server = setUpTestServer();

function postAttendance(agent, shift, action, receivedAt, overrides) {
  server.setTime(receivedAt);
  return agent.postFieldWrite('/attendance', { shiftId: shift.id, action, ...overrides });
}

describe('Night shift', () => {
  async function checkInToNightShift() {
    const fixture = await createEventFixture(server);
    const shift = await fixture.saveShift({ end: toEventInstant('07:00', 1) });
    await fixture.saveShift({ start: toEventInstant('14:00', 1), end: toEventInstant('20:00', 1) });
    await postAttendance(fixture.steward, shift, 'check_in', toEventInstant('18:30'));
    return { ...fixture, shift };
  }

  test('is still listed at 02:00, and the next shift stays expected', async () => {
    const { steward } = await checkInToNightShift();
    server.setTime(toEventInstant('02:00', 1));
    const { items } = await steward.ok.get('/me/shifts');
    expect(items.map(({ status }) => status)).toEqual(['arrived', 'expected']);
  });

  test('records 12 h 40 against the first shift only', async () => {
    const { steward, shift, getBoardRows } = await checkInToNightShift();
    await postAttendance(steward, shift, 'check_out', toEventInstant('07:10', 1));
    const [first, second] = await getBoardRows();
    expect(formatDuration(toMillis(first.checkOutAt) - toMillis(first.checkInAt))).toBe('12 h 40');
    expect(second.status).toBe('expected');
  });
});

test('Slow phone: the board has the corrected, device and received times', async () => {
  const { steward, saveShift, getBoardRows } = await createEventFixture(server);
  const deviceAt = toEventInstant('17:33');
  const receivedAt = toEventInstant('19:00');
  const sentAt = toEventInstant('18:13');
  await postAttendance(steward, await saveShift(), 'check_in', receivedAt, { deviceAt, sentAt });
  expect(await getBoardRows()).toMatchObject([
    { checkInAt: toEventInstant('18:20'), entries: [{ deviceAt, receivedAt, clockFlag: 'wrong' }] },
  ]);
});

test('a check-in that syncs two days later keeps its original time', async () => {
  const { steward, saveShift } = await createEventFixture(server);
  const shift = await saveShift();
  const deviceAt = toEventInstant('17:45');
  const { body } = await postAttendance(steward, shift, 'check_in', toEventInstant('09:00', 2), {
    deviceAt,
  });
  expect(body.checkInAt).toBe(deviceAt);
});

test('a retried check-in is stored once and returns the first response', async () => {
  const { steward, saveShift } = await createEventFixture(server);
  const shift = await saveShift();
  const envelope = { clientId: randomUUID(), deviceAt: toEventInstant('17:45') };
  const first = await postAttendance(steward, shift, 'check_in', toEventInstant('18:00'), envelope);
  const retry = await postAttendance(steward, shift, 'check_in', toEventInstant('18:05'), envelope);

  expect(retry.body).toEqual(first.body);
  expect(await server.db('entries').where({ shiftId: shift.id, kind: 'attendance' })).toHaveLength(
    1,
  );
});

test('a position is stored at full precision', async () => {
  const { steward, saveShift } = await createEventFixture(server);
  const position = { lat: 52.123456, lng: -1.654321 };
  const { body } = await postAttendance(
    steward,
    await saveShift(),
    'check_in',
    toEventInstant('18:00'),
    position,
  );
  expect(await server.db('entries').where({ id: body.id }).first()).toMatchObject(position);
});

test('Forgot to check out: Sunday’s check-in succeeds and Saturday has no check-out time', async () => {
  const { steward, saveShift, getBoardRows } = await createEventFixture(server);
  const sundayStart = toEventInstant('14:00', 1);
  const saturday = await saveShift();
  const sunday = await saveShift({ start: sundayStart, end: toEventInstant('18:00', 1) });
  await postAttendance(steward, saturday, 'check_in', toEventInstant('17:50'));
  await postAttendance(steward, sunday, 'check_in', toEventInstant('13:50', 1));

  const rows = await getBoardRows();
  expect(rows.map((row) => getDisplayStatus(row, sundayStart))).toEqual([
    'no_check_out',
    'arrived',
  ]);
  expect(rows[0].checkOutAt).toBeNull();
});

test.each([
  ['check_in', '15:00', /opens at 16:00/],
  ['check_out', '19:00', /check in before/],
])('a rejected %s is recorded once, with the reason', async (action, time, expectedReason) => {
  const { steward, saveShift } = await createEventFixture(server);
  const shift = await saveShift();
  const envelope = { clientId: randomUUID() };
  await postAttendance(steward, shift, action, toEventInstant(time), envelope);
  const { status, body } = await postAttendance(
    steward,
    shift,
    action,
    toEventInstant(time),
    envelope,
  );

  expect(status).toBe(409);
  expect(body.error.message).toMatch(expectedReason);
  const entries = await server
    .db('entries')
    .where({ shiftId: shift.id })
    .whereNot({ kind: 'shift' });
  expect(entries).toMatchObject([
    { kind: 'refused', action, detail: { reason: body.error.message } },
  ]);
});

test('a captain’s mark outside the check-in window is stored and flagged', async () => {
  const { captain, saveShift, getBoardRows } = await createEventFixture(server);
  await postAttendance(captain, await saveShift(), 'arrived', toEventInstant('15:00'));
  expect(await getBoardRows(captain)).toMatchObject([
    { status: 'arrived', markedBy: captain.id, entries: [{ flags: ['outside_window'] }] },
  ]);
});

test('a captain can undo a mark', async () => {
  const { captain, saveShift, getBoardRows } = await createEventFixture(server);
  const shift = await saveShift();
  const { body } = await postAttendance(captain, shift, 'arrived', toEventInstant('18:00'));
  await postAttendance(captain, shift, 'undo', toEventInstant('18:01'), { voidedEntryId: body.id });
  expect(await getBoardRows()).toMatchObject([{ status: 'expected' }]);
});

describe('authorisation', () => {
  let fixture;
  let shift;
  beforeAll(async () => {
    fixture = await createEventFixture(server);
    shift = await fixture.saveShift();
  });

  async function getResponseStatus(agent, action) {
    const { userId, start } = shift;
    return (await postAttendance(agent, shift, action, start, { userId })).status;
  }

  test('an admin cannot use the badge for another user', async () => {
    expect(await getResponseStatus(fixture.admin, 'check_in')).toBe(403);
  });

  test('a steward cannot mark themselves arrived', async () => {
    expect(await getResponseStatus(fixture.steward, 'arrived')).toBe(403);
  });

  test('a captain cannot mark another captain’s team', async () => {
    const otherCaptain = await fixture.createUser('Owen Price', 'captain');
    expect(await getResponseStatus(otherCaptain, 'arrived')).toBe(403);
  });

  test('a captain’s board excludes other teams', async () => {
    const otherCaptain = await fixture.createUser('Owen Price', 'captain');
    expect(await fixture.getBoardRows(otherCaptain)).toEqual([]);
  });

  test('another organisation’s admin gets 404', async () => {
    expect(await getResponseStatus(await server.createAdmin(), 'arrived')).toBe(404);
  });
});

test('a former assignee’s check-in is recorded against them, not their replacement', async () => {
  const { steward, createUser, saveShift, getBoardRows } = await createEventFixture(server);
  const replacement = await createUser('Ben Hughes');
  const shift = await saveShift();
  await saveShift({ ...shift, userId: replacement.id });
  await postAttendance(steward, shift, 'check_in', toEventInstant('17:50'));

  expect(await getBoardRows()).toMatchObject([
    { name: 'Ben Hughes', status: 'expected' },
    { name: 'Asha Patel', status: 'arrived', removed: true, entries: [{ flags: ['not_booked'] }] },
  ]);
});

test('an offline check-in keeps the post that the steward saw', async () => {
  const { steward, post, otherPost, saveShift, getBoardRows } = await createEventFixture(server);
  const shift = await saveShift();
  await saveShift({ ...shift, postId: otherPost.id });
  await postAttendance(steward, shift, 'check_in', toEventInstant('17:50'), { postId: post.id });
  expect(await getBoardRows()).toMatchObject([
    { postName: 'Gate 5', entries: [{ postName: 'Gate 4', flags: ['other_post'] }] },
  ]);
});

describe('with an expired required certificate', () => {
  async function checkInWithExpiredCertificate() {
    const fixture = await createEventFixture(server);
    const { admin, steward } = fixture;
    const type = { name: 'SIA', validityMonths: 36, requiredForRole: true };
    const { id: typeId } = await admin.ok.post('/certificate-types', type);
    await steward.ok.postFieldWrite('/certificates', { typeId, issuedOn: '2022-01-10' });
    const shift = await fixture.saveShift();
    const response = await postAttendance(steward, shift, 'check_in', toEventInstant('17:50'));
    return { ...fixture, typeId, response };
  }

  test('check-in succeeds and is marked as lapsed', async () => {
    const { response } = await checkInWithExpiredCertificate();
    expect(response.body).toMatchObject({ status: 'arrived', licenceLapsed: true });
  });

  test('a renewal clears the board’s flag, and does not change the recorded state', async () => {
    const { steward, typeId, getBoardRows } = await checkInWithExpiredCertificate();
    await steward.ok.postFieldWrite('/certificates', { typeId, issuedOn: '2027-07-01' });
    expect(await getBoardRows()).toMatchObject([
      { licenceState: 'valid', entries: [{ licenceState: 'expired' }] },
    ]);
  });
});

test.each(["update entries set action = 'x'", 'delete from entries', 'truncate entries cascade'])(
  'the database rejects "%s"',
  async (sql) => {
    await expect(server.db.raw(sql)).rejects.toThrow(/append-only/);
  },
);
