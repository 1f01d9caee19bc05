import { getBadgeActionError, getDisplayStatus, STATUS_LABELS } from '../../rules/attendance';
import { formatAttendanceTimes } from '../../utils/shifts';
import { ATTENDANCE_TONES } from '../../utils/tones';
import { Column, IconWell, Panel, Row, StyledText } from '../common';

const STATUS_ICONS = {
  expected: 'time',
  late: 'alarm',
  never_arrived: 'close-circle',
  arrived: 'checkmark-circle',
  stood_down: 'remove-circle',
  left: 'exit',
  no_check_out: 'help-circle',
};

function describeStatus(shift, status, now) {
  if (shift.checkInAt) return formatAttendanceTimes(shift);
  if (!['expected', 'late'].includes(status)) return 'Ask your captain if this is wrong.';
  const checkInError = getBadgeActionError(shift, [], { action: 'check_in', occurredAt: now });
  return checkInError ?? 'Open your badge to check in.';
}

export function ShiftStatusPanel({ shift, now }) {
  const status = getDisplayStatus(shift, now);
  return (
    <Panel>
      <Row gap="lg">
        <IconWell icon={STATUS_ICONS[status]} tone={ATTENDANCE_TONES[status]} size={56} />
        <Column flex={1} gap={null}>
          <StyledText variant="name">{STATUS_LABELS[status]}</StyledText>
          <StyledText color="second">{describeStatus(shift, status, now)}</StyledText>
        </Column>
      </Row>
    </Panel>
  );
}
