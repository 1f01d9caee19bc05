import { ENTITY_TYPES } from '../../constants/entityTypes';
import { useRecordForm } from '../../hooks/data/useRecordForm';
import { venueSchema } from '../../rules/schemas/venues';
import { FormSheet, Notice } from '../common';
import { ArchiveButton, NameField } from '../Setup';

export function VenueSheet({ venue, notice, onSaved, onClose }) {
  const form = useRecordForm({
    ...ENTITY_TYPES.venue,
    schema: venueSchema,
    initialValues: venue,
    onSaved,
  });
  return (
    <FormSheet form={form} title={venue.id ? 'Edit venue' : 'New venue'} onClose={onClose}>
      <Notice message={notice} />
      <NameField form={form} label="Venue name" onSubmitEditing={form.submitForm} />
      <ArchiveButton entityType={ENTITY_TYPES.venue} record={venue} onArchived={onClose} />
    </FormSheet>
  );
}
