import { Readable } from 'node:stream';
import { isAdmin } from '../../../rules/roles.js';
import { getOrgRow } from '../../db/orgScope.js';
import { limitConcurrency } from '../../http/concurrency.js';
import { FileResponse } from '../../http/responses.js';
import { loadBoardLookups } from './liveRows.js';
import { selectAllTeams, selectOwnTeams } from './queries.js';
import { loadTeamFragments } from './teamFragments.js';
import { selectSetupRevision } from './versions.js';

// Small batches are garbage collected cheaply, and block other requests only briefly.
const TEAMS_PER_BATCH = 20;
// PostgreSQL runs the next batches while one is serialised.
const BATCH_CONCURRENCY = 4;
const COMMA = Buffer.from(',');

// The response is generated after the handler returns, outside the route's own limit.
const loadFragmentsWithLimit = limitConcurrency(loadTeamFragments);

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
  const revision = await selectSetupRevision(context);
  const { id: eventId, venueId } = await getOrgRow(context, 'events', params.id);
  const selectTeams = isAdmin(actor) ? selectAllTeams : selectOwnTeams;
  const teams = await selectTeams(db, { eventId, userId: actor.id });
  // Loaded at most once, and only if a team is stale.
  let lookupsPromise;
  const loadLookups = () => (lookupsPromise ??= loadBoardLookups(context, venueId));
  const body = generateBoardJson(context, { eventId, teams, revision, loadLookups });
  return new FileResponse({ contentType: 'application/json', body });
}
