import { randomUUID } from 'node:crypto';
import { getFileUrl } from '../../../rules/files.js';
import { selectListScope } from '../selectListScope.js';

export const createState = () => ({ passkeys: [], calendarToken: null, importReport: null });

function updateUser({ users }, id, changes) {
  const user = users.find((candidate) => candidate.id === id);
  return Object.assign(user, changes);
}

export const handlers = {
  'GET /users': ({ state, query }) =>
    selectListScope(state.users, query, { isCurrent: (user) => user.active }),
  'PATCH /users/:id': ({ state, params, body }) => updateUser(state, params.id, body),
  'POST /users/:id/portrait': ({ state, params, body }) =>
    updateUser(state, params.id, { photoUrl: getFileUrl(body.photoFileId) }),
  'POST /users/import': ({ state }) => state.importReport,

  'GET /me/passkeys': ({ state }) => ({ items: state.passkeys }),
  'POST /me/passkeys/options': () => ({
    challengeId: randomUUID(),
    options: { challenge: 'create' },
  }),
  'POST /me/passkeys'({ state, user, body }) {
    const passkey = { ...body, id: body.clientId, user, createdAt: new Date().toISOString() };
    state.passkeys.push(passkey);
    return passkey;
  },
  'POST /auth/passkey-options': () => ({
    challengeId: randomUUID(),
    options: { challenge: 'get' },
  }),
  'POST /auth/verify-passkey'({ state, body }) {
    const { user } = state.passkeys.find(({ credential }) => credential.id === body.credential.id);
    const token = randomUUID();
    state.usersByToken[token] = user;
    return { token, user };
  },

  'GET /me/calendar': ({ state }) => ({ token: state.calendarToken }),
  'POST /me/calendar/reset'({ state }) {
    state.calendarToken = randomUUID();
    return { token: state.calendarToken };
  },
};
