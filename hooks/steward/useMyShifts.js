import { useState } from 'react';
import { myShiftsQuery } from '../../services/api/myShifts';
import { findLicenceWarning } from '../../utils/certificates';
import { findCurrentShift, groupShiftsByDate, isPastShift } from '../../utils/shifts';
import { useNow } from '../common/useNow';
import { useCurrentUser } from '../data/useCurrentUser';
import { useServerQuery } from '../data/useServerQuery';
import { useOwnLicence } from './useOwnLicence';

export function useMyShifts() {
  const now = useNow();
  const query = useServerQuery(myShiftsQuery);
  const getLicence = useOwnLicence();
  const [showsPastShifts, setShowsPastShifts] = useState(false);

  const shifts = (query.data?.items ?? []).filter((shift) => !(shift.removed && shift.seenByUser));
  const upcomingDays = groupShiftsByDate(shifts.filter((shift) => !isPastShift(shift, now)));
  const pastDays = groupShiftsByDate(shifts.filter((shift) => isPastShift(shift, now))).reverse();

  return {
    query,
    now,
    user: useCurrentUser(),
    currentShift: findCurrentShift(shifts, now),
    licenceWarning: findLicenceWarning(shifts, getLicence, now),
    upcomingDays,
    pastDays: showsPastShifts ? pastDays : [],
    hasPastShifts: pastDays.length > 0,
    showsPastShifts,
    togglePastShifts: () => setShowsPastShifts(!showsPastShifts),
  };
}
