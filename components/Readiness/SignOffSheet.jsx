import { useSignOffForm } from '../../hooks/control/useSignOffForm';
import { groupOutstandingItems } from '../../utils/readiness';
import { formatCount } from '../../utils/text';
import { FormSheet, Notice, TextField } from '../common';

export function SignOffSheet({ event, items, onClose }) {
  const form = useSignOffForm({ event, items, onSaved: onClose });
  const isClear = items.length === 0;
  const totals = groupOutstandingItems(items)
    .filter((section) => section.items.length > 0)
    .map((section) => `${section.title}: ${section.items.length}`);

  return (
    <FormSheet
      form={form}
      title="Sign off to open"
      subtitle={event.name}
      submitLabel="Sign off"
      onClose={onClose}
    >
      <Notice
        tone={isClear ? 'good' : 'caution'}
        title={
          isClear ? 'Nothing is outstanding' : `${formatCount(items.length, 'item')} outstanding`
        }
        message={totals.join('\n')}
      />
      <TextField
        label={isClear ? 'Note (optional)' : 'Reason for opening'}
        hint="The record keeps your name, the time and the list that you saw."
        multiline
        {...form.getFieldProps('reason')}
      />
    </FormSheet>
  );
}
