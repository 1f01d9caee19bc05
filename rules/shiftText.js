import { formatDate, formatInterval, getLondonDate } from './time.js';

/** "Sat 10 Jul, 18:00–22:00". */
export const formatShiftTimes = (shift) =>
  `${formatDate(getLondonDate(shift.start))}, ${formatInterval(shift)}`;

/** One sentence per field that differs from `shift.previous`. */
export function describeShiftChanges(shift) {
  const { previous } = shift;
  if (!previous) return [];
  return [
    ['Post', previous.postName, shift.postName],
    ['Time', formatShiftTimes(previous), formatShiftTimes(shift)],
    ['Team', previous.teamName, shift.teamName],
  ]
    .filter(([, before, after]) => before !== after)
    .map(([label, before, after]) => `${label} was ${before}, now ${after}.`);
}
