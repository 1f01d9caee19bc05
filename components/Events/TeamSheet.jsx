import { useRecordForm } from '../../hooks/data/useRecordForm';
import { teamSchema } from '../../rules/schemas/events';
import { toOptions } from '../../utils/text';
import { FormSheet, SelectField, TextField } from '../common';

export function TeamSheet({ team, leaders, onClose }) {
  const form = useRecordForm({
    kind: 'saveTeam',
    entityLabel: 'Team',
    schema: teamSchema,
    initialValues: team,
    onSaved: onClose,
  });
  return (
    <FormSheet form={form} title={team.id ? 'Edit team' : 'New team'} onClose={onClose}>
      <TextField label="Team name" {...form.getFieldProps('name')} />
      <SelectField
        label="Captain"
        options={toOptions(leaders)}
        {...form.getFieldProps('captainId')}
      />
    </FormSheet>
  );
}
