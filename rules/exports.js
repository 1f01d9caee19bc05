import { MEGABYTE } from './limits.js';
import { formatDateWithYear, getLondonDate, getLondonTime } from './time.js';

export const END_OF_EXPORT = 'End of export';

export const ALTERED_RECORD_WARNING =
  'WARNING: the stored record no longer matches an earlier seal, so it has been altered.';

export const MAX_CHECKED_FILE_BYTES = 200 * MEGABYTE;
export const MAX_REPORT_ENTRY_COUNT = 50_000;
export const MAX_HOURS_DAY_COUNT = 366;

/** A whole file of each kind has its `endMarker` within its last TRAILER_BYTE_COUNT bytes. */
export const EXPORT_KINDS = {
  evidence: { label: 'Evidence CSV', mimeType: 'text/csv', endMarker: END_OF_EXPORT },
  report: { label: 'Event report', mimeType: 'application/pdf', endMarker: '%%EOF' },
  hours: { label: 'Hours CSV', mimeType: 'text/csv', endMarker: END_OF_EXPORT },
};

const TRAILER_BYTE_COUNT = 2048;
const MAX_SLUG_LENGTH = 60;

/** "2027-07-10-town-v-rovers-" followed by `suffix`. ASCII is safe in headers and on any disk. */
export function buildEventFileName({ date, name }, suffix) {
  const slug = name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .slice(0, MAX_SLUG_LENGTH);
  return `${date}-${slug}-`.toLowerCase().replace(/[^a-z0-9]+/g, '-') + suffix;
}

export const buildHoursFileName = ({ from, to }) => `hours-${from}-to-${to}.csv`;

/** "10 Jul 2027 at 18:20". Exports and seals are read years later, so the year is included. */
export const formatIssueTime = (instant) =>
  `${formatDateWithYear(getLondonDate(instant))} at ${getLondonTime(instant)}`;

/** Detects a truncated download, which a proxy can deliver as a successful response. */
export const isCompleteExport = (kind, bytes) =>
  new TextDecoder()
    .decode(bytes.subarray(-TRAILER_BYTE_COUNT))
    .includes(EXPORT_KINDS[kind].endMarker);
