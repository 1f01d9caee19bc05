import { randomUUID } from 'node:crypto';
import request from 'supertest';
import { toIso } from '../../rules/time.js';

/**
 * An HTTP client for one user that fills in each write's envelope. `target` is a listening server
 * or its URL. Methods resolve to the supertest response. The same methods under `ok` resolve to
 * the body, and throw on a non-2xx status. The user's fields are copied onto the agent.
 */
export function createApiAgent(target, { token, user, getTime = Date.now } = {}) {
  function createRequest(method, path) {
    const pendingRequest = request(target)[method](`/api${path}`);
    return token ? pendingRequest.auth(token, { type: 'bearer' }) : pendingRequest;
  }

  const sendWrite = (method, path, body) =>
    createRequest(method, path).send({ clientId: randomUUID(), ...body });

  const methods = {
    get: (path) => createRequest('get', path),
    post: (path, body) => sendWrite('post', path, body),
    patch: (path, body) => sendWrite('patch', path, body),
    postFieldWrite(path, body) {
      const now = toIso(getTime());
      return sendWrite('post', path, { deviceAt: now, sentAt: now, ...body });
    },
    uploadFile: (bytes, { id = randomUUID(), kind = 'photo' } = {}) =>
      createRequest('put', `/files/${id}?kind=${kind}`)
        .type('application/octet-stream')
        .send(bytes),
  };

  const ok = {};
  for (const [name, method] of Object.entries(methods)) {
    ok[name] = async (...args) => {
      const { ok: isSuccess, status, text, body, req } = await method(...args);
      if (!isSuccess) throw new Error(`${req.method} ${req.path} returned ${status}: ${text}`);
      return body;
    };
  }
  return { ...user, ...methods, token, createRequest, ok };
}
