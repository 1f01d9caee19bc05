import { createObjectSchema, textField, uuidField } from './fields.js';

export const absenceSchema = createObjectSchema({
  shiftId: uuidField.required('Choose a shift.'),
  reason: textField.required('Say why you can’t make it.'),
});
