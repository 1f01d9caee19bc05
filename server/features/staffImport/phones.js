const UK_NUMBER_PATTERN = /^(?:\+44|0044|44)?0?([1-9]\d{9})$/;

/**
 * Writes a UK number in national form, restoring a leading zero or plus sign that a spreadsheet
 * dropped. Returns any other `text` unchanged.
 */
export function normalisePhone(text) {
  const digits = UK_NUMBER_PATTERN.exec(text.replace(/[ ().-]/g, ''))?.[1];
  if (digits?.startsWith('7')) return `0${digits.slice(0, 4)} ${digits.slice(4)}`;
  return /^[123]/.test(digits) ? `0${digits}` : text;
}
