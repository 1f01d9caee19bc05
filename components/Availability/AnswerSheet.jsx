import { useAnswerForm } from '../../hooks/steward/useAnswerForm';
import { formatDate } from '../../rules/time';
import { Column, FormSheet, Row, TextField, TimeField } from '../common';
import { AnswerSegments } from './AnswerSegments';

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
        <Row align="flex-start">
          <Column flex={1}>
            <TimeField label="From" {...form.getFieldProps('from')} />
          </Column>
          <Column flex={1}>
            <TimeField
              label="To"
              hint={endsNextDay ? 'The next day' : null}
              {...form.getFieldProps('to')}
            />
          </Column>
        </Row>
      )}
      <TextField label="Note for control (optional)" multiline {...form.getFieldProps('note')} />
    </FormSheet>
  );
}
