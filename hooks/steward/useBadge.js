import { useState } from 'react';
import { ACTION_LABELS, getBadgeActionError } from '../../rules/attendance';
import { getLondonDate, toMillis } from '../../rules/time';
import { playSuccessHaptic } from '../../services/device/haptics';
import { showErrorToast } from '../../utils/toast';
import { useAsyncTask } from '../common/useAsyncTask';
import { useNow } from '../common/useNow';
import { useCurrentUser } from '../data/useCurrentUser';
import { useSession } from '../data/useSession';
import { useSubmitAction } from '../data/useSubmitAction';
import { useOwnLicence } from './useOwnLicence';

/** The stored offset is stale if the clock was corrected offline, so either clock may allow it. */
function getCheckInError(shift, now, clockOffset) {
  const getErrorAt = (occurredAt) =>
    getBadgeActionError(shift, shift.entries, { action: 'check_in', occurredAt });
  return getErrorAt(now - (clockOffset ?? 0)) && getErrorAt(now);
}

export function useBadge(shift) {
  const { timeSync } = useSession();
  const user = useCurrentUser();
  const now = useNow();
  const getLicence = useOwnLicence();
  const submitAction = useSubmitAction();
  const [isConfirmingCheckOut, setIsConfirmingCheckOut] = useState(false);
  const isCheckedIn = shift.status === 'arrived';

  const recording = useAsyncTask(async (action) => {
    setIsConfirmingCheckOut(false);
    await submitAction(
      'recordAttendance',
      { shiftId: shift.id, userId: user.id, postId: shift.postId, action },
      {
        summary: {
          title: `${ACTION_LABELS[action]} at ${shift.postName}`,
          detail: shift.eventName,
        },
      },
    );
    playSuccessHaptic();
    // The badge shows the post and times, so a check-in acknowledges this version of the shift.
    if (action === 'check_in' && !shift.seenByUser) {
      const payload = { shiftId: shift.id, version: shift.version };
      submitAction('markShiftSeen', payload).catch(showErrorToast);
    }
  });

  const checkOut = () => recording.runTask('check_out');

  return {
    user,
    now,
    isCheckedIn,
    licence: getLicence(shift, getLondonDate(now)),
    hasQueuedEntry: shift.entries.some((entry) => entry.isPending),
    checkInError: isCheckedIn ? null : getCheckInError(shift, now, timeSync.getState().clockOffset),
    saveError: recording.error?.message,
    checkIn: () => recording.runTask('check_in'),
    checkOut,
    // Confirmation stops a double tap on Check in from also checking out.
    requestCheckOut: () => (now < toMillis(shift.end) ? setIsConfirmingCheckOut(true) : checkOut()),
    isConfirmingCheckOut,
    cancelCheckOut: () => setIsConfirmingCheckOut(false),
  };
}
