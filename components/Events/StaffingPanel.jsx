import { ENTITY_TYPES } from '../../constants/entityTypes';
import { useRecordUpdate } from '../../hooks/control/useRecordUpdate';
import { describeStaffing } from '../../utils/eventPlanning';
import { Meter, Notice, Panel, SwitchField } from '../common';

export function StaffingPanel({ event }) {
  const update = useRecordUpdate(ENTITY_TYPES.event, event);
  const { shiftCount, filledCount } = event;
  return (
    <Panel title="Staffing" subtitle={describeStaffing(event)}>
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
