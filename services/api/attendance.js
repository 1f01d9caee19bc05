import { deriveAttendance } from '../../rules/attendance';
import { definePostAction } from './actionHelpers';

const buildPendingEntry = ({ clientId, payload, actor, occurredAt, envelope, sequenceNumber }) => ({
  ...payload,
  id: clientId,
  actorId: actor.id,
  actorName: actor.name,
  occurredAt,
  deviceId: envelope.deviceId,
  sequenceNumber,
  flags: payload.scanned ? ['scanned'] : [],
  isPending: true,
});

/** Applies an attendance `action` to a list of shifts or board rows. */
export function applyAttendance(body, action) {
  const { shiftId, userId } = action.payload;
  const items = body.items.map((item) => {
    const isTarget = (item.shiftId ?? item.id) === shiftId && item.userId === userId;
    if (!isTarget || item.entries.some((entry) => entry.id === action.clientId)) return item;
    const entries = [...item.entries, action.record ?? buildPendingEntry(action)];
    const { status, checkInAt, checkOutAt, markedBy } = deriveAttendance(entries);
    return { ...item, entries, status, checkInAt, checkOutAt, markedBy };
  });
  return { ...body, items };
}

const attendanceAction = definePostAction('/attendance', {
  isFieldWrite: true,
  getOrderingKey: ({ shiftId }) => shiftId,
  applyTo: { myShifts: applyAttendance, board: applyAttendance },
});

export const attendanceActions = {
  recordAttendance: { ...attendanceAction, attachesPosition: true },
  // A captain's position is not the steward's, so a mark neither waits for GPS nor asks for it.
  markAttendance: { ...attendanceAction, applyTo: { board: applyAttendance } },
};
