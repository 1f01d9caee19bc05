import { useNavigation } from '@react-navigation/native';
import { EmptyMessage } from '../common';

export function NoEventMessage() {
  const navigation = useNavigation();
  return (
    <EmptyMessage
      icon="calendar-outline"
      title="No event to show"
      message="Choose an event above, or create one."
      action={{ label: 'Go to Events', onPress: () => navigation.navigate('Events') }}
    />
  );
}
