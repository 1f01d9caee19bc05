import { randomUUID } from 'node:crypto';
import { toIso } from '../../../rules/time.js';
import { importUnsandboxed } from '../importUnsandboxed.js';
import { ACCOUNT_WRITE_ROWS } from './accountWrites.js';
import { CONTROL_WRITE_ROWS } from './controlWrites.js';
import { FIELD_WRITE_ROWS } from './fieldWrites.js';
import { PUBLIC_ROWS } from './publicRoutes.js';
import { READ_ROWS } from './reads.js';

const { routes } = await importUnsandboxed('server/features/index.js');

/**
 * One row per "METHOD /path". A "?name" suffix marks a second row for the same route.
 * - `statuses`: what another team's steward, another team's captain and another organisation's
 *   admin get. Absent for a public route.
 * - `buildRequest(fixture)`: a valid `{ agent, params, input, bytes }` that sets every field.
 *   `agent` defaults to the admin.
 * - `foreignIdStatuses`: by field path, the status for another organisation's id, if not 404.
 * - `isSharedWithCaptains`: every captain at the event may read other teams' records.
 */
export const ROUTE_TABLE = {
  ...PUBLIC_ROWS,
  ...ACCOUNT_WRITE_ROWS,
  ...FIELD_WRITE_ROWS,
  ...CONTROL_WRITE_ROWS,
  ...READ_ROWS,
};

export const getEndpoint = (rowKey) => rowKey.split('?')[0];

export const routesByEndpoint = new Map(
  routes.map((route) => [`${route.method} ${route.path}`, route]),
);

function buildEnvelope({ envelopeSchema }, now) {
  const envelope = {
    clientId: randomUUID(),
    deviceAt: now,
    sentAt: now,
    lastServerTime: now,
    clockOffset: 0,
    deviceId: randomUUID(),
    sequenceNumber: 1,
    lat: 52.48,
    lng: -1.89,
  };
  return envelopeSchema?.cast(envelope, { stripUnknown: true }) ?? {};
}

/** Resolves to `{ route, agent, params, input, envelope, bytes }`. */
export async function buildValidRequest(rowKey, fixture) {
  const route = routesByEndpoint.get(getEndpoint(rowKey));
  return {
    route,
    agent: route.isPublic ? fixture.server.createAgent() : fixture.admin,
    params: {},
    input: {},
    envelope: buildEnvelope(route, toIso(fixture.server.services.getTime())),
    ...(await ROUTE_TABLE[rowKey].buildRequest?.(fixture)),
  };
}
