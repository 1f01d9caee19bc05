import {
  createEventFixture,
  createSolidImage,
  toEventInstant,
} from '../../test-utils/server/fixtures.js';
import {
  createLicensedPostFixture,
  EXPIRED_ISSUE_DATE,
  VALID_ISSUE_DATE,
} from '../../test-utils/server/licensedPostFixture.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

const server = setUpTestServer();

const getPastBoard = ({ admin, event }, time, dayOffset) =>
  admin.ok.get(`/events/${event.id}/board?at=${toEventInstant(time, dayOffset)}`);

function postAt(time, agent, path, body) {
  server.setTime(toEventInstant(time));
  return agent.ok.postFieldWrite(path, body);
}

async function replacePlan({ admin, floor }, widthPx) {
  const bytes = await createSolidImage(widthPx, 100).png().toBuffer();
  const plan = await admin.ok.uploadFile(bytes, { kind: 'plan' });
  await admin.ok.patch(`/floors/${floor.id}`, { planFileId: plan.id });
}

const createRequiredType = ({ admin }) =>
  admin.ok.post('/certificate-types', {
    name: 'Door licence',
    validityMonths: 36,
    requiredForRole: true,
  });

test('the answer is unchanged by a move, rename, new plan, renewal and deactivation', async () => {
  const fixture = await createEventFixture(server);
  const { admin, steward, post, otherPost } = fixture;
  await replacePlan(fixture, 200);
  const { id: typeId } = await createRequiredType(fixture);
  await postAt('12:00', steward, '/certificates', { typeId, number: 'A1', issuedOn: '2024-01-10' });
  const shift = await fixture.saveShift();
  await postAt('17:50', steward, '/attendance', { shiftId: shift.id, action: 'check_in' });
  const getAnswers = () =>
    Promise.all(['17:00', '19:00'].map((time) => getPastBoard(fixture, time)));
  server.setTime(toEventInstant('19:30'));
  const expectedAnswers = await getAnswers();

  await fixture.saveShift({ ...shift, postId: otherPost.id });
  await admin.ok.patch(`/posts/${post.id}`, { name: 'Gate D', x: 0.9 });
  await admin.ok.patch(`/users/${steward.id}`, { name: 'Asha Hughes' });
  await replacePlan(fixture, 300);
  await postAt('19:40', steward, '/certificates', { typeId, number: 'A2', issuedOn: '2027-07-01' });
  await fixture.saveShift({ userId: null });
  await postAt('19:50', steward, '/attendance', { shiftId: shift.id, action: 'check_out' });
  await admin.ok.patch(`/users/${steward.id}`, { active: false });

  expect(await getAnswers()).toEqual(expectedAnswers);
  expect(expectedAnswers[1]).toMatchObject({
    items: [
      {
        name: 'Asha Patel',
        postName: 'Gate 4',
        status: 'arrived',
        licenceLapsed: true,
      },
    ],
    itemDetails: [{ licences: [{ number: 'A1', state: 'expired' }] }],
    floors: [{ widthPx: 200, posts: [{ name: 'Gate 4', x: 0.25 }] }],
  });
});

test('a check-in that synced later counts from when it occurred', async () => {
  const fixture = await createEventFixture(server);
  const shift = await fixture.saveShift();
  const body = { shiftId: shift.id, action: 'check_in', deviceAt: toEventInstant('17:50') };
  await postAt('23:00', fixture.steward, '/attendance', body);

  expect((await getPastBoard(fixture, '17:49')).items).toMatchObject([{ status: 'expected' }]);
  expect((await getPastBoard(fixture, '17:50')).items).toMatchObject([
    { status: 'arrived', entries: [{ receivedAt: toEventInstant('23:00') }] },
  ]);
});

test('a check-in that synced after a rename does not rename the post in the past', async () => {
  const fixture = await createEventFixture(server);
  const shift = await fixture.saveShift();
  server.setTime(toEventInstant('22:30'));
  await fixture.admin.ok.patch(`/posts/${fixture.post.id}`, { name: 'Gate D' });
  const body = { shiftId: shift.id, action: 'check_in', deviceAt: toEventInstant('17:50') };
  await postAt('23:00', fixture.steward, '/attendance', body);

  expect((await getPastBoard(fixture, '19:00')).items).toMatchObject([{ postName: 'Gate 4' }]);
});

test('a certificate added after booking counts for someone who has not arrived', async () => {
  const fixture = await createEventFixture(server);
  const { id: typeId } = await createRequiredType(fixture);
  await fixture.saveShift();
  await postAt('14:00', fixture.steward, '/certificates', { typeId, issuedOn: '2027-01-10' });

  expect((await getPastBoard(fixture, '13:00')).items).toMatchObject([{ licenceState: 'missing' }]);
  expect((await getPastBoard(fixture, '15:00')).items).toMatchObject([{ licenceState: 'valid' }]);
});

describe('for someone who had not arrived, the answer is unchanged by', () => {
  let fixture, certificatePath;

  beforeEach(async () => {
    fixture = await createEventFixture(server);
    const { id: typeId } = await createRequiredType(fixture);
    await fixture.saveShift();
    const input = { typeId, issuedOn: '2027-01-10' };
    const { id } = await postAt('14:00', fixture.steward, '/certificates', input);
    certificatePath = `/certificates/${id}`;
  });

  const reviewAt = (time, review) =>
    postAt(time, fixture.admin, `${certificatePath}/review`, { review, note: 'Seen' });

  test('removing their certificate', async () => {
    const pastBoard = await getPastBoard(fixture, '15:00');
    await postAt('16:00', fixture.steward, `${certificatePath}/remove`);
    expect(await getPastBoard(fixture, '15:00')).toEqual(pastBoard);
  });

  test('rejecting their checked certificate', async () => {
    await reviewAt('14:30', 'checked');
    const pastBoard = await getPastBoard(fixture, '15:00');
    await reviewAt('16:00', 'rejected');
    expect(await getPastBoard(fixture, '15:00')).toEqual(pastBoard);
  });
});

describe('the licence of someone who had arrived', () => {
  async function listLicenceStates(fixture, times) {
    const boards = await Promise.all(times.map((time) => getPastBoard(fixture, time)));
    return boards.map(({ items }) => items[0].licenceState);
  }

  test('is that of the post that they held at each time', async () => {
    const fixture = await createLicensedPostFixture(server, EXPIRED_ISSUE_DATE);
    await fixture.recordAction('check_in', '17:55');
    await fixture.moveSteward(fixture.otherPost, '18:30');
    await fixture.moveSteward(fixture.post, '20:30');
    const states = await listLicenceStates(fixture, ['18:00', '20:00', '21:00']);
    expect(states).toEqual(['not_required', 'expired', 'not_required']);
  });

  test('is that of the booked post after a check-in at another', async () => {
    const fixture = await createLicensedPostFixture(server, EXPIRED_ISSUE_DATE);
    await fixture.moveSteward(fixture.otherPost, '17:00');
    await fixture.recordAction('check_in', '17:55', { postId: fixture.post.id });
    expect(await listLicenceStates(fixture, ['20:00'])).toEqual(['expired']);
  });

  test('is that of the post of the check-in, if worse, until the next move', async () => {
    const fixture = await createLicensedPostFixture(server, EXPIRED_ISSUE_DATE);
    await fixture.recordAction('check_in', '17:55', { postId: fixture.otherPost.id });
    await fixture.moveSteward(fixture.otherPost, '20:30');
    await fixture.moveSteward(fixture.post, '20:40');
    const states = await listLicenceStates(fixture, ['20:00', '21:00']);
    expect(states).toEqual(['expired', 'not_required']);
  });

  test('is the one recorded at the last move once the check-out is overdue', async () => {
    const fixture = await createLicensedPostFixture(server, EXPIRED_ISSUE_DATE);
    await fixture.recordAction('check_in', '17:55');
    await fixture.moveSteward(fixture.otherPost, '18:30');
    await fixture.renewCertificate('23:00');
    const { itemDetails } = await getPastBoard(fixture, '09:00', 1);
    expect(itemDetails[0].licences).toMatchObject([{ number: '111', state: 'expired' }]);
  });

  test('is valid from the time of a renewal', async () => {
    const fixture = await createLicensedPostFixture(server, EXPIRED_ISSUE_DATE);
    await fixture.moveSteward(fixture.otherPost, '17:00');
    await fixture.recordAction('check_in', '17:55');
    await fixture.renewCertificate('19:00');
    expect(await listLicenceStates(fixture, ['18:59', '19:00'])).toEqual(['expired', 'valid']);
  });

  test('is rejected from the time of a rejection', async () => {
    const fixture = await createLicensedPostFixture(server, VALID_ISSUE_DATE);
    await fixture.moveSteward(fixture.otherPost, '17:00');
    await fixture.recordAction('check_in', '17:55');
    await fixture.rejectCertificate('19:00');
    expect(await listLicenceStates(fixture, ['18:59', '19:00'])).toEqual(['valid', 'rejected']);
  });

  test('is valid before a rejection that predates the certificate_versions table', async () => {
    const fixture = await createLicensedPostFixture(server, VALID_ISSUE_DATE);
    await fixture.moveSteward(fixture.otherPost, '17:00');
    await fixture.recordAction('check_in', '17:55');
    const { id } = await fixture.rejectCertificate('19:00');
    await server.db('certificate_versions').where({ id }).delete();
    expect(await listLicenceStates(fixture, ['18:59'])).toEqual(['valid']);
  });

  test('counts a renewal that synced later together with the check-in', async () => {
    const fixture = await createLicensedPostFixture(server, EXPIRED_ISSUE_DATE);
    await fixture.moveSteward(fixture.otherPost, '17:00');
    await fixture.renewCertificate('23:00', { deviceAt: toEventInstant('17:30') });
    await fixture.recordAction('check_in', '23:00', { deviceAt: toEventInstant('17:55') });
    expect(await listLicenceStates(fixture, ['20:00'])).toEqual(['valid']);
  });

  describe('with a renewal that was queued at 17:30 and received at 23:00', () => {
    let fixture, renewal;

    beforeEach(async () => {
      fixture = await createLicensedPostFixture(server, EXPIRED_ISSUE_DATE);
      await fixture.moveSteward(fixture.otherPost, '17:00');
      renewal = await fixture.renewCertificate('23:00', { deviceAt: toEventInstant('17:30') });
    });

    const syncCheckIn = () =>
      fixture.recordAction('check_in', '23:00', { deviceAt: toEventInstant('17:55') });

    async function correctEntry(voidedEntryId, action, time) {
      const [{ shiftId, userId }] = await fixture.getBoardRows();
      const occurredAt = time && toEventInstant(time);
      const body = { shiftId, userId, voidedEntryId, action, occurredAt, reason: 'Paper sheet' };
      return fixture.admin.ok.post('/corrections', body);
    }

    test('ignores it if no entry relied on it', async () => {
      expect(await listLicenceStates(fixture, ['20:00', '23:00'])).toEqual(['expired', 'valid']);
    });

    test('ignores its copy in certificate_versions', async () => {
      await fixture.admin.ok.post(`/certificates/${renewal.id}/review`, { review: 'checked' });
      expect(await listLicenceStates(fixture, ['20:00'])).toEqual(['expired']);
    });

    test('ignores it if only a voided entry relied on it', async () => {
      await correctEntry((await syncCheckIn()).id, 'undo');
      expect(await listLicenceStates(fixture, ['20:00'])).toEqual(['expired']);
    });

    test('ignores it after a correction adds an arrival', async () => {
      await correctEntry(undefined, 'arrived', '17:55');
      expect(await listLicenceStates(fixture, ['20:00'])).toEqual(['expired']);
    });

    test('ignores it after a correction backdates an arrival made after its receipt', async () => {
      const { id } = await fixture.recordAction('arrived', '23:10', { agent: fixture.captain });
      await correctEntry(id, 'arrived', '17:55');
      expect(await listLicenceStates(fixture, ['20:00'])).toEqual(['expired']);
    });

    test('counts it after a correction of the offline check-in that relied on it', async () => {
      await correctEntry((await syncCheckIn()).id, 'arrived', '17:45');
      expect(await listLicenceStates(fixture, ['20:00'])).toEqual(['valid']);
    });

    test('counts it from createdAt if it has no receivedAt, as before migration 161', async () => {
      await server.db('certificates').where({ id: renewal.id }).update({ receivedAt: null });
      expect(await listLicenceStates(fixture, ['17:29', '17:30'])).toEqual(['expired', 'valid']);
    });
  });

  test('follows a new requirement of the post from its time', async () => {
    const fixture = await createLicensedPostFixture(server, EXPIRED_ISSUE_DATE);
    await fixture.recordAction('check_in', '17:55');
    await fixture.requireLicence(fixture.post, '19:00');
    expect(await listLicenceStates(fixture, ['18:59', '19:00'])).toEqual([
      'not_required',
      'expired',
    ]);
  });

  test('follows a requirement that predates the version tables from their next entry', async () => {
    const fixture = await createLicensedPostFixture(server, EXPIRED_ISSUE_DATE);
    await fixture.recordAction('check_in', '17:55');
    await fixture.requireLicence(fixture.post, '19:00');
    await fixture.recordAction('arrived', '19:30', { agent: fixture.captain });
    await server.db('post_location_versions').delete();
    await server.db('certificate_type_versions').delete();
    expect(await listLicenceStates(fixture, ['18:30', '19:30'])).toEqual([
      'not_required',
      'expired',
    ]);
  });
});

test('a concern is listed with its status from its report until it is resolved', async () => {
  const fixture = await createEventFixture(server);
  const { admin, steward, event, floor } = fixture;
  const concern = await postAt('18:00', steward, '/concerns', {
    eventId: event.id,
    category: 'Crowding',
    description: 'Queue on the stairs',
    floorId: floor.id,
    x: 0.5,
    y: 0.5,
  });
  await postAt('18:10', admin, `/concerns/${concern.id}/acknowledge`);
  await postAt('18:20', admin, `/concerns/${concern.id}/resolve`);

  const boards = await Promise.all(
    ['17:55', '18:05', '18:15', '18:25'].map((time) => getPastBoard(fixture, time)),
  );
  const statuses = boards.map(({ concerns }) => concerns.map(({ status }) => status));
  expect(statuses).toEqual([[], ['open'], ['acknowledged'], []]);
});

test('each zone has its latest headcount up to the time', async () => {
  const fixture = await createEventFixture(server);
  const body = { eventId: fixture.event.id, zoneId: fixture.zone.id };
  await postAt('18:00', fixture.captain, '/headcounts', { ...body, count: 100 });
  await postAt('18:30', fixture.captain, '/headcounts', { ...body, count: 520 });
  await postAt('19:30', fixture.captain, '/headcounts', { ...body, count: 480 });

  expect((await getPastBoard(fixture, '19:00')).headcounts).toMatchObject([
    { zoneName: 'North Stand', count: 520, capacity: 500 },
  ]);
});

test('a person is briefed from the time of the briefing', async () => {
  const fixture = await createEventFixture(server);
  const { captain, steward, event, team } = fixture;
  await fixture.saveShift();
  const body = { eventId: event.id, teamIds: [team.id], attendeeIds: [steward.id] };
  await postAt('17:30', captain, '/briefings', body);

  expect((await getPastBoard(fixture, '17:00')).itemDetails).toMatchObject([{ briefedAt: null }]);
  expect((await getPastBoard(fixture, '18:00')).itemDetails).toMatchObject([
    { briefedAt: toEventInstant('17:30') },
  ]);
});

test('a captain cannot look back', async () => {
  const { captain, event } = await createEventFixture(server);
  const response = await captain.get(`/events/${event.id}/board?at=${toEventInstant('12:00')}`);
  expect(response.status).toBe(403);
});

test.each(['15:10', '', '2027-02-30T15:10:00Z'])('at=%p is refused', async (at) => {
  const { admin, event } = await createEventFixture(server);
  const { body } = await admin.get(`/events/${event.id}/board?at=${at}`);
  expect(body.error.fields.at).toMatch(/ISO 8601/);
});
