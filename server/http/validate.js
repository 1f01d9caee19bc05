import { validateSchema } from '../../rules/schemas/validate.js';
import { ApiError } from './errors.js';

const MAX_REPORTED_FIELDS = 50;

/** Returns `input` cast by `schema`, or throws a 400 with one message per invalid field. */
export function parseInput(schema, input) {
  const { value, errors } = validateSchema(schema, input ?? {});
  if (!errors) return value;
  const fields = Object.fromEntries(Object.entries(errors).slice(0, MAX_REPORTED_FIELDS));
  throw new ApiError('invalid', Object.values(fields)[0], { fields });
}
