import { useRecordForm } from '../../hooks/data/useRecordForm';
import { eventSchema } from '../../rules/schemas/events';
import { toOptions } from '../../utils/text';
import { DateField, FormSheet, SelectField, TextField } from '../common';

export function EventSheet({ event, venues, onSaved, onClose }) {
  const form = useRecordForm({
    kind: 'saveEvent',
    entityLabel: 'Event',
    schema: eventSchema,
    initialValues: event,
    onSaved,
  });
  return (
    <FormSheet form={form} title={event.id ? 'Edit event' : 'New event'} onClose={onClose}>
      <TextField label="Event name" {...form.getFieldProps('name')} />
      <DateField label="Date" {...form.getFieldProps('date')} />
      <SelectField
        label="Venue"
        options={toOptions(venues)}
        emptyMessage="Add a venue under Venues & Posts first."
        {...form.getFieldProps('venueId')}
      />
    </FormSheet>
  );
}
