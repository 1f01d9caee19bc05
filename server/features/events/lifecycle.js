import { createFieldError } from '../../http/errors.js';
import { clearAvailability } from '../availability/service.js';
import { saveShifts } from '../rota/service.js';
import { selectPlannedShifts } from './queries.js';
import { findAssigneeConflicts, reopenShifts, rescheduleOrReject } from './rescheduling.js';

const queryActiveShifts = ({ db }, event) =>
  db('shifts').where({ eventId: event.id, cancelled: false });

const listAttendedShiftIds = ({ db }, event) =>
  db('entries').where({ eventId: event.id, kind: 'attendance' }).distinct().pluck('shiftId');

/** Saves `requestedShifts`, unassigning anyone who cannot take theirs. Returns `reopenedCounts`. */
async function saveWithoutConflicts(context, event, requestedShifts) {
  const conflicts = await findAssigneeConflicts(context, requestedShifts);
  const { shifts, reopenedCounts } = reopenShifts(requestedShifts, conflicts);
  await saveShifts(context, event, shifts);
  return reopenedCounts;
}

async function assertDateChangeable(context, event) {
  // Attendance belongs to a shift id, so it would follow the shifts to the new date.
  if ((await listAttendedShiftIds(context, event)).length > 0) {
    const message =
      'People have already checked in. Copy this event to the new date, then cancel this one, so that each day keeps its own record.';
    throw createFieldError('date', message, 'rule_violation');
  }
}

/** Moves the shifts of `event` from `fromDate` to `event.date`. Returns `reopenedCounts`. */
export async function postponeShifts(context, event, { fromDate, startTime }) {
  if (event.date !== fromDate) {
    await assertDateChangeable(context, event);
    await clearAvailability(context, event.id);
  }
  const schedule = { fromDate, toDate: event.date, startTime };
  const shifts = rescheduleOrReject(await queryActiveShifts(context, event), schedule, 'date');
  return saveWithoutConflicts(context, event, shifts);
}

/** An attended shift in progress is ended instead of cancelled, so its assignee can check out. */
export async function cancelShifts(context, event) {
  const { db, now } = context;
  const attendedIds = new Set(await listAttendedShiftIds(context, event));
  const unfinishedShifts = await queryActiveShifts(context, event).where('end', '>', now);
  const isBeingWorked = (shift) => shift.start < now && attendedIds.has(shift.id);
  const endedShifts = unfinishedShifts
    .filter(isBeingWorked)
    .map((shift) => ({ ...shift, end: now }));
  const cancelledShifts = unfinishedShifts
    .filter((shift) => !isBeingWorked(shift))
    .map((shift) => ({ ...shift, cancelled: true }));

  await saveShifts(context, event, cancelledShifts);
  // saveShifts accepts only cancellations for a cancelled event.
  await saveShifts(context, { ...event, cancelled: false }, endedShifts);
  const shiftIds = cancelledShifts.map((shift) => shift.id);
  await db('event_cancellations').insert({ eventId: event.id, shiftIds });
}

/** Restores the shifts that cancelShifts cancelled. Returns `reopenedCounts`. */
export async function reinstateShifts(context, event) {
  const { db } = context;
  const shifts = (await selectPlannedShifts(db, { eventId: event.id }))
    .filter((shift) => shift.cancelled && !shift.isArchived)
    .map((shift) => ({ ...shift, cancelled: false }));
  await db('event_cancellations').where({ eventId: event.id }).delete();
  return saveWithoutConflicts(context, event, shifts);
}

export async function assertEventArchivable(context, event) {
  if (await queryActiveShifts(context, event).where('end', '>', context.now).first('id')) {
    const message =
      'This event still has shifts to come. Cancel it first, or archive it afterwards.';
    throw createFieldError('archived', message, 'rule_violation');
  }
}
