import { ENTITY_TYPES } from '../../constants/entityTypes';
import { useRecordForm } from '../../hooks/data/useRecordForm';
import { certificateTypeSchema } from '../../rules/schemas/certificates';
import { FormSheet, SwitchField, TextField } from '../common';
import { ArchiveButton, NameField } from '../Setup';

export function CertificateTypeSheet({ type, onClose }) {
  const form = useRecordForm({
    ...ENTITY_TYPES.certificateType,
    schema: certificateTypeSchema,
    initialValues: type,
    onSaved: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={type.id ? 'Edit certificate type' : 'New certificate type'}
      onClose={onClose}
    >
      <NameField form={form} label="Type name" example="Fire marshal" />
      <TextField
        label="Valid for (months)"
        hint="Leave empty if it never expires. Certificates already added keep their dates."
        inputMode="numeric"
        {...form.getFieldProps('validityMonths')}
      />
      <SwitchField
        label="Required for everyone"
        hint="Anyone on a shift without it is flagged. They can still check in."
        {...form.getFieldProps('requiredForRole')}
      />
      <SwitchField
        label="Expiry date can be changed"
        hint="For licences that print their own expiry date."
        {...form.getFieldProps('allowOverride')}
      />
      <ArchiveButton
        entityType={ENTITY_TYPES.certificateType}
        record={type}
        hint="It stops being required anywhere. Past records keep it."
        onArchived={onClose}
      />
    </FormSheet>
  );
}
