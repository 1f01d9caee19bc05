import { compareText, indexById } from '../rules/collections';
import { isLapsed } from '../rules/licences';

/** The filters of the licence list, by key. A rejected certificate leaves its holder without one. */
export const LICENCE_FILTERS = {
  expired: { label: 'Expired', tone: 'danger', matchesRow: (row) => row.state === 'expired' },
  missing: {
    label: 'Missing',
    tone: 'danger',
    matchesRow: (row) => row.state === 'missing' || row.state === 'rejected',
  },
  expiring: { label: 'Expiring', tone: 'caution', matchesRow: (row) => row.state === 'expiring' },
  unchecked: { label: 'Unchecked', tone: 'info', matchesRow: (row) => row.isUnchecked },
};

function getSeverity(licence) {
  if (licence.hasUnlicensedShift) return 4;
  if (isLapsed(licence.state)) return 3;
  if (licence.state === 'expiring') return 2;
  return licence.isUnchecked ? 1 : 0;
}

const needsAction = (row) => row.severity > 0;
const isBooked = (row) => row.holder.nextShiftDate !== null;

const compareRows = (a, b) =>
  needsAction(b) - needsAction(a) ||
  isBooked(b) - isBooked(a) ||
  b.severity - a.severity ||
  (needsAction(a) ? compareText(a.holder.nextShiftDate, b.holder.nextShiftDate) : 0);

/** One row per holder and type. Rows that need action come first, with booked people at the top. */
export function buildLicenceRows(holders = [], types = []) {
  const typesById = indexById(types);
  const rows = holders.flatMap((holder) =>
    holder.licences.map((licence) => ({
      ...licence,
      key: `${holder.id} ${licence.typeId}`,
      holder,
      typeName: typesById.get(licence.typeId)?.name,
      severity: getSeverity(licence),
    })),
  );
  return rows.sort(compareRows);
}
