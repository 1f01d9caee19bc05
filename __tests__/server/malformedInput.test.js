import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { malformedValueArbitrary } from '../../test-utils/server/malformedValues.js';
import { createRouteFixture } from '../../test-utils/server/routeTable/fixture.js';
import {
  buildValidRequest,
  getEndpoint,
  ROUTE_TABLE,
  routesByEndpoint,
} from '../../test-utils/server/routeTable/index.js';
import { PHONE_APP_SETTINGS } from '../../test-utils/server/routeTable/publicRoutes.js';
import {
  listFields,
  replaceField,
  sendRequest,
} from '../../test-utils/server/routeTable/requests.js';
import { setUpTestServer } from '../../test-utils/server/testServer.js';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUNS_PER_FIELD = Number(process.env.FUZZ_RUNS_PER_FIELD ?? 6);

const server = setUpTestServer(PHONE_APP_SETTINGS);
const rowKeys = Object.keys(ROUTE_TABLE);
let fixture;

beforeAll(async () => {
  fixture = await createRouteFixture(server);
});

// A 429 would hide the handler from the remaining requests.
beforeEach(() => server.db('rate_limits').delete());

function acceptsInput(rowKey) {
  const { schema, path } = routesByEndpoint.get(getEndpoint(rowKey));
  return Boolean(schema) || path.includes(':');
}

test.each(rowKeys.filter(acceptsInput).map((rowKey, index) => [rowKey, SEED + index]))(
  '%s never returns 5xx for a malformed value (seed %i)',
  async (rowKey, seed) => {
    const validRequest = await buildValidRequest(rowKey, fixture);
    const { route, params, input, envelope } = validRequest;
    const paths = [
      ...(route.schema ? [['input']] : []),
      ...listFields({ params, input, envelope })
        .map(({ path }) => path)
        .filter((path) => path.length > 1),
    ];

    async function expectNoServerError(path, value) {
      const request = replaceField(validRequest, ['envelope', 'clientId'], randomUUID());
      const { status } = await sendRequest(server, replaceField(request, path, value));
      expect(status).toBeLessThan(500);
    }

    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...paths), malformedValueArbitrary, expectNoServerError),
      { seed, numRuns: paths.length * RUNS_PER_FIELD, unbiased: true },
    );
  },
);

test.each(rowKeys.filter((rowKey) => rowKey.startsWith('GET')))(
  '%s succeeds with the unusual values that those writes stored',
  async (rowKey) => {
    const { status } = await sendRequest(server, await buildValidRequest(rowKey, fixture));
    expect(status).toBe(200);
  },
);

test.each([
  ['null', 'null'],
  ['an array', '[]'],
  ['a number that overflows', '{"name":"a","capacity":1e999}'],
  ['100,000 nested arrays', `{"name":${'['.repeat(100_000)}${']'.repeat(100_000)}}`],
  ['a key of Object.prototype', '{"constructor":1}'],
  ['a value with no toString', '{"name":{"toString":1}}'],
])('a JSON body of %s returns 400', async (description, json) => {
  const { status } = await fixture.admin.createRequest('post', '/zones').type('json').send(json);
  expect(status).toBe(400);
});

test.each([
  ['Content-Type', 'application/json; charset=unknown'],
  ['Content-Type', 'text/plain'],
  ['Content-Encoding', 'gzip'],
  ['Content-Encoding', 'unknown'],
])('a body that contradicts %s: %s returns 400', async (name, value) => {
  const request = fixture.admin.createRequest('post', '/venues').type('json').set(name, value);
  const { status } = await request.send(JSON.stringify({ clientId: randomUUID(), name: 'Oval' }));
  expect(status).toBe(400);
});

test('a path with invalid percent-encoding returns 400', async () => {
  expect((await fixture.admin.get('/files/%E0%A4%A')).status).toBe(400);
});
