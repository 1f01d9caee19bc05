import { useNavigation } from '@react-navigation/native';
import { ENTITY_TYPES } from '../../constants/entityTypes';
import { useRecordUpdate } from '../../hooks/control/useRecordUpdate';
import { describeStaffing } from '../../utils/eventPlanning';
import { Button, Meter, Notice, Panel, SwitchField } from '../common';

export function StaffingPanel({ event }) {
  const navigation = useNavigation();
  const update = useRecordUpdate(ENTITY_TYPES.event, event);
  const { shiftCount, filledCount } = event;
  const openRota = () => navigation.navigate('Rota', { eventId: event.id });
  return (
    <Panel
      title="Staffing"
      subtitle={describeStaffing(event)}
      action={<Button label="Open rota" size="small" onPress={openRota} />}
    >
      {shiftCount > 0 && (
        <Meter
          label="Shifts filled"
          fraction={filledCount / shiftCount}
          tone={filledCount < shiftCount ? 'brand' : 'good'}
        />
      )}
      <SwitchField
        label="Rota locked"
        hint="Stops people changing their availability. You can still change shifts."
        value={event.rotaLocked}
        onChange={(rotaLocked) =>
          update.runTask({ rotaLocked }, rotaLocked ? 'Rota locked' : 'Rota unlocked')
        }
      />
      <Notice tone="danger" message={update.error?.message} />
    </Panel>
  );
}
