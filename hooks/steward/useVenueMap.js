import { useMemo } from 'react';
import { isUnresolved } from '../../rules/concerns';
import { toSlotGroups } from '../../rules/coverage';
import { isAdmin, LEADER_ROLES } from '../../rules/roles';
import { boardQuery, coverageQuery } from '../../services/api/board';
import { eventConcernsQuery, myConcernsQuery } from '../../services/api/concerns';
import { myShiftsQuery } from '../../services/api/myShifts';
import { applyRowStatuses } from '../../utils/coverage';
import { findCurrentShift } from '../../utils/shifts';
import { excludeArchived, listFloorPosts } from '../../utils/venues';
import { useNow } from '../common/useNow';
import { useCurrentUser } from '../data/useCurrentUser';
import { useServerQuery } from '../data/useServerQuery';
import { useIsOnline } from '../data/useSyncStatus';
import { useVenue } from '../data/useVenue';

function useVenueFloors(venueId) {
  const { query, record: venue } = useVenue(venueId);
  const floors = useMemo(
    () =>
      excludeArchived(venue?.floors ?? []).map((floor) => ({
        ...floor,
        posts: listFloorPosts(floor),
      })),
    [venue],
  );
  return { query, floors };
}

function useUnresolvedConcerns(eventId, isLeader) {
  const eventConcerns = useServerQuery(eventConcernsQuery, { eventId }, { enabled: isLeader }).data;
  const ownConcerns = useServerQuery(myConcernsQuery).data;
  const concerns = (eventConcerns ?? ownConcerns)?.items ?? [];
  return concerns.filter((concern) => concern.eventId === eventId && isUnresolved(concern));
}

function getStaffingWarning({ slotGroups, error, isOnline }) {
  if (!slotGroups) return error && 'Staffing couldn’t be loaded, so posts aren’t coloured.';
  return isOnline ? null : 'Offline, so recent arrivals may be missing.';
}

/** The live StaffingMap data of an event, limited to what the user's role may see. */
export function useVenueMap({ eventId, venueId, shiftId }) {
  const now = useNow();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const isLeader = LEADER_ROLES.includes(user.role);
  const { query, floors } = useVenueFloors(venueId);
  const ownShifts = useServerQuery(myShiftsQuery).data?.items;
  const rows = useServerQuery(boardQuery, { eventId }, { enabled: isLeader }).data?.items;
  const hasEveryRow = isAdmin(user) && Boolean(rows);
  const coverage = useServerQuery(coverageQuery, { eventId }, { enabled: !hasEveryRow });

  const slotGroups = useMemo(() => {
    if (hasEveryRow) return toSlotGroups(rows);
    if (!coverage.data) return null;
    return applyRowStatuses(coverage.data.items, [...(ownShifts ?? []), ...(rows ?? [])]);
  }, [hasEveryRow, coverage.data, ownShifts, rows]);

  const eventShifts = (ownShifts ?? []).filter((shift) => shift.eventId === eventId);
  const ownShift =
    eventShifts.find(({ id }) => id === shiftId) ?? findCurrentShift(eventShifts, now);
  const concerns = useUnresolvedConcerns(eventId, isLeader);
  const ownPostId = ownShift?.postId;
  const warning = getStaffingWarning({ slotGroups, error: coverage.error, isOnline });
  return {
    query,
    mapData: { floors, slotGroups, rows: rows ?? [], concerns, ownPostId, now, warning },
  };
}
