import { MAX_HOURS_DAY_COUNT } from '../exports.js';
import { countDaysBetween, isValidDate } from '../time.js';
import { createObjectSchema, dateField, textField } from './fields.js';

const SEAL_MESSAGE = 'A seal is 64 digits and letters from a to f. Copy the whole of it.';

export const exportCheckSchema = createObjectSchema({
  sha256: textField
    // A copied seal often includes its label, a line break or the full stop after it.
    .transform((value) =>
      typeof value === 'string' ? value.toLowerCase().replace(/^seal:?|\s|\.$/g, '') : value,
    )
    .required('Paste a seal.')
    .matches(/^[0-9a-f]{64}$/, SEAL_MESSAGE),
});

const createRangeTest = (name, message, isValidDayCount) => ({
  name,
  message,
  test: (to, { parent: { from } }) =>
    !isValidDate(from) || !isValidDate(to) || isValidDayCount(countDaysBetween(from, to) + 1),
});

export const hoursRangeSchema = createObjectSchema({
  from: dateField.required('Choose the first day.'),
  to: dateField
    .required('Choose the last day.')
    .test(
      createRangeTest(
        'order',
        'The last day can’t be before the first.',
        (dayCount) => dayCount > 0,
      ),
    )
    .test(
      createRangeTest(
        'length',
        `Choose at most ${MAX_HOURS_DAY_COUNT} days at a time.`,
        (dayCount) => dayCount <= MAX_HOURS_DAY_COUNT,
      ),
    ),
});
