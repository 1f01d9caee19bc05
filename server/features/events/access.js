import { prepareStatement } from '../../db/statements.js';

/** SQL condition: `:userId` is booked on the event `eventIdSql` or captains one of its teams. */
export const buildWorksEventSql = (eventIdSql) => `(
  exists (select from shifts w
    where w."eventId" = ${eventIdSql} and w."userId" = :userId and not w.cancelled)
  or exists (select from teams w
    where w."eventId" = ${eventIdSql} and w."captainId" = :userId and not w.archived))`;

const selectWorksEvent = prepareStatement(
  `select ${buildWorksEventSql(':eventId')} as "worksEvent"`,
);

export async function isWorkingEvent({ db, actor }, eventId) {
  const [{ worksEvent }] = await selectWorksEvent(db, { eventId, userId: actor.id });
  return worksEvent;
}
