import { EmptyMessage, Page, QueryBoundary } from '../../components/common';
import { EventPage } from '../../components/EventSelector';
import { LiveMap } from '../../components/StaffingMap';
import { useSelectedEvent } from '../../hooks/control/useSelectedEvent';
import { useCurrentUser } from '../../hooks/data/useCurrentUser';
import { useWorkedEvent } from '../../hooks/steward/useWorkedEvents';
import { isAdmin } from '../../rules/roles';

function SelectedEventMap() {
  const selection = useSelectedEvent();
  return (
    <EventPage
      title="Venue Map"
      selection={selection}
      renderEvent={(event) => <LiveMap event={event} hasPostList />}
    />
  );
}

function WorkedEventMap({ eventId, shiftId }) {
  const { query, event } = useWorkedEvent({ eventId, shiftId });

  function renderMap() {
    if (event) return <LiveMap event={event} shiftId={shiftId} hasPostList />;
    return (
      <EmptyMessage
        icon="map-outline"
        title="No map to show"
        message="Open one of your shifts to see its venue."
      />
    );
  }

  return (
    <Page title="Venue Map" subtitle={event?.name} isFullWidth scrolls={false}>
      <QueryBoundary query={query}>{renderMap}</QueryBoundary>
    </Page>
  );
}

export function VenueMap({ route: { params } }) {
  const canSelectEvent = isAdmin(useCurrentUser()) && !params?.shiftId;
  return canSelectEvent ? <SelectedEventMap /> : <WorkedEventMap {...params} />;
}
