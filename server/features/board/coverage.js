import { deriveAttendance } from '../../../rules/attendance.js';
import { groupBy } from '../../../rules/collections.js';
import { isPresent } from '../../../rules/coverage.js';
import { isAdmin } from '../../../rules/roles.js';
import { getOrgRow } from '../../db/orgScope.js';
import { prepareStatement } from '../../db/statements.js';
import { ApiError } from '../../http/errors.js';
import { isWorkingEvent } from '../events/access.js';

// A shift that `:userId` can mark has its own row, so their device can apply queued marks to it.
const selectSlotGroups = prepareStatement(`
  select s."postId", s.start, s."end",
    case when :userId in (s."userId", t."captainId") then s.id end as "shiftId",
    json_agg(s.id) as "shiftIds"
  from shifts s
  join teams t on t.id = s."teamId"
  where s."eventId" = :eventId and not s.cancelled
  group by 1, 2, 3, 4
  order by 1, 2, 3, 4`);

const selectAssigneeAttendance = prepareStatement(`
  select coalesce(json_agg(a order by a.number), '[]') as entries from (
    select e.number, e.id, e."shiftId", e.action, e."occurredAt", e."deviceId", e."sequenceNumber",
      e."voidedEntryId"
    from entries e
    where e."eventId" = :eventId and e.kind = 'attendance'
      and e."userId" = (select "userId" from shifts where id = e."shiftId")) a`);

/** Present and needed counts by post and interval. It names nobody, so stewards may read it. */
export async function getCoverage(context) {
  const { db, actor, params } = context;
  const event = await getOrgRow(context, 'events', params.id);
  if (!isAdmin(actor) && !(await isWorkingEvent(context, event.id))) {
    throw new ApiError('forbidden', 'You aren’t booked on this event.');
  }

  const bindings = { eventId: event.id, userId: actor.id };
  const [groups, [{ entries }]] = await Promise.all([
    selectSlotGroups(db, bindings),
    selectAssigneeAttendance(db, bindings),
  ]);
  const entriesByShift = groupBy(entries, (entry) => entry.shiftId);
  const isAttended = (shiftId) => isPresent(deriveAttendance(entriesByShift.get(shiftId) ?? []));
  const items = groups.map(({ shiftIds, ...group }) => ({
    ...group,
    neededCount: shiftIds.length,
    presentCount: shiftIds.filter(isAttended).length,
  }));
  return { items };
}
