import { Readable } from 'node:stream';
import { LRUCache } from 'lru-cache';
import { groupBy, indexById } from '../../../rules/collections.js';
import { MEGABYTE } from '../../../rules/limits.js';
import { isAdmin } from '../../../rules/roles.js';
import { getOrgRow } from '../../db/orgScope.js';
import { limitConcurrency } from '../../http/concurrency.js';
import { FileResponse } from '../../http/responses.js';
import { ORGANISATION_TOPIC } from '../../http/revisions.js';
import { loadPostLocations } from '../venues/locations.js';
import { selectAllTeams, selectOwnTeams, selectTeamEntryCounts } from './queries.js';
import { loadBoardRows } from './liveRows.js';

// These topics cover every input of a board row except its attendance entries.
const SETUP_TOPICS = [ORGANISATION_TOPIC, 'rota', 'licences'];
// Small batches are garbage collected cheaply, and block other requests only briefly.
const TEAMS_PER_BATCH = 20;
// PostgreSQL runs the next batches while one is serialised.
const BATCH_CONCURRENCY = 4;
const COMMA = Buffer.from(',');

// Serialised rows as `{ version, json }` by team id. Between two polls only a few teams change.
// Each request reads the versions from the database first, so a stale fragment is never served.
const fragmentCache = new LRUCache({
  maxSize: 32 * MEGABYTE,
  sizeCalculation: ({ json }) => json.length + 1,
});

async function addVersions({ db }, { eventId, teams }) {
  const teamIds = teams.map((team) => team.id);
  const countsById = indexById(await selectTeamEntryCounts(db, { eventId, teamIds }));
  return teams.map((team) => ({
    ...team,
    version: `${team.revision} ${countsById.get(team.id)?.entryCount ?? 0}`,
  }));
}

/** Returns each team's rows as comma-separated JSON objects, rebuilding only stale teams. */
async function loadFragments(context, board) {
  const teams = await addVersions(context, board);
  const cachedFragments = teams.map((team) => fragmentCache.get(team.id));
  const isStale = (team, index) => cachedFragments[index]?.version !== team.version;
  const staleTeams = teams.filter(isStale);
  const rows =
    staleTeams.length > 0 ? await loadBoardRows(context, { ...board, teams: staleTeams }) : [];
  const rowsByTeamId = groupBy(rows, (row) => row.teamId);

  return teams.map((team, index) => {
    if (!isStale(team, index)) return cachedFragments[index].json;
    const json = Buffer.from(JSON.stringify(rowsByTeamId.get(team.id) ?? [])).subarray(1, -1);
    fragmentCache.set(team.id, { version: team.version, json });
    return json;
  });
}

// The response is generated after the handler returns, outside the route's own limit.
const loadFragmentsWithLimit = limitConcurrency(loadFragments);

async function* generateBoardJson(context, board) {
  const batches = [];
  for (let index = 0; index < board.teams.length; index += TEAMS_PER_BATCH) {
    batches.push(board.teams.slice(index, index + TEAMS_PER_BATCH));
  }
  const loadBatch = (teams) => loadFragmentsWithLimit(context, { ...board, teams });
  const fragmentBatches = Readable.from(batches).map(loadBatch, { concurrency: BATCH_CONCURRENCY });

  yield '{"items":[';
  let hasRows = false;
  for await (const fragments of fragmentBatches) {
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
  const { id: eventId, venueId } = await getOrgRow(context, 'events', params.id);
  const selectTeams = isAdmin(actor) ? selectAllTeams : selectOwnTeams;
  const teams = await selectTeams(db, {
    orgId: actor.orgId,
    eventId,
    userId: actor.id,
    topics: SETUP_TOPICS,
  });
  // Loaded at most once, and only if a team is stale.
  let locationsPromise;
  const loadLocations = () => (locationsPromise ??= loadPostLocations(context, venueId));
  const body = generateBoardJson(context, { eventId, teams, loadLocations });
  return new FileResponse({ contentType: 'application/json', body });
}
