import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { reportConcern } from '../../test-utils/server/concernFixtures.js';
import { createEventFixture, createSolidImage } from '../../test-utils/server/fixtures.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

const server = setUpTestServer();

const postPortrait = (agent, user, photoFileId = randomUUID()) =>
  agent.post(`/users/${user.id}/portrait`, { photoFileId });

test('a steward sets their first portrait', async () => {
  const { steward } = await createEventFixture(server);
  const fileId = randomUUID();
  await postPortrait(steward, steward, fileId);
  expect((await steward.ok.get('/me')).photoUrl).toBe(`/api/files/${fileId}`);
});

describe.each([
  ['replace', randomUUID],
  ['remove', () => null],
])('to %s a portrait', (operation, createFileId) => {
  test.each([
    ['steward', 403],
    ['admin', 200],
  ])('the %s gets %i', async (role, expectedStatus) => {
    const fixture = await createEventFixture(server);
    await postPortrait(fixture.steward, fixture.steward);
    const { status } = await postPortrait(fixture[role], fixture.steward, createFileId());
    expect(status).toBe(expectedStatus);
  });
});

test('a captain cannot set a steward’s portrait', async () => {
  const { captain, steward } = await createEventFixture(server);
  expect((await postPortrait(captain, steward)).status).toBe(403);
});

test('a captain can download a team member’s portrait', async () => {
  const { captain, steward, saveShift } = await createEventFixture(server);
  await saveShift();
  const file = await steward.ok.uploadFile(await createSolidImage(20, 20).jpeg().toBuffer());
  await postPortrait(steward, steward, file.id);
  expect((await captain.get(`/files/${file.id}`)).status).toBe(200);
});

test('a new portrait refreshes a polled board', async () => {
  const { captain, steward, event, saveShift } = await createEventFixture(server);
  await saveShift();
  const path = `/events/${event.id}/board`;
  const { headers } = await captain.get(path);
  const { photoUrl } = (await postPortrait(steward, steward)).body;

  const { body } = await captain.get(path).set('If-None-Match', headers.etag);
  expect(body.items).toMatchObject([{ photoUrl }]);
});

describe('a 2000 px photo', () => {
  let fixture, id;
  beforeEach(async () => {
    fixture = await createEventFixture(server);
    id = randomUUID();
  });

  const uploadPhoto = async () =>
    fixture.steward.ok.uploadFile(await createSolidImage(1500, 2000).jpeg().toBuffer(), { id });
  const attachAsPortrait = () => postPortrait(fixture.steward, fixture.steward, id);
  const attachToConcern = () => reportConcern(fixture, { photoFileId: id });

  test.each([
    ['uploaded, then made a portrait,', 512, [uploadPhoto, attachAsPortrait]],
    ['made a portrait, then uploaded,', 512, [attachAsPortrait, uploadPhoto]],
    ['that is also a concern’s evidence', 2000, [attachToConcern, uploadPhoto, attachAsPortrait]],
  ])('%s is served at %i px', async (description, expectedHeight, steps) => {
    for (const runStep of steps) await runStep();
    const { height } = await sharp(await fixture.steward.ok.get(`/files/${id}`)).metadata();
    expect(height).toBe(expectedHeight);
  });
});
