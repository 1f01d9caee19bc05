import { useNavigation } from '@react-navigation/native';
import { useExpectedShift } from '../../hooks/steward/useExpectedShift';
import { Notice } from '../common';

/** Warns that an Unavailable answer does not cancel the user's shift at `eventId`. */
export function BookedShiftNotice({ eventId }) {
  const navigation = useNavigation();
  const shift = useExpectedShift(eventId);
  if (!shift) return null;

  const openAbsenceForm = () => navigation.navigate('Absence', { shiftId: shift.id });
  return (
    <Notice
      tone="caution"
      message={`You are still booked at ${shift.postName}.`}
      action={{ label: 'I can’t make it', onPress: openAbsenceForm }}
    />
  );
}
