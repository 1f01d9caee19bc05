import { useNavigation } from '@react-navigation/native';
import { useFindOwnAbsence } from '../../hooks/steward/useOwnAbsence';
import { hasShiftEnded } from '../../utils/shifts';
import { ListItem, Panel } from '../common';

function describeAbsence(absence) {
  if (!absence) return 'Tell control';
  return absence.isPending ? 'Not sent yet' : 'Control has been told';
}

export function AbsenceLink({ shift, now }) {
  const navigation = useNavigation();
  const findAbsence = useFindOwnAbsence();
  const absence = findAbsence(shift.id);
  if (hasShiftEnded(shift, now) || (shift.status !== 'expected' && !absence)) return null;

  return (
    <Panel isList>
      <ListItem
        icon="hand-left-outline"
        tone={absence ? 'caution' : 'brand'}
        title="I can’t make it"
        subtitle={describeAbsence(absence)}
        onPress={() => navigation.navigate('Absence', { shiftId: shift.id })}
      />
    </Panel>
  );
}
