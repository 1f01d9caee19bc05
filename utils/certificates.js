import { getCertificateStatus, isLapsed } from '../rules/licences';
import { formatDate, formatDateWithYear, getLondonDate, toMillis } from '../rules/time';
import { LICENCE_TONES } from './tones';

const STATE_LABELS = {
  valid: 'Valid',
  expiring: 'Expiring',
  expired: 'Expired',
  rejected: 'Rejected',
  missing: 'Missing',
};

export const getStateChip = (state) => ({ label: STATE_LABELS[state], tone: LICENCE_TONES[state] });

export const getCertificateState = (certificate, date) =>
  certificate.review === 'rejected' ? 'rejected' : getCertificateStatus(certificate, date);

export function formatExpiry(expiresOn, today) {
  if (!expiresOn) return 'Doesn’t expire';
  return `${expiresOn < today ? 'Expired' : 'Expires'} ${formatDateWithYear(expiresOn)}`;
}

export function describeReview({ review, reviewerName, reviewedAt, isPending }) {
  if (isPending) return 'Not sent yet';
  if (review === 'unchecked') return 'Not checked by control yet';
  const outcome = review === 'checked' ? 'Checked' : 'Rejected';
  if (!reviewedAt) return outcome;
  return `${outcome} by ${reviewerName} on ${formatDateWithYear(getLondonDate(reviewedAt))}`;
}

export const listUpcomingShifts = (shifts, now) =>
  shifts.filter((shift) => !shift.removed && toMillis(shift.end) > now);

/**
 * Describes the first upcoming shift on which a required licence is lapsed, as
 * `{ typeId, tone, title, message }`, or returns null. `getLicence` is from useOwnLicence.
 */
export function findLicenceWarning(shifts, getLicence, now) {
  for (const shift of listUpcomingShifts(shifts, now)) {
    const date = getLondonDate(shift.start);
    const item = getLicence(shift, date)?.items.find(({ state }) => isLapsed(state));
    if (!item) continue;

    const { typeId, typeName, state, expiresOn } = item;
    const isStillValid = state === 'expired' && expiresOn >= getLondonDate(now);
    const problems = { expired: 'has expired', rejected: 'was rejected', missing: 'is missing' };
    const problem = isStillValid ? `expires on ${formatDate(expiresOn)}` : problems[state];
    return {
      typeId,
      tone: isStillValid ? 'caution' : 'danger',
      title: `Your ${typeName} ${problem}`,
      message: `You need it for ${shift.postName} on ${formatDate(date)}.`,
    };
  }
  return null;
}
