import { useAnswerForm } from '../../hooks/steward/useAnswerForm';
import { formatDate } from '../../rules/time';
import { FormSheet, Grid, TextField, TimeField } from '../common';
import { AnswerSegments } from './AnswerSegments';

function TimeRangeFields({ form }) {
  const { from, to } = form.values;
  const endsNextDay = Boolean(from && to) && to < from;
  return (
    <Grid minColumnWidth={140} maxColumnCount={2}>
      <TimeField label="From" {...form.getFieldProps('from')} />
      <TimeField
        label="To"
        hint={endsNextDay ? 'The next day' : null}
        {...form.getFieldProps('to')}
      />
    </Grid>
  );
}

export function AnswerSheet({ event, onClose }) {
  const form = useAnswerForm(event, onClose);
  return (
    <FormSheet
      title={event.eventName}
      subtitle={formatDate(event.date)}
      form={form}
      onClose={onClose}
    >
      <AnswerSegments label="Can you work?" {...form.getFieldProps('state')} />
      {form.values.state === 'partial' && <TimeRangeFields form={form} />}
      <TextField label="Note for control (optional)" multiline {...form.getFieldProps('note')} />
    </FormSheet>
  );
}
