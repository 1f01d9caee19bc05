import { isLapsed, LICENCE_LABELS } from '../../../../rules/licences.js';
import { formatDateWithYear } from '../../../../rules/time.js';
import { formatLicenceNumber } from '../../record/labels.js';
import { toLine } from '../pdf/table.js';

/** The type, number and expiry of `item`, an element of a licence snapshot's `items`. */
export function describeLicenceItem({ typeName, state, number, expiresOn }) {
  if (state === 'missing') return `${typeName}: none held`;
  const certificate = `${typeName}\n${formatLicenceNumber(number)}`;
  if (state === 'rejected') return `${certificate}, rejected`;
  if (!expiresOn) return `${certificate}, never expires`;
  return `${certificate}, ${state === 'expired' ? 'expired' : 'to'} ${formatDateWithYear(expiresOn)}`;
}

/** The licence that the first of `entries` recorded, then each change of state with its time. */
export function buildLicenceCell(entries, { rejectedCertificateIds, formatTime }) {
  if (entries.length === 0) return toLine('Not recorded', 'caution');
  const changes = entries.filter(
    (entry, index) => entry.licenceState !== entries[index - 1]?.licenceState,
  );
  return changes.flatMap(({ occurredAt, detail }, index) => {
    const { state, items } = detail.licence;
    const timePrefix = index > 0 ? `At ${formatTime(occurredAt)}: ` : '';
    const wasRejectedLater = items.some(
      (item) => item.state !== 'rejected' && rejectedCertificateIds.has(item.certificateId),
    );
    return [
      toLine(timePrefix + LICENCE_LABELS[state], isLapsed(state) ? 'danger' : 'strong'),
      toLine(wasRejectedLater && 'Certificate rejected afterwards', 'danger'),
      ...items.map((item) => toLine(describeLicenceItem(item))),
    ];
  });
}
