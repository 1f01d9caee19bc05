import { prepareStatement } from '../../db/statements.js';
import { parseUtcTimestamp } from '../../db/typeParsers.js';
import { buildLicenceColumnsSql } from '../certificates/licenceEvaluator.js';
import { buildLaterCertificateChangeSql } from '../certificates/queries.js';
import { PAST_CERTIFICATE_TYPES_SQL } from '../certificateTypes/versions.js';
import { buildPastLocationSql } from '../venues/versions.js';

/** The `entries` columns that rules/attendance.js and the attendance history need. */
export const ATTENDANCE_COLUMNS_SQL = `
  id, action, "shiftId", "userId", "actorId", "actorName", "occurredAt", "deviceAt", "receivedAt",
  "clockFlag", "deviceId", "sequenceNumber", "voidedEntryId", flags, "licenceState",
  detail ->> 'reason' as reason, detail #>> '{location,postName}' as "postName"`;

/** SQL for a JSON array of the entries of `kindsSql` that are about the assignee of `a`. */
export const buildUserEntriesSql = (kindsSql) => `(
  select coalesce(json_agg(entry), '[]') from (
    select kind, ${ATTENDANCE_COLUMNS_SQL} from entries
    where "eventId" = a."eventId" and kind in (${kindsSql}) and "userId" = a."userId"
    order by number) entry)`;

/** Converts the timestamps of a `buildUserEntriesSql` entry from PostgreSQL's JSON format. */
export const normaliseEntry = (entry) => ({
  ...entry,
  occurredAt: parseUtcTimestamp(entry.occurredAt),
  receivedAt: parseUtcTimestamp(entry.receivedAt),
  deviceAt: entry.deviceAt && parseUtcTimestamp(entry.deviceAt),
});

/**
 * Selects all inputs of an attendance entry in one round trip. Prefers the assignment of
 * `:userId`, then the current one. `location` is that of `:postId`, or of the booked post if null.
 * The last three columns say what has changed since the instant `:at`.
 */
export const selectAssignment = prepareStatement(`
  select a."shiftId", a."eventId", a."userId", a."postId", a.start, a."end",
    a.cancelled or a.former as removed, u.name, u.role, u."tabardNumber",
    json_build_object('id', t.id, 'name', t.name, 'captainId', c.id, 'captainName', c.name) as team,
    (select to_json(p) from post_locations p
      where p."postId" = coalesce(:postId, a."postId") and p."venueId" = e."venueId") as location,
    ${buildUserEntriesSql("'attendance'")} as "userEntries",
    ${buildLicenceColumnsSql('a."userId"')},
    ${buildPastLocationSql('coalesce(:postId, a."postId")')} as "pastLocation",
    ${PAST_CERTIFICATE_TYPES_SQL} as "pastTypes",
    ${buildLaterCertificateChangeSql('a."userId"')} as "hasLaterCertificateChange"
  from assignments a
  join events e on e.id = a."eventId"
  join teams t on t.id = a."teamId"
  join users c on c.id = t."captainId"
  left join users u on u.id = a."userId"
  where a."shiftId" = :shiftId and a."orgId" = :orgId
  order by a."userId" is not distinct from :userId desc, a.former
  limit 1`);

/**
 * Selects the times for which `:userId` was last booked on `:shiftId` by the instant `:at`. Selects
 * nothing if the event was postponed since, because attendance must not carry over to the new date.
 */
export const selectPastShiftTimes = prepareStatement(`
  select detail ->> 'start' as start, detail ->> 'end' as "end" from entries
  where number = (
      select max(number) filter (where "shiftId" = :shiftId and "occurredAt" <= :at) from entries
      where "eventId" = :eventId and kind = 'shift' and "userId" = :userId)
    and not exists (
      select from entries
      where "eventId" = :eventId and kind = 'event' and action = 'postponed' and "occurredAt" > :at)`);
