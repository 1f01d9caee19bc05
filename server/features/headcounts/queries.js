import { prepareStatement } from '../../db/statements.js';

/** The latest `:limitPerZone` headcount entries of each zone, oldest first. */
export const selectRecentHeadcounts = prepareStatement(`
  select * from (
    select number, id, "eventId", "subjectId", "actorId", "actorName", "occurredAt", "deviceAt",
      "receivedAt", detail,
      row_number() over (partition by "subjectId" order by "occurredAt" desc, number desc) as rank
    from entries
    where "eventId" = :eventId and kind = 'headcount') ranked
  where rank <= :limitPerZone
  order by "occurredAt", number`);

/** The time of the count of `:zoneId` that `:deviceId` took before `:sequenceNumber`, or null. */
export const selectPreviousCountTime = prepareStatement(`
  select max("occurredAt") as "previousAt" from entries
  where "eventId" = :eventId and kind = 'headcount' and "subjectId" = :zoneId
    and "deviceId" = :deviceId and "sequenceNumber" < :sequenceNumber`);
