import { useRecordForm } from '../../hooks/data/useRecordForm';
import { zoneSchema } from '../../rules/schemas/venues';
import { FormSheet, TextField } from '../common';

export function ZoneSheet({ zone, onClose }) {
  const form = useRecordForm({
    kind: 'saveZone',
    entityLabel: 'Zone',
    schema: zoneSchema,
    initialValues: zone,
    onSaved: onClose,
  });
  return (
    <FormSheet form={form} title={zone.id ? 'Edit zone' : 'New zone'} onClose={onClose}>
      <TextField label="Zone name" placeholder="North Stand" {...form.getFieldProps('name')} />
      <TextField
        label="Capacity"
        inputMode="numeric"
        onSubmitEditing={form.submitForm}
        {...form.getFieldProps('capacity')}
      />
    </FormSheet>
  );
}
