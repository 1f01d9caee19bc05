import { usePostponeForm } from '../../hooks/control/usePostponeForm';
import { formatDate, isValidDate } from '../../rules/time';
import { DateField, FormSheet, Notice, TimeField } from '../common';

function describeEffects(event, newDate) {
  const isNewDate = newDate !== event.date;
  return [
    event.filledCount > 0 &&
      'Everyone booked will be told. Anyone already working at the new time is taken off, leaving an open slot.',
    isNewDate && 'Availability answers are cleared, so that people can answer for the new date.',
    isNewDate && event.rotaLocked && 'Unlock the rota to let them.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function PostponeSheet({ event, onClose }) {
  const form = usePostponeForm(event, onClose);
  const { date } = form.values;
  return (
    <FormSheet
      form={form}
      title="Postpone"
      subtitle={event.name}
      submitLabel={isValidDate(date) ? `Move to ${formatDate(date)}` : 'Move event'}
      onClose={onClose}
    >
      <DateField label="New date" {...form.getFieldProps('date')} />
      {event.shiftCount > 0 && (
        <TimeField
          label="First shift starts"
          hint="Every other shift moves by the same amount."
          {...form.getFieldProps('startTime')}
        />
      )}
      <Notice message={describeEffects(event, date)} />
    </FormSheet>
  );
}
