import { formatDate, formatInterval, getLondonDate } from './time.js';

// Memoised because one rota save describes thousands of shifts on the same date.
const labelByDate = new Map();

/** "Sat 10 Jul, 18:00–22:00". */
export function formatShiftTimes(shift) {
  const date = getLondonDate(shift.start);
  if (!labelByDate.has(date)) labelByDate.set(date, formatDate(date));
  return `${labelByDate.get(date)}, ${formatInterval(shift)}`;
}

/** One sentence per field that differs from `shift.previous`. */
export function describeShiftChanges(shift) {
  const { previous } = shift;
  if (!previous) return [];
  const isSameDate = getLondonDate(previous.start) === getLondonDate(shift.start);
  const formatTimes = isSameDate ? formatInterval : formatShiftTimes;
  return [
    ['Post', previous.postName, shift.postName],
    ['Time', formatTimes(previous), formatTimes(shift)],
    ['Team', previous.teamName, shift.teamName],
  ]
    .filter(([, before, after]) => before !== after)
    .map(([label, before, after]) => `${label} was ${before}, now ${after}.`);
}
