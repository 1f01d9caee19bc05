import { EmptyMessage } from '../common';

export function NoStewardsMessage() {
  return (
    <EmptyMessage
      icon="people-outline"
      title="No stewards yet"
      message="They appear here once control books them on your teams for this event."
    />
  );
}
