import { useNavigation } from '@react-navigation/native';
import { useCurrentUser } from '../../hooks/data/useCurrentUser';
import { isAdmin } from '../../rules/roles';
import { EmptyMessage } from '../common';

/** `hasEvents` is whether the EventSelector above has anything to offer. */
export function NoEventMessage({ hasEvents }) {
  const navigation = useNavigation();
  const canAddEvent = isAdmin(useCurrentUser());
  const firstEventMessage = canAddEvent
    ? 'Add your venue and its posts, then your first event.'
    : 'Events appear here once control has added them.';
  return (
    <EmptyMessage
      icon="calendar-outline"
      title={hasEvents ? 'No event to show' : 'No events yet'}
      message={hasEvents ? 'Choose an event above.' : firstEventMessage}
      action={
        canAddEvent && {
          label: 'Open Events & Posts',
          onPress: () => navigation.navigate('Events'),
        }
      }
    />
  );
}
