export const createState = () => ({ certificates: [], licenceHolders: [] });

export const handlers = {
  'GET /me/certificates': ({ state, user }) => ({
    items: state.certificates.filter((certificate) => certificate.userId === user.id),
  }),
  'GET /licences': ({ state }) => ({ items: state.licenceHolders }),
  'POST /certificates'({ state, body }) {
    const expiresOn = body.expiresOn ?? body.computedExpiresOn;
    const certificate = { ...body, id: body.clientId, expiresOn, review: 'unchecked' };
    state.certificates.push(certificate);
    return certificate;
  },
  'POST /certificates/:id/remove'({ state, params }) {
    state.certificates = state.certificates.filter(({ id }) => id !== params.id);
    return { id: params.id };
  },
};
