import { prepareStatement } from '../../db/statements.js';

// Filling a running slot ends its first part at the time of the save. Its second part is counted.
const SHIFT_COUNT_SQL =
  'count(s.id) filter (where s."userId" is not null or s."end" <> s."updatedAt")';

export const selectStaffingTotals = prepareStatement(`
  select e.id, ${SHIFT_COUNT_SQL} as "shiftCount", count(s."userId") as "filledCount",
    min(s.start) as start, max(s."end") as "end"
  from unnest(cast(:eventIds as uuid[])) as e (id)
  left join shifts s on s."eventId" = e.id and not s.cancelled
  group by e.id`);

export const selectTeamTotals = prepareStatement(`
  select t.id, ${SHIFT_COUNT_SQL} as "shiftCount", count(s."userId") as "filledCount"
  from teams t
  left join shifts s on s."eventId" = t."eventId" and s."teamId" = t.id and not s.cancelled
  where t."eventId" = :eventId
  group by t.id`);

/** The posts that the event's shifts name and that are archived, or whose zone or floor is. */
export const selectArchivedPosts = prepareStatement(`
  select "postId" as id, "postName" as name, "zoneId", "zoneName", "floorLabel", critical,
    "requiredTypeIds", archived
  from post_locations
  where "orgId" = :orgId and archived
    and "postId" in (select "postId" from assignments where "eventId" = :eventId)
  order by "zoneName", "postName"`);

/**
 * The event's stewarding plan, including shifts that were cancelled with the event. `isArchived`
 * marks a shift whose post or team is archived.
 */
export const selectPlannedShifts = prepareStatement(`
  select s.*, p.archived or t.archived as "isArchived"
  from shifts s
  join post_locations p on p."postId" = s."postId"
  join teams t on t.id = s."teamId"
  where s."eventId" = :eventId and (not s.cancelled or s.id in (
    select unnest("shiftIds") from event_cancellations where "eventId" = :eventId))
  order by s.start, s.id`);

/** Each user's latest availability answer for any of the organisation's events on `:date`. */
export const selectAnswersForDate = prepareStatement(`
  select distinct on (a."userId") a."userId", a.state, a."from", a."to"
  from availability a
  join events e on e.id = a."eventId"
  where e."orgId" = :orgId and e.date = :date
  order by a."userId", a."answeredAt" desc`);

/** The earliest event with an unfinished shift that uses the venue, floor, zone, post or team `:id`. */
export const selectNextEventUsing = prepareStatement(`
  select e.name, e.date
  from shifts s
  join post_locations p on p."postId" = s."postId"
  join events e on e.id = s."eventId"
  where s."orgId" = :orgId and not s.cancelled and s."end" > :now
    and cast(:id as uuid) in (p."venueId", p."floorId", p."zoneId", p."postId", s."teamId")
  order by s.start
  limit 1`);
