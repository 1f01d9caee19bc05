import { rescheduleShifts } from '../../../rules/rescheduling.js';
import { formatDate } from '../../../rules/time.js';
import { queryOrgRows } from '../../db/orgScope.js';
import { createFieldError } from '../../http/errors.js';
import { selectStoredOverlaps } from '../rota/queries.js';

/** As rescheduleShifts, but rejects a time in the spring DST gap with an error on `fieldPath`. */
export function rescheduleOrReject(shifts, schedule, fieldPath) {
  const movedShifts = rescheduleShifts(shifts, schedule);
  if (movedShifts.some(({ start, end }) => !start || !end)) {
    const message = `On ${formatDate(schedule.toDate)} a shift would start or end between 01:00 and 02:00, the hour that is skipped when the clocks go forward. Change the time.`;
    throw createFieldError(fieldPath, message);
  }
  return movedShifts;
}

/** Returns a Map from shift id to why its assignee cannot take it: "deactivated" or "overlap". */
export async function findAssigneeConflicts(context, shifts) {
  const assignedShifts = shifts.filter((shift) => shift.userId);
  const overlaps = await selectStoredOverlaps(context.db, {
    requested: JSON.stringify(assignedShifts, ['id', 'userId', 'start', 'end']),
    changedIds: shifts.map((shift) => shift.id),
  });
  const inactiveIds = new Set(
    await queryOrgRows(context, 'users').where({ active: false }).pluck('id'),
  );
  const deactivatedShifts = assignedShifts.filter((shift) => inactiveIds.has(shift.userId));
  return new Map([
    ...overlaps.map(({ id }) => [id, 'overlap']),
    ...deactivatedShifts.map(({ id }) => [id, 'deactivated']),
  ]);
}

/** Unassigns the shifts in `reasonsByShiftId`. `reopenedCounts` is the number per reason. */
export function reopenShifts(shifts, reasonsByShiftId) {
  const reopenedCounts = { overlap: 0, unavailable: 0, deactivated: 0 };
  for (const reason of reasonsByShiftId.values()) reopenedCounts[reason] += 1;
  return {
    reopenedCounts,
    shifts: shifts.map((shift) =>
      reasonsByShiftId.has(shift.id) ? { ...shift, userId: null } : shift,
    ),
  };
}
