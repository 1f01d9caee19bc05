import { prepareStatement } from '../../db/statements.js';

/** `start` and `end` span the shifts of the teams that `:userId` leads. */
export const selectLedEvents = prepareStatement(`
  select e.id, e.name, e.date, e."venueId", v.name as "venueName", e."briefingFileId",
    array_agg(distinct t.name) as "teamNames", min(s.start) as start, max(s."end") as "end"
  from teams t
  join events e on e.id = t."eventId"
  join venues v on v.id = e."venueId"
  left join shifts s on s."eventId" = e.id and s."teamId" = t.id and not s.cancelled
  where t."captainId" = :userId and not t.archived
    and e.date >= :fromDate and not e.cancelled and not e.archived
  group by e.id, v.name
  order by e.date, start, e.name`);

export const selectTeamBadgeKeys = prepareStatement(`
  select k.id, k."userId", k."publicKey"
  from badge_keys k
  join sessions s on s.id = k."sessionId" and not s.revoked
  where k."userId" in (
    select "userId" from shifts
    where "eventId" = :eventId and "teamId" = any(:teamIds) and not cancelled)
  order by k.id`);
