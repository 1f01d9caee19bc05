import { prepareStatement } from '../../db/statements.js';

const IN_RANGE_SQL = `a."orgId" = :orgId and a.start >= :rangeStart and a.start < :rangeEnd
  and a."end" > :rangeStart`;

export const selectBookedUsers = prepareStatement(`
  select id, name, email, "tabardNumber" from users u
  where "orgId" = :orgId
    and exists (select from assignments a where a."userId" = u.id and ${IN_RANGE_SQL})`);

/** Selects the assignments of `:userIds` that start in the range, with their attendance entries. */
export const selectAssignmentsWithEntries = prepareStatement(`
  select a."shiftId", a."userId", a."eventId", a.start, a."end",
    a.cancelled or a.former as removed, e.name as "eventName", p.name as "postName",
    (select coalesce(json_agg(entry order by number), '[]') from (
      select number, id, action, "occurredAt", "receivedAt", "clockFlag", "deviceId",
        "sequenceNumber", "voidedEntryId", flags
      from entries where "eventId" = a."eventId" and kind = 'attendance' and "userId" = a."userId"
        and "shiftId" = a."shiftId") entry) as entries
  from assignments a
  join events e on e.id = a."eventId"
  join posts p on p.id = a."postId"
  where a."userId" = any(:userIds) and ${IN_RANGE_SQL}
  order by a.start, a."shiftId"`);
