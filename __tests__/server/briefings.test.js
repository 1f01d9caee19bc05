import { createEventFixture, toEventInstant } from '../../test-utils/server/fixtures.js';
import { attachBriefingPdf, createPdf } from '../../test-utils/server/pdfs.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

const server = setUpTestServer();
let fixture;
let shift;
let listPath;

beforeEach(async () => {
  fixture = await createEventFixture(server);
  shift = await fixture.saveShift();
  listPath = `/events/${fixture.event.id}/briefings`;
});

const postBriefing = (overrides, agent = fixture.captain) =>
  agent.postFieldWrite('/briefings', {
    eventId: fixture.event.id,
    teamIds: [fixture.team.id],
    attendeeIds: [fixture.steward.id],
    ...overrides,
  });

async function createOtherTeam() {
  const captain = await fixture.createUser('Dev Sandhu', 'captain');
  const steward = await fixture.createUser('Ben Hughes');
  const team = await fixture.admin.ok.post('/teams', {
    eventId: fixture.event.id,
    name: 'South',
    captainId: captain.id,
  });
  await fixture.saveShift({ teamId: team.id, userId: steward.id });
  return { captain, steward, team };
}

describe('recording a briefing', () => {
  test('stores the attendees and the time of the tap', async () => {
    server.setTime(toEventInstant('19:00'));
    await postBriefing({ deviceAt: toEventInstant('17:30') });
    expect((await fixture.admin.ok.get(listPath)).items).toMatchObject([
      {
        captainId: fixture.captain.id,
        attendeeIds: [fixture.steward.id],
        at: toEventInstant('17:30'),
      },
    ]);
  });

  test('shows on the attendee’s shift', async () => {
    await postBriefing();
    const { items } = await fixture.steward.ok.get('/me/shifts');
    expect(items).toMatchObject([{ briefedAt: toEventInstant('12:00') }]);
  });

  test('counts a repeated attendee once', async () => {
    const { id } = fixture.steward;
    expect((await postBriefing({ attendeeIds: [id, id] })).body.attendeeIds).toEqual([id]);
  });

  test('accepts an attendee who changed team while the captain was offline', async () => {
    const { team } = await createOtherTeam();
    await fixture.saveShift({ id: shift.id, version: shift.version, teamId: team.id });
    expect((await postBriefing()).body.attendeeIds).toEqual([fixture.steward.id]);
  });

  test('refuses an empty list of attendees', async () => {
    const { body } = await postBriefing({ attendeeIds: [] });
    expect(body.error.fields).toEqual({ attendeeIds: 'Tick everyone who attended.' });
  });

  test('refuses another captain’s team', async () => {
    const { captain } = await createOtherTeam();
    expect((await postBriefing({}, captain)).status).toBe(403);
  });

  test('refuses an attendee who was never on the selected teams', async () => {
    const { steward } = await createOtherTeam();
    expect((await postBriefing({ attendeeIds: [steward.id] })).status).toBe(404);
  });

  test('refuses another organisation', async () => {
    expect((await postBriefing({}, await server.createAdmin())).status).toBe(404);
  });
});

describe('listing briefings', () => {
  test('gives a captain only the attendees from their own teams', async () => {
    const other = await createOtherTeam();
    const teamIds = [fixture.team.id, other.team.id];
    const attendeeIds = [fixture.steward.id, other.steward.id];
    await postBriefing({ teamIds, attendeeIds }, fixture.admin);
    const { items } = await other.captain.ok.get(listPath);
    expect(items).toMatchObject([{ attendeeIds: [other.steward.id] }]);
  });

  test('has a new ETag after a briefing', async () => {
    const before = await fixture.admin.get(listPath);
    await postBriefing();
    expect((await fixture.admin.get(listPath)).headers.etag).not.toBe(before.headers.etag);
  });
});

describe('the briefing PDF', () => {
  const uploadPdf = (bytes) => fixture.admin.uploadFile(bytes, { kind: 'briefing' });

  test('defaults to the event’s', async () => {
    const fileId = await attachBriefingPdf(fixture);
    expect((await postBriefing()).body.pdfUrl).toBe(`/api/files/${fileId}`);
  });

  test('is the one shown, and stays readable, after it is replaced', async () => {
    const fileId = await attachBriefingPdf(fixture, ['First edition']);
    await attachBriefingPdf(fixture, ['Second edition']);
    expect((await postBriefing({ fileId })).body.fileId).toBe(fileId);
    expect((await fixture.steward.get(`/files/${fileId}`)).status).toBe(200);
  });

  test('must have belonged to the event', async () => {
    const { body: file } = await uploadPdf(await createPdf());
    expect((await postBriefing({ fileId: file.id })).status).toBe(404);
  });

  test('is refused at upload if it needs a password', async () => {
    const { status, body } = await uploadPdf(await createPdf(['Text'], { userPassword: 'gate4' }));
    expect(status).toBe(400);
    expect(body.error.message).toContain('needs a password');
  });

  test('is accepted if a password only restricts editing', async () => {
    const { status } = await uploadPdf(await createPdf(['Text'], { ownerPassword: 'gate4' }));
    expect(status).toBe(200);
  });

  test('is refused at upload if it is truncated', async () => {
    const { body } = await uploadPdf((await createPdf()).subarray(0, 300));
    expect(body.error.message).toContain('damaged');
  });

  test('is refused at upload if it is not a PDF', async () => {
    const { body } = await uploadPdf(Buffer.from('Briefing notes'));
    expect(body.error.message).toBe('That file isn’t a PDF.');
  });
});
