import { prepareStatement } from '../../db/statements.js';

export const selectFeedOwner = prepareStatement(`
  select u.id, o.name as "orgName"
  from calendar_feeds f
  join users u on u.id = f."userId"
  join organisations o on o.id = u."orgId"
  where f.token = :token and u.active`);

export const selectFeedShifts = prepareStatement(`
  select s.id, s.start, s."end", s.version, s."updatedAt", e.name as "eventName",
    v.name as "venueName", p."postName", p."zoneName", p."floorLabel", t.name as "teamName"
  from shifts s
  join events e on e.id = s."eventId"
  join venues v on v.id = e."venueId"
  join post_locations p on p."postId" = s."postId"
  join teams t on t.id = s."teamId"
  where s."userId" = :userId and s."end" > :since and not s.cancelled and not e.cancelled
  order by s.start`);
