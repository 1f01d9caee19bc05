import { formatTimeRelativeTo } from '../../rules/time';
import { useNow } from '../common/useNow';
import { useOwnShift } from './useOwnShift';

export function useShiftBriefing(shiftId) {
  const now = useNow(60_000);
  const { query, shift } = useOwnShift(shiftId);
  const statusText = shift?.briefedAt
    ? `Briefed ${formatTimeRelativeTo(shift.briefedAt, now)}`
    : 'Not briefed yet';
  return { query, shift, statusText };
}

export function useShiftBriefingSummary({ shiftId }) {
  const { shift } = useOwnShift(shiftId);
  return { description: shift?.briefingFileId ? 'Read the PDF' : 'No PDF yet' };
}
