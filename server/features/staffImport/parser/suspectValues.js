import { hasRoundedDigits, ROUNDED_MESSAGE } from './cells.js';

// These faults are invisible in a single cell and show only in its column.

// One real number in ten ends in zero, so fewer than this many are not evidence of rounding.
const MIN_ROUNDED_COUNT = 4;
// A single month-first date is more likely to be a typing error than the column's format.
const MIN_MONTH_FIRST_COUNT = 2;
const NUMERIC_DATE_PATTERN = /^(\d\d?)[/.-](\d\d?)[/.-]/;
const MONTH_FIRST_MESSAGE =
  'Other dates in this column have the month first. Write them all day first, like 31/01/2029.';

function findRoundedNumbers(texts) {
  const isRounded = texts.length >= MIN_ROUNDED_COUNT && texts.every(hasRoundedDigits);
  return new Map(isRounded ? texts.map((text) => [text, ROUNDED_MESSAGE]) : []);
}

function findMonthFirstDates(texts) {
  const matches = texts.map((text) => NUMERIC_DATE_PATTERN.exec(text)).filter(Boolean);
  const hasDayFirstDate = matches.some((match) => Number(match[1]) > 12);
  const monthFirstCount = matches.filter((match) => Number(match[2]) > 12).length;
  const isMonthFirst = !hasDayFirstDate && monthFirstCount >= MIN_MONTH_FIRST_COUNT;
  return new Map(isMonthFirst ? matches.map((match) => [match.input, MONTH_FIRST_MESSAGE]) : []);
}

/** Returns, by field, a Map from cell text to cause. `getColumnTexts(field)` omits empty cells. */
export const findSuspectValues = (getColumnTexts) => ({
  certificateNumber: findRoundedNumbers(getColumnTexts('certificateNumber')),
  issuedOn: findMonthFirstDates(getColumnTexts('issuedOn')),
  expiresOn: findMonthFirstDates(getColumnTexts('expiresOn')),
});
