import { LockedBadge, UnlockedBadge } from '../../components/Badge';
import { Page } from '../../components/common';
import { ShiftBoundary } from '../../components/Shift';
import { useBadgeLock } from '../../hooks/steward/useBadgeLock';
import { useOwnShift } from '../../hooks/steward/useOwnShift';

export function Badge({ route }) {
  const { query, shift } = useOwnShift(route.params.shiftId);
  const { lockState, unlockBadge } = useBadgeLock();
  if (lockState === 'unlocked' && shift && !shift.removed) return <UnlockedBadge shift={shift} />;

  return (
    <Page title="Badge" subtitle={shift?.eventName}>
      <ShiftBoundary query={query} shift={shift}>
        {() => <LockedBadge lockState={lockState} shift={shift} onUnlock={unlockBadge} />}
      </ShiftBoundary>
    </Page>
  );
}
