import { createEventFixture } from './fixtures.js';

/** An event fixture with a required 36-month certificate `type`. */
export async function createCertificateFixture(server, typeOverrides) {
  const fixture = await createEventFixture(server);
  const { admin, steward } = fixture;
  const type = await admin.ok.post('/certificate-types', {
    name: 'Door licence',
    validityMonths: 36,
    requiredForRole: true,
    allowOverride: true,
    ...typeOverrides,
  });

  const postCertificate = (overrides, agent = steward) =>
    agent.postFieldWrite('/certificates', {
      typeId: type.id,
      number: '1017',
      issuedOn: '2026-01-10',
      ...overrides,
    });

  return {
    ...fixture,
    type,
    postCertificate,
    addCertificate: async (overrides, agent) => (await postCertificate(overrides, agent)).body,
    postReview: ({ id }, review, note) =>
      admin.post(`/certificates/${id}/review`, { review, note }),
  };
}
