import { ENTITY_TYPES } from '../../constants/entityTypes';
import { useRecordForm } from '../../hooks/data/useRecordForm';
import { eventSchema } from '../../rules/schemas/events';
import { FormSheet, TextField } from '../common';
import { ArchiveButton } from '../Setup';

const schema = eventSchema.pick(['name']);

export function EditEventSheet({ event, onClose }) {
  const initialValues = { id: event.id, name: event.name };
  const form = useRecordForm({ ...ENTITY_TYPES.event, schema, initialValues, onSaved: onClose });
  return (
    <FormSheet form={form} title="Edit event" onClose={onClose}>
      <TextField
        label="Event name"
        onSubmitEditing={form.submitForm}
        {...form.getFieldProps('name')}
      />
      <ArchiveButton
        entityType={ENTITY_TYPES.event}
        record={event}
        hint="It moves to the Archived list. Its record and evidence are kept."
        onArchived={onClose}
      />
    </FormSheet>
  );
}
