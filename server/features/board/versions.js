import { CHECK_OUT_GRACE_MS } from '../../../rules/attendance.js';
import { toIso, toMillis } from '../../../rules/time.js';
import { prepareStatement } from '../../db/statements.js';
import { buildRevisionSql, ORGANISATION_TOPIC } from '../../http/revisions.js';

// Queries that detect changes to board rows. "Set-up" is every input of a row except its entries.

const SETUP_TOPICS = [ORGANISATION_TOPIC, 'rota', 'licences'];

const selectRevision = prepareStatement(`
  select ${buildRevisionSql(':orgId', 'cast(:topics as text[])')} as revision`);

/** Changes with any set-up write in the organisation, whichever teams it affects. */
export async function selectSetupRevision({ db, actor }) {
  const [{ revision }] = await selectRevision(db, { orgId: actor.orgId, topics: SETUP_TOPICS });
  return revision;
}

// hash_record_extended is linear in the hashes of the columns, so its sum would not change when two
// rows exchange a value. Hashing its result removes the linearity.
const buildRowHashSql = (alias) =>
  `hashtextextended(cast(hash_record_extended(${alias}, 0) as text), 0)`;

const buildChecksumSql = (table, conditionSql) => `
  (select sum(${buildRowHashSql('r')}) from ${table} r where ${conditionSql})`;

// Must cover every table that liveRows.js reads, except entries. A row can depend on the
// requirements of any post of the venue, because an arrival may be at one that is not booked.
const selectChecksums = prepareStatement(`
  with a as (select * from assignments where "eventId" = :eventId and "teamId" = any(:teamIds)),
    t as (select * from teams where id = any(:teamIds)),
    requirements as (
      select "postId", "requiredTypeIds" from post_locations
      where "venueId" = (select "venueId" from events where id = :eventId)
        and cardinality("requiredTypeIds") > 0)
  select id, sum(hash) as checksum from (
    select id, ${buildRowHashSql('t')} as hash from t
    union all select "teamId", ${buildRowHashSql('a')} from a
    union all select "teamId", ${buildChecksumSql('users', 'r.id = a."userId"')} from a
    union all select "teamId", ${buildChecksumSql('certificates', 'r."userId" = a."userId"')} from a
    union all select id, ${buildChecksumSql('certificate_types', 'r."orgId" = :orgId')} from t
    union all select id, ${buildChecksumSql('requirements', 'true')} from t
    union all select "teamId", ${buildChecksumSql('post_locations', 'r."postId" = a."postId"')}
      from a group by "teamId", "postId") hashes
  group by id`);

/** `checksum` changes with a team's set-up. It costs about a tenth as much as building the rows. */
export async function selectTeamChecksums({ db, actor }, eventId, teamIds) {
  if (teamIds.length === 0) return [];
  return selectChecksums(db, { orgId: actor.orgId, eventId, teamIds });
}

const selectCounts = prepareStatement(`
  select a."teamId" as id, count(*) filter (where a."end" <= :now) as "endedShiftCount",
    count(*) filter (where a."end" < :overdueBefore) as "overdueShiftCount", sum((
    select count(*) from entries
    where "eventId" = :eventId and kind = 'attendance' and "userId" = a."userId")) as "entryCount"
  from assignments a
  where a."eventId" = :eventId and a."teamId" = any(:teamIds)
  group by a."teamId"`);

/**
 * Entries are append-only, so `entryCount` changes whenever a team's attendance does.
 * The two shift counts cover the dependence of loadLicenceBases on `now`.
 */
export function selectTeamCounts({ db, now }, eventId, teamIds) {
  const overdueBefore = toIso(toMillis(now) - CHECK_OUT_GRACE_MS);
  return selectCounts(db, { eventId, teamIds, now, overdueBefore });
}
