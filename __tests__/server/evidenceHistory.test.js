import { toEventInstant } from '../../test-utils/server/fixtures.js';
import { createMatchDayFixture, uploadPlan } from '../../test-utils/server/matchDayFixture.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

const server = setUpTestServer();

describe('the evidence CSV of a finished event', () => {
  let rows;
  beforeAll(async () => {
    const { admin, steward, shift, recordAttendance, getEvidenceRows } =
      await createMatchDayFixture(server);
    const checkOut = await recordAttendance(shift, 'check_out', '23:30');
    await admin.ok.post('/corrections', {
      shiftId: shift.id,
      userId: steward.id,
      action: 'left',
      occurredAt: toEventInstant('22:05'),
      voidedEntryId: checkOut.id,
      reason: 'Checked out from home',
    });
    rows = await getEvidenceRows();
  });

  test.each([
    ['Briefing held', { Details: 'Teams: North. 1 attended.', 'Recorded by': 'Carys Morgan' }],
    ['Attended briefing', { Person: 'Asha Patel' }],
    ['Pre-check done', { Post: 'Gate 4', Details: 'Exit gates are unlocked: OK' }],
    ['Signed off to open', { Details: 'Reason: Cover arranged. Nothing outstanding.' }],
    ['Headcount taken', { Details: '520 in North Stand. Capacity 500. Over capacity.' }],
    [
      'Concern reported',
      {
        Floor: 'Ground level',
        'Pin on plan': '25% from left, 30% from top',
        'GPS latitude': '52.4862',
      },
    ],
    ['Concern resolved', { Details: 'Hazard or damage: Loose barrier. Note: Barrier pinned.' }],
    ['Never arrived', { Person: 'Łucja Wiśniewska-Glyndŵr' }],
    ['Checked out', { 'Entry number': '11' }],
    [
      'Departure time corrected',
      { How: 'Entered by control', Details: 'Checked out from home', Notes: 'Replaces entry 11' },
    ],
  ])('has a "%s" row', (action, expectedCells) => {
    expect(rows.filter((row) => row['What happened'] === action)).toMatchObject([expectedCells]);
  });
});

test.each([
  [
    'the person is moved',
    ({ saveShift, shift, otherPost }) => saveShift({ ...shift, postId: otherPost.id }),
  ],
  [
    'the person is renamed',
    ({ admin, steward }) => admin.ok.patch(`/users/${steward.id}`, { name: 'Asha Nair' }),
  ],
  [
    'the post is renamed',
    ({ admin, post }) => admin.ok.patch(`/posts/${post.id}`, { name: 'Gate D' }),
  ],
  [
    'the event is renamed',
    ({ admin, event }) => admin.ok.patch(`/events/${event.id}`, { name: 'Cup tie' }),
  ],
  ['the plan is replaced', (fixture) => uploadPlan(fixture, 1200)],
  [
    'the checklist is reworded',
    ({ admin, checklist }) =>
      admin.ok.patch(`/checklist-templates/${checklist.id}`, {
        items: [{ id: 'exits', text: 'Exits open freely' }],
      }),
  ],
  [
    'the licence is renewed',
    ({ steward, certificate: { typeId } }) =>
      steward.ok.postFieldWrite('/certificates', { typeId, number: '42', issuedOn: '2027-07-01' }),
  ],
  [
    'the account is deactivated',
    ({ admin, steward }) => admin.ok.patch(`/users/${steward.id}`, { active: false }),
  ],
  [
    'an absentee is deactivated',
    ({ admin, absentee }) => admin.ok.patch(`/users/${absentee.id}`, { active: false }),
  ],
])('earlier CSV rows are unchanged after %s', async (description, applyChange) => {
  const fixture = await createMatchDayFixture(server);
  server.setTime(toEventInstant('09:00', 1));
  const earlierRows = (await fixture.getEvidenceRows()).slice(0, -1);
  await applyChange(fixture);

  expect(earlierRows).toHaveLength(11);
  expect((await fixture.getEvidenceRows()).slice(0, earlierRows.length)).toEqual(earlierRows);
});
