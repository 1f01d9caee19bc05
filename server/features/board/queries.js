import { prepareStatement } from '../../db/statements.js';
import { buildRevisionSql } from '../../http/revisions.js';
import { ATTENDANCE_COLUMNS_SQL } from '../attendance/queries.js';

export const selectTeamAssignments = prepareStatement(`
  select a."shiftId", a."userId", a."postId", a."teamId", a.start, a."end",
    a.cancelled or a.former as removed, u.name, u."tabardNumber", u.phone, u."photoFileId"
  from assignments a
  left join users u on u.id = a."userId"
  where a."eventId" = :eventId and a."teamId" = any(:teamIds)
  order by a.start, a."shiftId", a.former, a."userId"`);

export const selectEventAttendance = prepareStatement(`
  select ${ATTENDANCE_COLUMNS_SQL} from entries
  where "eventId" = :eventId and kind = 'attendance'
    and "userId" in (select unnest(cast(:userIds as uuid[])))
  order by number`);

/** Entries are append-only, so their count changes whenever a team's attendance does. */
const prepareVersionedTeamsQuery = (teamConditionSql) =>
  prepareStatement(`
    select t.id, t.name, concat(count(e."userId"), ' ', 
      ${buildRevisionSql(':orgId', 'cast(:topics as text[])')}) as version
    from teams t
    left join assignments a on a."eventId" = :eventId and a."teamId" = t.id
    left join entries e on e."eventId" = :eventId and e.kind = 'attendance' and e."userId" = a."userId"
    where t."eventId" = :eventId and ${teamConditionSql}
    group by t.id
    order by t.name, t.id`);

export const selectVersionedTeams = prepareVersionedTeamsQuery('true');
export const selectVersionedOwnTeams = prepareVersionedTeamsQuery('t."captainId" = :userId');
