import { prepareStatement } from '../../db/statements.js';

/** Active users, and deactivated ones who are or were booked on the event. */
export const selectPeople = prepareStatement(`
  select u.id, u.name, u.role, u.phone, u."tabardNumber", u.active,
    case when a.state is not null then
      json_build_object('state', a.state, 'from', a."from", 'to', a."to", 'note', a.note)
    end as availability
  from users u
  left join availability a on a."eventId" = :eventId and a."userId" = u.id
  where u."orgId" = :orgId
    and (u.active or u.id in (select "userId" from assignments where "eventId" = :eventId))
  order by u.id`);

/**
 * The certificates that decide a licence from `:fromDate` on. Rank 1 is each user's best of a type on
 * that date, which is kept even if lapsed, to tell "expired" from "missing". `:isCurrentScope` omits
 * those of an archived type, those issued after `:toDate`, and redundant ones that never expire.
 */
export const selectCertificates = prepareStatement(`
  select "userId", "typeId", "issuedOn", "expiresOn", review
  from (
    select c.*, row_number() over (partition by "userId", "typeId"
      order by "issuedOn" > :fromDate, review = 'rejected', "expiresOn" desc) as rank
    from certificates c
    join certificate_types t on t.id = c."typeId"
    where c."orgId" = :orgId and not (:isCurrentScope and (t.archived or "issuedOn" > :toDate))
  ) ranked
  where rank = 1 or "expiresOn" >= :fromDate
    or ("expiresOn" is null and ("issuedOn" > :fromDate or not :isCurrentScope))`);

export const selectOtherBookings = prepareStatement(`
  select s."userId", s.start, s."end", e.name as "eventName"
  from shifts s join events e on e.id = s."eventId"
  where s."orgId" = :orgId and s."eventId" <> :eventId and s."userId" is not null
    and not s.cancelled and s."end" > :start and s.start < :end`);

export const selectAbsenceIntervals = prepareStatement(`
  select "userId", start, "end" from absences
  where "orgId" = :orgId and "end" > :start and start < :end`);

/** Each user's shift count, and their most frequent post among `:postIds`. */
export const selectWorkHistory = prepareStatement(`
  select "userId" as id, count(*) as "shiftCount",
    count(*) filter (where "eventId" = :eventId) as "eventShiftCount",
    mode() within group (order by "postId")
      filter (where "postId" in (select unnest(cast(:postIds as uuid[])))) as "usualPostId"
  from shifts
  where "orgId" = :orgId and "userId" is not null and not cancelled
    and "end" > :start and start < :end
  group by "userId"`);
