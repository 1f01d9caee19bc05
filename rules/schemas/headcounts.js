import { LIMITS } from '../limits.js';
import { createIntegerField, createObjectSchema, uuidField } from './fields.js';

export const headcountSchema = createObjectSchema({
  eventId: uuidField.required('Choose an event.'),
  zoneId: uuidField.required('Choose a zone.'),
  count: createIntegerField(0, LIMITS.headcount).required('Enter the count.'),
});
