import { listReleasableRows } from '../../utils/teams';
import { formatCount } from '../../utils/text';
import { useAsyncTask } from '../common/useAsyncTask';
import { useNow } from '../common/useNow';
import { useAttendanceMarks } from './useAttendanceMarks';

const RELEASE_FIELDS = { action: 'left', reason: 'Team released' };

export function useTeamRelease(rows, onReleased) {
  const { markRows } = useAttendanceMarks();
  const releasableRows = listReleasableRows(rows, useNow());

  const { runTask, isRunning, error } = useAsyncTask(async () => {
    const message = `${formatCount(releasableRows.length, 'steward')} released`;
    await markRows(releasableRows, RELEASE_FIELDS, { message });
    onReleased();
  });

  return { releasableRows, releaseTeam: runTask, isRunning, errorMessage: error?.message };
}
