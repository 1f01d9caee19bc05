import { prepareStatement } from '../../db/statements.js';

/** Everyone who is, or has been, booked on one of `:teamIds`. An offline roster may be out of date. */
export const selectPastAndPresentMembers = prepareStatement(`
  select id, name, role, "tabardNumber" from users
  where id in (
    select "userId" from assignments
    where "eventId" = :eventId and "teamId" = any(:teamIds)
    union
    select "userId" from entries
    where "eventId" = :eventId and kind = 'shift'
      and cast(detail #>> '{team,id}' as uuid) = any(:teamIds))`);

/** Every briefing of the event, and the attendee entries of people booked on `:teamIds`. */
export const selectBriefingEntries = prepareStatement(`
  select kind, "eventId", "subjectId", "userId", "actorId", "actorName", "occurredAt", "deviceAt",
    "receivedAt", case kind when 'briefing' then detail end as detail
  from entries
  where "eventId" = :eventId and kind in ('briefing', 'briefed')
    and (kind = 'briefing' or "userId" in (
      select "userId" from assignments where "eventId" = :eventId and "teamId" = any(:teamIds)))
  order by "occurredAt", number`);
