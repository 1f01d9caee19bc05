import { randomUUID } from 'node:crypto';
import { buildConcernInput, reportConcern } from '../../test-utils/server/concernFixtures.js';
import {
  createEventFixture,
  createSolidImage,
  toEventInstant,
} from '../../test-utils/server/fixtures.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

const server = setUpTestServer();
let fixture;
beforeEach(async () => {
  fixture = await createEventFixture(server);
});

const postConcern = (agent, overrides) =>
  agent.postFieldWrite('/concerns', buildConcernInput(fixture, overrides));
const postTransition = (agent, concern, transition, body) =>
  agent.postFieldWrite(`/concerns/${concern.id}/${transition}`, body);
const getEventPath = () => `/events/${fixture.event.id}/concerns`;
const listConcerns = async (agent, path = getEventPath()) => (await agent.ok.get(path)).items;

describe('reporting', () => {
  test('a steward with no shift can report, and the nearest post is named', async () => {
    const concern = await reportConcern(fixture, { x: 0.7, lat: 52.4862, lng: -1.8904 });
    expect(concern).toMatchObject({
      status: 'open',
      urgent: false,
      reporterName: 'Asha Patel',
      postName: 'Gate 5',
      lat: 52.4862,
      lng: -1.8904,
    });
  });

  test('a pin far from every post names none', async () => {
    expect((await reportConcern(fixture, { x: 0.5, y: 0.9 })).postName).toBeNull();
  });

  test('a late sync is dated when it was reported', async () => {
    const concern = await reportConcern(fixture, { deviceAt: toEventInstant('11:20') });
    expect(concern.createdAt).toBe(toEventInstant('11:20'));
    expect(concern.receivedAt).toBe(toEventInstant('12:00'));
  });

  test('renaming the post does not change the concern', async () => {
    await reportConcern(fixture);
    await fixture.admin.ok.patch(`/posts/${fixture.post.id}`, { name: 'Gate 9' });
    expect(await listConcerns(fixture.admin)).toMatchObject([{ postName: 'Gate 4' }]);
  });

  test.each([
    ['x', undefined],
    ['y', 1.2],
    ['category', ''],
    ['description', '  \n'],
    ['description', 'a'.repeat(4001)],
    ['urgent', 'very'],
    ['source', 'pre_check'],
  ])('an invalid %s is refused on that field (case %#)', async (field, value) => {
    const { status, body } = await postConcern(fixture.steward, { [field]: value });
    expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]]);
  });

  test('a floor at another venue is refused', async () => {
    const venue = await fixture.admin.ok.post('/venues', { name: 'Training ground' });
    const floor = await fixture.admin.ok.post('/floors', { venueId: venue.id, label: 'Pitch' });
    expect((await postConcern(fixture.steward, { floorId: floor.id })).status).toBe(400);
  });

  test('control can log a radio call in the caller’s name', async () => {
    const { body } = await postConcern(fixture.admin, { source: 'radio', callerName: 'Bravo 2' });
    expect(body).toMatchObject({ reporterName: 'Bravo 2', authorName: 'Sam Okafor' });
  });

  test('a steward cannot log a radio call', async () => {
    expect((await postConcern(fixture.steward, { source: 'radio' })).status).toBe(403);
  });

  test('a steward cannot report in another name', async () => {
    const concern = await reportConcern(fixture, { callerName: 'Carys Morgan' });
    expect(concern.reporterName).toBe('Asha Patel');
  });
});

describe('a concern that syncs after its floor’s plan was replaced', () => {
  let oldPlan, newPlan;

  async function uploadPlan(width, height) {
    const bytes = await createSolidImage(width, height).png().toBuffer();
    return fixture.admin.ok.uploadFile(bytes, { kind: 'plan' });
  }

  beforeEach(async () => {
    oldPlan = await uploadPlan(80, 50);
    newPlan = await uploadPlan(60, 90);
    for (const { id: planFileId } of [oldPlan, newPlan]) {
      await fixture.admin.ok.patch(`/floors/${fixture.floor.id}`, { planFileId });
    }
  });

  test('keeps the plan that the reporter saw, in the concern and in the record', async () => {
    const concern = await reportConcern(fixture, { planFileId: oldPlan.id });
    const entry = await server.db('entries').where({ subjectId: concern.id }).first();
    expect(concern).toMatchObject({ planFileId: oldPlan.id, planWidthPx: 80, planHeightPx: 50 });
    expect(entry.detail.concern.planFileId).toBe(oldPlan.id);
  });

  test('keeps the plain grid if the reporter saw no plan', async () => {
    const concern = await reportConcern(fixture, { planFileId: null });
    expect(concern).toMatchObject({ planFileId: null, planWidthPx: 1600, planHeightPx: 1000 });
  });

  test('names no post, because posts are positioned on the new plan', async () => {
    expect((await reportConcern(fixture, { planFileId: oldPlan.id })).postName).toBeNull();
  });

  test.each([
    ['names it', () => ({ planFileId: newPlan.id })],
    ['has no planFileId', () => ({})],
  ])('uses the new plan and its nearest post if the request %s', async (name, getOverrides) => {
    const concern = await reportConcern(fixture, getOverrides());
    expect(concern).toMatchObject({ planFileId: newPlan.id, planWidthPx: 60, postName: 'Gate 4' });
  });

  test('is refused if the floor never had the plan', async () => {
    const { id: planFileId } = await uploadPlan(10, 10);
    expect((await postConcern(fixture.steward, { planFileId })).status).toBe(404);
  });
});

describe('status', () => {
  test('each change is added to the record with its author, time and note', async () => {
    const concern = await reportConcern(fixture);
    server.setTime(toEventInstant('12:05'));
    await postTransition(fixture.admin, concern, 'acknowledge', { note: 'Team on the way' });
    server.setTime(toEventInstant('12:20'));
    await postTransition(fixture.admin, concern, 'resolve', { note: 'Bins moved' });

    const entries = await server.db('entries').where({ subjectId: concern.id }).orderBy('number');
    const toRow = (entry) => [entry.action, entry.actorName, entry.occurredAt, entry.detail.note];
    expect(entries.map(toRow)).toEqual([
      ['reported', 'Asha Patel', toEventInstant('12:00'), null],
      ['acknowledged', 'Sam Okafor', toEventInstant('12:05'), 'Team on the way'],
      ['resolved', 'Sam Okafor', toEventInstant('12:20'), 'Bins moved'],
    ]);
  });

  test('a withdrawn concern stays listed for control', async () => {
    await postTransition(fixture.steward, await reportConcern(fixture), 'withdraw');
    expect(await listConcerns(fixture.admin)).toMatchObject([{ status: 'withdrawn' }]);
  });

  test('a withdrawal that arrives after acknowledgement is refused with the reason', async () => {
    const concern = await reportConcern(fixture);
    await postTransition(fixture.admin, concern, 'acknowledge');
    const { status, body } = await postTransition(fixture.steward, concern, 'withdraw');
    expect(status).toBe(409);
    expect(body.error.message).toBe(
      'This concern was already acknowledged by Sam Okafor at 12:00, so it can’t be withdrawn.',
    );
  });

  test('only one of a concurrent withdrawal and acknowledgement succeeds', async () => {
    const concern = await reportConcern(fixture);
    const responses = await Promise.all([
      postTransition(fixture.steward, concern, 'withdraw'),
      postTransition(fixture.admin, concern, 'acknowledge'),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test.each([
    ['admin', 'withdraw'],
    ['captain', 'withdraw'],
    ['captain', 'acknowledge'],
    ['steward', 'resolve'],
  ])('the %s cannot %s a steward’s concern', async (role, transition) => {
    const response = await postTransition(fixture[role], await reportConcern(fixture), transition);
    expect(response.status).toBe(403);
  });

  test.each([
    ['steward', () => '/me/concerns'],
    ['captain', getEventPath],
    ['admin', () => '/concerns/open'],
  ])('an acknowledgement invalidates the %s’s poll', async (role, getPath) => {
    const concern = await reportConcern(fixture);
    const otherAdmin = await fixture.createUser('Noor Rahman', 'admin');
    const { headers } = await fixture[role].get(getPath());
    await postTransition(otherAdmin, concern, 'acknowledge');
    const response = await fixture[role].get(getPath()).set('If-None-Match', headers.etag);
    expect(response.status).toBe(200);
  });

  test('after 30 days, a steward’s list keeps only unresolved concerns', async () => {
    const openConcern = await reportConcern(fixture);
    await postTransition(fixture.admin, await reportConcern(fixture), 'resolve');
    server.setTime(toEventInstant('12:00', 31));
    const concerns = await listConcerns(fixture.steward, '/me/concerns');
    expect(concerns).toMatchObject([{ id: openConcern.id }]);
  });
});

describe('access', () => {
  test.each([
    ['its author', () => fixture.steward, true],
    ['an admin', () => fixture.admin, true],
    ['a captain at the event', () => fixture.captain, true],
    ['another steward', () => fixture.createUser('Ben Carter'), false],
    ['a captain not at the event', () => fixture.createUser('Dev Shah', 'captain'), false],
  ])('a concern and its photo are limited by role: %s', async (name, getReader, isAllowed) => {
    const bytes = await createSolidImage(40, 30).jpeg().toBuffer();
    const photo = await fixture.steward.ok.uploadFile(bytes);
    await reportConcern(fixture, { photoFileId: photo.id });

    const reader = await getReader();
    expect(await listConcerns(reader)).toHaveLength(isAllowed ? 1 : 0);
    expect((await reader.get(`/files/${photo.id}`)).status).toBe(isAllowed ? 200 : 404);
  });

  test('a photo that has not been uploaded is reported as pending', async () => {
    const { photoFileId } = await reportConcern(fixture, { photoFileId: randomUUID() });
    const { body } = await fixture.admin.get(`/files/${photoFileId}`);
    expect(body.error.code).toBe('file_pending');
  });

  test('another user’s photo cannot be attached', async () => {
    const { photoFileId } = await reportConcern(fixture, { photoFileId: randomUUID() });
    expect((await postConcern(fixture.captain, { photoFileId })).status).toBe(403);
  });

  test('another organisation can neither see nor change a concern', async () => {
    const concern = await reportConcern(fixture);
    const outsider = await server.createAdmin();
    expect(await listConcerns(outsider, '/concerns/open')).toEqual([]);
    expect((await outsider.get(getEventPath())).status).toBe(404);
    expect((await postConcern(outsider)).status).toBe(404);
    expect((await postTransition(outsider, concern, 'resolve')).status).toBe(404);
  });
});
