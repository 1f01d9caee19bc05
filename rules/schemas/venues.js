import {
  booleanField,
  createArrayField,
  createIntegerField,
  createNumberField,
  createObjectSchema,
  createPatchSchema,
  nameField,
  uuidField,
} from './fields.js';

/** A fraction of the plan's width or height. */
const planCoordinateField = createNumberField(0, 1).required('Tap the plan to place the pin.');

export const venueSchema = createObjectSchema({
  name: nameField.required('Enter the venue’s name.'),
});

export const floorSchema = createObjectSchema({
  venueId: uuidField.required('Choose a venue.'),
  label: nameField.required('Enter a name for the floor.'),
  planFileId: uuidField.nullable(),
});

export const zoneSchema = createObjectSchema({
  floorId: uuidField.required('Choose a floor.'),
  name: nameField.required('Enter the zone’s name.'),
  capacity: createIntegerField(0, 1_000_000).required('Enter the zone’s capacity.'),
});

export const postSchema = createObjectSchema({
  zoneId: uuidField.required('Choose a zone.'),
  name: nameField.required('Enter the post’s name.'),
  x: planCoordinateField,
  y: planCoordinateField,
  checklistTemplateId: uuidField.nullable(),
  requiredTypeIds: createArrayField(uuidField, 50),
  critical: booleanField,
});

const archiveFields = { archived: booleanField };

export const venuePatchSchema = createPatchSchema(venueSchema, archiveFields);
export const floorPatchSchema = createPatchSchema(floorSchema, archiveFields);
export const zonePatchSchema = createPatchSchema(zoneSchema, archiveFields);
export const postPatchSchema = createPatchSchema(postSchema, archiveFields);
