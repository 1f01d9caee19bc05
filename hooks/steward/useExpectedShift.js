import { myShiftsQuery } from '../../services/api/myShifts';
import { hasShiftEnded } from '../../utils/shifts';
import { useNow } from '../common/useNow';
import { useServerQuery } from '../data/useServerQuery';
import { useFindOwnAbsence } from './useOwnAbsence';

/** The user's first shift at `eventId` for which control still expects them, or undefined. */
export function useExpectedShift(eventId) {
  const now = useNow();
  const findAbsence = useFindOwnAbsence();
  return useServerQuery(myShiftsQuery).data?.items.find(
    (shift) =>
      shift.eventId === eventId &&
      shift.status === 'expected' &&
      !shift.removed &&
      !hasShiftEnded(shift, now) &&
      !findAbsence(shift.id),
  );
}
