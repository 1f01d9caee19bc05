import { stringify } from 'csv-stringify/sync';
import { getLondonOffsetMs, HOUR_MS, toIso, toMillis } from '../../../rules/time.js';

// With a custom record_delimiter, a lone line feed is quoted only if quote_record_delimiter is set.
const OPTIONS = {
  record_delimiter: 'windows',
  quote_record_delimiter: true,
  escape_formulas: true,
};

// Excel converts text such as "007", "1-2", "3/4" or "1E5" to a number or a date.
const CONVERTIBLE_PATTERN = /^[\d(.][\d .,:/e%()+-]*$/i;
const SHORT_INTEGER_PATTERN = /^[1-9]\d{0,9}$/;

/** `headings` maps each key of a row object to its column heading, in column order. */
export function createCsvFormatter(headings) {
  const keys = Object.keys(headings);
  const toCells = (row) => keys.map((key) => row[key]);
  return {
    // Without the byte order mark, Excel reads UTF-8 as Windows-1252.
    header: stringify([Object.values(headings)], { ...OPTIONS, bom: true }),
    formatRows: (rows) => stringify(rows.map(toCells), OPTIONS),
  };
}

/** Prefixes an apostrophe to user `text` that Excel would otherwise convert. */
export const protectText = (text) =>
  text && CONVERTIBLE_PATTERN.test(text) && !SHORT_INTEGER_PATTERN.test(text) ? `'${text}` : text;

/** "2027-07-10 18:20:00+01:00", or null if `instant` is absent. */
export function formatTimestamp(instant) {
  if (!instant) return null;
  const instantMs = toMillis(instant);
  const offsetMs = getLondonOffsetMs(instantMs);
  const localIso = toIso(instantMs + offsetMs);
  return `${localIso.slice(0, 10)} ${localIso.slice(11, 19)}+0${offsetMs / HOUR_MS}:00`;
}
