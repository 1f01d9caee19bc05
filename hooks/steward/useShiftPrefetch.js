import { useEffect } from 'react';
import { getFileId } from '../../rules/files';
import { myShiftsQuery } from '../../services/api/myShifts';
import { useCurrentUser } from '../data/useCurrentUser';
import { useServerQuery } from '../data/useServerQuery';
import { useSession } from '../data/useSession';
import { usePrefetchFiles } from '../data/useStoredFile';
import { useOwnLicence } from './useOwnLicence';
import { usePlanFileIds } from './usePlanFileIds';

/** Keeps the user's shifts, licences, portrait, plans and briefings available offline. */
export function useShiftPrefetch() {
  const { queryClient } = useSession().queries;
  const user = useCurrentUser();
  const shifts = useServerQuery(myShiftsQuery).data?.items ?? [];
  useOwnLicence();

  // A new or changed shift may reference records that slowly polled queries do not have yet.
  const shiftVersions = shifts
    .map((shift) => [shift.id, shift.version, shift.checklistTemplateId])
    .join();
  useEffect(() => {
    queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
  }, [shiftVersions, queryClient]);

  const bookedShifts = shifts.filter((shift) => !shift.removed);
  const planFileIds = usePlanFileIds(bookedShifts);
  usePrefetchFiles([
    getFileId(user.photoUrl),
    ...planFileIds,
    ...bookedShifts.map((shift) => shift.briefingFileId),
  ]);
}
