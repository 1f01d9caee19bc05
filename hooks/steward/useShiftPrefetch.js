import { useEffect } from 'react';
import { getFileId } from '../../rules/files';
import { myShiftsQuery } from '../../services/api/myShifts';
import { venuesQuery } from '../../services/api/venues';
import { useCurrentUser } from '../data/useCurrentUser';
import { useServerQuery } from '../data/useServerQuery';
import { useSession } from '../data/useSession';
import { usePrefetchFiles } from '../data/useStoredFile';
import { useOwnLicence } from './useOwnLicence';

/** Keeps the user's shifts, licences, portrait, plans and briefings available offline. */
export function useShiftPrefetch() {
  const { queryClient } = useSession().queries;
  const user = useCurrentUser();
  const shifts = useServerQuery(myShiftsQuery).data?.items ?? [];
  const venues = useServerQuery(venuesQuery).data?.items ?? [];
  useOwnLicence();

  // A new or changed shift may reference records that slowly polled queries do not have yet.
  const shiftVersions = shifts
    .map((shift) => [shift.id, shift.version, shift.checklistTemplateId])
    .join();
  useEffect(() => {
    queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
  }, [shiftVersions, queryClient]);

  const bookedShifts = shifts.filter((shift) => !shift.removed);
  const floors = venues
    .filter((venue) => bookedShifts.some((shift) => shift.venueId === venue.id))
    .flatMap((venue) => venue.floors);
  usePrefetchFiles([
    getFileId(user.photoUrl),
    ...floors.map((floor) => floor.planFileId),
    ...bookedShifts.map((shift) => shift.briefingFileId),
  ]);
}
