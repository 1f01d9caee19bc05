import { boardQuery } from '../../services/api/board';
import { useNow } from '../common/useNow';
import { useServerQuery } from '../data/useServerQuery';

/** The board row of one user on one shift. `row` is undefined until `query` has loaded. */
export function useShiftAttendance({ eventId, shiftId, userId }) {
  const query = useServerQuery(boardQuery, { eventId });
  const row = query.data?.items.find((item) => item.shiftId === shiftId && item.userId === userId);
  return { query, row, now: useNow() };
}
