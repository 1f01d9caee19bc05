import {
  booleanField,
  createObjectSchema,
  createPatchSchema,
  dateField,
  nameField,
  uuidField,
} from './fields.js';

export const eventSchema = createObjectSchema({
  venueId: uuidField.required('Choose a venue.'),
  name: nameField.required('Enter the event’s name.'),
  date: dateField.required('Choose the date.'),
  rotaLocked: booleanField,
  briefingFileId: uuidField.nullable(),
});

export const teamSchema = createObjectSchema({
  eventId: uuidField.required('Choose an event.'),
  name: nameField.required('Enter the team’s name.'),
  captainId: uuidField.required('Choose a captain.'),
});

export const eventPatchSchema = createPatchSchema(eventSchema.omit(['venueId']));
export const teamPatchSchema = createPatchSchema(teamSchema.omit(['eventId']));

export const eventFilterSchema = createObjectSchema({
  from: dateField,
  to: dateField,
  staffing: booleanField,
});
