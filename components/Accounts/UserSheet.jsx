import { useRecordForm } from '../../hooks/data/useRecordForm';
import { userSchema } from '../../rules/schemas/users';
import { ROLE_OPTIONS } from '../../utils/accounts';
import { FormSheet, Segments, TextField } from '../common';
import { NameField } from '../Setup';

const NEW_USER = { name: '', email: '', role: 'steward', phone: '', tabardNumber: '' };
const ROLE_HINTS = {
  steward: 'Sees their own shifts and records.',
  captain: 'Also sees and marks the teams that they lead.',
  admin: 'Sees and changes everything, including accounts.',
};

export function UserSheet({ user = NEW_USER, onClose }) {
  const form = useRecordForm({
    kind: 'saveUser',
    entityLabel: 'Account',
    schema: userSchema,
    initialValues: user,
    successMessage: user.id ? 'Account saved' : 'Invitation on its way',
    onSaved: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={user.id ? 'Edit account' : 'Invite someone'}
      submitLabel={user.id ? 'Save' : 'Send invitation'}
      onClose={onClose}
    >
      <NameField form={form} label="Name" autoCapitalize="words" />
      <TextField
        label="Work e-mail"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.getFieldProps('email')}
      />
      <Segments
        label="Role"
        options={ROLE_OPTIONS}
        hint={ROLE_HINTS[form.values.role]}
        {...form.getFieldProps('role')}
      />
      <TextField label="Phone (optional)" inputMode="tel" {...form.getFieldProps('phone')} />
      <TextField label="Tabard number (optional)" {...form.getFieldProps('tabardNumber')} />
    </FormSheet>
  );
}
