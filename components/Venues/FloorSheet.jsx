import { ENTITY_TYPES } from '../../constants/entityTypes';
import { useRecordForm } from '../../hooks/data/useRecordForm';
import { floorSchema } from '../../rules/schemas/venues';
import { FormSheet, TextField } from '../common';
import { ArchiveButton } from '../Setup';

export function FloorSheet({ floor, onSaved, onClose }) {
  const form = useRecordForm({
    ...ENTITY_TYPES.floor,
    schema: floorSchema,
    initialValues: floor,
    onSaved,
  });
  return (
    <FormSheet form={form} title={floor.id ? 'Edit floor' : 'New floor'} onClose={onClose}>
      <TextField
        label="Floor name"
        placeholder="Ground level"
        onSubmitEditing={form.submitForm}
        {...form.getFieldProps('label')}
      />
      <ArchiveButton entityType={ENTITY_TYPES.floor} record={floor} onArchived={onClose} />
    </FormSheet>
  );
}
