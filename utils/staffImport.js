import { ROLE_LABELS } from '../rules/roles';
import { formatDateWithYear } from '../rules/time';
import { formatCount, joinParts } from './text';
import { describeUserRole } from './users';

export const IMPORT_OUTCOMES = {
  created: { label: 'New', tone: 'good' },
  updated: { label: 'Changed', tone: 'info' },
  problem: { label: 'Problem', tone: 'danger' },
};

const FIELD_LABELS = { name: 'Name', role: 'Role', phone: 'Phone', tabardNumber: 'Tabard' };

const formatValue = (field, value) => (field === 'role' ? ROLE_LABELS[value] : (value ?? 'none'));

function describeCertificate({ number, expiresOn }) {
  const expiry = expiresOn ? `expires ${formatDateWithYear(expiresOn)}` : 'no expiry';
  return `${`Certificate ${number}`.trim()}, ${expiry}`;
}

/** `change` is an item of a dry run's `changes`. */
export function describeImportChange(change) {
  const lines = change.isNew
    ? [joinParts(describeUserRole(change), change.email, change.phone)]
    : Object.entries(change.previous).map(
        ([field, value]) =>
          `${FIELD_LABELS[field]}: ${formatValue(field, value)} → ${formatValue(field, change[field])}`,
      );
  if (change.certificate) lines.push(describeCertificate(change.certificate));
  return lines.join('\n');
}

/** "2 accounts added, 1 account changed". A count of zero is omitted. */
export function describeImportResult({ created, updated }) {
  const parts = [
    created > 0 && `${formatCount(created, 'account')} added`,
    updated > 0 && `${formatCount(updated, 'account')} changed`,
  ];
  return parts.filter(Boolean).join(', ') || 'No accounts changed';
}

/** Lists problems, then changes, then new accounts. A null `outcomeFilter` keeps them all. */
export function buildReportRows({ problems, changes = [] }, outcomeFilter) {
  const itemsByOutcome = {
    problem: problems,
    updated: changes.filter((change) => !change.isNew),
    created: changes.filter((change) => change.isNew),
  };
  return Object.entries(itemsByOutcome)
    .filter(([outcome]) => !outcomeFilter || outcome === outcomeFilter)
    .flatMap(([outcome, items]) => items.map((item) => ({ ...item, outcome, key: `${item.row}` })));
}
