import {
  Button,
  EmptyMessage,
  ListItem,
  Page,
  Panel,
  QueryBoundary,
} from '../../components/common';
import { EventSheet } from '../../components/Events';
import { useEvents } from '../../hooks/control/useEvents';
import { formatDate } from '../../rules/time';
import { joinParts } from '../../utils/text';

export function Events({ navigation }) {
  const { query, venues, events, newEvent, isAddingEvent, setIsAddingEvent } = useEvents();

  function openEvent(eventId) {
    setIsAddingEvent(false);
    navigation.navigate('EventDetail', { eventId });
  }

  function renderEvents() {
    if (events.length === 0) {
      return (
        <EmptyMessage
          icon="calendar-outline"
          title="No events yet"
          message="Add an event, then its teams and rota."
        />
      );
    }
    return (
      <Panel isList>
        {events.map((event) => (
          <ListItem
            key={event.id}
            icon="calendar-outline"
            title={event.name}
            subtitle={joinParts(formatDate(event.date), event.venueName)}
            onPress={() => openEvent(event.id)}
          />
        ))}
      </Panel>
    );
  }

  return (
    <Page
      title="Events"
      isFullWidth
      actions={<Button label="Add event" size="small" onPress={() => setIsAddingEvent(true)} />}
    >
      <QueryBoundary query={query}>{renderEvents}</QueryBoundary>
      {isAddingEvent && (
        <EventSheet
          event={newEvent}
          venues={venues}
          onSaved={openEvent}
          onClose={() => setIsAddingEvent(false)}
        />
      )}
    </Page>
  );
}
