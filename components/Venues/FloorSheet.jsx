import { ENTITY_TYPES } from '../../constants/entityTypes';
import { useRecordForm } from '../../hooks/data/useRecordForm';
import { floorSchema } from '../../rules/schemas/venues';
import { FormSheet } from '../common';
import { ArchiveButton, NameField } from '../Setup';

export function FloorSheet({ floor, onSaved, onClose }) {
  const form = useRecordForm({
    ...ENTITY_TYPES.floor,
    schema: floorSchema,
    initialValues: floor,
    onSaved,
  });
  return (
    <FormSheet form={form} title={floor.id ? 'Edit floor' : 'New floor'} onClose={onClose}>
      <NameField
        form={form}
        path="label"
        label="Floor name"
        example="Ground level"
        onSubmitEditing={form.submitForm}
      />
      <ArchiveButton entityType={ENTITY_TYPES.floor} record={floor} onArchived={onClose} />
    </FormSheet>
  );
}
