import { useShiftForm } from '../../hooks/control/useShiftForm';
import { toOptions } from '../../utils/text';
import { DateField, FormSheet, Row, SelectField, TimeField } from '../common';

export function ShiftSheet({ event, posts, users, onClose }) {
  const form = useShiftForm({ event, onSaved: onClose });
  const userOptions = [
    { value: null, label: 'Open slot' },
    ...toOptions(users.filter((user) => user.active)),
  ];
  return (
    <FormSheet form={form} title="New shift" onClose={onClose}>
      <SelectField
        label="Post"
        options={toOptions(posts)}
        emptyMessage="Add posts to this venue first."
        {...form.getFieldProps('postId')}
      />
      <SelectField
        label="Team"
        options={toOptions(event.teams)}
        emptyMessage="Add a team to this event first."
        {...form.getFieldProps('teamId')}
      />
      <SelectField label="Person" options={userOptions} {...form.getFieldProps('userId')} />
      <DateField label="Day" {...form.getFieldProps('date')} />
      <Row align="flex-start">
        <TimeField label="Start" style={{ flex: 1 }} {...form.getFieldProps('startTime')} />
        <TimeField label="End" style={{ flex: 1 }} {...form.getFieldProps('endTime')} />
      </Row>
    </FormSheet>
  );
}
