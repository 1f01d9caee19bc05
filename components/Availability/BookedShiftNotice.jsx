import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/tokens';
import { useExpectedShift } from '../../hooks/steward/useExpectedShift';
import { Button, Notice } from '../common';

/** Warns that an Unavailable answer does not cancel the user's shift at `eventId`. */
export function BookedShiftNotice({ eventId }) {
  const navigation = useNavigation();
  const shift = useExpectedShift(eventId);
  if (!shift) return null;
  return (
    <Notice tone="caution" message={`You are still booked at ${shift.postName}.`}>
      <Button
        label="I can’t make it"
        size="small"
        onPress={() => navigation.navigate('Absence', { shiftId: shift.id })}
        style={styles.button}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start', marginTop: GAP.xs } });
