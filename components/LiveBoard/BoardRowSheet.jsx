import { getRowStatus } from '../../utils/board';
import { formatShiftTimes } from '../../rules/shiftText';
import { joinParts } from '../../utils/text';
import { formatTabardNumber } from '../../utils/users';
import { Row, Sheet, StyledText } from '../common';
import { AttendanceChip, LicenceChip } from '../Status';
import { EntryHistory } from './EntryHistory';

/** A board row's booking, status and timed history, followed by `children`. */
export function BoardRowSheet({ row, now, renderAction, children, ...sheetProps }) {
  return (
    <Sheet
      title={row.name}
      subtitle={joinParts(formatShiftTimes(row), formatTabardNumber(row))}
      {...sheetProps}
    >
      <StyledText>{joinParts(row.postName, row.teamName)}</StyledText>
      <Row gap="xs" wraps>
        <AttendanceChip status={getRowStatus(row, now)} />
        <LicenceChip state={row.licenceState} />
      </Row>
      <EntryHistory row={row} renderAction={renderAction} />
      {children}
    </Sheet>
  );
}
