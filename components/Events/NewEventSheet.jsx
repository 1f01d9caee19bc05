import { ENTITY_TYPES } from '../../constants/entityTypes';
import { useRecordForm } from '../../hooks/data/useRecordForm';
import { eventSchema } from '../../rules/schemas/events';
import { toOptions } from '../../utils/text';
import { DateField, FormSheet, SelectField } from '../common';
import { NameField } from '../Setup';

export function NewEventSheet({ event, venues, onSaved, onClose }) {
  const form = useRecordForm({
    ...ENTITY_TYPES.event,
    schema: eventSchema,
    initialValues: event,
    onSaved,
  });
  return (
    <FormSheet
      form={form}
      title="New event"
      subtitle="To reuse a rota, open its event and copy that instead."
      onClose={onClose}
    >
      <NameField form={form} label="Event name" />
      <DateField label="Date" {...form.getFieldProps('date')} />
      <SelectField
        label="Venue"
        options={toOptions(venues)}
        emptyMessage="Add a venue under Venues & posts first."
        {...form.getFieldProps('venueId')}
      />
    </FormSheet>
  );
}
