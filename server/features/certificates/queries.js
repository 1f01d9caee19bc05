import { prepareBulkInsert, prepareStatement } from '../../db/statements.js';

const insertVersions = prepareBulkInsert('certificate_versions', [
  'id',
  'userId',
  'typeId',
  'number',
  'issuedOn',
  'expiresOn',
  'review',
  'createdAt',
  'receivedAt',
  'supersededAt',
]);

/** Call before changing or deleting `certificate`, so that it can still be read as of an earlier time. */
export const saveCertificateVersion = ({ db, now }, certificate) =>
  insertVersions(db, [{ ...certificate, supersededAt: now }]);

/** SQL for whether a certificate of `userIdSql` was added, reviewed or removed after `:at`. */
export const buildLaterCertificateChangeSql = (userIdSql) => `(
  exists (select from certificates where "userId" = ${userIdSql} and "createdAt" > :at) or
  exists (select from certificate_versions where "userId" = ${userIdSql} and "supersededAt" > :at))`;

/** Those of `:certificateIds` that were rejected after `:occurredAt` and have no note in `:eventId`. */
export const selectUnnotedRejections = prepareStatement(`
  select c.*, t.name as "typeName", reviewer.name as "reviewerName"
  from certificates c
  join certificate_types t on t.id = c."typeId"
  join users reviewer on reviewer.id = c."reviewedBy"
  where c.id = any(:certificateIds) and c.review = 'rejected' and c."reviewedAt" > :occurredAt
    and not exists (
      select from entries
      where "eventId" = :eventId and kind = 'licence_note' and "subjectId" = c.id)`);

/** The events whose record holds a licence snapshot that names `:certificateId`. */
export const selectRelyingEvents = prepareStatement(`
  select distinct e."eventId"
  from assignments a
  join entries e on e."eventId" = a."eventId" and e."userId" = a."userId"
    and e.kind in ('shift', 'attendance')
  where a."userId" = :userId and e.detail->'licence'->'items'
    @> jsonb_build_array(jsonb_build_object('certificateId', cast(:certificateId as text)))`);

/** The dates and post requirements of each user's shifts that end after `:since`, earliest first. */
export const selectUpcomingBookings = prepareStatement(`
  select s."userId", p."requiredTypeIds", min(s.start) as "firstStart", max(s.start) as "lastStart"
  from shifts s
  join posts p on p.id = s."postId"
  where s."orgId" = :orgId and s."end" > :since and s."userId" is not null and not s.cancelled
  group by s."userId", p."requiredTypeIds"
  order by "firstStart"`);

/**
 * Records the smallest of `:thresholds` (days to expiry) that each unrenewed certificate has
 * reached, and returns the certificates for which that threshold is new.
 */
export const claimDueReminders = prepareStatement(`
  with latest as (
    select distinct on (c."userId", c."typeId") c.id, c."userId", c."expiresOn",
      t.name as "typeName", c."expiresOn" - cast(:today as date) as "remainingDays"
    from certificates c
    join certificate_types t on t.id = c."typeId" and not t.archived
    join users u on u.id = c."userId" and u.active
    where c."orgId" = :orgId and c.review <> 'rejected'
    order by c."userId", c."typeId", c."expiresOn" desc nulls first, c."createdAt", c.id
  ), claimed as (
    insert into expiry_reminders ("certificateId", "thresholdDays")
    select id, min(threshold)
    from latest
    join unnest(cast(:thresholds as integer[])) as threshold on "remainingDays" <= threshold
    where "remainingDays" >= :minRemainingDays
    group by id
    on conflict do nothing
    returning "certificateId"
  )
  select latest.* from latest join claimed on claimed."certificateId" = latest.id`);
