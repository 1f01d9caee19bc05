import fc from 'fast-check';
import { MINUTE_MS, toIso, toMillis } from '../../rules/time.js';
import { createEventFixture, toEventInstant } from '../../test-utils/server/fixtures.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

const server = setUpTestServer();

const FIRST_STEP_MS = toMillis(toEventInstant('17:00'));
const STEP_MS = 7 * MINUTE_MS;
const AFTER_SHIFTS_INSTANT = toEventInstant('23:00');
const NEXT_DAY_INSTANT = toEventInstant('09:00', 1);
const TIMEOUT_MS = 120_000;

// `delayMinutes` makes entries arrive in a different order from that in which they occurred.
const stepArbitrary = fc.record({
  action: fc.constantFrom(
    ...['check_in', 'check_out', 'arrived', 'stood_down', 'left', 'undo', 'correct'],
    ...['move', 'reassign', 'unassign', 'toggle_cancelled'],
    ...['add_certificate', 'reject_certificate', 'change_requirement'],
  ),
  shiftIndex: fc.nat(3),
  stewardIndex: fc.nat(2),
  delayMinutes: fc.nat(90),
});

/** Sends one random write. A refusal is a valid outcome. */
async function applyStep(fixture, step, nowMs) {
  const { admin, captain, stewards, event, post, otherPost, certificate, postType } = fixture;
  const { items: shifts } = await admin.ok.get(`/events/${event.id}/rota`);
  const shift = shifts[step.shiftIndex % shifts.length];
  const shiftChanges = {
    move: { postId: shift.postId === post.id ? otherPost.id : post.id },
    reassign: { userId: stewards[step.stewardIndex].id },
    unassign: { userId: null },
    toggle_cancelled: { cancelled: !shift.cancelled },
  }[step.action];
  if (shiftChanges) return fixture.postRota([{ ...shift, ...shiftChanges }]);

  const steward = stewards.find(({ id }) => id === shift.userId) ?? stewards[step.stewardIndex];
  if (step.action === 'add_certificate') {
    const { typeId, issuedOn } = certificate;
    return steward.postFieldWrite('/certificates', { typeId, issuedOn });
  }
  if (step.action === 'reject_certificate') {
    const review = { review: 'rejected', note: 'Not on the register' };
    return admin.post(`/certificates/${certificate.id}/review`, review);
  }
  if (step.action === 'change_requirement') {
    const requiredTypeIds = shift.postId === post.id ? [postType.id] : [];
    return admin.patch(`/posts/${shift.postId}`, { requiredTypeIds });
  }

  const subject = { shiftId: shift.id, userId: steward.id };
  const occurredAt = toIso(nowMs - step.delayMinutes * MINUTE_MS);
  const entries = await server
    .db('entries')
    .where({ ...subject, kind: 'attendance' })
    .orderBy('number');
  const voidedEntryId = entries.at(-1)?.id;
  if (step.action === 'correct') {
    const correction = { action: 'arrived', occurredAt, voidedEntryId, reason: 'Paper sheet' };
    return admin.post('/corrections', { ...subject, ...correction });
  }
  return (step.action.startsWith('check_') ? steward : captain).postFieldWrite('/attendance', {
    ...subject,
    action: step.action,
    deviceAt: occurredAt,
    // An offline phone can show a post that is no longer the booked one.
    postId: [shift.postId, post.id, otherPost.id][step.stewardIndex],
    voidedEntryId: step.action === 'undo' ? voidedEntryId : null,
  });
}

async function assertBoardsMatch(steps) {
  server.setTime(toEventInstant('12:00'));
  const fixture = await createEventFixture(server);
  const { admin, steward, event, otherPost, createUser, saveShift } = fixture;
  const stewards = [steward, await createUser('Ben Hughes'), await createUser('Chloe Barker')];
  const type = await admin.ok.post('/certificate-types', {
    name: 'Door licence',
    requiredForRole: true,
  });
  const postType = await admin.ok.post('/certificate-types', { name: 'SIA', validityMonths: 36 });
  await admin.ok.patch(`/posts/${otherPost.id}`, { requiredTypeIds: [postType.id] });
  await steward.ok.postFieldWrite('/certificates', { typeId: postType.id, issuedOn: '2022-01-10' });
  await saveShift();
  await saveShift({ userId: stewards[1].id, start: toEventInstant('18:30') });
  const certificate = await steward.ok.postFieldWrite('/certificates', {
    typeId: type.id,
    issuedOn: '2027-01-10',
  });

  let nowMs = FIRST_STEP_MS;
  for (const step of steps) {
    nowMs += STEP_MS;
    server.setTime(nowMs);
    const { status } = await applyStep(
      { ...fixture, stewards, certificate, postType },
      step,
      nowMs,
    );
    expect(status).toBeLessThan(500);
  }

  for (const at of [toIso(nowMs), AFTER_SHIFTS_INSTANT, NEXT_DAY_INSTANT]) {
    server.setTime(at);
    const liveRows = await fixture.getBoardRows();
    const { items: pastRows } = await admin.ok.get(`/events/${event.id}/board?at=${at}`);
    expect(pastRows).toEqual(liveRows);
  }
}

test(
  'the live board equals the look-back at now, in whatever order entries arrive',
  async () => {
    const stepsArbitrary = fc.array(stepArbitrary, { minLength: 8, maxLength: 20 });
    await fc.assert(fc.asyncProperty(stepsArbitrary, assertBoardsMatch), {
      seed: 6,
      numRuns: 25,
      endOnFailure: true,
    });
  },
  TIMEOUT_MS,
);
