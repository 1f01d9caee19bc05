import { ValidationError } from 'yup';

const OPTIONS = { abortEarly: false, stripUnknown: true, disableStackTrace: true };

/** Returns `{ value }` (cast, unknown keys stripped) or `{ errors }` (message by field path). */
export function validateSchema(schema, input) {
  try {
    return { value: schema.validateSync(input, OPTIONS) };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const errors = {};
    for (const { path, message, type } of error.inner.length > 0 ? error.inner : [error]) {
      if (type === 'required' || !errors[path]) errors[path] = message;
    }
    return { errors };
  }
}
