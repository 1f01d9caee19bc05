import { useRecordForm } from '../../hooks/data/useRecordForm';
import { ROLE_LABELS } from '../../rules/roles';
import { userSchema } from '../../rules/schemas/users';
import { FormSheet, Segments, TextField } from '../common';

const ROLE_OPTIONS = Object.entries(ROLE_LABELS).map(([value, label]) => ({ value, label }));

export function UserSheet({ user, onClose }) {
  const form = useRecordForm({
    kind: 'saveUser',
    entityLabel: 'Account',
    schema: userSchema,
    initialValues: user,
    onSaved: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={user.id ? 'Edit account' : 'Invite someone'}
      submitLabel={user.id ? 'Save' : 'Send invitation'}
      onClose={onClose}
    >
      <TextField label="Name" autoCapitalize="words" {...form.getFieldProps('name')} />
      <TextField
        label="Work e-mail"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.getFieldProps('email')}
      />
      <Segments label="Role" options={ROLE_OPTIONS} {...form.getFieldProps('role')} />
      <TextField label="Phone (optional)" inputMode="tel" {...form.getFieldProps('phone')} />
      <TextField label="Tabard number (optional)" {...form.getFieldProps('tabardNumber')} />
    </FormSheet>
  );
}
