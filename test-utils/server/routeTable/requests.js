import supertest from 'supertest';

// A `path` is an array of keys into a result of buildValidRequest, such as ['input', 'name'].

/** Returns `{ path, value }` for every property of `object`, at any depth. */
export const listFields = (object, parentPath = []) =>
  Object.entries(object).flatMap(([key, value]) => {
    const path = [...parentPath, key];
    const hasFields = typeof value === 'object' && value !== null;
    return [{ path, value }, ...(hasFields ? listFields(value, path) : [])];
  });

/** Returns a copy of `object` with `value` at `path`. */
export function replaceField(object, [key, ...remainingPath], value) {
  const copy = Array.isArray(object) ? [...object] : { ...object };
  copy[key] = remainingPath.length > 0 ? replaceField(object[key], remainingPath, value) : value;
  return copy;
}

const toUrlText = (value) =>
  typeof value === 'object' ? JSON.stringify(value) : String(value).toWellFormed();

/** An array becomes a repeated parameter. */
const buildQueryString = (fields) =>
  new URLSearchParams(
    Object.entries(fields).flatMap(([name, value]) =>
      [value].flat().map((item) => [name, toUrlText(item)]),
    ),
  );

export function sendRequest(server, { route, agent, params, input, envelope, bytes }) {
  const fields = { ...envelope, ...input };
  const hasJsonBody = route.method !== 'GET' && !route.getMaxBytes;
  const path = route.path.replace(/:(\w+)/g, (match, name) =>
    encodeURIComponent(toUrlText(params[name])),
  );
  const url = `${route.mountAtRoot ? '' : '/api'}${path}?${hasJsonBody ? '' : buildQueryString(fields)}`;
  const request = supertest(server.httpServer)[route.method.toLowerCase()](url);
  if (agent.token) request.auth(agent.token, { type: 'bearer' });
  return request.send(hasJsonBody ? fields : bytes);
}
