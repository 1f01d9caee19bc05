import { useEffect, useState } from 'react';
import { describeShiftChanges } from '../../rules/shiftText';
import { showErrorToast } from '../../utils/toast';
import { useIsScreenFocused } from '../common/useIsScreenFocused';
import { useNow } from '../common/useNow';
import { useSubmitAction } from '../data/useSubmitAction';
import { useOwnShift } from './useOwnShift';

export function useShiftDetail(shiftId) {
  const submitAction = useSubmitAction();
  const isFocused = useIsScreenFocused();
  const { query, shift: listedShift } = useOwnShift(shiftId);

  // Retained so that a change or removal stays on screen after it is marked as seen.
  const [unseenShift, setUnseenShift] = useState(null);
  const isUnseen = Boolean(listedShift) && !listedShift.seenByUser;
  if (isFocused && isUnseen && unseenShift?.version !== listedShift.version) {
    setUnseenShift(listedShift);
  }

  useEffect(() => {
    if (!unseenShift) return;
    const payload = { shiftId: unseenShift.id, version: unseenShift.version };
    submitAction('markShiftSeen', payload).catch(showErrorToast);
  }, [unseenShift, submitAction]);

  return {
    query,
    now: useNow(),
    shift: listedShift ?? (unseenShift?.removed ? unseenShift : undefined),
    changes: unseenShift ? describeShiftChanges(unseenShift) : [],
  };
}
