import { getDurationMs, getLondonDate, getLondonTime, toInstant, toIso, toMillis } from './time.js';

// "Wall-clock milliseconds" read a London date and time as if it were UTC, so that adding to them
// is unaffected by DST.
const toWallClockMs = (date, time) => Date.parse(`${date}T${time}:00Z`);

function moveInstant(instant, wallClockOffsetMs) {
  const movedMs = toWallClockMs(getLondonDate(instant), getLondonTime(instant)) + wallClockOffsetMs;
  const [date, time] = toIso(movedMs).slice(0, 16).split('T');
  return toInstant(date, time);
}

function moveShift(shift, wallClockOffsetMs) {
  const start = moveInstant(shift.start, wallClockOffsetMs);
  const end = moveInstant(shift.end, wallClockOffsetMs);
  // A shift within one minute, or within the repeated autumn hour, has no wall-clock duration.
  const isEmpty = start && end && end <= start;
  return { ...shift, start, end: isEmpty ? toIso(toMillis(start) + getDurationMs(shift)) : end };
}

/**
 * Moves `shifts` from an event on `fromDate` to one on `toDate`, keeping their London clock times.
 * With `startTime`, all move by the same amount so that the earliest starts then. A `start` or
 * `end` that falls in the spring DST gap is null.
 */
export function rescheduleShifts(shifts, { fromDate, toDate, startTime }) {
  if (shifts.length === 0) return [];
  const earliestTime = getLondonTime(shifts.map((shift) => shift.start).sort()[0]);
  const wallClockOffsetMs =
    toWallClockMs(toDate, startTime ?? earliestTime) - toWallClockMs(fromDate, earliestTime);
  return wallClockOffsetMs === 0
    ? shifts
    : shifts.map((shift) => moveShift(shift, wallClockOffsetMs));
}
