import { formatShiftTimes } from '../../rules/shiftText';
import { EmptyMessage, LoadingRows, QueryBoundary } from '../common';

/** Calls `children()` only while `shift` is one of the user's booked shifts. */
export function ShiftBoundary({ query, shift, children }) {
  function renderContent() {
    if (!shift) {
      return (
        <EmptyMessage
          icon="calendar-outline"
          title="This shift isn’t on your list"
          message="Go back to My Shifts to see what you are booked on."
        />
      );
    }
    if (!shift.removed) return children();
    return (
      <EmptyMessage
        icon="close-circle-outline"
        tone="danger"
        title={
          shift.cancelled ? 'This shift has been cancelled' : 'You have been taken off this shift'
        }
        message={`You are no longer needed at ${shift.postName} on ${formatShiftTimes(shift)}.`}
      />
    );
  }

  return (
    <QueryBoundary query={query} placeholder={<LoadingRows headerHeight={90} rowCount={4} />}>
      {renderContent}
    </QueryBoundary>
  );
}
