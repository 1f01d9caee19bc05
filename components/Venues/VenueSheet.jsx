import { useRecordForm } from '../../hooks/data/useRecordForm';
import { venueSchema } from '../../rules/schemas/venues';
import { FormSheet, TextField } from '../common';

export function VenueSheet({ venue, onSaved, onClose }) {
  const form = useRecordForm({
    kind: 'saveVenue',
    entityLabel: 'Venue',
    schema: venueSchema,
    initialValues: venue,
    onSaved,
  });
  return (
    <FormSheet form={form} title={venue.id ? 'Edit venue' : 'New venue'} onClose={onClose}>
      <TextField
        label="Venue name"
        onSubmitEditing={form.submitForm}
        {...form.getFieldProps('name')}
      />
    </FormSheet>
  );
}
