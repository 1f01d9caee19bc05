import { ENTITY_TYPES } from '../../constants/entityTypes';
import { useTeamLeaders } from '../../hooks/control/useTeamLeaders';
import { useRecordForm } from '../../hooks/data/useRecordForm';
import { teamSchema } from '../../rules/schemas/events';
import { toOptions } from '../../utils/text';
import { FormSheet, SelectField } from '../common';
import { ArchiveButton, NameField } from '../Setup';

export function TeamSheet({ team, onClose }) {
  const leaders = useTeamLeaders();
  const form = useRecordForm({
    ...ENTITY_TYPES.team,
    schema: teamSchema,
    initialValues: { name: '', captainId: null, ...team },
    onSaved: onClose,
  });
  return (
    <FormSheet form={form} title={team.id ? 'Edit team' : 'New team'} onClose={onClose}>
      <NameField form={form} label="Team name" />
      <SelectField
        label="Captain"
        hint="Make someone a captain under Accounts to see them here."
        options={toOptions(leaders)}
        {...form.getFieldProps('captainId')}
      />
      <ArchiveButton entityType={ENTITY_TYPES.team} record={team} onArchived={onClose} />
    </FormSheet>
  );
}
