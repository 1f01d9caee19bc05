import { useState } from 'react';
import { getDistinctValues } from '../../rules/collections';
import { isAdmin } from '../../rules/roles';
import { getLondonDate } from '../../rules/time';
import { myAvailabilityQuery } from '../../services/api/availability';
import { getMonthStart, needsAnswer } from '../../utils/availability';
import { showErrorToast } from '../../utils/toast';
import { useNow } from '../common/useNow';
import { useCurrentUser } from '../data/useCurrentUser';
import { useServerQuery } from '../data/useServerQuery';
import { useSaveAnswer } from './useAnswerForm';

/** Also the route's background work, as it keeps the event dates stored for offline use. */
export function useAvailabilitySummary() {
  const events = useServerQuery(myAvailabilityQuery).data?.items ?? [];
  const user = useCurrentUser();
  // Admins may answer, but are not asked to.
  return isAdmin(user) ? null : { count: events.filter(needsAnswer).length, tone: 'info' };
}

/** Pages through the months that have `events`, and optionally narrows to one date. */
function useCalendar(events) {
  const [selection, setSelection] = useState({});
  const months = getDistinctValues(events.map((event) => getMonthStart(event.date)));
  const monthIndex = Math.max(0, months.indexOf(selection.monthStart));
  const monthStart = months[monthIndex];
  const monthEvents = events
    .filter((event) => getMonthStart(event.date) === monthStart)
    .sort((a, b) => a.rotaLocked - b.rotaLocked);
  const dateEvents = monthEvents.filter((event) => event.date === selection.date);

  return {
    monthStart,
    previousMonthStart: months[monthIndex - 1],
    nextMonthStart: months[monthIndex + 1],
    monthEvents,
    selectedDate: dateEvents[0]?.date,
    listedEvents: dateEvents.length > 0 ? dateEvents : monthEvents,
    selectMonth: (newMonthStart) => setSelection({ monthStart: newMonthStart }),
    selectDate: (date) => setSelection({ monthStart: getMonthStart(date), date }),
    toggleDate: (date) => setSelection({ monthStart, date: date === selection.date ? null : date }),
  };
}

export function useMyAvailability() {
  const today = getLondonDate(useNow(60_000));
  const query = useServerQuery(myAvailabilityQuery, {}, { pollMs: 15_000 });
  const saveAnswer = useSaveAnswer();
  const [editedEvent, setEditedEvent] = useState(null);
  const events = (query.data?.items ?? []).filter((event) => event.date >= today);

  function selectAnswer(event, state) {
    if (state === 'partial') setEditedEvent({ ...event, state });
    else if (state !== event.state) {
      saveAnswer(event, { state, from: null, to: null, note: event.note }).catch(showErrorToast);
    }
  }

  return {
    query,
    today,
    calendar: useCalendar(events),
    hasEvents: events.length > 0,
    unansweredEvents: events.filter(needsAnswer),
    editedEvent,
    setEditedEvent,
    selectAnswer,
  };
}
