import { prepareStatement } from '../../db/statements.js';

export const selectSetupProgress = prepareStatement(`
  select
    exists (select from venues where "orgId" = :orgId) as "hasVenue",
    exists (select from posts where "orgId" = :orgId) as "hasPost",
    exists (select from users where "orgId" = :orgId offset 1) as "hasStaff",
    exists (select from events where "orgId" = :orgId) as "hasEvent",
    exists (select from events e join shifts s on s."eventId" = e.id
      where e."orgId" = :orgId and s."userId" is not null) as "hasBooking"`);
