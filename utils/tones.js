export const ATTENDANCE_TONES = {
  expected: 'neutral',
  late: 'danger',
  never_arrived: 'danger',
  arrived: 'good',
  stood_down: 'caution',
  left: 'info',
  no_check_out: 'caution',
};

export const LICENCE_TONES = {
  not_required: 'neutral',
  valid: 'good',
  expiring: 'caution',
  expired: 'danger',
  rejected: 'danger',
  missing: 'danger',
};

export const TONE_ICONS = {
  good: 'checkmark-circle',
  caution: 'warning',
  danger: 'alert-circle',
  info: 'information-circle',
  neutral: 'information-circle',
  brand: 'information-circle',
};
