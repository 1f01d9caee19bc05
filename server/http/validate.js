import { validateSchema } from '../../rules/schemas/validate.js';
import { ApiError } from './errors.js';

const MAX_REPORTED_FIELDS = 50;
const MAX_DEPTH = 10;

/** Yup throws a TypeError on keys such as "constructor", and a RangeError on deep nesting. */
function assertPlainData(value, depth = 1) {
  if (typeof value !== 'object' || value === null) return;
  if (depth > MAX_DEPTH) {
    throw new ApiError('invalid', `The body is nested more than ${MAX_DEPTH} levels deep.`);
  }
  const reservedKey =
    !Array.isArray(value) && Object.keys(value).find((key) => key in Object.prototype);
  if (reservedKey) throw new ApiError('invalid', `${reservedKey} is not a valid field name.`);
  for (const child of Object.values(value)) assertPlainData(child, depth + 1);
}

/** Returns `input` cast by `schema`, or throws a 400 with one message per invalid field. */
export function parseInput(schema, input) {
  assertPlainData(input);
  const { value, errors } = validateSchema(schema, input ?? {});
  if (!errors) return value;
  const fields = Object.fromEntries(Object.entries(errors).slice(0, MAX_REPORTED_FIELDS));
  throw new ApiError('invalid', Object.values(fields)[0], { fields });
}
