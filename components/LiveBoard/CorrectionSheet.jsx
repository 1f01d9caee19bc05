import { useCorrectionForm } from '../../hooks/control/useCorrectionForm';
import { STATUS_LABELS } from '../../rules/attendance';
import { DateField, FormSheet, Grid, Notice, Segments, TextField, TimeField } from '../common';

const ADD_OPTIONS = ['arrived', 'left', 'stood_down'].map((value) => ({
  value,
  label: STATUS_LABELS[value],
}));

/** Replaces or strikes out `entry`, or adds a time to `row` if `entry` is null. */
export function CorrectionSheet({ row, entry, onClose }) {
  const { form, initialAction, outcome } = useCorrectionForm({ row, entry, onSaved: onClose });
  const correctOptions = [
    { value: initialAction, label: 'Change the time' },
    { value: 'undo', label: 'Strike it out' },
  ];

  return (
    <FormSheet
      form={form}
      title={entry ? 'Correct a time' : 'Add a time'}
      subtitle={row.name}
      onClose={onClose}
    >
      <Segments
        label={entry ? 'Correction' : 'What happened'}
        options={entry ? correctOptions : ADD_OPTIONS}
        {...form.getFieldProps('action')}
      />
      {form.values.action !== 'undo' && (
        <Grid minColumnWidth={160} maxColumnCount={2}>
          <DateField label="Date" {...form.getFieldProps('date')} />
          <TimeField label="Time" {...form.getFieldProps('time')} />
        </Grid>
      )}
      <TextField
        label="Reason"
        placeholder="Phone died; time taken from the paper sheet"
        hint="Kept in the record with your name. Nothing already recorded is deleted."
        multiline
        {...form.getFieldProps('reason')}
      />
      <Notice message={outcome && `The board will show: ${outcome}`} />
    </FormSheet>
  );
}
