import { useNavigation } from '@react-navigation/native';
import { EmptyMessage } from '../common';

export function NoShiftsMessage({ eventId }) {
  const navigation = useNavigation();
  return (
    <EmptyMessage
      icon="people-outline"
      title="Nobody is booked yet"
      message="Add shifts to the rota and they appear here."
      action={{ label: 'Open the rota', onPress: () => navigation.navigate('Rota', { eventId }) }}
    />
  );
}
