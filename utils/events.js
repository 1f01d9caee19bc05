import { getLondonDate, HOUR_MS, toMillis } from '../rules/time';

// An event stays selected while its stewards are still checking out.
const WIND_DOWN_MS = 2 * HOUR_MS;

/** The event in progress at `now`, otherwise the next one, otherwise the most recent. */
export function findDefaultEvent(events, now) {
  const activeEvents = events.filter((event) => !event.cancelled && !event.archived);
  const isInProgress = ({ start, end }) =>
    start && toMillis(start) <= now && now <= toMillis(end) + WIND_DOWN_MS;
  return (
    activeEvents.findLast(isInProgress) ??
    activeEvents.find((event) => event.date >= getLondonDate(now)) ??
    activeEvents.at(-1)
  );
}
