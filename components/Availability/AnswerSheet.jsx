import { useIsNarrow } from '../../hooks/common/useIsNarrow';
import { useAnswerForm } from '../../hooks/steward/useAnswerForm';
import { formatDate } from '../../rules/time';
import { Column, FormSheet, Row, TextField, TimeField } from '../common';
import { AnswerSegments } from './AnswerSegments';

function TimeRangeFields({ form }) {
  const isNarrow = useIsNarrow();
  const Layout = isNarrow ? Column : Row;
  const fieldStyle = isNarrow ? null : { flex: 1 };
  const { from, to } = form.values;
  const endsNextDay = Boolean(from && to) && to < from;
  return (
    <Layout align="stretch">
      <TimeField label="From" style={fieldStyle} {...form.getFieldProps('from')} />
      <TimeField
        label="To"
        hint={endsNextDay ? 'The next day' : null}
        style={fieldStyle}
        {...form.getFieldProps('to')}
      />
    </Layout>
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
