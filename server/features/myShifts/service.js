import { deriveAttendance } from '../../../rules/attendance.js';
import { getFileUrl } from '../../../rules/files.js';
import { DAY_MS, getLondonDate, getStartOfDay, toIso, toMillis } from '../../../rules/time.js';
import { ApiError } from '../../http/errors.js';
import { normaliseEntry } from '../attendance/queries.js';
import { selectOwnShifts, updateSeenByUser } from './queries.js';

const HISTORY_MS = 7 * DAY_MS;

function serialiseShift(shift) {
  const eventEntries = shift.entries.map(normaliseEntry);
  const shiftEntries = eventEntries.filter((entry) => entry.shiftId === shift.id);
  const entries = shiftEntries.filter((entry) => entry.kind === 'attendance');
  const { status, checkInAt, checkOutAt } = deriveAttendance(entries);
  return Object.assign(shift, {
    role: shift.captainId === shift.userId ? 'captain' : 'steward',
    pdfUrl: getFileUrl(shift.briefingFileId),
    briefedAt: eventEntries.find((entry) => entry.kind === 'briefed')?.occurredAt ?? null,
    preCheckedAt: shiftEntries.findLast((entry) => entry.kind === 'pre_check')?.occurredAt ?? null,
    status,
    checkInAt,
    checkOutAt,
    entries,
  });
}

export async function listOwnShifts({ db, actor, now }) {
  // Derived from the date alone, because the ETag changes with the date but not with the time.
  const since = toIso(toMillis(getStartOfDay(getLondonDate(now))) - HISTORY_MS);
  const shifts = await selectOwnShifts(db, { userId: actor.id, since });
  return { items: shifts.map(serialiseShift) };
}

/** Applies only if `input.version` is current, so a newer change stays unseen. */
export async function markShiftSeen({ db, actor, params, input, invalidateTopics }) {
  const shiftId = params.id;
  const bindings = { shiftId, userId: actor.id, version: input.version };
  const [assignment] = await updateSeenByUser(db, bindings);
  if (!assignment) throw new ApiError('not_found', 'That shift can’t be found.');

  invalidateTopics([assignment.eventId]);
  return { id: shiftId, version: assignment.version, seenByUser: assignment.seenByUser };
}
