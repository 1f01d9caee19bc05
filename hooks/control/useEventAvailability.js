import { useMemo, useState } from 'react';
import { groupBy } from '../../rules/collections';
import { isAdmin } from '../../rules/roles';
import { getLondonDate } from '../../rules/time';
import { eventAvailabilityQuery } from '../../services/api/availability';
import { usersQuery } from '../../services/api/users';
import { findNextUnlockedEvent } from '../../utils/events';
import { createSearchMatcher } from '../../rules/search';
import { useAsyncTask } from '../common/useAsyncTask';
import { useNow } from '../common/useNow';
import { useEventQuery } from './useEventQuery';
import { useFilters } from './useFilters';
import { useSelectedEvent } from './useSelectedEvent';
import { combineQueries, useServerQuery } from '../data/useServerQuery';
import { useSubmitAction } from '../data/useSubmitAction';

/** Active staff with their answers. An admin is listed only if they have answered. */
function buildAnswerRows(users = [], answers = []) {
  const answersByUserId = new Map(answers.map((answer) => [answer.userId, answer]));
  return users
    .filter((user) => user.active && (!isAdmin(user) || answersByUserId.has(user.id)))
    .map((user) => ({ ...user, state: 'unanswered', ...answersByUserId.get(user.id) }));
}

function getClosedReason(event, now) {
  if (event.cancelled) return 'This event is cancelled.';
  if (event.date < getLondonDate(now)) return 'This event has taken place.';
  return event.rotaLocked ? 'The rota is locked, so answers can’t change.' : null;
}

function useReminder(event) {
  const submitAction = useSubmitAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const { runTask, isRunning, error } = useAsyncTask(async () => {
    const summary = { title: 'Availability reminder', detail: event.name };
    const options = { summary, successMessage: 'Reminder sent' };
    await submitAction('remindAvailability', { eventId: event.id }, options);
    setIsConfirming(false);
  });
  return { isConfirming, setIsConfirming, sendReminder: runTask, isSending: isRunning, error };
}

export function useEventAvailability() {
  const now = useNow(60_000);
  const selection = useSelectedEvent({
    group: 'planning',
    findPreferredEvent: findNextUnlockedEvent,
  });
  const { event } = selection;
  const users = useServerQuery(usersQuery);
  const answers = useEventQuery(eventAvailabilityQuery, selection);
  const { appliedFilters, ...filterState } = useFilters(selection.event?.id);
  const { status, searchText } = appliedFilters;

  const allRows = useMemo(
    () => buildAnswerRows(users.data?.items, answers.data?.items),
    [users.data, answers.data],
  );
  const rowsByState = useMemo(() => groupBy(allRows, (row) => row.state), [allRows]);
  const rows = useMemo(() => {
    const matchesSearch = createSearchMatcher(searchText);
    const stateRows = status ? (rowsByState.get(status) ?? []) : allRows;
    return stateRows.filter((row) => matchesSearch(row.name, row.tabardNumber));
  }, [allRows, rowsByState, status, searchText]);

  return {
    query: combineQueries(users, answers),
    selection,
    rows,
    hasStaff: allRows.length > 0,
    countRows: (state) => rowsByState.get(state)?.length ?? 0,
    ...filterState,
    closedReason: event && getClosedReason(event, now),
    remindedAt: answers.data?.remindedAt,
    reminder: useReminder(event),
  };
}
