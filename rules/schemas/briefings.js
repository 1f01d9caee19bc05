import { LIMITS } from '../limits.js';
import { createArrayField, createObjectSchema, uuidField } from './fields.js';

const createIdListField = (emptyMessage) =>
  createArrayField(uuidField, LIMITS.shiftsPerSave).min(1, emptyMessage).required(emptyMessage);

export const briefingSchema = createObjectSchema({
  eventId: uuidField.required('Choose an event.'),
  teamIds: createIdListField('Choose at least one team.'),
  attendeeIds: createIdListField('Tick everyone who attended.'),
  fileId: uuidField.nullable(),
});
