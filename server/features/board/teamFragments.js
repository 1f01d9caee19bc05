import { LRUCache } from 'lru-cache';
import { groupBy, indexById } from '../../../rules/collections.js';
import { MEGABYTE } from '../../../rules/limits.js';
import { loadBoardRows } from './liveRows.js';
import { selectSetupRevision, selectTeamChecksums, selectTeamCounts } from './versions.js';

// A fragment is `{ json, version, checksum, revision }`: one team's serialised rows, and the
// values from versions.js that they were built from. Between two polls only a few teams change.
const fragmentCache = new LRUCache({
  // Fits 20,000 rows with three entries each.
  maxSize: 64 * MEGABYTE,
  sizeCalculation: ({ json }) => json.length + 1,
});

const getIds = (teams) => teams.map((team) => team.id);

/** Returns a fragment for each of `teams`. Its `json` is null unless the cached one is current. */
async function revalidateFragments(context, { eventId, teams, revision }) {
  const cachedFragments = teams.map((team) => fragmentCache.get(team.id));
  const teamsToChecksum = teams.filter(
    (team, index) => cachedFragments[index]?.revision !== revision,
  );
  const checksumsById = indexById(
    await selectTeamChecksums(context, eventId, getIds(teamsToChecksum)),
  );
  const countsById = indexById(await selectTeamCounts(context, eventId, getIds(teams)));

  return teams.map(({ id }, index) => {
    const cachedFragment = cachedFragments[index];
    const { checksum } = checksumsById.get(id) ?? cachedFragment;
    const { entryCount = 0, endedShiftCount = 0, overdueShiftCount = 0 } = countsById.get(id) ?? {};
    const version = `${checksum} ${entryCount} ${endedShiftCount} ${overdueShiftCount}`;
    const json = cachedFragment?.version === version ? cachedFragment.json : null;
    return { json, version, checksum, revision };
  });
}

/** The elements of the JSON array of `rows`, without its brackets. */
const serialiseRows = (rows = []) => Buffer.from(JSON.stringify(rows)).subarray(1, -1);

/**
 * Returns the serialised rows of each of `board.teams`, rebuilding only those that have changed.
 * `board.revision` is the result of `selectSetupRevision`, read before any of the board's data.
 */
export async function loadTeamFragments(context, board) {
  const { teams, revision } = board;
  const fragments = await revalidateFragments(context, board);
  const staleTeams = teams.filter((team, index) => !fragments[index].json);
  let isCacheable = true;

  if (staleTeams.length > 0) {
    const rows = await loadBoardRows(context, { ...board, teams: staleTeams });
    const rowsByTeamId = groupBy(rows, (row) => row.teamId);
    teams.forEach(({ id }, index) => {
      fragments[index].json ??= serialiseRows(rowsByTeamId.get(id));
    });
    // After a concurrent set-up change, the rows may not be those that the checksums describe.
    isCacheable = (await selectSetupRevision(context)) === revision;
  }

  if (isCacheable) teams.forEach(({ id }, index) => fragmentCache.set(id, fragments[index]));
  return fragments.map((fragment) => fragment.json);
}
