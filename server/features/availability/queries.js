import { buildUpsertClause, prepareBulkInsert, prepareStatement } from '../../db/statements.js';

const KEY_COLUMNS = ['id', 'orgId', 'eventId', 'userId'];
const VALUE_COLUMNS = ['state', 'from', 'to', 'note', 'answeredAt'];
const DEVICE_COLUMNS = ['deviceId', 'sequenceNumber'];
export const ANSWER_COLUMNS = [...KEY_COLUMNS, ...VALUE_COLUMNS];

/**
 * An answer that synced late does not replace one that was given after it. A device's next answer
 * always replaces its last, because on a wrong clock `answeredAt` includes the request's latency.
 */
export const upsertAnswers = prepareBulkInsert(
  'availability',
  [...ANSWER_COLUMNS, ...DEVICE_COLUMNS],
  `${buildUpsertClause('"eventId", "userId"', [...VALUE_COLUMNS, ...DEVICE_COLUMNS])}
  where availability."answeredAt" <= excluded."answeredAt" or (
    availability."deviceId" = excluded."deviceId"
    and availability."sequenceNumber" < excluded."sequenceNumber")`,
);

/** One row per upcoming event. `state` is null if `:userId` has not answered. */
export const selectOwnAvailability = prepareStatement(`
  select e.id as "eventId", e.name as "eventName", v.name as "venueName", e.date, e."rotaLocked",
    s.start, s."end", a.state, a."from", a."to", coalesce(a.note, '') as note
  from events e
  join venues v on v.id = e."venueId"
  left join availability a on a."eventId" = e.id and a."userId" = :userId
  cross join lateral (
    select min(start) as start, max("end") as "end" from shifts
    where "eventId" = e.id and not cancelled) s
  where e."orgId" = :orgId and e.date >= :today and not e.cancelled and not e.archived
  order by e.date, s.start, e.name`);
