import { useShiftAttendance } from '../../hooks/control/useShiftAttendance';
import { LoadingRows, QueryBoundary, Sheet } from '../common';
import { AttendanceSheet } from '../LiveBoard';

/** `shift` is `{ eventId, shiftId, userId, name }`. */
export function IncompleteShiftSheet({ shift, onClose }) {
  const { query, row, now } = useShiftAttendance(shift);
  if (row) return <AttendanceSheet row={row} now={now} onClose={onClose} />;
  return (
    <Sheet title={shift.name} onClose={onClose}>
      <QueryBoundary query={query}>{() => <LoadingRows />}</QueryBoundary>
    </Sheet>
  );
}
