import { randomBytes, randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import sharp from 'sharp';
import { MEGABYTE } from '../../rules/limits.js';
import { createEventFixture, createSolidImage } from '../../test-utils/server/fixtures.js';
import { importUnsandboxed } from '../../test-utils/server/importUnsandboxed.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

// A spy needs the server's own instance of the module.
const { FILE_KINDS } = await importUnsandboxed('server/features/files/kinds.js');

const server = setUpTestServer();
const createPhoto = () => createSolidImage(40, 30).jpeg().toBuffer();

test('a photo is stored upright, at 2000 px, without EXIF data', async () => {
  const admin = await server.createAdmin();
  const rotatedPhoto = createSolidImage(2000, 3000).withMetadata({ orientation: 6 }).jpeg();
  const { id } = await admin.ok.uploadFile(await rotatedPhoto.toBuffer());

  const { width, height, exif } = await sharp(await admin.ok.get(`/files/${id}`)).metadata();
  expect({ width, height, exif }).toEqual({ width: 2000, height: 1333, exif: undefined });
});

test('a repeated upload returns the first response', async () => {
  const admin = await server.createAdmin();
  const first = await admin.ok.uploadFile(await createPhoto());
  expect(await admin.ok.uploadFile(await createPhoto(), { id: first.id })).toEqual(first);
});

test('a stored file cannot be replaced', async () => {
  const admin = await server.createAdmin();
  const { id } = await admin.ok.uploadFile(await createPhoto());
  const response = await admin.uploadFile(await createSolidImage(9, 9).png().toBuffer(), { id });
  expect(response.status).toBe(409);
});

test.each([
  ['an SVG', () => Buffer.from('<svg width="9" height="9"/>'), /JPEG, PNG or WebP/],
  ['an empty body', () => Buffer.alloc(0), /JPEG, PNG or WebP/],
])('uploading %s is rejected with the cause', async (description, createBytes, expectedMessage) => {
  const admin = await server.createAdmin();
  const { body } = await admin.uploadFile(await createBytes());
  expect(body.error.message).toMatch(expectedMessage);
});

test('an upload holds no database connection while its image is processed', async () => {
  const admin = await server.createAdmin();
  const { processUpload } = FILE_KINDS.photo;
  let usedConnectionCount;
  jest.spyOn(FILE_KINDS.photo, 'processUpload').mockImplementationOnce(async (bytes) => {
    const content = await processUpload(bytes);
    usedConnectionCount = server.db.client.pool.numUsed();
    return content;
  });
  await admin.ok.uploadFile(await createPhoto());
  expect(usedConnectionCount).toBe(0);
});

test('a download of several chunks is complete and declares its length', async () => {
  const admin = await server.createAdmin();
  const { id } = await admin.ok.uploadFile(await createPhoto());
  const bytes = randomBytes(MEGABYTE + 1);
  await server.db('files').where({ id }).update({ bytes });

  const { body, headers } = await admin.get(`/files/${id}`);
  expect([body.equals(bytes), Number(headers['content-length'])]).toEqual([true, bytes.length]);
});

describe('a file id referenced by a certificate', () => {
  async function reserveFileId() {
    const fixture = await createEventFixture(server);
    const { id: typeId } = await fixture.admin.ok.post('/certificate-types', { name: 'SIA' });
    const id = randomUUID();
    const certificate = { typeId, issuedOn: '2027-01-01', imageFileId: id };
    await fixture.steward.ok.postFieldWrite('/certificates', certificate);
    return { ...fixture, id };
  }

  test('is reported as pending until it is uploaded', async () => {
    const { admin, id } = await reserveFileId();
    expect((await admin.get(`/files/${id}`)).body.error.message).toBe('Photo on its way');
  });

  test('cannot be uploaded by another user', async () => {
    const { admin, id } = await reserveFileId();
    expect((await admin.uploadFile(await createPhoto(), { id })).status).toBe(403);
  });

  test('is readable only by its owner and their admins', async () => {
    const { admin, captain, steward, id } = await reserveFileId();
    await steward.ok.uploadFile(await createPhoto(), { id });
    const agents = [steward, admin, captain, await server.createAdmin()];
    const responses = await Promise.all(agents.map((agent) => agent.get(`/files/${id}`)));
    expect(responses.map(({ status }) => status)).toEqual([200, 200, 404, 404]);
  });
});

test('a floor takes the dimensions of a plan that is uploaded after it is referenced', async () => {
  const { admin, steward, floor } = await createEventFixture(server);
  const id = randomUUID();
  await admin.ok.patch(`/floors/${floor.id}`, { planFileId: id });
  const plan = await createSolidImage(600, 400).png().toBuffer();
  await admin.ok.uploadFile(plan, { id, kind: 'plan' });

  const { items } = await steward.ok.get('/venues');
  expect(items[0].floors).toMatchObject([
    { planImageUrl: `/api/files/${id}`, widthPx: 600, heightPx: 400 },
  ]);
});
