import { prepareStatement } from '../../db/statements.js';
import { ATTENDANCE_COLUMNS_SQL } from '../attendance/queries.js';
import { CERTIFICATE_TYPES_SQL } from '../certificates/licenceEvaluator.js';
import { PAST_CERTIFICATE_TYPES_SQL } from '../certificateTypes/versions.js';
import { buildPastLocationSql } from '../venues/versions.js';

// Each query reads the record of `:eventId` as of the instant `:at`.

const PAST_ENTRIES_SQL = `entries where "eventId" = :eventId and "occurredAt" <= :at`;

/** The latest entry for each assignee of each shift. A shift's last row is its current booking. */
export const selectPastBookings = prepareStatement(`
  select e."shiftId", e."userId", e."postId", e.action = 'cancelled' as cancelled,
    e.detail -> 'team' as team, e.detail ->> 'start' as start, e.detail ->> 'end' as "end",
    e.detail -> 'licence' as licence, e."occurredAt" as "bookedAt"
  from (
    select max(number) as number
    from ${PAST_ENTRIES_SQL} and kind = 'shift' group by "shiftId", "userId") latest
  join entries e using (number)
  order by number`);

/** Includes later undos and corrections, which may void an earlier entry. */
export const selectPastAttendance = prepareStatement(`
  select ${ATTENDANCE_COLUMNS_SQL},
    detail - 'user' - 'location' || jsonb_build_object('postId', "postId") as detail
  from entries
  where "eventId" = :eventId and kind = 'attendance'
    and ("occurredAt" <= :at or "voidedEntryId" is not null)
  order by number`);

// A snapshot may date from receipt, so one received after `:at` is used only if there is no other.
// Of the rest, the latest by `timeColumn` is used.
const prepareSnapshotQuery = (idColumn, detailKey, timeColumn) =>
  prepareStatement(`
    select e."${idColumn}" as id, e.detail -> '${detailKey}' as snapshot
    from (
      select coalesce(
        (array_agg(number order by "${timeColumn}" desc, number desc)
          filter (where "receivedAt" <= :at))[1],
        min(number)) as number
      from ${PAST_ENTRIES_SQL} and kind in ('shift', 'attendance') and "${idColumn}" is not null
      group by "${idColumn}") latest
    join entries e using (number)
    order by e."receivedAt" <= :at, e."${timeColumn}", number`);

export const selectPastUsers = prepareSnapshotQuery('userId', 'user', 'receivedAt');
export const selectPastLocations = prepareSnapshotQuery('postId', 'location', 'occurredAt');

const CERTIFICATE_COLUMNS_SQL = 'id, "userId", "typeId", number, "issuedOn", "expiresOn"';
// A review made before migration 101 has no row in certificate_versions.
const PAST_REVIEW_SQL = `case when "reviewedAt" > :at then 'unchecked' else review end`;

/** The certificates of `:userIds` that had been added, and `:includedIds` even if added later. */
export const selectPastCertificates = prepareStatement(`
  select distinct on (id) ${CERTIFICATE_COLUMNS_SQL}, review,
    coalesce("receivedAt", "createdAt") as "receivedAt"
  from (
    select ${CERTIFICATE_COLUMNS_SQL}, "createdAt", "receivedAt", "versionNumber", review
    from certificate_versions where "supersededAt" > :at
    union all
    select ${CERTIFICATE_COLUMNS_SQL}, "createdAt", "receivedAt", cast(null as bigint),
      ${PAST_REVIEW_SQL}
    from certificates) versions
  where "userId" in (select unnest(cast(:userIds as uuid[])))
    and ("createdAt" <= :at or id in (select unnest(cast(:includedIds as uuid[]))))
  order by id, "versionNumber" nulls last`);

export const selectPastCertificateTypes = prepareStatement(`
  select coalesce(${PAST_CERTIFICATE_TYPES_SQL}, to_jsonb(${CERTIFICATE_TYPES_SQL})) as types`);

/** Omits a post unless it or the types have a version by `:at`, which shows that history was kept. */
export const selectPastRequirements = prepareStatement(`
  select p.id, coalesce(
    ${buildPastLocationSql('p.id')} -> 'requiredTypeIds',
    to_jsonb(p."requiredTypeIds")) as "requiredTypeIds"
  from posts p
  where p.id = any(:postIds) and (
    exists (select from post_location_versions where "postId" = p.id and "supersededAt" <= :at)
    or exists (
      select from certificate_type_versions where "orgId" = :orgId and "supersededAt" <= :at))`);

export const selectPastBriefings = prepareStatement(`
  select "userId", min("occurredAt") as "briefedAt"
  from ${PAST_ENTRIES_SQL} and kind = 'briefed' group by "userId"`);

/** Concerns that were open or acknowledged, urgent ones first. */
export const selectActiveConcerns = prepareStatement(`
  select history.id, history.status, e."occurredAt", e."receivedAt", e.detail -> 'concern' as concern
  from (
    select "subjectId" as id, min(number) as number,
      case when bool_or(action = 'acknowledged') then 'acknowledged' else 'open' end as status
    from ${PAST_ENTRIES_SQL} and kind = 'concern'
    group by "subjectId"
    having not bool_or(action in ('resolved', 'withdrawn'))) history
  join entries e using (number)
  order by e.detail #> '{concern,urgent}' desc, e."occurredAt", number`);

export const selectPastHeadcounts = prepareStatement(`
  select distinct on ("subjectId")
    "subjectId" as "zoneId", "occurredAt", "receivedAt", "actorName", detail
  from ${PAST_ENTRIES_SQL} and kind = 'headcount'
  order by "subjectId", "occurredAt" desc, number desc`);
