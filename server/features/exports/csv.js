import Papa from 'papaparse';
import { getLondonDate, getLondonOffsetMs, getLondonTime, HOUR_MS } from '../../../rules/time.js';

// Excel runs text with these first characters as a formula. Some apps also accept full-width forms.
const FORMULA_PATTERN = /^[=+\-@\t\r＝＋－＠]/;
// Excel converts text such as "007", "3/4" or "1E5". Short integers and ISO dates lose nothing.
const CONVERTIBLE_PATTERN = /^(?![1-9]\d{0,9}$|\d{4}-\d\d-\d\d)[\d(.][\d .,:/eE%()+-]*$/;

// Papa Parse prefixes an apostrophe to each string that matches.
const OPTIONS = {
  escapeFormulae: new RegExp(`${FORMULA_PATTERN.source}|${CONVERTIBLE_PATTERN.source}`),
};

// Encoding at once releases the per-cell strings that a concatenated string would retain.
const formatLines = (rows) => Buffer.from(`${Papa.unparse(rows, OPTIONS)}\r\n`);

/** `headings` maps each key of a row object to its column heading, in column order. */
export function createCsvFormatter(headings) {
  const keys = Object.keys(headings);
  return {
    // Without the byte order mark, Excel reads UTF-8 as Windows-1252.
    header: Papa.BYTE_ORDER_MARK + formatLines([Object.values(headings)]),
    /** `rows` is any iterable. */
    formatRows: (rows) => formatLines(Array.from(rows, (row) => keys.map((key) => row[key]))),
  };
}

// Memoised by UTC hour, because a large export formats a million timestamps.
const londonHours = new Map();

function getLondonHour(utcHour) {
  if (!londonHours.has(utcHour)) {
    const instant = `${utcHour}:00Z`;
    londonHours.set(utcHour, {
      prefix: `${getLondonDate(instant)} ${getLondonTime(instant).slice(0, 2)}`,
      offset: `+0${getLondonOffsetMs(instant) / HOUR_MS}:00`,
    });
  }
  return londonHours.get(utcHour);
}

/** Formats `utcIso`, an ISO 8601 string in UTC, as "2027-07-10 18:20:00+01:00". It may be absent. */
export function formatCsvTime(utcIso) {
  if (!utcIso) return null;
  const { prefix, offset } = getLondonHour(utcIso.slice(0, 13));
  return prefix + utcIso.slice(13, 19) + offset;
}
