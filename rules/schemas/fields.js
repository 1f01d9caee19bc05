import { array, boolean, number, object, string } from 'yup';
import { LIMITS } from '../limits.js';
import { isValidDate, toIso } from '../time.js';

// Shared Yup field schemas. Each is optional until the enclosing schema calls .required().

export const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;
const GROUPED_DIGITS_PATTERN = /^\s*\d{1,3}(,\d{3})+\s*$/;
// PostgreSQL rejects NUL and unpaired surrogates.
const UNSTORABLE_PATTERN = /[\0\uD800-\uDFFF]/u;
const MAX_INT32 = 2 ** 31 - 1;

const EMAIL_MESSAGE = 'Enter an e-mail address like name@example.org.';
const UUID_MESSAGE = '${path} must be a UUID.';
const INSTANT_MESSAGE = '${path} must be an ISO 8601 instant, such as 2027-07-10T17:00:00Z.';

export const formatNumber = (value) => value.toLocaleString('en-GB');
const mapString = (transform) => (value) => (typeof value === 'string' ? transform(value) : value);

export const createTextField = (maxLength) =>
  string()
    .typeError('Enter this as text.')
    .transform(mapString((value) => value.trim()))
    .max(maxLength, `Use ${formatNumber(maxLength)} characters or fewer.`)
    .test({
      name: 'storable',
      message: 'This has a character that can’t be saved. Type it again.',
      skipAbsent: true,
      test: (value) => !UNSTORABLE_PATTERN.test(value),
    });

// normalize() takes quadratic time on a run of combining marks, so overlong text skips it.
const normaliseLine = (value) =>
  value.length > LIMITS.textLength ? value : value.replace(/\s+/g, ' ').normalize();

export const createSingleLineField = (maxLength) =>
  createTextField(maxLength).transform(mapString(normaliseLine));

export const textField = createTextField(LIMITS.textLength);
export const nameField = createSingleLineField(LIMITS.nameLength);
export const booleanField = boolean().typeError('${path} must be true or false.');

export const uuidField = string()
  .typeError(UUID_MESSAGE)
  .transform(mapString((value) => value.toLowerCase()))
  .matches(UUID_PATTERN, UUID_MESSAGE);

export const emailField = createTextField(254)
  .transform(mapString((value) => value.toLowerCase()))
  .email(EMAIL_MESSAGE)
  .matches(/@[^@]+\../, { message: EMAIL_MESSAGE, excludeEmptyString: true });

export const dateField = textField.test({
  name: 'date',
  message: 'Enter a real date, as YYYY-MM-DD.',
  skipAbsent: true,
  test: isValidDate,
});

/** Converts "9:05", "09.05", "0905" and "09:05:00" to "09:05". */
const normaliseTime = (value) =>
  value.replace(
    /^(\d?\d)[:.]?(\d\d)(:00)?$/,
    (match, hours, minutes) => `${hours.padStart(2, '0')}:${minutes}`,
  );

export const timeField = textField
  .transform(mapString(normaliseTime))
  .matches(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a 24-hour time, such as 18:30.');

const isValidInstant = (value) =>
  INSTANT_PATTERN.test(value) &&
  isValidDate(value.slice(0, 10)) &&
  !Number.isNaN(Date.parse(value));

export const instantField = string()
  .typeError(INSTANT_MESSAGE)
  .transform(mapString((value) => (isValidInstant(value) ? toIso(value) : value)))
  .test({ name: 'instant', message: INSTANT_MESSAGE, skipAbsent: true, test: isValidInstant });

function createRangeField(min, max, message) {
  return (
    number()
      // Yup would otherwise coerce [5] to 5.
      .transform((value, input) => (typeof input === 'object' && input !== null ? NaN : value))
      .typeError(message)
      .test({
        name: 'range',
        message,
        skipAbsent: true,
        test: (value) => value >= min && value <= max,
      })
  );
}

export const createNumberField = (min, max) =>
  createRangeField(min, max, `Enter a number from ${formatNumber(min)} to ${formatNumber(max)}.`);

export function createIntegerField(min, max) {
  const message = `Enter a whole number from ${formatNumber(min)} to ${formatNumber(max)}.`;
  return createRangeField(min, max, message)
    .transform((value, input) =>
      typeof input === 'string' && GROUPED_DIGITS_PATTERN.test(input)
        ? Number(input.replace(/,/g, ''))
        : value,
    )
    .integer(message);
}

export const versionField = createIntegerField(0, MAX_INT32);

export function createEnumField(values) {
  const message = `Choose one of: ${values.join(', ')}.`;
  return string().typeError(message).oneOf(values, message);
}

export const createArrayField = (itemField, maxLength) =>
  array(itemField.required('This can’t be empty.'))
    // Truncating to `maxLength` + 1 bounds validation time and still fails the max() check.
    .transform((value) => (Array.isArray(value) ? value.slice(0, maxLength + 1) : value))
    .typeError('${path} must be an array.')
    .max(maxLength, `Give at most ${formatNumber(maxLength)} at a time.`);

/** An array test that rejects two items with the same `key`. */
export const createUniqueKeyTest = (key) => ({
  name: 'unique',
  message: `\${path} must not contain the same ${key} twice.`,
  skipAbsent: true,
  test: (items) => new Set(items.map((item) => item?.[key])).size === items.length,
});

/** Makes `field` nullable, and converts a blank string to null. */
export const allowBlank = (field) =>
  field
    .nullable()
    .transform((value, input) => (typeof input === 'string' && input.trim() === '' ? null : value));

export const createObjectSchema = (shape) => object(shape).typeError('Expected a JSON object.');

/** Derives a PATCH schema from `schema`: every field is optional and has no default. */
export function createPatchSchema(schema, extraFields = {}) {
  const makeOptionalIfAbsent = (dependencies, field, { value }) =>
    value === undefined ? field.optional() : field;
  const fields = Object.entries(schema.fields).map(([name, field]) => [
    name,
    field.default(undefined).when([], makeOptionalIfAbsent),
  ]);
  return createObjectSchema({ ...Object.fromEntries(fields), ...extraFields });
}
