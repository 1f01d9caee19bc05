import { myShiftsQuery } from '../../services/api/myShifts';
import { useServerQuery } from '../data/useServerQuery';

/** `shift` is undefined while loading, or if `shiftId` is not one of the user's shifts. */
export function useOwnShift(shiftId) {
  const query = useServerQuery(myShiftsQuery);
  return { query, shift: query.data?.items.find((shift) => shift.id === shiftId) };
}
