/** Thrown by a handler to send an API error. */
export class MemoryApiError extends Error {
  constructor(status, code, message, fields) {
    super(message);
    this.response = { status, body: { error: { code, message, fields } } };
  }
}

function matchEndpoint(endpoint, method, path) {
  const pattern = new RegExp(`^${endpoint.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(`${method} ${path}`);
  return match && { ...match.groups };
}

function encodeBody(body, responseType) {
  if (body instanceof ArrayBuffer) return body;
  const json = JSON.stringify(body);
  return responseType === 'arraybuffer' ? new TextEncoder().encode(json) : json;
}

const waitForAbort = (signal) =>
  new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('Request aborted')));
  });

/**
 * An in-memory API behind an axios `adapter`. Each of `routeModules` exports `createState()` and
 * `handlers` by endpoint. Handlers store and return data, and contain no business rules.
 */
export function createMemoryServer(routeModules) {
  const handlers = Object.assign({}, ...routeModules.map((routeModule) => routeModule.handlers));
  const responsesByClientId = new Map();
  const faultsByEndpoint = new Map();

  const server = {
    state: Object.assign({}, ...routeModules.map((routeModule) => routeModule.createState())),
    isReachable: true,
    /** Every write that was applied, as `{ endpoint, params, body, user }`, in order. */
    writes: [],
    getWrites: (endpoint) =>
      server.writes.filter((write) => write.endpoint === endpoint).map((write) => write.body),
    /**
     * Each of `faults` affects one request to `endpoint`, in order: "hang", "drop_response",
     * `{ htmlStatus }` (a captive portal) or a MemoryApiError.
     */
    injectFaults: (endpoint, faults) => faultsByEndpoint.set(endpoint, [...faults]),
    adapter: handleRequest,
  };

  function runHandler(endpoint, request) {
    const { clientId } = request.body;
    if (!request.user && !/^POST \/auth\/|^GET \/health/.test(endpoint)) {
      throw new MemoryApiError(401, 'signed_out', 'You have been signed out.');
    }
    if (responsesByClientId.has(clientId)) return responsesByClientId.get(clientId);

    const result = handlers[endpoint]({ ...request, state: server.state }) ?? {};
    if (clientId) responsesByClientId.set(clientId, result);
    if (!endpoint.startsWith('GET')) server.writes.push({ endpoint, ...request });
    return result;
  }

  async function handleRequest(config) {
    if (!server.isReachable) throw new Error('Network Error');
    const url = new URL(config.url);
    const method = config.method.toUpperCase();
    const path = url.pathname.replace('/api', '');
    const endpoint = Object.keys(handlers).find((candidate) =>
      matchEndpoint(candidate, method, path),
    );
    const fault = faultsByEndpoint.get(endpoint)?.shift();
    if (fault === 'hang') await waitForAbort(config.signal);
    if (fault?.htmlStatus)
      return { status: fault.htmlStatus, headers: {}, data: '<h1>Wi-Fi login</h1>' };

    const request = {
      params: endpoint && matchEndpoint(endpoint, method, path),
      query: { ...Object.fromEntries(url.searchParams), ...config.params },
      body: typeof config.data === 'string' ? JSON.parse(config.data) : (config.data ?? {}),
      user: server.state.usersByToken[config.headers.Authorization?.replace('Bearer ', '')],
    };
    let response;
    try {
      if (!endpoint) throw new MemoryApiError(404, 'not_found', `No handler for ${method} ${path}`);
      response = fault?.response ?? { status: 200, body: runHandler(endpoint, request) };
    } catch (error) {
      if (!(error instanceof MemoryApiError)) console.error(error);
      response = error.response;
    }
    if (fault === 'drop_response') throw new Error('Connection reset');

    const headers = { 'x-server-time': new Date().toISOString() };
    return {
      status: response.status,
      headers,
      data: encodeBody(response.body, config.responseType),
    };
  }

  return server;
}
