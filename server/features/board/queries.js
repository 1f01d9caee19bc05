import { prepareStatement } from '../../db/statements.js';
import { ATTENDANCE_COLUMNS_SQL } from '../attendance/queries.js';

// `certificates` has only the columns that decide a licence state, because every row carries it.
export const selectTeamAssignments = prepareStatement(`
  select a."shiftId", a."userId", a."postId", a."teamId", a.start, a."end", a."updatedAt" as "bookedAt",
    a.cancelled or a.former as removed, u.name, u."tabardNumber", u.phone, u."photoFileId",
    (select coalesce(json_agg(c), '[]') from (
      select "typeId", "issuedOn", "expiresOn", review
      from certificates where "userId" = a."userId") c) as certificates
  from assignments a
  left join users u on u.id = a."userId"
  where a."eventId" = :eventId and a."teamId" = any(:teamIds)
  order by a.start, a."shiftId", a.former, a."userId"`);

// The lateral subquery forces one index lookup per user, whatever the planner's statistics say.
export const selectEventAttendance = prepareStatement(`
  select entry.* from unnest(cast(:userIds as uuid[])) as user_id, lateral (
    select ${ATTENDANCE_COLUMNS_SQL} from entries
    where "eventId" = :eventId and kind = 'attendance' and "userId" = user_id
    order by "shiftId", number) entry`);

/** The bookings up to `:bookedBy` and the attendance of `:userIds`, as postPeriods.js reads them. */
export const selectPostHistory = prepareStatement(`
  select entry.* from unnest(cast(:userIds as uuid[])) as user_id, lateral (
    select number, id, kind, action, "shiftId", "userId", "postId", "occurredAt", "deviceId",
      "sequenceNumber", "voidedEntryId", "licenceState",
      json_build_object(
        'start', detail -> 'start', 'end', detail -> 'end', 'licence', detail -> 'licence') as detail
    from entries
    where "eventId" = :eventId and kind in ('shift', 'attendance') and "userId" = user_id
      and (kind = 'attendance' or (action <> 'cancelled' and "occurredAt" <= :bookedBy))
    order by number) entry`);

const prepareTeamsQuery = (teamConditionSql) =>
  prepareStatement(`
    select id, name from teams where "eventId" = :eventId and ${teamConditionSql} order by name, id`);

export const selectAllTeams = prepareTeamsQuery('true');
export const selectOwnTeams = prepareTeamsQuery('"captainId" = :userId');
