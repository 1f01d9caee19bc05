import { selectListScope } from '../selectListScope.js';

export const createState = () => ({ certificates: [], licenceHolders: [] });

export const handlers = {
  'GET /me/certificates'({ state, user, query }) {
    const certificates = state.certificates.filter(({ userId }) => userId === user.id);
    return selectListScope(certificates, query, { isCurrent: ({ isPast }) => !isPast });
  },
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
