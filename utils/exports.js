import { EXPORT_KINDS, formatIssueTime } from '../rules/exports';
import { formatDateWithYear } from '../rules/time';
import { formatCount } from './text';

const formatEntryCount = (count) => formatCount(count, 'entry', 'entries');

export const describeSeal = ({ entryCount, sealedAt }) =>
  `${formatEntryCount(entryCount)} sealed on ${formatIssueTime(sealedAt)}.`;

export const describeLaterEntries = (count) =>
  count > 0 ? `${formatEntryCount(count)} added since.` : 'Nothing has been added since.';

function listRecordFindings({ record, seal }) {
  if (!record) return [];
  const eventText = `${record.eventName}, ${formatDateWithYear(record.eventDate)}`;
  if (record.isIntact) {
    const message = `${eventText}. ${describeSeal(seal)} ${describeLaterEntries(record.laterEntryCount)}`;
    return [{ tone: 'good', title: 'The stored record matches its seals', message }];
  }
  const sealTime = formatIssueTime(record.brokenSeals.at(-1).sealedAt);
  const fileCount = record.alteredFileIds?.length ?? 0;
  const filesText = fileCount > 0 ? ` Attached files changed or removed: ${fileCount}.` : '';
  const message = `The record of ${eventText} was changed in the database after it was sealed on ${sealTime}.${filesText} Keep your earlier exports and seal e-mails, and tell whoever runs your server.`;
  return [{ tone: 'danger', title: 'The stored record has been altered', message }];
}

/** Converts the result of GET /exports/check for a file to a list of Notice props. */
export function describeFileCheck(check) {
  if (!check.export) {
    const message =
      'It has been changed or cut short, or it came from elsewhere. Saving a file again in Excel or a PDF app also changes it, so check the original download.';
    return [{ tone: 'danger', title: 'This server did not issue this file', message }];
  }
  const { kind, issuedToName, issuedAt } = check.export;
  const message = `${EXPORT_KINDS[kind].label}, issued to ${issuedToName} on ${formatIssueTime(issuedAt)}. It has not been changed.`;
  const fileFinding = { tone: 'good', title: 'This server issued this file', message };
  const recordFindings = listRecordFindings(check);
  // On a phone, only the first finding may be in view.
  return check.record?.isIntact
    ? [fileFinding, ...recordFindings]
    : [...recordFindings, fileFinding];
}

/** Converts the result of GET /exports/check for a seal to a list of Notice props. */
export function describeSealCheck(check) {
  if (check.record) return listRecordFindings(check);
  const message =
    'Check that it was copied exactly. If it came from this server, then the database has been altered, or restored from an older backup.';
  return [{ tone: 'danger', title: 'This server does not hold that seal', message }];
}
