import { scheduleSchema } from '../../rules/schemas/events';
import { formatDate } from '../../rules/time';
import { getEventStartTime, showReopenedToast } from '../../utils/eventPlanning';
import { useSchemaForm } from '../common/useSchemaForm';
import { useSubmitAction } from '../data/useSubmitAction';

export function usePostponeForm(event, onSaved) {
  const submitAction = useSubmitAction();

  async function postponeEvent(schedule) {
    const summary = { title: `Postpone: ${event.name}`, detail: formatDate(schedule.date) };
    const options = { summary, successMessage: `Event moved to ${formatDate(schedule.date)}` };
    const { record } = await submitAction('saveEvent', { id: event.id, ...schedule }, options);
    showReopenedToast(record);
    onSaved();
  }

  return useSchemaForm({
    schema: scheduleSchema,
    initialValues: { date: event.date, startTime: getEventStartTime(event) },
    onSubmit: postponeEvent,
  });
}
