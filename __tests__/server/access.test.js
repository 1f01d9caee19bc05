import { UUID_PATTERN } from '../../rules/schemas/fields.js';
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

const server = setUpTestServer(PHONE_APP_SETTINGS);
const rowKeys = Object.keys(ROUTE_TABLE);
const privateRows = Object.entries(ROUTE_TABLE).filter(([, row]) => row.statuses);

let fixture, foreignFixture, deactivatedAdmin;

beforeAll(async () => {
  [fixture, foreignFixture] = await Promise.all([1, 2].map(() => createRouteFixture(server)));
  deactivatedAdmin = await fixture.createUser('Dev Barker', 'admin');
  await fixture.admin.ok.patch(`/users/${deactivatedAdmin.id}`, { active: false });
});

test('the route table has a row for every route, and no others', () => {
  expect(new Set(rowKeys.map(getEndpoint))).toEqual(new Set(routesByEndpoint.keys()));
});

test.each([...routesByEndpoint])('the rows of %s set every field', async (endpoint, route) => {
  const fields = {};
  for (const rowKey of rowKeys.filter((key) => getEndpoint(key) === endpoint)) {
    Object.assign(fields, (await buildValidRequest(rowKey, fixture)).input);
  }
  expect(Object.keys(fields).sort()).toEqual(Object.keys(route.schema?.fields ?? {}).sort());
});

test.each(rowKeys)('%s succeeds for its intended caller', async (rowKey) => {
  const { status, body } = await sendRequest(server, await buildValidRequest(rowKey, fixture));
  expect({ status, error: body.error }).toEqual({ status: 200 });
});

describe.each(privateRows)('%s', (rowKey, row) => {
  const [stewardStatus, captainStatus, foreignAdminStatus] = row.statuses;

  const sendAs = async (agent) =>
    sendRequest(server, { ...(await buildValidRequest(rowKey, fixture)), agent });

  /** Uses a new session, because the request may be a sign-out. */
  async function getOutcome(user, privateValues) {
    const { status, text = '' } = await sendAs(await server.signIn(user));
    return { status, disclosedValues: privateValues.filter((value) => text.includes(value)) };
  }

  const listStewardValues = ({ steward }) => [steward.id, steward.name, steward.email];

  test('requires a token', async () => {
    const { status, body } = await sendAs(server.createAgent());
    expect([status, body.error.code]).toEqual([401, 'signed_out']);
  });

  test('rejects a deactivated admin', async () => {
    const { status, body } = await sendAs(deactivatedAdmin);
    expect([status, body.error.code]).toEqual([401, 'account_deactivated']);
  });

  test(`gives another steward ${stewardStatus} and no private data`, async () => {
    const outcome = await getOutcome(fixture.otherSteward, listStewardValues(fixture));
    expect(outcome).toEqual({ status: stewardStatus, disclosedValues: [] });
  });

  test(`gives another team’s captain ${captainStatus} and no private data`, async () => {
    const privateValues = row.isSharedWithCaptains
      ? [fixture.steward.email]
      : listStewardValues(fixture);
    const outcome = await getOutcome(fixture.otherCaptain, privateValues);
    expect(outcome).toEqual({ status: captainStatus, disclosedValues: [] });
  });

  test(`gives another organisation’s admin ${foreignAdminStatus} and no private data`, async () => {
    const recordIds = Object.values(fixture).flatMap((record) => record.id ?? []);
    const outcome = await getOutcome(foreignFixture.admin, [fixture.admin.orgId, ...recordIds]);
    expect(outcome).toEqual({ status: foreignAdminStatus, disclosedValues: [] });
  });

  test('does not find another organisation’s id in any path, query or body field', async () => {
    const { params, input } = await buildValidRequest(rowKey, foreignFixture);
    const idFields = listFields({ params, input }).filter(
      ({ value }) => typeof value === 'string' && UUID_PATTERN.test(value),
    );
    const otherStatuses = {};
    for (const { path, value } of idFields) {
      const request = replaceField(await buildValidRequest(rowKey, fixture), path, value);
      const { status } = await sendRequest(server, request);
      if (status !== 404) otherStatuses[path.join('.')] = status;
    }
    expect(otherStatuses).toEqual(row.foreignIdStatuses ?? {});
  });
});
