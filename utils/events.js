import { compareByDate, mergeById } from '../rules/collections';
import { getLondonDate, HOUR_MS, toMillis } from '../rules/time';

// An event stays selected while its stewards are still checking out.
const WIND_DOWN_MS = 2 * HOUR_MS;

const isActive = (event) => !event.cancelled && !event.archived;
const hasStarted = ({ start }, now) => Boolean(start) && toMillis(start) <= now;

/** Both lists as one, in date order. */
export const mergeEvents = (currentEvents, pastEvents) =>
  mergeById(currentEvents, pastEvents).sort(compareByDate);

/** The event in progress at `now`, otherwise the next one, otherwise the most recent. */
export function findDefaultEvent(events, now) {
  const activeEvents = events.filter(isActive);
  const isInProgress = (event) =>
    hasStarted(event, now) && now <= toMillis(event.end) + WIND_DOWN_MS;
  return (
    activeEvents.findLast(isInProgress) ??
    activeEvents.find((event) => event.date >= getLondonDate(now)) ??
    activeEvents.at(-1)
  );
}

/** The next event that has not started and whose availability can still change. */
export const findNextUnlockedEvent = (events, now) =>
  events
    .filter((event) => isActive(event) && !event.rotaLocked && !hasStarted(event, now))
    .find((event) => event.date >= getLondonDate(now));

export const findLastStartedEvent = (events, now) =>
  events.findLast((event) => isActive(event) && hasStarted(event, now));
