import { createCertificateFixture } from '../../test-utils/server/certificateFixture.js';
import { createSolidImage, toEventInstant } from '../../test-utils/server/fixtures.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

const server = setUpTestServer();
const createFixture = (typeOverrides) => createCertificateFixture(server, typeOverrides);
const getOwnCertificates = async (agent) => (await agent.ok.get('/me/certificates')).items;
const getLicenceNotes = (event) =>
  server.db('entries').where({ eventId: event.id, kind: 'licence_note' });

describe('adding', () => {
  test.each([
    ['2022-01-10', 36, '2025-01-10', 'expired'],
    ['2026-07-10', 36, '2029-07-10', 'valid'],
    ['2024-02-29', 36, '2027-02-28', 'expired'],
    ['2026-08-31', 6, '2027-02-28', 'expired'],
    ['2024-08-09', 36, '2027-08-09', 'expiring'],
  ])('%s plus %i months is %s, %s', async (issuedOn, validityMonths, expiresOn, status) => {
    const { steward, addCertificate } = await createFixture({ validityMonths });
    await addCertificate({ issuedOn });
    expect(await getOwnCertificates(steward)).toMatchObject([{ expiresOn, status }]);
  });

  test('an overridden expiry keeps the computed one', async () => {
    const { addCertificate } = await createFixture();
    expect(await addCertificate({ expiresOn: '2029-03-01' })).toMatchObject({
      expiresOn: '2029-03-01',
      computedExpiresOn: '2029-01-10',
    });
  });

  test.each([
    ['a future issue date', { issuedOn: '2027-07-11' }, true, 'issuedOn'],
    ['an expiry before the issue date', { expiresOn: '2026-01-09' }, true, 'expiresOn'],
    ['an override that the type forbids', { expiresOn: '2029-03-01' }, false, 'expiresOn'],
  ])('%s is refused', async (description, values, allowOverride, fieldName) => {
    const { postCertificate } = await createFixture({ allowOverride });
    const { status, body } = await postCertificate(values);
    expect([status, Object.keys(body.error.fields)]).toEqual([400, [fieldName]]);
  });

  test('only an admin can add a certificate for someone else', async () => {
    const { admin, captain, steward, postCertificate } = await createFixture();
    expect((await postCertificate({ userId: steward.id }, captain)).status).toBe(403);
    await postCertificate({ userId: steward.id }, admin);
    expect(await getOwnCertificates(steward)).toHaveLength(1);
  });

  test('an admin cannot add a certificate in another organisation', async () => {
    const { admin, postCertificate } = await createFixture();
    const otherAdmin = await server.createAdmin();
    expect((await postCertificate({ userId: otherAdmin.id }, admin)).status).toBe(404);
  });

  test('the image is readable only by its holder and admins', async () => {
    const { admin, captain, steward, createUser, saveShift, addCertificate } =
      await createFixture();
    await saveShift();
    const image = await steward.ok.uploadFile(await createSolidImage(40, 30).jpeg().toBuffer());
    await addCertificate({ imageFileId: image.id });
    const agents = [steward, admin, captain, await createUser('Ben Hughes')];
    const responses = await Promise.all(agents.map((agent) => agent.get(`/files/${image.id}`)));
    expect(responses.map(({ status }) => status)).toEqual([200, 200, 404, 404]);
  });
});

describe('removing', () => {
  test('only its holder can remove an unchecked certificate', async () => {
    const { captain, steward, addCertificate } = await createFixture();
    const { id } = await addCertificate();
    expect((await captain.post(`/certificates/${id}/remove`)).status).toBe(404);
    await steward.ok.post(`/certificates/${id}/remove`);
    expect(await getOwnCertificates(steward)).toEqual([]);
  });

  test('a certificate that a booking relied on cannot be removed', async () => {
    const { steward, addCertificate, saveShift } = await createFixture();
    const { id } = await addCertificate();
    await saveShift();
    expect((await steward.post(`/certificates/${id}/remove`)).status).toBe(409);
  });
});

describe('reviewing', () => {
  test('a check keeps who and when, and changes the holder’s ETag', async () => {
    const { steward, addCertificate, postReview } = await createFixture();
    const certificate = await addCertificate();
    const initialResponse = await steward.get('/me/certificates');
    await postReview(certificate, 'checked');
    const { body, headers } = await steward.get('/me/certificates');
    expect(headers.etag).not.toBe(initialResponse.headers.etag);
    expect(body.items).toMatchObject([
      { review: 'checked', reviewerName: 'Sam Okafor', reviewedAt: toEventInstant('12:00') },
    ]);
  });

  test('a steward cannot review', async () => {
    const { steward, addCertificate } = await createFixture();
    const { id } = await addCertificate();
    const response = await steward.post(`/certificates/${id}/review`, { review: 'checked' });
    expect(response.status).toBe(403);
  });

  test('a rejection requires a note', async () => {
    const { addCertificate, postReview } = await createFixture();
    const { body } = await postReview(await addCertificate(), 'rejected', ' ');
    expect(Object.keys(body.error.fields)).toEqual(['note']);
  });

  test('a rejection is noted once in an event that relied on the certificate', async () => {
    const { steward, event, addCertificate, saveShift, postReview } = await createFixture();
    const certificate = await addCertificate();
    const shift = await saveShift();
    server.setTime(toEventInstant('17:50'));
    await steward.ok.postFieldWrite('/attendance', { shiftId: shift.id, action: 'check_in' });
    await postReview(certificate, 'rejected', 'Wrong name');
    expect(await getLicenceNotes(event)).toMatchObject([
      {
        action: 'rejected',
        subjectId: certificate.id,
        detail: {
          user: { name: 'Asha Patel' },
          typeName: 'Door licence',
          number: '1017',
          note: 'Wrong name',
        },
      },
    ]);
  });

  test('a rejection is not noted in an event that relied on another certificate', async () => {
    const { event, addCertificate, saveShift, postReview } = await createFixture();
    const olderCertificate = await addCertificate({ issuedOn: '2025-01-10' });
    await addCertificate();
    await saveShift();
    await postReview(olderCertificate, 'rejected', 'Wrong name');
    expect(await getLicenceNotes(event)).toEqual([]);
  });

  test('a rejection alerts the holder with the reason', async () => {
    const { steward, addCertificate, postReview } = await createFixture();
    await postReview(await addCertificate(), 'rejected', 'Wrong name');
    expect((await steward.ok.get('/me/alerts')).items).toMatchObject([
      { title: 'Your Door licence was rejected', body: 'Control says: Wrong name' },
    ]);
  });

  test('a rejection is final', async () => {
    const { addCertificate, postReview } = await createFixture();
    const certificate = await addCertificate();
    await postReview(certificate, 'rejected', 'Wrong name');
    expect((await postReview(certificate, 'checked')).status).toBe(409);
  });
});

describe('the licence list', () => {
  async function getHolder(admin, user) {
    const { items } = await admin.ok.get('/licences');
    return items.find(({ id }) => id === user.id);
  }

  test('a required type is missing for staff, but not for an admin with no shift', async () => {
    const { admin, steward } = await createFixture();
    expect((await getHolder(admin, steward)).licences).toMatchObject([{ state: 'missing' }]);
    expect((await getHolder(admin, admin)).licences).toEqual([]);
  });

  test('a type that a booked post requires is missing', async () => {
    const { admin, steward, post, type, saveShift } = await createFixture({
      requiredForRole: false,
    });
    await admin.ok.patch(`/posts/${post.id}`, { requiredTypeIds: [type.id] });
    await saveShift();
    expect(await getHolder(admin, steward)).toMatchObject({
      nextShiftDate: '2027-07-10',
      licences: [{ state: 'missing', hasUnlicensedShift: true }],
    });
  });

  test('a licence that expires before a booked shift is flagged', async () => {
    const { admin, steward, addCertificate, saveShift } = await createFixture();
    await addCertificate({ expiresOn: '2027-07-10' });
    await saveShift({ start: toEventInstant('09:00', 1), end: toEventInstant('12:00', 1) });
    expect((await getHolder(admin, steward)).licences).toMatchObject([
      { state: 'expiring', hasUnlicensedShift: true },
    ]);
  });

  test('a renewal replaces the expired certificate', async () => {
    const { admin, steward, addCertificate } = await createFixture();
    await addCertificate({ issuedOn: '2022-01-10' });
    await addCertificate();
    expect((await getHolder(admin, steward)).licences).toMatchObject([
      { state: 'valid', expiresOn: '2029-01-10', isUnchecked: true },
    ]);
  });

  test('a captain can read neither the list nor a steward’s certificates', async () => {
    const { captain, steward } = await createFixture();
    expect((await captain.get('/licences')).status).toBe(403);
    expect((await captain.get(`/users/${steward.id}/certificates`)).status).toBe(403);
  });
});
