import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from '../../rules/time.js';
import { createEventFixture, toEventInstant } from '../../test-utils/server/fixtures.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

const server = setUpTestServer();
let fixture, shift, newCaptain;

beforeEach(async () => {
  fixture = await createEventFixture(server);
  shift = await fixture.saveShift();
  newCaptain = await fixture.createUser('Huw Price', 'captain');
});

const BODY_BUILDERS = {
  '/attendance': ({ steward }) => ({ shiftId: shift.id, userId: steward.id, action: 'arrived' }),
  '/headcounts': ({ event, zone }) => ({ eventId: event.id, zoneId: zone.id, count: 300 }),
  '/briefings': ({ event, team, steward }) => ({
    eventId: event.id,
    teamIds: [team.id],
    attendeeIds: [steward.id],
  }),
};

/** Applies `changeAccess` at 18:00, then at 19:00 sends a write that `agent` queued at `time`. */
async function getLateSyncStatus(agent, path, time, changeAccess) {
  server.setTime(toEventInstant('18:00'));
  await changeAccess();
  server.setTime(toEventInstant('19:00'));
  const body = { ...BODY_BUILDERS[path](fixture), deviceAt: toEventInstant(time) };
  return (await agent.postFieldWrite(path, body)).status;
}

describe.each([
  ['before', '17:50', 200],
  ['after', '18:10', 403],
])('a write queued %s', (order, time, expectedStatus) => {
  test.each(Object.keys(BODY_BUILDERS))(
    `its captain was replaced gets ${expectedStatus} from %s`,
    async (path) => {
      const { admin, captain, team } = fixture;
      const replaceCaptain = () =>
        admin.ok.patch(`/teams/${team.id}`, { captainId: newCaptain.id });
      expect(await getLateSyncStatus(captain, path, time, replaceCaptain)).toBe(expectedStatus);
    },
  );

  test(`its steward changed team gets ${expectedStatus} from /attendance`, async () => {
    const { admin, captain, event } = fixture;
    const input = { eventId: event.id, name: 'South', captainId: newCaptain.id };
    const { id: teamId } = await admin.ok.post('/teams', input);
    const moveSteward = () => fixture.saveShift({ ...shift, teamId });
    expect(await getLateSyncStatus(captain, '/attendance', time, moveSteward)).toBe(expectedStatus);
  });

  test(`its author’s only shift was cancelled gets ${expectedStatus} from /headcounts`, async () => {
    const ownShift = await fixture.saveShift({ userId: newCaptain.id });
    const cancelShift = () => fixture.saveShift({ ...ownShift, cancelled: true });
    expect(await getLateSyncStatus(newCaptain, '/headcounts', time, cancelShift)).toBe(
      expectedStatus,
    );
  });
});

test.each([
  ['17:40', 200],
  ['18:30', 403],
])('a replaced captain’s 17:50 undo of control’s %s mark gets %i', async (time, expectedStatus) => {
  const { admin, captain, steward, team } = fixture;
  server.setTime(toEventInstant('18:00'));
  await admin.ok.patch(`/teams/${team.id}`, { captainId: newCaptain.id });
  server.setTime(toEventInstant('19:00'));
  const subject = { shiftId: shift.id, userId: steward.id };
  const mark = { ...subject, action: 'stood_down', deviceAt: toEventInstant(time) };
  const { id: voidedEntryId } = await admin.ok.postFieldWrite('/attendance', mark);

  const undo = { ...subject, action: 'undo', voidedEntryId, deviceAt: toEventInstant('17:50') };
  expect((await captain.postFieldWrite('/attendance', undo)).status).toBe(expectedStatus);
});

test('a replaced captain can no longer read the team', async () => {
  const { admin, captain, team, getBoardRows } = fixture;
  await admin.ok.patch(`/teams/${team.id}`, { captainId: newCaptain.id });
  expect(await getBoardRows(captain)).toEqual([]);
  expect(await getBoardRows(newCaptain)).toMatchObject([{ shiftId: shift.id }]);
});

describe('a captain who is made a steward', () => {
  // A trigger stamps the demotion with the database's clock, which server.setTime does not move.
  let demotedAtMs;

  beforeEach(async () => {
    demotedAtMs = Date.now();
    await fixture.admin.ok.patch(`/users/${fixture.captain.id}`, { role: 'steward' });
  });

  /** The offsets are those of the tap and of the sync from the demotion. */
  async function getSyncStatus(path, tapOffsetMs, syncOffsetMs, user = fixture.captain) {
    server.setTime(toIso(demotedAtMs + syncOffsetMs));
    const agent = await server.signIn(user);
    const body = { ...BODY_BUILDERS[path](fixture), deviceAt: toIso(demotedAtMs + tapOffsetMs) };
    return (await agent.postFieldWrite(path, body)).status;
  }

  describe.each(Object.keys(BODY_BUILDERS))('and sends %s', (path) => {
    test.each([
      ['queued before the demotion, 6 days later,', 200, -10 * MINUTE_MS, 6 * DAY_MS],
      ['queued before the demotion, 8 days later,', 403, -10 * MINUTE_MS, 8 * DAY_MS],
      ['dated 8 days before the demotion', 403, -8 * DAY_MS, HOUR_MS],
      ['queued after the demotion', 403, 10 * MINUTE_MS, HOUR_MS],
    ])('%s gets %i', async (description, expectedStatus, tapOffsetMs, syncOffsetMs) => {
      expect(await getSyncStatus(path, tapOffsetMs, syncOffsetMs)).toBe(expectedStatus);
    });

    test('for an event at which they led no team gets 403', async () => {
      await fixture.admin.ok.patch(`/users/${newCaptain.id}`, { role: 'steward' });
      expect(await getSyncStatus(path, -10 * MINUTE_MS, HOUR_MS, newCaptain)).toBe(403);
    });
  });

  test.each(['briefings', 'headcounts'])('can no longer read the %s', async (name) => {
    const { status } = await fixture.captain.get(`/events/${fixture.event.id}/${name}`);
    expect(status).toBe(403);
  });
});
