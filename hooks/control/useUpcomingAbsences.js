import { MINUTE_MS, toMillis } from '../../rules/time';
import { upcomingAbsencesQuery } from '../../services/api/absences';
import { formatCount } from '../../utils/text';
import { useNow } from '../common/useNow';
import { useServerQuery } from '../data/useServerQuery';

/** Unresolved absences, across all events, whose shift has not ended. */
export function useUpcomingAbsences() {
  const now = useNow(MINUTE_MS);
  const absences = useServerQuery(upcomingAbsencesQuery).data?.items ?? [];
  return absences.filter((absence) => toMillis(absence.end) > now);
}

export function useRotaSummary({ eventId }) {
  const count = useUpcomingAbsences().filter(
    (absence) => !eventId || absence.eventId === eventId,
  ).length;
  if (count === 0) return null;
  const description = `${formatCount(count, 'person', 'people')} to replace`;
  return { count, tone: 'caution', description };
}
