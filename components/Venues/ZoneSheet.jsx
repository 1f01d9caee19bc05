import { ENTITY_TYPES } from '../../constants/entityTypes';
import { useRecordForm } from '../../hooks/data/useRecordForm';
import { zoneSchema } from '../../rules/schemas/venues';
import { FormSheet, TextField } from '../common';
import { ArchiveButton, NameField } from '../Setup';

export function ZoneSheet({ zone, onClose }) {
  const form = useRecordForm({
    ...ENTITY_TYPES.zone,
    schema: zoneSchema,
    initialValues: zone,
    onSaved: onClose,
  });
  return (
    <FormSheet form={form} title={zone.id ? 'Edit zone' : 'New zone'} onClose={onClose}>
      <NameField form={form} label="Zone name" example="North Stand" />
      <TextField
        label="Capacity"
        hint="A headcount above this shows a warning."
        inputMode="numeric"
        onSubmitEditing={form.submitForm}
        {...form.getFieldProps('capacity')}
      />
      <ArchiveButton entityType={ENTITY_TYPES.zone} record={zone} onArchived={onClose} />
    </FormSheet>
  );
}
