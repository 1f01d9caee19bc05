import { useAnswerForm } from '../../hooks/steward/useAnswerForm';
import { formatDate } from '../../rules/time';
import { FormSheet, Grid, TextField, TimeField } from '../common';
import { AnswerSegments } from './AnswerSegments';

const MIN_TIME_FIELD_WIDTH = 140;

export function AnswerSheet({ event, onClose }) {
  const form = useAnswerForm(event, onClose);
  const { state, from, to } = form.values;
  const endsNextDay = Boolean(from && to) && to < from;
  return (
    <FormSheet
      title={event.eventName}
      subtitle={formatDate(event.date)}
      form={form}
      onClose={onClose}
    >
      <AnswerSegments label="Can you work?" {...form.getFieldProps('state')} />
      {state === 'partial' && (
        <Grid minColumnWidth={MIN_TIME_FIELD_WIDTH}>
          <TimeField label="From" {...form.getFieldProps('from')} />
          <TimeField
            label="To"
            hint={endsNextDay ? 'The next day' : null}
            {...form.getFieldProps('to')}
          />
        </Grid>
      )}
      <TextField label="Note for control (optional)" multiline {...form.getFieldProps('note')} />
    </FormSheet>
  );
}
