import { isArrival, isInCheckInWindow } from '../../../rules/attendance.js';
import { evaluateLicence, getRequiredTypes } from '../../../rules/licences.js';
import { getLondonDate } from '../../../rules/time.js';
import { snapshotLocation, snapshotUser } from '../record/snapshots.js';

/** `assignment` is a `selectAssignment` row. Flags and licence are evaluated at `occurredAt`. */
export function buildAttendanceEntry(assignment, input, occurredAt) {
  const { eventId, shiftId, userId, location, team, start, end } = assignment;
  const flags = {
    outside_window: isArrival(input) && !isInCheckInWindow(assignment, occurredAt),
    not_booked: assignment.removed,
    other_post: location.postId !== assignment.postId,
    scanned: input.action === 'arrived' && input.scanned,
    correction: input.isCorrection,
  };
  const requiredTypes = getRequiredTypes(assignment.types, location);
  return {
    eventId,
    kind: 'attendance',
    action: input.action,
    shiftId,
    postId: location.postId,
    userId,
    occurredAt,
    voidedEntryId: input.voidedEntryId ?? null,
    flags: Object.keys(flags).filter((flag) => flags[flag]),
    detail: {
      user: snapshotUser(assignment),
      location: snapshotLocation(location),
      team,
      start,
      end,
      licence: evaluateLicence(getLondonDate(occurredAt), requiredTypes, assignment.certificates),
      reason: input.reason ?? null,
    },
  };
}
