import { createArrayField, createObjectSchema, uuidField } from './fields.js';

export const MAX_LISTED_ALERTS = 50;

export const alertsReadSchema = createObjectSchema({
  alertIds: createArrayField(uuidField, MAX_LISTED_ALERTS).required('alertIds is required.'),
});

export const deviceTokenSchema = createObjectSchema({
  deviceToken: uuidField.required('deviceToken is required.'),
});
