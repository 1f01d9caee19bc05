import { addDaysToDate, addMonthsToDate, getLondonDate } from './time.js';

const EXPIRING_WITHIN_DAYS = 30;
const STATES_BEST_FIRST = ['valid', 'expiring', 'expired', 'rejected', 'missing'];
const LAPSED_STATES = ['expired', 'rejected', 'missing'];
const MAX_DATE = '9999-12-31';

export const LICENCE_LABELS = {
  not_required: 'No licence needed',
  valid: 'Licence valid',
  expiring: 'Licence expiring',
  expired: 'Licence lapsed',
  rejected: 'Licence rejected',
  missing: 'Licence missing',
};

export const isLapsed = (licenceState) => LAPSED_STATES.includes(licenceState);

/** Returns null if `validityMonths` is null, meaning that the type never expires. */
export const computeExpiry = (issuedOn, { validityMonths }) =>
  validityMonths == null ? null : addMonthsToDate(issuedOn, validityMonths);

// Memoised because one board request evaluates thousands of certificates for the same date.
const expiringThresholdByDate = new Map();

function getExpiringThreshold(date) {
  if (!expiringThresholdByDate.has(date)) {
    expiringThresholdByDate.set(date, addDaysToDate(date, EXPIRING_WITHIN_DAYS));
  }
  return expiringThresholdByDate.get(date);
}

export function getCertificateStatus({ expiresOn }, date) {
  if (expiresOn == null) return 'valid';
  if (expiresOn < date) return 'expired';
  return expiresOn <= getExpiringThreshold(date) ? 'expiring' : 'valid';
}

/** Types with `requiredForRole`, plus those in `post.requiredTypeIds` if `post` is given. */
export const getRequiredTypes = (types, post) =>
  types.filter(
    (type) => !type.archived && (type.requiredForRole || post?.requiredTypeIds.includes(type.id)),
  );

/** Higher is worse. "not_required" ranks lowest. */
export const getStateRank = (state) => STATES_BEST_FIRST.indexOf(state);
const hasLaterExpiry = (a, b) => (a.expiresOn ?? MAX_DATE) > (b.expiresOn ?? MAX_DATE);

/** Selects from one user's `certificates`, ignoring any issued after `date`. */
export function findBestCertificate(type, certificates, date) {
  let best = { state: 'missing', certificate: null };
  for (const certificate of certificates) {
    if (certificate.typeId !== type.id || certificate.issuedOn > date) continue;
    const state =
      certificate.review === 'rejected' ? 'rejected' : getCertificateStatus(certificate, date);
    const isBetter =
      getStateRank(state) < getStateRank(best.state) ||
      (state === best.state && hasLaterExpiry(certificate, best.certificate));
    if (isBetter) best = { state, certificate };
  }
  return best;
}

/** True if `certificate` counts on no date from `fromDate` on, and has not changed since then. */
function isLapsedBefore({ issuedOn, expiresOn, review, createdAt, reviewedAt }, fromDate) {
  if (issuedOn >= fromDate || getLondonDate(reviewedAt ?? createdAt) >= fromDate) return false;
  return review === 'rejected' || getCertificateStatus({ expiresOn }, fromDate) === 'expired';
}

/**
 * The subset of one user's `certificates` that evaluates like the whole set for `types`, on any date
 * from `fromDate` on. It keeps each type's best lapsed certificate, to tell "expired" from "missing".
 */
export function selectCurrentCertificates(types, certificates, fromDate) {
  return types.flatMap((type) => {
    const candidates = certificates.filter(({ typeId }) => typeId === type.id);
    const lapsed = candidates.filter((candidate) => isLapsedBefore(candidate, fromDate));
    const bestLapsed = findBestCertificate(type, lapsed, fromDate).certificate;
    return candidates.filter(
      (candidate) => candidate === bestLapsed || !lapsed.includes(candidate),
    );
  });
}

/** Returns one item per required type, and the worst item state as the overall `state`. */
export function evaluateLicence(date, requiredTypes, certificates) {
  const items = requiredTypes.map((type) => {
    const { state, certificate } = findBestCertificate(type, certificates, date);
    return {
      typeId: type.id,
      typeName: type.name,
      state,
      certificateId: certificate?.id ?? null,
      number: certificate?.number ?? null,
      expiresOn: certificate?.expiresOn ?? null,
      checked: certificate?.review === 'checked',
    };
  });
  if (items.length === 0) return { state: 'not_required', items };
  const worstRank = Math.max(...items.map((item) => getStateRank(item.state)));
  return { state: STATES_BEST_FIRST[worstRank], items };
}
