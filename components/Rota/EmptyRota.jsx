import { useNavigation } from '@react-navigation/native';
import { excludeArchived } from '../../utils/venues';
import { EmptyMessage } from '../common';

/** Points to the first thing that the event lacks: posts, a team or slots. */
export function EmptyRota({ rota: { event, postsById }, onOpenSheet }) {
  const navigation = useNavigation();
  const openEvent = () => navigation.navigate('EventDetail', { eventId: event.id });
  const openVenue = () => navigation.navigate('VenueDetail', { venueId: event.venueId });
  const addTeam = () => onOpenSheet({ name: 'team', team: { eventId: event.id } });

  if (event.cancelled) {
    return (
      <EmptyMessage
        icon="close-circle-outline"
        title="This event is cancelled"
        message="Reinstate it to bring its shifts back."
        action={{ label: 'Open the event', onPress: openEvent }}
      />
    );
  }
  if (excludeArchived([...postsById.values()]).length === 0) {
    return (
      <EmptyMessage
        icon="location-outline"
        title="This venue has no posts yet"
        message="Each shift is at a post. Add the posts first."
        action={{ label: 'Open the venue', onPress: openVenue }}
      />
    );
  }
  if (excludeArchived(event.teams).length === 0) {
    return (
      <EmptyMessage
        icon="people-outline"
        title="This event has no teams yet"
        message="Each shift belongs to a team with a captain. Add one first."
        action={{ label: 'Add team', icon: 'add', onPress: addTeam }}
      />
    );
  }
  return (
    <EmptyMessage
      icon="grid-outline"
      title="No slots yet"
      message="Say how many people each post needs, then put names to them."
      action={{ label: 'Add slots', icon: 'add', onPress: () => onOpenSheet({ name: 'add' }) }}
    />
  );
}
