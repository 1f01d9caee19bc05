import { prepareStatement } from '../../db/statements.js';

/**
 * Selects the order of the CSV's rows as two parallel arrays: `numbers` (primary keys) and
 * `ordinals` (1-based positions in the event's record). A null ordinal marks a "Never arrived"
 * row, whose number is that of the booking in force when the shift ended. Later edits to the shift
 * therefore leave that row unchanged.
 */
export const selectRowOrder = prepareStatement(`
  with record as (
    select number, id, kind, action, "shiftId", "userId", "occurredAt", "voidedEntryId",
      case when kind = 'shift' then cast(detail ->> 'end' as timestamptz) end as "shiftEnd"
    from entries where "eventId" = :eventId and number <= :lastEntryNumber
  ),
  assignment_entries as (
    select number, action, "shiftId", "userId", "shiftEnd",
      lead("occurredAt") over (partition by "shiftId", kind order by number) as "supersededAt",
      bool_or(kind = 'attendance' and action in ('check_in', 'arrived', 'check_out', 'left')
        and id not in (select "voidedEntryId" from record where "voidedEntryId" is not null))
        over (partition by "shiftId", "userId") as "wasPresent"
    from record where kind in ('shift', 'attendance')
  ),
  csv_rows as (
    select number, row_number() over (order by number) as ordinal, "occurredAt" from record
    union all (
      select distinct on ("shiftId", "userId", "shiftEnd") number, null, "shiftEnd"
      from assignment_entries
      where "shiftEnd" <= :now and "shiftEnd" <= coalesce("supersededAt", 'infinity')
        and "userId" is not null and action <> 'cancelled' and not "wasPresent"
      order by "shiftId", "userId", "shiftEnd", number)
  )
  select coalesce(json_agg(number), '[]') as numbers, coalesce(json_agg(ordinal), '[]') as ordinals
  from (select * from csv_rows order by "occurredAt", ordinal, number) sorted_rows`);

// One JSON value per batch is parsed in less time and memory than a result row per entry.
export const selectEntriesByNumber = prepareStatement(`
  select json_agg(entry) as entries from (
    select number, kind, action, "subjectId", "shiftId", "actorName", "occurredAt", "deviceAt",
      "receivedAt", "clockFlag", lat, lng, "voidedEntryId", "licenceState", flags, detail,
      case when "voidedEntryId" is not null then
        (select number from entries where id = e."voidedEntryId") end as "voidedNumber"
    from entries e where number = any(:numbers)) entry`);

export const selectEntryCounts = prepareStatement(`
  select count(*) as "entryCount",
    count(*) filter (where kind = 'pre_check') as "preCheckCount",
    count(*) filter (where kind = 'concern' and action = 'reported') as "concernCount"
  from entries where "eventId" = :eventId`);
