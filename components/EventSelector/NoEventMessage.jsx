import { useNavigation } from '@react-navigation/native';
import { useCurrentUser } from '../../hooks/data/useCurrentUser';
import { isAdmin } from '../../rules/roles';
import { EmptyMessage } from '../common';

export function NoEventMessage() {
  const navigation = useNavigation();
  const canCreateEvent = isAdmin(useCurrentUser());
  return (
    <EmptyMessage
      icon="calendar-outline"
      title="No event to show"
      message={
        canCreateEvent
          ? 'Choose an event above, or create one.'
          : 'Events appear here once control has added them.'
      }
      action={
        canCreateEvent && {
          label: 'Open Events & Posts',
          onPress: () => navigation.navigate('Events'),
        }
      }
    />
  );
}
