import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { addDaysToDate, isValidDate } from '../../../../rules/time.js';
import { normalisePhone } from '../phones.js';

// Each parser takes a cell's non-empty text, and returns its value or throws a CellError.

export class CellError extends Error {}

const ROLE_BY_TITLE = new Map([
  ['steward', 'steward'],
  ['safety steward', 'steward'],
  ['captain', 'captain'],
  ['team captain', 'captain'],
  ['supervisor', 'captain'],
  ['team leader', 'captain'],
  ['admin', 'admin'],
  ['administrator', 'admin'],
  ['control room', 'admin'],
]);

const INVISIBLE_PATTERN = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?e\+\d+$/i;
const FORMATTED_INTEGER_PATTERN = /^(\d+|\d{1,3}(?:,\d{3})+)(?:\.00?)?$/;
const EXCEL_PRECISION_DIGITS = 15;
const EXCEL_EPOCH_DATE = '1899-12-30';
const DATE_FORMATS = [
  'd M yy',
  'd M yyyy',
  'yyyy M d',
  'd MMMM yy',
  'd MMMM yyyy',
  'EEEE d MMMM yyyy',
  'MMMM d yyyy',
];
// date-fns reads a two-digit year as the one within 50 years of this date.
const REFERENCE_DATE = new Date(2050, 0, 1);

/** `cell` is a string, or a workbook's number, boolean, Date or null. */
export function getCellText(cell) {
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? String(cell);
  const text = String(cell ?? '')
    .replace(INVISIBLE_PATTERN, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  // ="0123" and '0123 are the two ways of making Excel keep digits as text.
  return text.replace(/^=?"([^"]*)"$/, '$1').replace(/^'(?=[\d+])/, '');
}

/** Accepts the forms that mail programs copy: "Name <address>" and "mailto:address". */
export const parseEmail = (text) =>
  text.replace(/^[^<>]*<([^<>]*)>$/, '$1').replace(/^mailto:/i, '');

export function parseRole(text) {
  const role = ROLE_BY_TITLE.get(text.toLowerCase().replace(/\.$/, ''));
  if (!role) throw new CellError('Use Steward, Captain, Supervisor or Control room.');
  return role;
}

export const ROUNDED_MESSAGE =
  'Excel has rounded this number. Format the column as Text and type it again.';

/** True for a number that is longer than Excel's precision and has only zeros beyond it. */
export const hasRoundedDigits = (text) =>
  /^\d+$/.test(text) && /^0+$/.test(text.slice(EXCEL_PRECISION_DIGITS));

/** Removes what a number format adds to an identifier: "1,201" and "1201.0" become "1201". */
export const stripNumberFormat = (text) =>
  FORMATTED_INTEGER_PATTERN.exec(text)?.[1].replaceAll(',', '') ?? text;

export function parsePhone(text) {
  if (SCIENTIFIC_NOTATION_PATTERN.test(text)) throw new CellError(ROUNDED_MESSAGE);
  return normalisePhone(stripNumberFormat(text));
}

export function parseCertificateNumber(text, cell) {
  const isRoundedNumber =
    typeof cell === 'number' && (hasRoundedDigits(text) || cell > Number.MAX_SAFE_INTEGER);
  if (isRoundedNumber || SCIENTIFIC_NOTATION_PATTERN.test(text)) {
    throw new CellError(ROUNDED_MESSAGE);
  }
  return stripNumberFormat(text);
}

function convertToDate(text) {
  if (/^[3-6]\d{4}$/.test(text)) return addDaysToDate(EXCEL_EPOCH_DATE, Number(text));
  const spacedText = text
    .replace(/[T ]\d\d?:\d\d.*$/, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b|(?<=\bsep)t\b/gi, '')
    .replace(/[ ,./-]+/g, ' ');
  for (const dateFormat of DATE_FORMATS) {
    const parsedDate = parse(spacedText, dateFormat, REFERENCE_DATE);
    const date = isValid(parsedDate) && format(parsedDate, 'yyyy-MM-dd');
    if (date && isValidDate(date)) return date;
  }
  return null;
}

// Memoised because date-fns is slow to parse, and a long list repeats its dates.
const dateByText = new Map();

export const clearDateCache = () => dateByText.clear();

/** Returns YYYY-MM-DD. Numeric dates are read day first, and five digits as an Excel serial date. */
export function parseDate(text) {
  if (!dateByText.has(text)) dateByText.set(text, convertToDate(text));
  const date = dateByText.get(text);
  if (!date) throw new CellError('Enter a real date with the day first, like 31/01/2029.');
  return date;
}
