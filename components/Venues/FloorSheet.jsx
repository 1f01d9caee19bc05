import { useRecordForm } from '../../hooks/data/useRecordForm';
import { floorSchema } from '../../rules/schemas/venues';
import { FormSheet, TextField } from '../common';

export function FloorSheet({ floor, onClose }) {
  const form = useRecordForm({
    kind: 'saveFloor',
    entityLabel: 'Floor',
    schema: floorSchema,
    initialValues: floor,
    onSaved: onClose,
  });
  return (
    <FormSheet form={form} title={floor.id ? 'Edit floor' : 'New floor'} onClose={onClose}>
      <TextField
        label="Floor name"
        placeholder="Ground level"
        onSubmitEditing={form.submitForm}
        {...form.getFieldProps('label')}
      />
    </FormSheet>
  );
}
