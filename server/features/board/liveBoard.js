import { Readable } from 'node:stream';
import { LRUCache } from 'lru-cache';
import { groupBy } from '../../../rules/collections.js';
import { MEGABYTE } from '../../../rules/limits.js';
import { isAdmin } from '../../../rules/roles.js';
import { getOrgRow } from '../../db/orgScope.js';
import { limitConcurrency } from '../../http/concurrency.js';
import { FileResponse } from '../../http/responses.js';
import { ORGANISATION_TOPIC } from '../../http/revisions.js';
import { selectVersionedOwnTeams, selectVersionedTeams } from './queries.js';
import { serialiseBoardRow } from './serialise.js';
import { loadStaffing } from './staffing.js';

// These topics cover every input of a board row except its attendance entries.
const SETUP_TOPICS = [ORGANISATION_TOPIC, 'rota', 'licences'];
// Bounds the memory that a rebuild holds, and the time for which it blocks other requests.
const TEAMS_PER_BATCH = 40;
const COMMA = Buffer.from(',');

// Serialised rows as `{ version, json }` by team id. Between two polls only a few teams change.
// Each request reads the versions from the database first, so a stale fragment is never served.
const fragmentCache = new LRUCache({
  maxSize: 32 * MEGABYTE,
  sizeCalculation: ({ json }) => json.length + 1,
});

/** Returns each team's rows as comma-separated JSON objects, rebuilding only stale teams. */
async function loadFragments(context, event, teams) {
  const cachedFragments = teams.map((team) => fragmentCache.get(team.id));
  const isStale = (team, index) => cachedFragments[index]?.version !== team.version;
  const staleTeams = teams.filter(isStale);
  const staffing = staleTeams.length > 0 ? await loadStaffing(context, event, staleTeams) : [];
  const rowsByTeamId = groupBy(staffing.map(serialiseBoardRow), (row) => row.teamId);

  return teams.map((team, index) => {
    if (!isStale(team, index)) return cachedFragments[index].json;
    const json = Buffer.from(JSON.stringify(rowsByTeamId.get(team.id) ?? [])).subarray(1, -1);
    fragmentCache.set(team.id, { version: team.version, json });
    return json;
  });
}

// The response is generated after the handler returns, outside the route's own limit.
const loadFragmentsWithLimit = limitConcurrency(loadFragments);

async function* generateBoardJson(context, event, teams) {
  const batches = [];
  for (let index = 0; index < teams.length; index += TEAMS_PER_BATCH) {
    batches.push(teams.slice(index, index + TEAMS_PER_BATCH));
  }
  const loadBatch = (batch) => loadFragmentsWithLimit(context, event, batch);

  yield '{"items":[';
  let hasRows = false;
  // With a concurrency of 2, PostgreSQL runs the next batch while this one is serialised.
  for await (const fragments of Readable.from(batches).map(loadBatch, { concurrency: 2 })) {
    const chunk = Buffer.concat(
      fragments.flatMap((json) => (json.length > 0 ? [COMMA, json] : [])),
    );
    if (chunk.length === 0) continue;
    yield hasRows ? chunk : chunk.subarray(COMMA.length);
    hasRows = true;
  }
  yield ']}';
}

/** An admin gets every team, and a captain only the teams that they lead. */
export async function getLiveBoard(context) {
  const { db, actor, params } = context;
  const event = await getOrgRow(context, 'events', params.id);
  const selectTeams = isAdmin(actor) ? selectVersionedTeams : selectVersionedOwnTeams;
  const teams = await selectTeams(db, {
    orgId: actor.orgId,
    eventId: event.id,
    userId: actor.id,
    topics: SETUP_TOPICS,
  });
  const body = generateBoardJson(context, event, teams);
  return new FileResponse({ contentType: 'application/json', body });
}
