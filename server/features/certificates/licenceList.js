import { compareByName, groupBy } from '../../../rules/collections.js';
import { findBestCertificate, getCertificateStatus, isLapsed } from '../../../rules/licences.js';
import { isAdmin } from '../../../rules/roles.js';
import { getLondonDate, getStartOfDay } from '../../../rules/time.js';
import { queryOrgRows } from '../../db/orgScope.js';
import { selectUpcomingBookings } from './queries.js';

const CERTIFICATE_COLUMNS = ['userId', 'typeId', 'number', 'issuedOn', 'expiresOn', 'review'];

/** Returns null if the user neither needs nor holds a certificate of `type`. */
function summariseLicence(type, { user, certificates, bookings }, today) {
  const requiringBookings = bookings.filter(
    (booking) => type.requiredForRole || booking.requiredTypeIds.includes(type.id),
  );
  const isRequired = requiringBookings.length > 0 || (type.requiredForRole && !isAdmin(user));
  const { state, certificate } = findBestCertificate(type, certificates, today);
  if (!certificate && !isRequired) return null;

  const isLapsedAt = (instant) =>
    isLapsed(findBestCertificate(type, certificates, getLondonDate(instant)).state);
  const isAwaitingReview = (candidate) =>
    candidate.typeId === type.id &&
    candidate.review === 'unchecked' &&
    getCertificateStatus(candidate, today) !== 'expired';
  return {
    typeId: type.id,
    state,
    number: certificate?.number ?? null,
    expiresOn: certificate?.expiresOn ?? null,
    isUnchecked: certificates.some(isAwaitingReview),
    hasUnlicensedShift: requiringBookings.some((booking) => isLapsedAt(booking.lastStart)),
  };
}

/** Each active user, with one summary per certificate type that they need or hold. */
export async function listLicences(context) {
  const { db, actor, now } = context;
  const today = getLondonDate(now);
  const [users, types, certificates, bookings] = await Promise.all([
    queryOrgRows(context, 'users')
      .where({ active: true })
      .select('id', 'name', 'role', 'tabardNumber'),
    queryOrgRows(context, 'certificate_types').where({ archived: false }).orderBy('name'),
    queryOrgRows(context, 'certificates').select(CERTIFICATE_COLUMNS),
    // Derived from the date alone, because the ETag changes with the date but not with the time.
    selectUpcomingBookings(db, { orgId: actor.orgId, since: getStartOfDay(today) }),
  ]);
  const certificatesByUser = groupBy(certificates, (certificate) => certificate.userId);
  const bookingsByUser = groupBy(bookings, (booking) => booking.userId);

  const items = users.sort(compareByName).map((user) => {
    const holder = {
      user,
      certificates: certificatesByUser.get(user.id) ?? [],
      bookings: bookingsByUser.get(user.id) ?? [],
    };
    const [nextBooking] = holder.bookings;
    return {
      ...user,
      nextShiftDate: nextBooking ? getLondonDate(nextBooking.firstStart) : null,
      licences: types.map((type) => summariseLicence(type, holder, today)).filter(Boolean),
    };
  });
  return { items };
}
