import { LIMITS } from '../limits.js';
import { createArrayField, createObjectSchema, uuidField } from './fields.js';

export const alertsReadSchema = createObjectSchema({
  alertIds: createArrayField(uuidField, LIMITS.listedAlerts).required('alertIds is required.'),
});

export const deviceTokenSchema = createObjectSchema({
  deviceToken: uuidField.required('deviceToken is required.'),
});
