import {
  allowBlank,
  booleanField,
  createArrayField,
  createObjectSchema,
  createPatchSchema,
  dateField,
  nameField,
  timeField,
  uuidField,
} from './fields.js';
import { listScopeSchema } from './listScopes.js';

const MAX_COPIES = 60;

const eventDateField = dateField.required('Choose the date.');
// The London time at which the earliest shift should start. Blank leaves the times unchanged.
const startTimeField = allowBlank(timeField);

export const eventSchema = createObjectSchema({
  venueId: uuidField.required('Choose a venue.'),
  name: nameField.required('Enter the event’s name.'),
  date: eventDateField,
  rotaLocked: booleanField,
  briefingFileId: uuidField.nullable(),
});

export const teamSchema = createObjectSchema({
  eventId: uuidField.required('Choose an event.'),
  name: nameField.required('Enter the team’s name.'),
  captainId: uuidField.required('Choose a captain.'),
});

export const eventPatchSchema = createPatchSchema(eventSchema, {
  startTime: startTimeField,
  cancelled: booleanField,
  archived: booleanField,
});

export const teamPatchSchema = createPatchSchema(teamSchema, {
  archived: booleanField,
});

export const scheduleSchema = createObjectSchema({
  date: eventDateField,
  startTime: startTimeField,
});

function validateDistinctSchedules(copies, { createError }) {
  const keys = copies.map((copy) => copy?.date && `${copy.date} ${copy.startTime ?? ''}`);
  const duplicateIndex = keys.findIndex((key, index) => key && keys.indexOf(key) < index);
  if (duplicateIndex === -1) return true;
  const path = `copies[${duplicateIndex}].date`;
  return createError({ path, message: 'This date and time is already in the list.' });
}

export const eventCopySchema = createObjectSchema({
  copies: createArrayField(scheduleSchema.shape({ name: allowBlank(nameField) }), MAX_COPIES)
    .required('Add at least one date.')
    .min(1, 'Add at least one date.')
    .test({ name: 'distinct', skipAbsent: true, test: validateDistinctSchedules }),
  includesPeople: booleanField.default(false),
});

export const eventFilterSchema = listScopeSchema.shape({
  from: dateField,
  to: dateField,
  archived: booleanField,
  staffing: booleanField,
});
