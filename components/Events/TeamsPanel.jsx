import { useState } from 'react';
import { ENTITY_TYPES } from '../../constants/entityTypes';
import { canLeadTeam, describeStaffing } from '../../utils/eventPlanning';
import { joinParts } from '../../utils/text';
import { excludeArchived } from '../../utils/venues';
import { Button, Chip, ListItem, Panel } from '../common';
import { ArchivedList } from '../Setup';
import { TeamSheet } from './TeamSheet';

/** `users` are the active accounts, or undefined until they have loaded. */
export function TeamsPanel({ event, users }) {
  const [editedTeam, setEditedTeam] = useState(null);
  const teams = excludeArchived(event.teams);
  const addTeam = () => setEditedTeam({ eventId: event.id });

  function renderTeam(team) {
    const captain = users?.find(({ id }) => id === team.captainId);
    const needsCaptain = Boolean(users) && !(captain && canLeadTeam(captain));
    return (
      <ListItem
        key={team.id}
        icon="people-outline"
        title={team.name}
        subtitle={joinParts(
          captain?.name ?? team.captainName,
          !event.cancelled && describeStaffing(team),
        )}
        trailing={needsCaptain && <Chip label="Needs a captain" tone="caution" />}
        onPress={() => setEditedTeam(team)}
      />
    );
  }

  return (
    <>
      <Panel
        isList
        title="Teams"
        subtitle={teams.length === 0 && 'Add a team first: every shift belongs to one.'}
        action={<Button label="Add team" tone="brand" size="small" onPress={addTeam} />}
      >
        {teams.map(renderTeam)}
      </Panel>
      <ArchivedList
        entityType={ENTITY_TYPES.team}
        records={event.teams.filter((team) => team.archived)}
      />
      {editedTeam && <TeamSheet team={editedTeam} onClose={() => setEditedTeam(null)} />}
    </>
  );
}
