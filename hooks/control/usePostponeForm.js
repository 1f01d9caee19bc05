import { scheduleSchema } from '../../rules/schemas/events';
import { formatDate } from '../../rules/time';
import { getEventStartTime, showReopenedToast } from '../../utils/eventPlanning';
import { useSchemaForm } from '../common/useSchemaForm';
import { useSubmitAction } from '../data/useSubmitAction';

/** Rejects a schedule that equals `currentSchedule`. A blank `startTime` keeps the current one. */
const createPostponeSchema = (currentSchedule) =>
  scheduleSchema.test('changed', ({ date, startTime }, { createError }) => {
    const isNewTime = Boolean(startTime) && startTime !== currentSchedule.startTime;
    if (isNewTime || date !== currentSchedule.date) return true;
    return createError({ path: 'date', message: 'The event is already at this date and time.' });
  });

export function usePostponeForm(event, onSaved) {
  const submitAction = useSubmitAction();
  const currentSchedule = { date: event.date, startTime: getEventStartTime(event) };

  async function postponeEvent(schedule) {
    const summary = { title: `Postpone: ${event.name}`, detail: formatDate(schedule.date) };
    const options = { summary, successMessage: `Event moved to ${formatDate(schedule.date)}` };
    const { record } = await submitAction('saveEvent', { id: event.id, ...schedule }, options);
    showReopenedToast(record);
    onSaved();
  }

  return useSchemaForm({
    schema: createPostponeSchema(currentSchedule),
    initialValues: currentSchedule,
    onSubmit: postponeEvent,
  });
}
