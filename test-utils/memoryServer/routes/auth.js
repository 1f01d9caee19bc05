import { randomInt, randomUUID } from 'node:crypto';
import { MemoryApiError } from '../createMemoryServer.js';

export const createState = () => ({ users: [], usersByToken: {}, codeRequests: [] });

export const handlers = {
  'GET /health': () => ({ product: 'tabard', status: 'ok' }),
  'POST /auth/request-code'({ state, body }) {
    const user = state.users.find(({ email }) => email === body.email);
    if (!user)
      throw new MemoryApiError(
        404,
        'no_account',
        'No account found. Ask your overseer for access.',
      );
    const requestId = randomUUID();
    state.codeRequests.push({ requestId, user, code: String(randomInt(1e7, 1e8)) });
    return { requestId };
  },
  'POST /auth/verify-code'({ state, body }) {
    const { user, code } = state.codeRequests.find(({ requestId }) => requestId === body.requestId);
    if (body.code !== code) throw new MemoryApiError(400, 'wrong_code', 'That code isn’t right.');
    const token = randomUUID();
    state.usersByToken[token] = user;
    return { token, user };
  },
  'POST /auth/sign-out': () => ({}),
  'GET /me': ({ user }) => user,
  'POST /me/badge-keys': ({ body }) => ({ id: body.clientId, publicKey: body.publicKey }),
};
