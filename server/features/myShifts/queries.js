import { prepareStatement } from '../../db/statements.js';
import { buildUserEntriesSql } from '../attendance/queries.js';

/** A cancelled or reassigned shift is returned, with `removed`, until the user has seen it. */
export const selectOwnShifts = prepareStatement(`
  select a."shiftId" as id, a."userId", a.start, a."end", a.version, a."updatedAt", a."seenByUser",
    a.previous, a.cancelled, a.cancelled or a.former as removed,
    a."eventId", e.name as "eventName", e."briefingFileId", e."venueId", v.name as "venueName",
    p."postId", p."postName", p."zoneId", p."zoneName", p."floorId", p."floorLabel", p.x, p.y,
    p."requiredTypeIds", p."checklistTemplateId",
    a."teamId", t.name as "teamName", t."captainId", c.name as "captainName",
    ${buildUserEntriesSql("'attendance', 'briefed', 'pre_check'")} as entries
  from assignments a
  join events e on e.id = a."eventId"
  join venues v on v.id = e."venueId"
  join post_locations p on p."postId" = a."postId"
  join teams t on t.id = a."teamId"
  join users c on c.id = t."captainId"
  where a."userId" = :userId and a."end" > :since
    and not ((a.cancelled or a.former) and a."seenByUser")
  order by a.start, a."shiftId"`);

const SEEN_VERSION_SQL = '"userId" = :userId and version = :version';

/** Marks the assignment as seen if `:version` is current, and returns it. */
export const updateSeenByUser = prepareStatement(`
  with current_shift as (
    update shifts set "seenByUser" = true where id = :shiftId and ${SEEN_VERSION_SQL} returning 1
  ), former_shift as (
    update former_assignments set "seenByUser" = true
    where "shiftId" = :shiftId and ${SEEN_VERSION_SQL} returning 1
  )
  select "eventId", version,
    "seenByUser" or exists (select from current_shift) or exists (select from former_shift)
      as "seenByUser"
  from assignments where "shiftId" = :shiftId and "userId" = :userId`);
