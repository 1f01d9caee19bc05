import { isInCheckInWindow } from '../rules/attendance';
import { getLondonDate } from '../rules/time';
import { findDefaultEvent } from './events';
import { findCurrentShift } from './shifts';

export const NO_PIN = { floorId: null, x: null, y: null };

/** The event that the user is working at `now` or today, otherwise the organisation's current one. */
export function findReportEventId(events, shifts, now) {
  const nearbyShifts = shifts.filter(
    (shift) =>
      isInCheckInWindow(shift, now) ||
      [shift.start, shift.end].map(getLondonDate).includes(getLondonDate(now)),
  );
  const shift = findCurrentShift(nearbyShifts, now) ?? nearbyShifts.at(-1);
  return shift?.eventId ?? findDefaultEvent(events, now)?.id ?? null;
}

/** A pin on the user's post at `eventId`, or NO_PIN if they have no shift there. */
export function getOwnPostPin(shifts, eventId, now) {
  const eventShifts = shifts.filter((shift) => shift.eventId === eventId);
  const { floorId, x, y } = findCurrentShift(eventShifts, now) ?? eventShifts.at(-1) ?? NO_PIN;
  return { floorId, x, y };
}
