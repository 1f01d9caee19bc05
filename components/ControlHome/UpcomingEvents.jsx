import { useNavigation } from '@react-navigation/native';
import { Button, Panel } from '../common';
import { EventItem } from '../Events';

export function UpcomingEvents({ events }) {
  const navigation = useNavigation();
  const openEvent = (eventId) => navigation.navigate('EventDetail', { eventId });
  const openList = () => navigation.navigate('Events');
  return (
    <Panel
      isList
      title="Coming up"
      action={<Button label="All events" tone="brand" size="small" onPress={openList} />}
    >
      {events.map((event) => (
        <EventItem key={event.id} event={event} onOpen={openEvent} />
      ))}
    </Panel>
  );
}
