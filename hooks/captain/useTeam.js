import { useMemo, useState } from 'react';
import { getAssignmentKey, isInCheckInWindow } from '../../rules/attendance';
import { absencesQuery } from '../../services/api/absences';
import { eventPreChecksQuery } from '../../services/api/preChecks';
import { hideToast, showErrorToast } from '../../utils/toast';
import { useNow } from '../common/useNow';
import { usePreparePosition } from '../common/usePreparePosition';
import { useStableCallback } from '../common/useStableCallback';
import { useCurrentUser } from '../data/useCurrentUser';
import { useServerQuery } from '../data/useServerQuery';
import { useAttendanceMarks } from './useAttendanceMarks';
import { useLedEvent } from './useLedEvent';
import { useTeamFilters } from './useTeamFilters';
import { TEAM_POLL_MS, useTeamRows } from './useTeamRows';

const buildArrivalToast = (row, now) =>
  isInCheckInWindow(row, now)
    ? { message: `${row.name} arrived` }
    : { message: `${row.name} arrived outside the check-in window`, tone: 'caution' };

export function useTeam({ eventId, teamId }) {
  const now = useNow();
  const { leadsEveryTeam } = useLedEvent(eventId);
  const { query, rows } = useTeamRows(eventId);
  const filters = useTeamFilters(rows, now, teamId);
  const preChecks =
    useServerQuery(eventPreChecksQuery, { eventId }, { pollMs: TEAM_POLL_MS }).data?.items ?? [];
  const absences = useServerQuery(absencesQuery, { eventId }).data?.items ?? [];
  const { markRows } = useAttendanceMarks();
  const [openRowKey, setOpenRowKey] = useState(null);
  const [isReleasing, setIsReleasing] = useState(false);
  const ownUserId = useCurrentUser().id;
  // Only a captain's mark on their own row attaches a position.
  usePreparePosition({ enabled: rows.some((row) => row.userId === ownUserId) });

  const rowByKey = useMemo(() => new Map(rows.map((row) => [getAssignmentKey(row), row])), [rows]);
  const latestPreCheckByPost = new Map(preChecks.map((preCheck) => [preCheck.postId, preCheck]));

  const markArrived = useStableCallback((row) =>
    markRows([row], { action: 'arrived' }, buildArrivalToast(row, now)).catch(showErrorToast),
  );

  const showRow = useStableCallback((rowKey) => {
    // Above this sheet, the Undo of another steward's mark would look like this steward's.
    hideToast();
    setOpenRowKey(rowKey);
  });

  return {
    query,
    now,
    hasRows: rows.length > 0,
    filters,
    rowByKey,
    latestPreCheckByPost,
    findAbsence: (row) =>
      absences.find((absence) => getAssignmentKey(absence) === getAssignmentKey(row)),
    markArrived,
    openRow: rowByKey.get(openRowKey),
    showRow,
    closeRow: () => setOpenRowKey(null),
    // An admin's unfiltered list is the whole event, which is never released as one team.
    isWholeEvent: leadsEveryTeam && !filters.team && filters.teams.length > 1,
    isReleasing,
    setIsReleasing,
  };
}
