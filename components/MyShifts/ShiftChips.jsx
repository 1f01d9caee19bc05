import { useFindOwnAbsence } from '../../hooks/steward/useOwnAbsence';
import { getDisplayStatus } from '../../rules/attendance';
import { getChangeTag } from '../../utils/shifts';
import { Chip, Row } from '../common';
import { AbsenceChip, AttendanceChip } from '../Status';

export function ShiftChips({ shift, now, style }) {
  const findAbsence = useFindOwnAbsence();
  const changeTag = getChangeTag(shift);
  const status = getDisplayStatus(shift, now);
  const showsStatus = !shift.removed && status !== 'expected';
  const showsAbsence =
    !shift.removed && shift.status === 'expected' && Boolean(findAbsence(shift.id));
  if (!changeTag && !showsStatus && !showsAbsence) return null;

  return (
    <Row gap="xs" wraps style={style}>
      {changeTag && <Chip {...changeTag} />}
      {showsStatus && <AttendanceChip status={status} />}
      {showsAbsence && <AbsenceChip />}
    </Row>
  );
}
