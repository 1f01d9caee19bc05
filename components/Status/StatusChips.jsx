import { STATUS_LABELS } from '../../rules/attendance';
import { isLapsed, LICENCE_LABELS } from '../../rules/licences';
import { LICENCE_TONES, ATTENDANCE_TONES } from '../../utils/tones';
import { Chip } from '../common';

/** `status` is a display status, or "open" for an unfilled slot. */
export function AttendanceChip({ status }) {
  if (status === 'open') return <Chip label="Open slot" tone="caution" />;
  if (status === 'unfilled') return <Chip label="Not filled" />;
  return <Chip label={STATUS_LABELS[status]} tone={ATTENDANCE_TONES[status]} />;
}

export const AbsenceChip = () => <Chip label="Can’t make it" tone="caution" />;

export function LicenceChip({ state }) {
  const icon = isLapsed(state) ? 'alert-circle' : 'shield-checkmark';
  return <Chip label={LICENCE_LABELS[state]} tone={LICENCE_TONES[state]} icon={icon} />;
}
