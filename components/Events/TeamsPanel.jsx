import { useState } from 'react';
import { ENTITY_TYPES } from '../../constants/entityTypes';
import { canLeadTeam, describeStaffing } from '../../utils/eventPlanning';
import { joinParts } from '../../utils/text';
import { excludeArchived, listArchivedItems } from '../../utils/venues';
import { Button, Chip, ListItem, Panel } from '../common';
import { ArchivedItems } from '../Setup';
import { TeamSheet } from './TeamSheet';

export function TeamsPanel({ event, users }) {
  const [editedTeam, setEditedTeam] = useState(null);
  const teams = excludeArchived(event.teams);
  const addTeam = () => setEditedTeam({ eventId: event.id });

  function renderTeam(team) {
    const captain = users.find(({ id }) => id === team.captainId);
    return (
      <ListItem
        key={team.id}
        icon="people-outline"
        title={team.name}
        subtitle={joinParts(
          captain?.name ?? team.captainName,
          !event.cancelled && describeStaffing(team),
        )}
        trailing={
          captain && !canLeadTeam(captain) && <Chip label="Needs a captain" tone="caution" />
        }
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
      <ArchivedItems items={listArchivedItems(ENTITY_TYPES.team, event.teams)} />
      {editedTeam && <TeamSheet team={editedTeam} onClose={() => setEditedTeam(null)} />}
    </>
  );
}
