import { groupBy } from '../rules/collections';
import { LEADER_ROLES } from '../rules/roles';
import { formatDate, formatInterval, getLondonDate, getLondonTime, toMillis } from '../rules/time';
import { createSearchMatcher, getEventSearchFields } from '../rules/search';
import { formatCount, joinParts } from './text';
import { showToast } from './toast';

const REOPENED_REASON_LABELS = {
  overlap: 'booked elsewhere',
  unavailable: 'unavailable',
  deactivated: 'no longer active',
};

export const canLeadTeam = (user) => user.active && LEADER_ROLES.includes(user.role);

export const isUpcomingEvent = ({ date, end }, now) =>
  date >= getLondonDate(now) || (Boolean(end) && toMillis(end) > now);

/** The London time of the earliest shift, or '' if there are no shifts. */
export const getEventStartTime = ({ start }) => (start ? getLondonTime(start) : '');

export const describeEventSchedule = (event) =>
  joinParts(
    formatDate(event.date, 'EEE d MMM yyyy'),
    event.start && formatInterval(event),
    event.venueName,
  );

export const describeStaffing = ({ shiftCount, filledCount }) =>
  shiftCount
    ? `${filledCount.toLocaleString('en-GB')} of ${formatCount(shiftCount, 'shift')} filled`
    : 'No shifts yet';

/** "3 shifts left open: 2 booked elsewhere, 1 unavailable", or null if there are none. */
export function describeReopenedShifts(reopenedCounts = {}) {
  const counts = Object.entries(reopenedCounts).filter(([, count]) => count > 0);
  if (counts.length === 0) return null;
  const totalCount = counts.reduce((sum, [, count]) => sum + count, 0);
  const reasons = counts.map(([reason, count]) => `${count} ${REOPENED_REASON_LABELS[reason]}`);
  return `${formatCount(totalCount, 'shift')} left open: ${reasons.join(', ')}`;
}

/** `savedEvent` is a PATCH response, or null while the request is queued. */
export function showReopenedToast(savedEvent) {
  const description = describeReopenedShifts(savedEvent?.reopenedCounts);
  if (description) showToast(`Saved. ${description}.`, { tone: 'caution' });
}

function getEventPeriod(event, now) {
  if (event.archived) return 'archived';
  return isUpcomingEvent(event, now) ? 'upcoming' : 'earlier';
}

/** Flattens date-ordered `events` for a virtualised list: a "month" item, then its "event" items. */
export function buildEventListItems(events, { period, searchText, now }) {
  const matchesSearch = createSearchMatcher(searchText);
  const matches = events.filter(
    (event) =>
      (!period || getEventPeriod(event, now) === period) &&
      matchesSearch(...getEventSearchFields(event)),
  );
  if (period !== 'upcoming') matches.reverse();

  return [...groupBy(matches, (event) => event.date.slice(0, 7))].flatMap(
    ([month, monthEvents]) => [
      { type: 'month', key: month, title: formatDate(`${month}-01`, 'MMMM yyyy') },
      ...monthEvents.map((event, index) => ({
        type: 'event',
        key: event.id,
        event,
        isFirst: index === 0,
        isLast: index === monthEvents.length - 1,
      })),
    ],
  );
}
