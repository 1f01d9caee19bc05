/** SQL condition: `:userId` is booked on the event `eventIdSql` or captains one of its teams. */
export const buildWorksEventSql = (eventIdSql) => `(
  exists (select from shifts w
    where w."eventId" = ${eventIdSql} and w."userId" = :userId and not w.cancelled)
  or exists (select from teams w
    where w."eventId" = ${eventIdSql} and w."captainId" = :userId and not w.archived))`;
