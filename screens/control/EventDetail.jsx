import { Button, ListItem, MenuTiles, Page, Panel, QueryBoundary } from '../../components/common';
import { TeamSheet } from '../../components/Events';
import { useEventDetail } from '../../hooks/control/useEventDetail';
import { formatDate } from '../../rules/time';
import { joinParts } from '../../utils/text';

export function EventDetail({ route }) {
  const { eventId } = route.params;
  const { query, event, leaders, editedTeam, setEditedTeam, addTeam } = useEventDetail(eventId);
  return (
    <Page
      title={event?.name ?? 'Event'}
      subtitle={event && joinParts(formatDate(event.date), event.venueName)}
      isFullWidth
    >
      <QueryBoundary query={query}>
        {() => (
          <>
            <MenuTiles menuName="event" params={{ eventId }} />
            <Panel
              isList
              title="Teams"
              subtitle="Every shift belongs to a team."
              action={<Button label="Add team" tone="brand" size="small" onPress={addTeam} />}
            >
              {event.teams.map((team) => (
                <ListItem
                  key={team.id}
                  icon="people-outline"
                  title={team.name}
                  subtitle={team.captainName}
                  onPress={() => setEditedTeam(team)}
                />
              ))}
            </Panel>
          </>
        )}
      </QueryBoundary>
      {editedTeam && (
        <TeamSheet team={editedTeam} leaders={leaders} onClose={() => setEditedTeam(null)} />
      )}
    </Page>
  );
}
