import { prepareStatement } from '../../db/statements.js';

// A pre-check is never edited, so its entry in the event's record is its only copy.

const READABLE_CHECKS_SQL = `
  from entries e
  join shifts s on s.id = e."shiftId"
  join teams t on t.id = s."teamId"
  where e.kind = 'pre_check' and s."orgId" = :orgId
    and (:role = 'admin' or e."userId" = :userId or (:role = 'captain' and t."captainId" = :userId))`;

/**
 * The inputs of a new pre-check. `assignment` may be a former one, because the check may have been
 * queued before a reassignment. It and `location` are null if there is no match.
 */
export const selectPreCheckInputs = prepareStatement(`
  select s."eventId",
    (select json_build_object('postId', "postId", 'removed', cancelled or former) from assignments
      where "shiftId" = :shiftId and "userId" = :userId order by former limit 1) as assignment,
    (select to_json(p) from post_locations p
      where p."postId" = :postId and p."venueId" = e."venueId") as location,
    (select "tabardNumber" from users where id = :userId)
  from shifts s
  join events e on e.id = s."eventId"
  where s.id = :shiftId and s."orgId" = :orgId`);

export const selectPreCheckEntry = prepareStatement(`
  select e.* ${READABLE_CHECKS_SQL} and e.id = :id`);

export const selectPreCheckSummaries = prepareStatement(`
  select e.id, e."postId", e."shiftId", e."userId", e."actorName" as "userName", e."occurredAt" as at,
    (select count(*) from concerns c where c."preCheckId" = e.id) as "issueCount",
    (select count(*) from concerns c
      where c."preCheckId" = e.id and c.status in ('open', 'acknowledged')) as "unresolvedCount"
  ${READABLE_CHECKS_SQL} and e."eventId" = :eventId
  order by e."occurredAt", e.number`);

/** The posts that the caller's teams staff at the event, plus `:checkedPostIds`. */
export const selectCheckablePosts = prepareStatement(`
  select p."postId", p."postName", p."zoneName", p."floorLabel", p.critical,
    p."checklistTemplateId" is not null as "hasChecklist"
  from post_locations p
  where p."orgId" = :orgId and (p."postId" = any(:checkedPostIds) or p."postId" in (
    select s."postId" from shifts s
    join teams t on t.id = s."teamId"
    where s."eventId" = :eventId and not s.cancelled
      and (:role = 'admin' or t."captainId" = :userId)))`);
